import {
  BUNDLED_SPOTS,
  computeDistanceM,
  computeSessionTotals,
  recordingSchema,
  unpackDetails,
} from '@alun/core';
import { describe, expect, it } from 'vitest';
import { createGeneratedRecording, generateSurf } from '../../samples/generatedSurf';

const OPTIONS = {
  id: 'surf',
  spot: BUNDLED_SPOTS[0],
  waveCount: 6,
  waterTempC: 27,
  endedAt: Date.UTC(2026, 6, 4, 2),
};

describe('generated surf', () => {
  it('is determined by its id', () => {
    const { details } = createGeneratedRecording(OPTIONS);
    expect(createGeneratedRecording(OPTIONS).details).toEqual(details);
    expect(createGeneratedRecording({ ...OPTIONS, id: 'other' }).details).not.toEqual(details);
  });

  it.each(['a', 'b', 'c', 'd', 'e'])('yields every ride as a plausible wave with id %s', (id) => {
    const recording = recordingSchema.parse(createGeneratedRecording({ ...OPTIONS, id }));
    const { rides, strokes, paddlingS } = unpackDetails(recording.details);
    expect(rides).toHaveLength(6);
    expect(computeSessionTotals(rides).waveCount).toBe(6);
    for (const { durationS, topSpeedKmh, distanceM, points } of rides) {
      expect(durationS).toBeGreaterThan(5);
      expect(topSpeedKmh).toBeGreaterThan(14);
      expect(topSpeedKmh).toBeLessThan(40);
      expect(distanceM).toBeGreaterThan(1.02 * computeDistanceM(points[0], points.at(-1)));
    }
    expect(paddlingS / strokes.length).toBeCloseTo(1.6, 1);
    expect(recording.measuredWaterTempC).toBeCloseTo(27.4, 0);
  });

  it.each([
    [0, 'lat', 1],
    [90, 'lon', 1],
    [180, 'lat', -1],
    [270, 'lon', -1],
  ])('stays seaward of and near a spot that faces %i°', (facingDeg, axis, sign) => {
    const spot = { ...OPTIONS.spot, facingDeg };
    const fixes = generateSurf({ ...OPTIONS, spot }).filter(({ lat }) => typeof lat === 'number');
    expect(Math.min(...fixes.map((fix) => sign * (fix[axis] - spot[axis])))).toBeGreaterThan(0);
    expect(Math.max(...fixes.map((fix) => computeDistanceM(fix, spot)))).toBeLessThan(300);
  });
});
