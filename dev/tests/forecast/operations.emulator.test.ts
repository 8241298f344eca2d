import { beforeAll, describe, expect, it } from 'vitest';
import {
  BUNDLED_SPOTS,
  DAY_MS,
  decodeForecast,
  getForecastConditions,
  getForecastEndTime,
  getPastConditionsContract,
  getSpotForecastsContract,
  getSummaryConditions,
  HOUR_MS,
} from '@alun/core';
import { writeMapSummary } from '@alun/functions/src/forecast/mapSummaryStore';
import { countFirestoreOperations } from '../../firestoreOperationCounter';
import { DEV_PROJECT_ID } from '../../ports';
import { seedForecasts } from '../../seed/seedForecasts';
import { createEmulatorClient, createSignedInClient } from '../support/emulatorClient';
import { createIsolatedContext, createTestAccount } from '../support/testAccounts';
import {
  createInProcessApi,
  createRefreshedProject,
  NOW,
  readForecast,
  readMap,
} from './forecastTestSupport';

const ULUWATU = { spotId: 'uluwatu' };
const DAY_8_START = Date.parse('2025-07-22T00:00+08:00');

const context = createIsolatedContext(NOW);
const api = createInProcessApi(context);
beforeAll(() => seedForecasts(context));

async function createAccountApi(options) {
  return createInProcessApi(context, (await createTestAccount({ context, ...options })).caller);
}

describe('the forecast horizon', () => {
  it.each([
    ['signed-out', null],
    ['free', { plan: 'free' }],
    ['expired Pro', { plan: 'pro', planExpiresAt: NOW }],
  ])('withholds day 8 from a %s caller in every operation', async (_name, options) => {
    const callerApi = options === null ? api : await createAccountApi(options);
    const forecast = await readForecast(callerApi, 'uluwatu');
    expect(forecast.startTime).toBe(Date.parse('2025-07-15T00:00+08:00'));
    expect(getForecastEndTime(forecast)).toBe(DAY_8_START);
    const { summary } = await readMap(callerApi);
    expect(summary.endTime).toBeLessThanOrEqual(NOW + 6 * DAY_MS);
    expect(
      await callerApi.callOperation(getPastConditionsContract, {
        queries: [{ ...ULUWATU, time: DAY_8_START }],
      }),
    ).toEqual({ conditions: [null] });
  });

  it('follows each spot’s own midnight', async () => {
    const project = await createRefreshedProject(['uluwatu', 'g-land']);
    project.context.clock.now = Date.parse('2025-07-16T00:30+08:00');
    const { forecasts } = await project.api.callOperation(getSpotForecastsContract, {
      spotIds: ['uluwatu', 'g-land'],
    });
    expect(forecasts.map(getForecastEndTime)).toEqual([
      Date.parse('2025-07-23T00:00+08:00'),
      Date.parse('2025-07-22T00:00+07:00'),
    ]);
  });

  it.each([0, 23])(
    'gives Pro 16 days and a closed tide curve %i hours after a 23:00 refresh',
    async (ageHours) => {
      const project = await createRefreshedProject(
        ['uluwatu'],
        Date.parse('2025-07-15T23:00+08:00'),
      );
      project.context.clock.now += ageHours * HOUR_MS;
      const { caller } = await createTestAccount({ context: project.context, plan: 'pro' });
      const forecast = decodeForecast(
        await readForecast(createInProcessApi(project.context, caller), 'uluwatu'),
      );
      expect(forecast.hours).toHaveLength(16 * 24);
      expect(forecast.tideSamples).toHaveLength(16 * 24 + 2);
    },
  );

  it('is enforced by the deployed callable and by the Firestore rules', async () => {
    const clients = [
      [createEmulatorClient(), 7],
      [await createSignedInClient(), 7],
      [await createSignedInClient({ plan: 'pro' }), 16],
    ];
    for (const [client, dayCount] of clients) {
      const forecast = await readForecast(client.api, 'uluwatu');
      expect(decodeForecast(forecast).hours).toHaveLength(dayCount * 24);
      const token = await client.auth.currentUser?.getIdToken();
      const response = await fetch(
        `http://${process.env.FIRESTORE_EMULATOR_HOST}/v1/projects/${DEV_PROJECT_ID}/databases/(default)/documents/forecasts/uluwatu`,
        { headers: token ? { authorization: `Bearer ${token}` } : {} },
      );
      expect(response.status).toBe(403);
    }
  });
});

