import { expect, it } from 'vitest';
import { DAY_MS } from '../common';
import {
  computeWaterTempTrend,
  findExtremeMonths,
  getMonthPosition,
  interpolateMonthly,
  recommendWetsuit,
} from '.';

const MONTHLY_MEANS_C = [28, 28.5, 29.5, 29, 28, 27, 26, 25.5, 26, 27, 28, 29];

it.each([
  ['2027-01-16T12:00Z', 28],
  ['2027-01-01T00:00Z', 28.5],
  ['2027-12-31T23:59:59Z', 28.5],
  ['2028-03-01T00:00Z', 29],
])('interpolates monthly values at %s to %s', (time, expectedC) => {
  expect(interpolateMonthly(MONTHLY_MEANS_C, getMonthPosition(Date.parse(time)))).toBeCloseTo(
    expectedC,
    5,
  );
});

it('finds the warmest and coldest month', () => {
  expect(findExtremeMonths({ meanC: MONTHLY_MEANS_C })).toEqual({
    warmest: { monthIndex: 2, meanC: 29.5 },
    coldest: { monthIndex: 7, meanC: 25.5 },
  });
});

it.each([
  [[20, 27, 27.15], 'warming'],
  [[20, 27, 27.14], 'steady'],
  [[20, 27, 26.85], 'cooling'],
  [[20, 27], undefined],
  [[null, null, null], undefined],
])('gives the daily values %j, from the second, the trend %s', (tempsC, expected) => {
  const hours = tempsC.map((waterTempC, index) => ({ time: index * DAY_MS, waterTempC }));
  expect(computeWaterTempTrend(hours, DAY_MS)?.direction).toBe(expected);
});

it.each([
  [25.96, null, 'rashGuard', false],
  [25.9, 0, 'neopreneTop', false],
  [26.5, 19, 'rashGuard', false],
  [26.5, 20, 'neopreneTop', true],
  [28, 30, 'rashGuard', false],
  [25.5, 30, 'springSuit', true],
  [21, 0, 'springSuit', false],
  [20.9, 0, 'fullSuit', false],
])('recommends for %s °C and %s km/h: %s', (waterTempC, windSpeedKmh, wetsuit, isWindAdjusted) => {
  expect(recommendWetsuit(waterTempC, windSpeedKmh)).toEqual({ wetsuit, isWindAdjusted });
});
