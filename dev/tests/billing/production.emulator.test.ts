import { expect, it } from 'vitest';
import { createFakeStore } from '../../billing/fakeStore';
import { createSignedInClient } from '../support/emulatorClient';
import { sharedContext } from '../support/testAccounts';

it('refuses a receipt of the fake store at the production entry point', async () => {
  // Imported after sharedContext has pointed the Admin SDK at the emulators.
  const { billing } = await import('@alun/functions/src/index');
  const { auth, userId } = await createSignedInClient();
  const receipt = await createFakeStore(sharedContext.clock).handleRequest({
    event: 'purchase',
    planId: 'yearly',
    isTrial: false,
  });
  const request = {
    data: { operation: 'recordPurchase', input: { receipt } },
    auth: { uid: userId, rawToken: await auth.currentUser.getIdToken() },
    rawRequest: { get: () => undefined },
  };
  await expect(billing.run(request)).rejects.toMatchObject({
    details: { reason: 'storeNotConfigured' },
  });
  expect((await sharedContext.firestore.doc(`users/${userId}`).get()).get('plan')).toBe('free');
});
