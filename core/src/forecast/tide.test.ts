import { expect, it } from 'vitest';
import { HOUR_MS } from '../common';
import { findTideExtrema, getTideTrend, interpolateSeaLevel } from './tide';

function createSamples(levelsM) {
  return levelsM.map((seaLevelM, index) => ({ time: index * HOUR_MS, seaLevelM }));
}

it.each([
  [-0.1, null, null],
  [0, 1, 'rising'],
  [0.25, 1.25, 'rising'],
  [1.5, 2, 'slack'],
  [2, 2, 'falling'],
  [3, 0, 'falling'],
  [3.1, null, null],
])('gives hour %s the level %s and the trend %s', (hour, expectedLevelM, expectedTrend) => {
  const samples = createSamples([1, 2, 2, 0]);
  expect(interpolateSeaLevel(samples, hour * HOUR_MS)).toBe(expectedLevelM);
  expect(getTideTrend(samples, hour * HOUR_MS)).toBe(expectedTrend);
});

it('finds one extremum at the midpoint of a flat stretch', () => {
  expect(findTideExtrema(createSamples([1, 2, 2, 1, 0, 1]))).toEqual([
    { type: 'high', time: 1.5 * HOUR_MS, seaLevelM: 2 },
    { type: 'low', time: 4 * HOUR_MS, seaLevelM: 0 },
  ]);
});

it.each([[[]], [[1, 1, 1]], [[0, 1, 1, 2]], [[2, 2, 1, 0, 0]]])(
  'finds no extremum in %j',
  (levelsM) => {
    expect(findTideExtrema(createSamples(levelsM))).toEqual([]);
  },
);
