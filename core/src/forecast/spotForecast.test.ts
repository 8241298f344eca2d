import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../common';
import { BUNDLED_SPOTS } from '../spots';
import {
  DATA_SOURCES,
  decodeForecast,
  getForecastConditions,
  getForecastDays,
  getSunTimes,
  packHours,
  sliceForecast,
  unpackHour,
} from '.';

const SPOT = BUNDLED_SPOTS.find(({ id }) => id === 'uluwatu');
const START = Date.parse('2027-06-21T00:00+08:00');
const IDENTITY = { spotId: 'uluwatu', time: START, fetchedAt: START };
const VALUES = {
  waveHeightM: 1.3,
  waveHeightIntervalM: { low: 1, high: 1.9 },
  wavePeriodS: 14,
  swellDirDeg: 213,
  waveSource: 'climatology',
  windSpeedKmh: 12,
  windSpeedIntervalKmh: null,
  windDirDeg: 135,
  windSource: 'forecast',
  seaLevelM: 1,
  waterTempC: 26.44,
  waterTempIntervalC: { low: 26.1, high: 26.8 },
  waterTempSource: 'measured',
};

function createForecast(hourCount, getValues = () => ({})) {
  const hours = Array.from({ length: hourCount }, (_, index) => ({
    ...VALUES,
    ...getValues(index),
  }));
  return {
    spotId: 'uluwatu',
    fetchedAt: START,
    startTime: START,
    packedHours: packHours(hours),
    precedingSeaLevelM: 1,
    followingSeaLevelM: 1,
  };
}

describe('packed hours', () => {
  it('round-trips every value at its stored precision', () => {
    const createDecimal = (min, max, scale) =>
      fc.integer({ min: min * scale, max: max * scale }).map((value) => value / scale);
    const createInterval = (bound) => fc.option(fc.record({ low: bound, high: bound }));
    const [tenths, speed, bearing] = [
      createDecimal(0, 25, 10),
      createDecimal(0, 254, 1),
      createDecimal(0, 359, 1),
    ];
    const source = fc.constantFrom(...DATA_SOURCES);
    const values = fc.record({
      waveHeightM: tenths,
      waveHeightIntervalM: createInterval(tenths),
      wavePeriodS: tenths,
      swellDirDeg: bearing,
      waveSource: source,
      windSpeedKmh: speed,
      windSpeedIntervalKmh: createInterval(speed),
      windDirDeg: bearing,
      windSource: source,
      seaLevelM: createDecimal(-2, 8, 100),
      waterTempC: createDecimal(14, 39, 100),
      waterTempIntervalC: createInterval(createDecimal(14, 39, 10)),
      waterTempSource: source,
    });
    fc.assert(
      fc.property(values, (row) => {
        expect(unpackHour(packHours([VALUES, row]), 1, IDENTITY)).toEqual({ ...IDENTITY, ...row });
      }),
      { seed: 1 },
    );
  });

  it('keeps missing values null', () => {
    const row = Object.fromEntries(Object.keys(VALUES).map((field) => [field, null]));
    expect(unpackHour(packHours([row]), 0, IDENTITY)).toEqual({ ...IDENTITY, ...row });
  });

  it.each([25.5, -1, NaN])('throws for a height of %s', (waveHeightM) => {
    expect(() => packHours([{ ...VALUES, waveHeightM }])).toThrow(RangeError);
  });
});

describe('sliceForecast', () => {
  const forecast = createForecast(6, (index) => ({ seaLevelM: index }));

  it('keeps the hours in the range, and one more sea level at each end', () => {
    const { hours, tideSamples } = decodeForecast(
      sliceForecast(forecast, { startTime: START + 2 * HOUR_MS, endTime: START + 4 * HOUR_MS }),
    );
    expect(hours.map(({ time }) => time)).toEqual([START + 2 * HOUR_MS, START + 3 * HOUR_MS]);
    expect(tideSamples.map(({ seaLevelM }) => seaLevelM)).toEqual([1, 2, 3, 4]);
  });

  it('keeps no hours of a range after the forecast', () => {
    expect(
      sliceForecast(forecast, { startTime: START + DAY_MS, endTime: START + 2 * DAY_MS })
        .packedHours,
    ).toBe('');
  });
});

describe('getForecastConditions', () => {
  const forecast = createForecast(1, () => ({ seaLevelM: 2 }));

  it('describes the last hour until it ends', () => {
    expect(getForecastConditions(forecast, SPOT, START + 30 * MINUTE_MS)).toEqual({
      hour: { ...IDENTITY, ...VALUES, seaLevelM: 2 },
      rating: 'good',
      windCondition: 'offshore',
      tideTrend: 'falling',
      seaLevelM: 1.5,
    });
  });

  it.each([START - 1, START + HOUR_MS])('returns null outside the forecast (%#)', (time) => {
    expect(getForecastConditions(forecast, SPOT, time)).toBeNull();
  });
});

describe('getForecastDays', () => {
  const getDays = (forecast, now = START, dayCount = 7) =>
    getForecastDays(decodeForecast(forecast), SPOT, now, dayCount);

  it('numbers the remaining days of an old forecast from today', () => {
    const days = getDays(createForecast(7 * 24), START + 3.5 * DAY_MS);
    expect(days.map(({ dayNumber }) => dayNumber)).toEqual([1, 2, 3, 4]);
    expect(days[0].hours[0].time).toBe(START + 3 * DAY_MS);
    expect(days[3].tideSamples).toHaveLength(25);
  });

  it('cuts a cached Pro forecast to dayCount', () => {
    expect(getDays(createForecast(16 * 24))).toHaveLength(7);
  });

  it('assigns a midnight high to the day that it starts, and none to the day before', () => {
    const forecast = createForecast(48, (index) => ({ seaLevelM: 4 - Math.abs(index - 24) / 10 }));
    expect(getDays(forecast).map(({ tideExtrema }) => tideExtrema)).toEqual([
      [],
      [{ type: 'high', time: START + DAY_MS, seaLevelM: 4 }],
    ]);
  });

  it('selects the longest best-rated run in daylight', () => {
    const epicHours = [0, 1, 2, 3, 4, 8, 14, 15, 20, 21, 22];
    const [day] = getDays(
      createForecast(24, (index) => ({ waveHeightM: epicHours.includes(index) ? 2 : 1.3 })),
    );
    expect(day.bestHours).toEqual({
      rating: 'epic',
      startTime: START + 14 * HOUR_MS,
      endTime: START + 16 * HOUR_MS,
    });
    expect(day.waveHeightRangeM).toEqual({ min: 1.3, max: 2 });
  });

  it('has no best hours on a flat day', () => {
    expect(getDays(createForecast(24, () => ({ waveHeightM: 0.1 })))[0]).toMatchObject({
      bestHours: null,
      dayPartRatings: ['flat', 'flat', 'flat'],
    });
  });
});

// By the sunrise equation at 8.82° S, 115.09° E on the June solstice: noon 12:21, half-day 5 h 48 min.
it.each([START, START + DAY_MS - 1])('gives the sun times of the spot’s local day (%#)', (time) => {
  const { sunrise, sunset } = getSunTimes(SPOT, time);
  expect(Math.abs(sunrise - Date.parse('2027-06-21T06:33+08:00'))).toBeLessThan(2 * MINUTE_MS);
  expect(Math.abs(sunset - Date.parse('2027-06-21T18:09+08:00'))).toBeLessThan(2 * MINUTE_MS);
});
