import {
  downloadChangesContract,
  downloadSessionDetailsContract,
  getMapSummaryContract,
  getSpotForecastsContract,
  refreshEntitlementContract,
  unpackDetails,
  updateFavouritesContract,
} from '@alun/core';
import { billingOperations } from '@alun/functions/src/billing/operations';
import { forecastOperations } from '@alun/functions/src/forecast/operations';
import { readPasskeys } from '@alun/functions/src/signIn/passkeyDocuments';
import { syncOperations } from '@alun/functions/src/sync/operations';
import { Timestamp } from 'firebase-admin/firestore';
import { expect, it } from 'vitest';
import { createApiClient } from '@/api/apiClient';
import { MARKUP_NOTE } from '../accountData/exportReader';
import { createIsolatedContext } from '../support/testAccounts';
import { createInProcessTransport } from '../support/testPhone';
import { documents, savedAt, userId } from './fixtures/firestore-v1.json';

const reviveTimestamp = (_key, value) =>
  value?._seconds === undefined ? value : new Timestamp(value._seconds, value._nanoseconds);

it('serves version 1 Firestore documents', async () => {
  const context = {
    ...createIsolatedContext(savedAt),
    receiptVerifier: { verifyReceipt: async () => null },
  };
  const batch = context.firestore.batch();
  for (const [path, document] of Object.entries(documents))
    batch.set(context.firestore.doc(path), JSON.parse(JSON.stringify(document), reviveTimestamp));
  await batch.commit();
  const operations = [...billingOperations, ...forecastOperations, ...syncOperations];
  const { callOperation } = createApiClient(
    createInProcessTransport(context, () => ({ userId }), operations),
    userId,
  );

  expect(await callOperation(downloadChangesContract, { cursor: null })).toMatchObject({
    entitlement: { plan: 'pro' },
    consent: { policyVersion: '2027-01-07' },
    settings: { heightUnit: 'ft' },
    sessions: expect.arrayContaining([
      expect.objectContaining({ id: 'reviewed', rating: 4, note: MARKUP_NOTE, waveCount: 1 }),
      expect.objectContaining({ id: 'erased' }),
    ]),
    deletedSessionIds: ['deleted'],
  });
  const { details } = await callOperation(downloadSessionDetailsContract, {
    sessionId: 'reviewed',
  });
  expect(unpackDetails(details).rides[0].points[0]).toEqual({
    t: 0,
    lat: -8.8135,
    lon: 115.0845,
    speedKmh: 18,
  });
  expect(
    (await callOperation(updateFavouritesContract, { operations: [] })).favourites,
  ).toMatchObject([{ spotId: 'uluwatu' }]);
  expect(
    (await callOperation(getSpotForecastsContract, { spotIds: ['uluwatu'] })).forecasts,
  ).toMatchObject([{ spotId: 'uluwatu' }]);
  expect(
    (await callOperation(getMapSummaryContract, { catalogueVersion: null })).catalogue.spots,
  ).toMatchObject([{ name: 'Uluwatu' }]);
  expect((await callOperation(refreshEntitlementContract, {})).purchases).toMatchObject([
    { planId: 'yearly', isTrial: true },
  ]);
  expect(await readPasskeys(context.firestore, userId)).toHaveLength(1);
});
