import { describe, expect, it } from 'vitest';
import { SCENARIO_GROUPS } from '../../test-support/detectionScenarios';
import { buildTrack, type Leg } from '../../test-support/syntheticTrack';
import { computeSessionTotals } from '../sessions';
import { detectRides, RideDetector } from './rideDetector';

describe.each(Object.entries(SCENARIO_GROUPS))('%s', (_, scenarios) => {
  for (const {
    title,
    samples,
    expectedRides,
    expectedDistanceM,
    expectedTopSpeedKmh,
  } of scenarios) {
    it(title, () => {
      const rides = detectRides(samples);
      expect(
        rides.map((ride) => [
          ride.startS,
          ride.startS + ride.durationS,
          ride.exclusionReason ?? 'wave',
        ]),
      ).toEqual(expectedRides);
      if (expectedDistanceM) expect(rides[0]?.distanceM).toBeCloseTo(expectedDistanceM, 1);
      if (expectedTopSpeedKmh) expect(rides[0]?.topSpeedKmh).toBe(expectedTopSpeedKmh);
    });
  }
});

describe('RideDetector', () => {
  it('reports at least the mean speed as top speed when noisy steps alternate', () => {
    const unevenLegs = Array.from({ length: 12 }, (_, index): Leg => [1, index % 2 ? 10 : 30]);
    const [ride] = detectRides(buildTrack([[60, 0], ...unevenLegs, [20, 0]], { noiseM: 0.3 }));
    expect(ride.topSpeedKmh).toBeCloseTo((ride.distanceM / ride.durationS) * 3.6, 1);
  });

  it.each([
    [100, 10],
    [400, 10],
    [400, 14],
    [1000, 11],
  ])('counts at most one wave in laps of %i m at %i km/h', (lapM, speedKmh) => {
    const turnDegPerS = (360 * speedKmh) / 3.6 / lapM;
    const legs = Array.from({ length: 1200 }, (_, timeS): Leg => [
      1,
      speedKmh,
      timeS * turnDegPerS,
    ]);
    for (const options of [{}, { hasDeviceSpeed: true }, { noiseM: 0.3 }, { intervalS: 4 }]) {
      const rides = detectRides(buildTrack(legs, options));
      expect(computeSessionTotals(rides).waveCount).toBeLessThanOrEqual(1);
    }
  });

  it('returns a ride with the first sample below 5 km/h', () => {
    const detector = new RideDetector();
    const samples = buildTrack(
      [
        [10, 0],
        [10, 18],
        [10, 0],
      ],
      { hasDeviceSpeed: true },
    );
    const decidingSamples = samples.filter((sample) => detector.addSample(sample) !== null);
    expect(decidingSamples.map((sample) => sample.timeS)).toEqual([21]);
    expect(detector.finish()).toBeNull();
  });

  it('decimates a 10 Hz stream', () => {
    const samples = buildTrack([
      [98, 0],
      [203, 1.8],
      [100, 0],
    ]).map((sample) => ({ ...sample, timeS: sample.timeS / 10 }));
    const [ride] = detectRides(samples);
    expect(ride).toMatchObject({ startS: 9.8, durationS: 20.3, exclusionReason: null });
    expect(ride?.points).toHaveLength(30);
  });
});
