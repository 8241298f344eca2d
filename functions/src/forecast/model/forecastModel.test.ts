import { describe, expect, it } from 'vitest';
import { classifyWind, findTideExtrema, HOUR_MS, packHours, rateConditions } from '@alun/core';
import { listBundledModelSpots, parseModelSpot } from '../../spots/modelSpot';
import { createForecastModel } from './forecastModel';

const SPOTS = Object.fromEntries(listBundledModelSpots().map((spot) => [spot.id, spot]));
const JULY = Date.parse('2027-07-16T08:00+08:00');
const NEW_SPOT = {
  id: 'new',
  name: 'New',
  region: 'Lombok',
  lat: -8.9,
  lon: 116.2,
  facingDeg: 180,
  active: true,
};

async function forecastHours(spot, startTime, hourCount, overrides = []) {
  const model = createForecastModel(
    { startTime, endTime: startTime + hourCount * HOUR_MS },
    overrides,
    0,
  );
  return (await model.forecastSpot(spot)).hours;
}

async function forecastHour(spot, time, overrides) {
  return (await forecastHours(spot, time, 1, overrides))[0];
}

function createWaveRow(hourOffset, fields) {
  return {
    kind: 'wave',
    nodeId: 'bali',
    time: JULY + hourOffset * HOUR_MS,
    waveHeightM: 4,
    wavePeriodS: 16,
    swellDirDeg: 195,
    ...fields,
  };
}

describe('the climatology', () => {
  it.each([
    ['uluwatu', '07', 'offshore'],
    ['uluwatu', '01', 'onshore'],
    ['nusa-dua', '07', 'onshore'],
    ['nusa-dua', '01', 'offshore'],
  ])('gives %s at 08:00 on every day of month %s %s wind', async (spotId, month, expected) => {
    const hours = await forecastHours(
      SPOTS[spotId],
      Date.parse(`2027-${month}-01T08:00+08:00`),
      31 * 24,
    );
    const mornings = hours.filter((_, index) => index % 24 === 0);
    expect(mornings.map((hour) => classifyWind(hour, SPOTS[spotId].facingDeg))).toEqual(
      Array(31).fill(expected),
    );
  });

  it('makes Uluwatu bigger than Padang Padang and Sanur in July, and no spot flat', async () => {
    const heightsM = {};
    for (const spot of Object.values(SPOTS)) {
      const hour = await forecastHour(spot, JULY);
      heightsM[spot.id] = hour.waveHeightM;
      expect(Object.values(hour)).not.toContain(null);
      expect(rateConditions(hour, spot.facingDeg)).not.toBe('flat');
      expect(hour.waveHeightIntervalM.low).toBeLessThan(hour.waveHeightM);
      expect(hour.waveHeightIntervalM.high).toBeGreaterThan(hour.waveHeightM);
    }
    expect(heightsM.uluwatu).toBeGreaterThan(
      Math.max(heightsM['padang-padang'], heightsM['sanur-reef']),
    );
  });

  it('invents no swell: the height only rises from mid-April to mid-May', async () => {
    const heightsM = (
      await forecastHours(SPOTS['nyang-nyang'], Date.parse('2027-04-17'), 28 * 24)
    ).map(({ waveHeightM }) => waveHeightM);
    expect(heightsM).toEqual(heightsM.toSorted((left, right) => left - right));
  });
});

describe('the tide', () => {
  it('is mainly semidiurnal at Benoa and stays above chart datum', async () => {
    const hours = await forecastHours(SPOTS.uluwatu, JULY, 30 * 24);
    const highCount = findTideExtrema(hours).filter(({ type }) => type === 'high').length;
    expect(highCount / 30).toBeCloseTo(24 / 12.42, 0);
    expect(Math.min(...hours.map(({ seaLevelM }) => seaLevelM))).toBeGreaterThan(-0.05);
  });

  it('does not depend on the start of the range', async () => {
    const hour = (await forecastHours(SPOTS.uluwatu, JULY, 200 * 24)).at(-1);
    expect((await forecastHour(SPOTS.uluwatu, hour.time)).seaLevelM).toBeCloseTo(hour.seaLevelM, 1);
  });
});

