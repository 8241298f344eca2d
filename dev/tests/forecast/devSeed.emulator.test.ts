import { beforeAll, expect, it } from 'vitest';
import { classifyWind, decodeForecast, HOUR_MS, rateConditions } from '@alun/core';
import { writeOverrides } from '@alun/functions/src/forecast/overrides/writeOverrides';
import { seedForecasts } from '../../seed/seedForecasts';
import { createIsolatedContext } from '../support/testAccounts';
import {
  createInProcessApi,
  createWaveRow,
  NOW,
  readForecast,
  readHour,
} from './forecastTestSupport';

const context = createIsolatedContext(NOW);
const api = createInProcessApi(context);
beforeAll(() => seedForecasts(context));

it('shows varied conditions, labelled as sample data, and then the seasonal estimate', async () => {
  const { hours, latestWaterReading } = decodeForecast(await readForecast(api, 'uluwatu'));
  expect(new Set(hours.map((hour) => classifyWind(hour, 315))).size).toBe(4);
  expect(new Set(hours.map((hour) => rateConditions(hour, 315))).size).toBeGreaterThanOrEqual(3);
  expect(hours[10]).toMatchObject({
    waveSource: 'sample',
    windSource: 'sample',
    waterTempSource: 'sample',
  });
  expect(hours.at(-1)).toMatchObject({ waveSource: 'climatology', windSource: 'climatology' });
  expect(latestWaterReading.dataSource).toBe('sample');
});

it('adds no rows and keeps imported ones when it runs again', async () => {
  const readRows = async () => {
    const { docs } = await context.firestore.collection('forecastOverrides').get();
    return docs
      .flatMap((snapshot) =>
        snapshot.get('rows').map((row) => JSON.stringify(Object.entries(row).sort())),
      )
      .sort();
  };
  const start = Date.parse('2025-07-17T00:00Z');
  await writeOverrides(context, [createWaveRow(start, 5), createWaveRow(start + 6 * HOUR_MS, 5)]);
  const expectedRows = await readRows();
  await seedForecasts(context);
  expect(await readRows()).toEqual(expectedRows);
  expect(await readHour(api, 'nyang-nyang', start + 3 * HOUR_MS)).toMatchObject({
    waveHeightM: 5,
    waveSource: 'forecast',
  });
});
