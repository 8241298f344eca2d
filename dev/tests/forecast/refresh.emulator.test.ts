import { warn } from 'firebase-functions/logger';
import { describe, expect, it, vi } from 'vitest';
import { getPastConditionsContract, HOUR_MS } from '@alun/core';
import { writeOverrides } from '@alun/functions/src/forecast/overrides/writeOverrides';
import { refreshForecasts } from '@alun/functions/src/forecast/refreshForecasts';
import { seedSpots } from '@alun/functions/src/spots/spotStore';
import {
  createRefreshedProject,
  createWaveRow,
  NOW,
  readForecast,
  readHour,
  readMap,
} from './forecastTestSupport';

vi.mock('firebase-functions/logger');

describe('catalogue edits', () => {
  it('forecasts a spot that has only the required fields', async () => {
    const { context, api } = await createRefreshedProject(['uluwatu']);
    const spot = {
      name: 'Temples',
      region: 'Bali',
      lat: -8.82,
      lon: 115.083,
      facingDeg: 290,
      active: true,
    };
    await context.firestore.doc('spots/temples').set(spot);
    await refreshForecasts(context);
    expect(Object.values(await readHour(api, 'temples', NOW))).not.toContain(null);
    expect((await readMap(api)).catalogue.spots).toContainEqual({
      ...spot,
      id: 'temples',
      aliases: [],
      area: 'Bali',
      timeZone: 'Asia/Makassar',
    });
  });

  it('withdraws deactivated and deleted spots, and keeps past conditions of the former', async () => {
    const { context, api } = await createRefreshedProject(['uluwatu', 'keramas']);
    const previousVersion = (await readMap(api)).catalogue.version;
    await context.firestore.doc('spots/uluwatu').update({ active: false });
    await context.firestore.doc('spots/keramas').delete();
    await refreshForecasts(context);

    const { summary, catalogue } = await readMap(api, previousVersion);
    expect(summary.spots).toEqual({});
    expect(catalogue.spots).toMatchObject([{ id: 'uluwatu', active: false }]);
    expect((await context.firestore.collection('forecasts').get()).size).toBe(0);
    expect(
      await api.callOperation(getPastConditionsContract, {
        queries: [{ spotId: 'uluwatu', time: NOW }],
      }),
    ).toMatchObject({ conditions: [{ spotId: 'uluwatu' }] });
  });

  it('logs a malformed spot, keeps its previous forecast and refreshes the others', async () => {
    const { context, api } = await createRefreshedProject(['uluwatu', 'keramas']);
    await context.firestore.doc('spots/uluwatu').update({ facingDeg: 'west' });
    context.clock.now += HOUR_MS;
    await refreshForecasts(context);
    expect(warn).toHaveBeenCalledWith(expect.stringMatching(/spots\/uluwatu.*facingDeg/s));
    expect((await readHour(api, 'uluwatu', NOW)).fetchedAt).toBe(NOW);
    expect((await readHour(api, 'keramas', NOW)).fetchedAt).toBe(NOW + HOUR_MS);
    expect((await readMap(api)).catalogue.spots).toMatchObject([
      { id: 'keramas' },
      { id: 'uluwatu', facingDeg: 315 },
    ]);
  });

  it('seeds only the missing spots', async () => {
    const { context } = await createRefreshedProject(['uluwatu']);
    const reference = context.firestore.doc('spots/uluwatu');
    await reference.update({ name: 'Edited', active: false });
    expect(await seedSpots(context.firestore)).toBe(145);
    expect(await seedSpots(context.firestore)).toBe(0);
    expect((await reference.get()).data()).toMatchObject({ name: 'Edited', active: false });
  });
});

describe('a failed refresh', () => {
  it.each([
    [
      'an empty catalogue',
      (firestore) => firestore.doc('spots/uluwatu').delete(),
      /no valid document/,
    ],
    [
      'a rejected commit',
      (firestore) => {
        const batch = firestore.batch();
        vi.spyOn(batch, 'commit').mockRejectedValue(new Error('unavailable'));
        vi.spyOn(firestore, 'batch').mockReturnValue(batch);
      },
      /unavailable/,
    ],
  ])('leaves the previous forecast and map after %s', async (_name, injectFault, expectedError) => {
    const { context, api } = await createRefreshedProject(['uluwatu']);
    const readAll = () => Promise.all([readForecast(api, 'uluwatu'), readMap(api)]);
    const expected = await readAll();
    await injectFault(context.firestore);
    context.clock.now += 3 * HOUR_MS;
    await expect(refreshForecasts(context)).rejects.toThrow(expectedError);
    expect(await readAll()).toEqual(expected);
  });
});

describe('operator rows', () => {
  const START = Date.parse('2025-07-17T00:00Z');

  it('logs and skips malformed rows beside a valid one', async () => {
    const { context, api } = await createRefreshedProject(['nyang-nyang']);
    await writeOverrides(context, [createWaveRow(START, 4)]);
    await context.firestore.doc('forecastOverrides/wave_bali_2025-07').update({
      rows: [
        'text',
        createWaveRow(START, 4),
        createWaveRow(START + HOUR_MS, 40),
        { kind: 'water', lat: -8.84, lon: 115.09, time: NOW, waterTempC: 33.5 },
      ],
    });
    await refreshForecasts(context);
    expect(warn).toHaveBeenCalledWith(expect.stringMatching(/rows\[2\].*waveHeightM/s));
    expect(warn).toHaveBeenCalledWith(expect.stringMatching(/rows\[3\].*implausible/s));
    expect(await readHour(api, 'nyang-nyang', START)).toMatchObject({ waveHeightM: 4 });
    expect((await readHour(api, 'nyang-nyang', START + HOUR_MS)).waveSource).toBe('climatology');
    expect((await readHour(api, 'nyang-nyang', NOW)).waterTempC).toBeLessThan(28);
  });

  it('replaces an earlier run in the covered hours only', async () => {
    const { context, api } = await createRefreshedProject(['nyang-nyang']);
    const createRun = (hourOffsets, heightM) =>
      hourOffsets.map((offset) => createWaveRow(START + offset * HOUR_MS, heightM));
    await writeOverrides(context, createRun([0, 3, 6, 9], 1));
    await writeOverrides(context, createRun([0, 6, 48], 3));
    await refreshForecasts(context);
    expect((await readHour(api, 'nyang-nyang', START + 3 * HOUR_MS)).waveHeightM).toBe(3);
    expect((await readHour(api, 'nyang-nyang', START + 9 * HOUR_MS)).waveHeightM).toBe(1);
  });

  it('applies to past conditions across month and tile boundaries', async () => {
    const { context, api } = await createRefreshedProject(['nyang-nyang']);
    const query = { queries: [{ spotId: 'nyang-nyang', time: Date.parse('2024-12-31T23:00Z') }] };
    const [before] = (await api.callOperation(getPastConditionsContract, query)).conditions;
    await writeOverrides(context, [
      createWaveRow(Date.parse('2024-12-31T20:00Z'), 3),
      createWaveRow(Date.parse('2025-01-01T02:00Z'), 4),
      {
        kind: 'water',
        lat: -8.84,
        lon: 114.99,
        time: Date.parse('2024-11-20T00:00Z'),
        waterTempC: 26,
        isSample: false,
      },
    ]);
    const [after] = (await api.callOperation(getPastConditionsContract, query)).conditions;
    expect(after).toMatchObject({ waveHeightM: 3.5, waveSource: 'forecast' });
    expect(after.waterTempC).toBeLessThan(before.waterTempC - 1);
  });
});