describe('operator rows', () => {
  it('are interpolated, and then decay to the climatology as the interval widens', async () => {
    const spot = SPOTS['nyang-nyang'];
    const baseline = await forecastHours(spot, JULY, 300);
    const hours = await forecastHours(spot, JULY, 300, [
      createWaveRow(7),
      createWaveRow(1, { waveHeightM: 3 }),
    ]);
    const getAnomalyM = (index) => hours[index].waveHeightM - baseline[index].waveHeightM;
    const getWidthM = (index) =>
      hours[index].waveHeightIntervalM.high - hours[index].waveHeightIntervalM.low;
    expect(hours[0]).toEqual(baseline[0]);
    expect(hours[4]).toMatchObject({
      waveHeightM: 3.5,
      waveSource: 'forecast',
      waveHeightIntervalM: null,
      windSource: 'climatology',
    });
    expect(hours[8].waveSource).toBe('climatology');
    expect(Math.abs(getAnomalyM(7 + 24) / getAnomalyM(7) - 0.65)).toBeLessThan(0.1);
    expect(Math.abs(getAnomalyM(7 + 48) / getAnomalyM(7) - 0.33)).toBeLessThan(0.1);
    expect(getWidthM(8)).toBeLessThan(getWidthM(55));
    expect(hours[299]).toEqual(baseline[299]);
  });

  it.each([
    [12, 'forecast'],
    [13, 'climatology'],
  ])('that are %i hours apart label the hours between as %s', async (gapHours, expected) => {
    expect(
      (
        await forecastHour(SPOTS.uluwatu, JULY + HOUR_MS, [
          createWaveRow(0),
          createWaveRow(gapHours),
        ])
      ).waveSource,
    ).toBe(expected);
  });

  it('interpolate the wind across north and keep the sample marker', async () => {
    const row = { kind: 'wind', nodeId: 'uluwatu', windSpeedKmh: 20, isSample: true };
    const rows = [
      { ...row, time: JULY - HOUR_MS, windDirDeg: 350 },
      { ...row, time: JULY + HOUR_MS, windDirDeg: 10 },
    ];
    expect(await forecastHour(SPOTS.uluwatu, JULY, rows)).toMatchObject({
      windDirDeg: 0,
      windSpeedKmh: 20,
      windSource: 'sample',
    });
  });

  it('reach a spot according to direction and period', async () => {
    const getHeightM = async (spotId, fields) =>
      (await forecastHour(SPOTS[spotId], JULY, [createWaveRow(0, fields)])).waveHeightM;
    expect(await getHeightM('sanur-reef', { swellDirDeg: 150 })).toBeGreaterThan(
      await getHeightM('bingin', { swellDirDeg: 150 }),
    );
    expect(await getHeightM('sanur-reef', { swellDirDeg: 250 })).toBeLessThan(
      await getHeightM('bingin', { swellDirDeg: 250 }),
    );
    expect(await getHeightM('bingin', { wavePeriodS: 18 })).toBeGreaterThan(
      await getHeightM('bingin', { wavePeriodS: 9 }),
    );
  });

  it.each([
    [{ waveHeightM: 15, wavePeriodS: 25 }, 200],
    [{ waveHeightM: 0, wavePeriodS: 2, swellDirDeg: 360 }, 0],
  ])('at the accepted limits fit the packed format (%#)', async (waves, windSpeedKmh) => {
    const rows = [
      createWaveRow(0, waves),
      { kind: 'wind', nodeId: 'uluwatu', time: JULY, windSpeedKmh, windDirDeg: 360 },
    ];
    const hours = await forecastHours(SPOTS['nyang-nyang'], JULY, 300, rows);
    expect(() => packHours(hours)).not.toThrow();
  });
});

describe('a spot with only the required fields', () => {
  it('takes a neighbour’s gauge and the unobstructed offshore height', async () => {
    const spot = parseModelSpot(NEW_SPOT);
    expect(spot.tideStationId).toBe('benoa');
    expect(
      (await forecastHour(spot, JULY, [createWaveRow(0, { nodeId: 'lombok' })])).waveHeightM,
    ).toBe(4);
  });

  it('has no values far from all data', async () => {
    expect(
      await forecastHour(parseModelSpot({ ...NEW_SPOT, lat: 2.3, lon: 128.6 }), JULY),
    ).toMatchObject({
      waveHeightM: null,
      windSpeedKmh: null,
      seaLevelM: null,
      waterTempC: null,
      waveSource: null,
    });
  });

  it('has waves but no water temperature without a cell nearby', async () => {
    expect(
      await forecastHour(parseModelSpot({ ...NEW_SPOT, lat: -8.45, lon: 112.65 }), JULY),
    ).toMatchObject({ waveHeightM: expect.any(Number), waterTempC: null });
  });
});
