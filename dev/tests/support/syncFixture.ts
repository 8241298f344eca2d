import { createSession, BUNDLED_SPOTS, HOUR_MS, uploadSessionContract } from '@alun/core';
import { createStore } from 'zustand/vanilla';
import { createApiClient } from '@/api/apiClient';
import { createFakeStore } from '../../billing/fakeStore';
import { createFakeBilling, INITIAL_FAKE_BILLING_STATE } from '../../fakeBilling';
import { createSyntheticRecording } from '../../samples/syntheticRecording';
import { createIsolatedContext, createTestAccount } from './testAccounts';
import { createInProcessTransport, createTestPhone } from './testPhone';

export function createServerContext() {
  const context = createIsolatedContext();
  return { ...context, receiptVerifier: createFakeStore(context.clock) };
}

/** One account on an in-process server, with an API client and a factory of signed-in phones. */
export async function createSyncFixture({
  context = createServerContext(),
  ...accountOptions
} = {}) {
  const account = await createTestAccount({ context, ...accountOptions });
  const { userId, caller } = account;
  const { clock } = context;
  const transport = createInProcessTransport(context, () => caller);
  const api = createApiClient(transport, userId);
  const billing = createFakeBilling(
    createStore(() => INITIAL_FAKE_BILLING_STATE),
    context.receiptVerifier.handleRequest,
  );
  const userReference = context.firestore.doc(`users/${userId}`);
  return {
    ...account,
    context,
    clock,
    transport,
    api,
    billing,
    userReference,
    createPhone: (options = {}) =>
      createTestPhone({ clock, transport, userId, billing, ...options }),
    uploadSession(
      id,
      changes = {},
      recording = createSyntheticRecording({
        id,
        startedAt: changes.startedAt ?? clock.now - 2 * HOUR_MS,
      }),
    ) {
      const session = createSession(
        recording,
        { source: 'watch', spots: BUNDLED_SPOTS, deviceTimeZone: 'UTC' },
        clock.now,
      );
      return api.callOperation(uploadSessionContract, {
        session: { ...session, ...changes },
        details: recording.details,
      });
    },
    readServerSessions: async () =>
      (await userReference.collection('sessions').orderBy('startedAt', 'desc').get()).docs.map(
        (snapshot) => snapshot.data(),
      ),
    readServerDetails: async (id) =>
      (await userReference.collection('sessionDetails').doc(id).get()).data(),
  };
}
