import { DATA_RECORDS, encodeWatchSessionFile, findDataRecord, HOUR_MS } from '@alun/core';
import { expect, it } from 'vitest';
import { z } from 'zod';
import { addFavourite, reorderFavourites } from '@/storage/favourites';
import { deleteSession } from '@/storage/sessions/editSession';
import { requestErasure } from '@/storage/sessions/erasure';
import { AccountDeletion } from '@/sync/accountData/accountDeletion';
import { createContext } from '@/sync/watch/createContext';
import { logSession, openTransferLog } from '@/sync/watch/transferLog';
import { createSyntheticRecording } from '../../samples/syntheticRecording';
import { CHANGED_EMAIL, createAccountFixture, createFullyUsedAccount } from './accountFixture';
import {
  findInventoryGaps,
  parsePhoneEntries,
  PUBLIC_COLLECTIONS,
  readServerRecords,
} from './inventoryWalker';

/** React hooks write these, so e2e/yourData.spec.ts walks them. */
const SCREEN_RECORD_PATHS = ['identity', 'consentPrompt', 'moveOfferAnswered'];

/** Fails every request and workout, so each of the phone's queues keeps an entry. */
async function fillPhoneQueues({ phone, clock }) {
  const { account, manager, storage, store } = phone;
  const rejectCall = () => Promise.reject(new Error('injected failure'));
  phone.transport = rejectCall;
  phone.health.writeWorkout = rejectCall;
  await phone.recordSession({ id: 'queued', startedAt: clock.now - 100 * HOUR_MS });
  await deleteSession(storage, 'erased');
  await addFavourite(storage, 'keramas');
  await reorderFavourites(storage, ['keramas', 'uluwatu']);
  await requestErasure(storage, 'tracks');
  await account.purchases.restorePurchases();
  await manager.device.preferences.updateState((current) => ({ ...current, language: 'id' }));
  await expect(
    new AccountDeletion({ accounts: manager, keyValueStore: store }).deleteActiveAccount(),
  ).rejects.toThrow();
  await storage.records.readRecord('settings', z.never());
  await storage.records.writeRecord('settings', storage.settings.getState());
  await phone.syncAccount();
}

async function createWatchRecords({ phone, userId }) {
  const { device } = phone.manager;
  const log = await openTransferLog(device.records);
  await logSession(log, 'deleted');
  const favourites = [
    { spotId: 'uluwatu', name: 'Uluwatu', lat: -8.8, lon: 115.1, waterTempC: 27 },
  ];
  const file = encodeWatchSessionFile(
    userId,
    createSyntheticRecording({ id: 'onWatch', startedAt: 0 }),
  );
  return [
    { store: 'watch', path: 'sessionFile', value: JSON.parse(file) },
    {
      store: 'watch',
      path: 'context',
      value: await createContext(device, log, {
        storage: phone.storage,
        language: 'id',
        favourites,
      }),
    },
  ];
}

it('classifies every field that the server, phone, watch and health store hold after every feature is used', async () => {
  const fixture = await createFullyUsedAccount();
  const { context, phone, server, userId } = fixture;
  await fillPhoneQueues(fixture);
  await (await createAccountFixture({ server })).callOperation('deleteAccount');
  const serverRecords = await readServerRecords(context);
  const records = [
    ...serverRecords.filter(({ path }) => !PUBLIC_COLLECTIONS.test(path)),
    ...(await createWatchRecords(fixture)),
    ...parsePhoneEntries(phone.store.entries),
    ...phone.health.workouts.map((value) => ({ store: 'health', path: 'workout', value })),
  ];

  expect(findInventoryGaps(records)).toEqual([]);

  const publicRecords = serverRecords.filter(({ path }) => PUBLIC_COLLECTIONS.test(path));
  expect(publicRecords).not.toEqual([]);
  expect(JSON.stringify(publicRecords)).not.toMatch(new RegExp(`${userId}|${CHANGED_EMAIL}`));

  const foundRecords = new Set(records.map(({ store, path }) => findDataRecord(store, path)));
  const unusedRecords = Object.values(DATA_RECORDS).flatMap((store) =>
    store.records.filter((record) => !foundRecords.has(record)),
  );
  expect(unusedRecords.map(({ path }) => path)).toEqual(SCREEN_RECORD_PATHS);
});
