import { KMH_PER_MPS, METRES_PER_DEGREE, RADIANS_PER_DEGREE, roundTo } from '../src/common';
import type { MotionSample, TrackSample } from '../src/detection';

/** In the water at Uluwatu. */
export const TRACK_ORIGIN = { lat: -8.815, lon: 115.085 };

/** Movement at a constant speed. The heading is clockwise from north, and 0 by default. */
export type Leg = readonly [durationS: number, speedKmh: number, headingDeg?: number];

export interface TrackOptions {
  hasDeviceSpeed?: boolean;
  /** The amplitude of a repeatable pseudo-random position error. */
  noiseM?: number;
  intervalS?: number;
}

/** Returns the samples along `legs`. Each one carries the speed of the second before it. */
export function buildTrack(
  legs: readonly Leg[],
  { hasDeviceSpeed = false, noiseM = 0, intervalS = 1 }: TrackOptions = {},
): TrackSample[] {
  let sample: TrackSample = { timeS: 0, ...TRACK_ORIGIN, speedMps: 0, accuracyM: null };
  const samples = [sample];
  for (const [durationS, speedKmh, headingDeg = 0] of legs) {
    const speedMps = speedKmh / KMH_PER_MPS;
    const eastM = speedMps * Math.sin(headingDeg * RADIANS_PER_DEGREE);
    const northM = speedMps * Math.cos(headingDeg * RADIANS_PER_DEGREE);
    for (let elapsedS = 0; elapsedS < durationS; elapsedS += 1) {
      sample = { ...offsetSample(sample, eastM, northM), timeS: sample.timeS + 1, speedMps };
      samples.push(sample);
    }
  }
  return samples
    .filter(({ timeS }) => timeS % intervalS === 0)
    .map((exact) => ({
      ...offsetSample(
        exact,
        noiseM * Math.sin(exact.timeS ** 2),
        noiseM * Math.sin(3 * exact.timeS ** 2),
      ),
      speedMps: hasDeviceSpeed ? exact.speedMps : null,
    }));
}

export function offsetSample(sample: TrackSample, eastM: number, northM: number): TrackSample {
  const { lat, lon } = sample;
  if (lat === null || lon === null) return sample;
  return {
    ...sample,
    lat: lat + northM / METRES_PER_DEGREE,
    lon: lon + eastM / (METRES_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE)),
  };
}

export function repeatLegs(count: number, legs: readonly Leg[]): Leg[] {
  return Array.from({ length: count }, () => legs).flat();
}

const MOTION_SAMPLE_RATE_HZ = 10;

/** Returns wrist motion with one arm cycle every `periodS`, from `startS` to `endS`. */
export function buildPaddlingMotion(startS: number, endS: number, periodS: number): MotionSample[] {
  return Array.from({ length: (endS - startS) * MOTION_SAMPLE_RATE_HZ }, (_, index) => {
    const elapsedS = index / MOTION_SAMPLE_RATE_HZ;
    const phase = (2 * Math.PI * elapsedS) / periodS;
    // The third harmonic stands for the extra peaks at the hand's entry and exit.
    const zMps2 = roundTo(9.81 + 5 * (1 - Math.cos(phase)) + 2 * (1 - Math.cos(3 * phase)), 2);
    return { timeS: roundTo(startS + elapsedS, 3), xMps2: 0, yMps2: 0, zMps2 };
  });
}
