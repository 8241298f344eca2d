import { buildTrack } from '@alun/core/test-support/syntheticTrack';
import { expect, it } from 'vitest';
import { detectBaselineRides } from './baselineDetector';
import { computeWaveMetrics } from './waveMetrics';

function createIntervals(...bounds: [number, number][]) {
  return bounds.map(([startS, endS]) => ({ startS, endS }));
}

it('matches one to one within 2 s, whatever the order of the labels', () => {
  const labels = createIntervals([100, 110], [10, 20], [200, 210]);
  const detections = createIntervals([10, 14], [15, 20], [112, 120], [213, 220]);
  expect(computeWaveMetrics([{ detections, labels }])).toEqual({
    labelCount: 3,
    detectionCount: 4,
    precision: 2 / 4,
    recall: 2 / 3,
    f1: 4 / 7,
    countError: 1,
    durationErrorS: 4,
  });
});

it('applies only the ride rule in the baseline', () => {
  // prettier-ignore
  const samples = buildTrack([[2, 20], [8, 0], [4, 8.5], [6, 0], [5, 9], [5, 6], [10, 0], [600, 25]]);
  expect(detectBaselineRides(samples)).toMatchObject(createIntervals([21, 30], [41, 640]));
});
