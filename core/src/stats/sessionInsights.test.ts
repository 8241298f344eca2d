import { describe, expect, it } from 'vitest';
import { partitionRides } from '../sessions';
import {
  computeActivityDurations,
  computeDistancePerStrokeM,
  numberWaves,
} from './sessionInsights';

function createRide(durationS, topSpeedKmh, exclusionReason = null) {
  return { startS: 0, durationS, distanceM: 50, topSpeedKmh, exclusionReason, points: [] };
}

const RIDES = [
  createRide(600, 35, 'transport'),
  createRide(20, 22),
  createRide(40, 9, 'paddling'),
  createRide(10, 28),
  createRide(5, 90, 'gpsError'),
];

describe('computeActivityDurations', () => {
  it('adds rides excluded as paddling to paddling, and keeps transport apart', () => {
    expect(computeActivityDurations(3600, 900, partitionRides(RIDES))).toEqual({
      riding: 30,
      paddling: 940,
      transport: 600,
      waiting: 2030,
    });
  });

  it('follows corrections', () => {
    const partition = partitionRides(RIDES, [
      { rideIndex: 1, isWave: false },
      { rideIndex: 2, isWave: true },
    ]);
    expect(computeActivityDurations(3600, 900, partition)).toMatchObject({
      riding: 50,
      paddling: 900,
      waiting: 2050,
    });
  });

  it('never exceeds durationS', () => {
    expect(computeActivityDurations(700, 900, partitionRides(RIDES))).toMatchObject({
      paddling: 70,
      waiting: 0,
    });
  });
});

describe('computeDistancePerStrokeM', () => {
  it('divides the paddled distance by the stroke count', () => {
    const strokes = [1, 2, 1.5].map((distanceM, timeS) => ({ timeS, distanceM }));
    expect(computeDistancePerStrokeM(strokes)).toBe(1.5);
  });

  it('returns null without strokes', () => {
    expect(computeDistancePerStrokeM([])).toBeNull();
  });
});

describe('numberWaves', () => {
  it('numbers and highlights counted waves only', () => {
    expect(numberWaves(partitionRides(RIDES).waves)).toMatchObject([
      { rideIndex: 1, waveNumber: 1, highlights: ['longest'] },
      { rideIndex: 3, waveNumber: 2, highlights: ['fastest'] },
    ]);
  });

  it('gives both highlights to the first of equal waves', () => {
    const { waves } = partitionRides([createRide(10, 20), createRide(10, 20)]);
    expect(numberWaves(waves).map(({ highlights }) => highlights)).toEqual([
      ['longest', 'fastest'],
      [],
    ]);
  });
});
