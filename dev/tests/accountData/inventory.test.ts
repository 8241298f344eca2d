import { DATA_ITEM_IDS, DATA_ITEMS, DATA_RECORDS, listRuleItems } from '@alun/core';
import { expect, it } from 'vitest';
import { createPrivacyManifest } from '../../../app/config/privacyManifest';
import indexes from '../../../firestore.indexes.json';
import { findInventoryGaps } from './inventoryWalker';
import { renderStorePrivacyPage } from './storePrivacyPage';

it('states a retention for exactly the locations whose records hold an item', () => {
  const storedPairs = Object.values(DATA_RECORDS).flatMap(({ location, records }) =>
    records.flatMap(({ fields }) => listRuleItems(fields).map((id) => `${id}@${location}`)),
  );
  const statedPairs = DATA_ITEM_IDS.flatMap((id) =>
    Object.keys(DATA_ITEMS[id].retention).map((location) => `${id}@${location}`),
  );
  // The position stays in memory, and the logs are in Cloud Logging.
  expect(new Set(statedPairs)).toEqual(
    new Set([...storedPairs, 'phonePosition@phone', 'requestLogs@account']),
  );
});

it('lists only Firestore documents that the deletion reaches or a TTL policy removes', () => {
  const ttlCollections = indexes.fieldOverrides
    .filter(({ ttl }) => ttl)
    .map(({ collectionGroup }) => collectionGroup);
  for (const { path, owner } of DATA_RECORDS.firestore.records) {
    if (owner === 'none') expect(ttlCollections).toContain(path.split('/')[0]);
    if (owner === 'path') expect(path).toMatch(/^users\/\{userId\}/);
  }
});

it('reports an unlisted record, field and nested field', () => {
  expect(
    findInventoryGaps([
      { store: 'firestore', path: 'users/a/devices/b', value: { token: 'x' } },
      { store: 'firestore', path: 'users/a', value: { email: { old: 'x' }, birthday: null } },
      { store: 'phone', path: 'sessionDetails/a', value: { rides: [{ startS: 1, pulse: 150 }] } },
    ]),
  ).toEqual([
    'firestore:users/a/devices/b',
    'firestore:users/a.email',
    'firestore:users/a.birthday',
    'phone:sessionDetails/a.rides.pulse',
  ]);
});

it('declares a data type for each of the six categories in the privacy manifest, without tracking', () => {
  const manifest = createPrivacyManifest();
  const names = [
    'Fitness',
    'PurchaseHistory',
    'PreciseLocation',
    'EmailAddress',
    'OtherUserContent',
    'UserID',
  ];
  expect(manifest.NSPrivacyTracking).toBe(false);
  expect(
    manifest.NSPrivacyCollectedDataTypes.map((type) => type.NSPrivacyCollectedDataType),
  ).toEqual(expect.arrayContaining(names.map((name) => `NSPrivacyCollectedDataType${name}`)));
});

it('keeps docs/store-privacy.md equal to the page rendered from the inventory', async () => {
  await expect(await renderStorePrivacyPage()).toMatchFileSnapshot(
    '../../../docs/store-privacy.md',
  );
});
