import { computeCumulativeDistancesM, roundTo } from '../common';
import type { Ride } from '../sessions';
import { createFix, type Fix } from './fixFilter';
import {
  MAX_RIDE_POINT_COUNT,
  MAX_SAMPLE_GAP_S,
  MAX_WAVE_DISTANCE_M,
  MAX_WAVE_DURATION_S,
  MAX_WAVE_SPEED_KMH,
  MIN_RIDE_DISTANCE_M,
  MIN_RIDE_DURATION_S,
  RIDE_END_SPEED_KMH,
  RIDE_START_SPEED_KMH,
} from './parameters';
import type { TrackSample } from './samples';

/** Finds rides in a stream of samples, with amortized constant work per sample. */
export class RideDetector {
  latestFix: Fix | null = null;
  isRiding = false;
  private fixes: Fix[] = [];

  /** Returns the ride whose end `sample` reveals, whether it is a wave or excluded. */
  addSample(sample: TrackSample): Ride | null {
    const previous = this.latestFix;
    const fix = createFix(sample, previous);
    if (fix === null) return null;
    this.latestFix = fix;
    const thresholdKmh = this.isRiding ? RIDE_END_SPEED_KMH : RIDE_START_SPEED_KMH;
    if (previous === null || fix.intervalS > MAX_SAMPLE_GAP_S || fix.speedKmh < thresholdKmh) {
      return this.finish();
    }
    const first = (this.fixes[0] ??= previous);
    this.fixes.push(fix);
    this.isRiding = fix.timeS - first.timeS >= MIN_RIDE_DURATION_S;
    return null;
  }

  /** Closes and returns the open ride. */
  finish(): Ride | null {
    const ride = this.peekOpenRide();
    this.fixes = [];
    this.isRiding = false;
    return ride;
  }

  /** Returns what `finish` would return, without changing any state. */
  peekOpenRide(): Ride | null {
    const [first] = this.fixes;
    if (!this.isRiding || first === undefined) return null;
    const lastIndex = this.fixes.length - 1;
    const stride = Math.ceil(lastIndex / (MAX_RIDE_POINT_COUNT - 1));
    const points = this.fixes
      .filter((_, index) => index % stride === 0 || index === lastIndex)
      .map(({ timeS, lat, lon, speedKmh }) => ({
        t: roundTo(timeS - first.timeS, 3),
        lat,
        lon,
        speedKmh,
      }));
    const distanceM = computeCumulativeDistancesM(points).at(-1) ?? 0;
    if (distanceM < MIN_RIDE_DISTANCE_M) return null;
    const durationS = points.at(-1)?.t ?? 0;
    const topSpeedKmh = Math.max(...points.map((point) => point.speedKmh));
    const isTransport = durationS > MAX_WAVE_DURATION_S || distanceM > MAX_WAVE_DISTANCE_M;
    const exclusionReason = isTransport
      ? 'transport'
      : topSpeedKmh > MAX_WAVE_SPEED_KMH
        ? 'gpsError'
        : null;
    return { startS: first.timeS, durationS, distanceM, topSpeedKmh, exclusionReason, points };
  }
}

/** Runs a RideDetector over `samples`, which are in time order. */
export function detectRides(samples: readonly TrackSample[]): Ride[] {
  const detector = new RideDetector();
  const rides = samples.map((sample) => detector.addSample(sample));
  return [...rides, detector.finish()].filter((ride) => ride !== null);
}
