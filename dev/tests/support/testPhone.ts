import { ApiError, BUNDLED_SPOTS } from '@alun/core';
import { billingOperations } from '@alun/functions/src/billing/operations';
import { dispatchOperation } from '@alun/functions/src/common/operation';
import { syncOperations } from '@alun/functions/src/sync/operations';
import { onTestFinished } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { openAccountManager } from '@/runtime/accountManager';
import { listSessions, readAllSessions } from '@/storage/sessions/readSessions';
import { saveSession } from '@/storage/sessions/saveSession';
import { createSyntheticRecording } from '../../samples/syntheticRecording';
import { createMemoryStore } from './memoryStore';

const cloneAsJson = (value) => JSON.parse(JSON.stringify(value));

/** A Transport that runs the server's handlers in process, as the caller that `getCaller` returns. */
export function createInProcessTransport(
  context,
  getCaller,
  operations = [...syncOperations, ...billingOperations],
) {
  return async (_callable, envelope) => {
    const origin = { caller: getCaller(), clientAddress: 'test' };
    return cloneAsJson(await dispatchOperation(operations, context, cloneAsJson(envelope), origin));
  };
}

export function recordSession(storage, options, source = 'watch') {
  return saveSession(storage, createSyntheticRecording(options), {
    source,
    spots: BUNDLED_SPOTS,
    deviceTimeZone: 'UTC',
  });
}

/** The app's storage, sync and background tasks without React. */
export async function createTestPhone({
  clock,
  transport,
  userId = null,
  isOnline = true,
  billing = null,
  store = createMemoryStore(),
}) {
  const connectivity = createStore(() => ({ isOnline }));
  const health = {
    permission: 'granted',
    workouts: [],
    getPermission: async () => health.permission,
    writeWorkout: async (workout) => `record-${health.workouts.push(workout)}`,
  };
  const sendRequest = (...request) =>
    connectivity.getState().isOnline
      ? phone.transport(...request)
      : Promise.reject(new ApiError('unavailable', 'offline', 'the device has no connection'));
  const phone = {
    store,
    health,
    transport,
    manager: null,
    get account() {
      return phone.manager.activeAccount.getState();
    },
    get storage() {
      return phone.account.storage;
    },
    async restartApp() {
      if (phone.manager !== null) {
        phone.account.closeScope();
        await phone.syncAccount();
      }
      phone.manager = await openAccountManager({
        keyValueStore: store,
        clock,
        connectivity,
        health,
        billing,
        transport: sendRequest,
      });
    },
    setOnline: (isOnline) => connectivity.setState({ isOnline }),
    /** A plan change ends after the first round has started, so a second round follows. */
    async syncAccount() {
      await phone.account.resumeTasks();
      await phone.account.syncTask.runNow();
    },
    recordSession: (options, source) => recordSession(phone.storage, options, source),
    readSessions: () => readAllSessions(phone.storage),
    listSessionIds: async () =>
      (await listSessions(phone.storage, Infinity)).sessions.map(({ id }) => id),
  };
  await phone.restartApp();
  onTestFinished(() => phone.account.closeScope());
  await phone.manager.activateAccount(userId);
  await phone.syncAccount();
  return phone;
}