describe('document reads', () => {
  it('serves one spot with one read', async () => {
    const counts = await countFirestoreOperations(context.firestore, () =>
      readForecast(api, 'uluwatu'),
    );
    expect(counts).toMatchObject({ readCount: 1, writeCount: 0 });
  });

  it('serves 50 favourites with one read each and one for the plan', async () => {
    const proApi = await createAccountApi({ plan: 'pro' });
    const spotIds = BUNDLED_SPOTS.slice(0, 50).map(({ id }) => id);
    const { result, readCount } = await countFirestoreOperations(context.firestore, () =>
      proApi.callOperation(getSpotForecastsContract, { spotIds }),
    );
    expect(result.forecasts.map(({ spotId }) => spotId)).toEqual(spotIds);
    expect(readCount).toBe(51);
  });

  it('serves a map of 1,460 spots with at most 15 reads, and drops obsolete shards', async () => {
    const largeContext = createIsolatedContext(NOW);
    const { summary, catalogue } = await readMap(api);
    const spots = Array.from({ length: 1460 }, (_, index) => ({
      ...BUNDLED_SPOTS[0],
      id: `spot-${index}`,
    }));
    await writeMapSummary(
      largeContext.firestore,
      { ...summary, spots: Object.fromEntries(spots.map(({ id }) => [id, summary.spots.uluwatu])) },
      { version: 'large', spots },
    );
    const readLargeMap = () => readMap(createInProcessApi(largeContext));
    const { result, readCount } = await countFirestoreOperations(
      largeContext.firestore,
      readLargeMap,
    );
    expect(Object.keys(result.summary.spots)).toHaveLength(1460);
    expect(readCount).toBeLessThanOrEqual(15);

    await writeMapSummary(largeContext.firestore, summary, catalogue);
    expect(await readLargeMap()).toEqual({ summary, catalogue });
  });
});

describe('spot forecasts', () => {
  it('include the gauge and the water temperature year', async () => {
    expect(await readForecast(api, 'uluwatu')).toMatchObject({
      fetchedAt: NOW,
      tideStation: { name: 'Benoa', distanceKm: 16 },
      waterClimatology: { upwellingMonthIndexes: [6, 7, 8] },
    });
  });

  it('omit unknown and repeated spots', async () => {
    const { forecasts } = await api.callOperation(getSpotForecastsContract, {
      spotIds: ['unknown', 'keramas', 'keramas'],
    });
    expect(forecasts.map(({ spotId }) => spotId)).toEqual(['keramas']);
  });

  it.each([[[]], [['a/b']], [Array(61).fill('uluwatu')]])(
    'reject an invalid batch (%#)',
    async (spotIds) => {
      await expect(api.callOperation(getSpotForecastsContract, { spotIds })).rejects.toMatchObject({
        code: 'invalid-argument',
      });
    },
  );
});

describe('the map summary', () => {
  it('agrees with the spot forecast, lasts four days and then expires', async () => {
    const spot = BUNDLED_SPOTS.find(({ id }) => id === 'uluwatu');
    const forecast = await readForecast(api, 'uluwatu');
    const { summary } = await readMap(api);
    for (const time of [NOW, NOW + 6 * HOUR_MS]) {
      expect(getSummaryConditions(summary, spot, time)).toEqual(
        getForecastConditions(forecast, spot, time),
      );
    }
    for (let time = NOW; time <= NOW + 4 * DAY_MS; time += HOUR_MS) {
      const conditions = getSummaryConditions(summary, spot, time);
      const { tideTrend, seaLevelM } = getForecastConditions(forecast, spot, time);
      expect(conditions).toMatchObject({
        tideTrend,
        seaLevelM,
        hour: getForecastConditions(forecast, spot, conditions.hour.time).hour,
      });
      expect(time - conditions.hour.time).toBeLessThan(3 * HOUR_MS);
    }
    expect(getSummaryConditions(summary, spot, summary.endTime)).toBeNull();
    expect(getSummaryConditions(summary, { ...spot, id: 'unknown' }, NOW)).toBeNull();
  });

  it('omits the catalogue when the caller has the current version', async () => {
    const { catalogue } = await readMap(api);
    expect(new Set(catalogue.spots)).toEqual(new Set(BUNDLED_SPOTS));
    expect(await readMap(api, catalogue.version)).toMatchObject({ catalogue: null });
  });
});

describe('past conditions', () => {
  it('serves the current hour and any earlier date, but no later hour or unknown spot', async () => {
    const forecast = decodeForecast(await readForecast(api, 'uluwatu'));
    const { conditions } = await api.callOperation(getPastConditionsContract, {
      queries: [
        { ...ULUWATU, time: NOW },
        { ...ULUWATU, time: Date.parse('2016-02-29T07:45Z') },
        { ...ULUWATU, time: Date.parse('2025-07-15T11:00+08:00') },
        { spotId: 'unknown', time: NOW },
      ],
    });
    expect(conditions).toEqual([
      forecast.hours[10],
      expect.objectContaining({
        time: Date.parse('2016-02-29T07:00Z'),
        waveSource: 'climatology',
        seaLevelM: expect.any(Number),
      }),
      null,
      null,
    ]);
  });
});
