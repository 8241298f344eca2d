import type { Position } from '../common/geo';
import { roundTo } from '../common/math';
import { KMH_PER_MPS } from '../common/units';
import {
  MAX_ACCURACY_M,
  MAX_WAVE_SPEED_KMH,
  MIN_SAMPLE_INTERVAL_S,
  RIDE_START_SPEED_KMH,
  SPEED_WINDOW_S,
} from './parameters';
import type { TrackSample } from './samples';
import {
  addVectors,
  computeDisplacementM,
  computeLength,
  scaleVector,
  ZERO_VECTOR,
  type Vector,
} from './vector';

/** Keeps the speed of any position jump within the range of the packed track encoding. */
const MAX_STORED_SPEED_KMH = 1000;

/** An accepted GPS position, with the movement since the previous one. */
export interface Fix extends Position {
  timeS: number;
  intervalS: number;
  stepM: Vector;
  velocityKmh: Vector;
  hasDeviceSpeed: boolean;
  /** The device's speed, or else the speed of `stepM`. */
  speedKmh: number;
  /** The device's speed, or else the straight-line speed over SPEED_WINDOW_S. */
  smoothedSpeedKmh: number;
  velocityChangeKmh: number;
  /** True when `stepM` or the device's speed exceeds MAX_WAVE_SPEED_KMH. */
  isOverspeed: boolean;
}

/** Stage 1: drops unusable samples, and derives speeds for the others. */
export class FixFilter {
  latestFix: Fix | null = null;
  private readonly window: Fix[] = [];

  /** Returns null when `sample` is dropped. */
  addSample(sample: TrackSample): Fix | null {
    const fix = createFix(sample);
    if (fix === null) return null;
    const previous = this.latestFix;
    if (previous !== null) {
      fix.intervalS = computeElapsedS(previous, fix);
      if (fix.intervalS < MIN_SAMPLE_INTERVAL_S || isStale(fix, previous)) return null;
      this.measureMovement(fix, previous);
    }
    this.window.push(fix);
    this.latestFix = fix;
    return fix;
  }

  private measureMovement(fix: Fix, previous: Fix): void {
    while (fix.timeS - (this.window[1] ?? fix).timeS >= SPEED_WINDOW_S) this.window.shift();
    fix.stepM = computeDisplacementM(previous, fix);
    fix.velocityKmh = scaleVector(fix.stepM, KMH_PER_MPS / fix.intervalS);
    const stepSpeedKmh = computeSpeedKmh(fix.stepM, fix.intervalS);
    if (fix.hasDeviceSpeed) {
      fix.velocityChangeKmh = Math.abs(fix.speedKmh - previous.speedKmh);
    } else {
      const origin = this.window[0] ?? previous;
      fix.speedKmh = stepSpeedKmh;
      fix.smoothedSpeedKmh = computeSpeedKmh(
        computeDisplacementM(origin, fix),
        fix.timeS - origin.timeS,
      );
      fix.velocityChangeKmh = computeLength(
        addVectors(fix.velocityKmh, scaleVector(previous.velocityKmh, -1)),
      );
    }
    fix.isOverspeed = Math.max(stepSpeedKmh, fix.speedKmh) > MAX_WAVE_SPEED_KMH;
  }
}

/** Rounded to milliseconds, so that floating-point error cannot move it across a threshold. */
export function computeElapsedS(from: Fix, to: Fix): number {
  return roundTo(to.timeS - from.timeS, 3);
}

export function computeSpeedKmh(displacementM: Vector, durationS: number): number {
  return convertToKmh(computeLength(displacementM) / durationS);
}

/** The device's speed describes an instant, so a long interval takes its speed from `stepM`. */
export function computeMeanSpeedKmh({ intervalS, stepM, speedKmh }: Fix): number {
  return intervalS < SPEED_WINDOW_S ? speedKmh : computeSpeedKmh(stepM, intervalS);
}

export function convertToKmh(speedMps: number): number {
  return roundTo(Math.min(speedMps * KMH_PER_MPS, MAX_STORED_SPEED_KMH), 1);
}

function createFix({ timeS, lat, lon, speedMps, accuracyM }: TrackSample): Fix | null {
  if (lat === null || lon === null || !Number.isFinite(timeS)) return null;
  // Some receivers report latitude and longitude 0 until they have a position.
  if (!(Math.abs(lat) <= 90 && Math.abs(lon) <= 180) || (lat === 0 && lon === 0)) return null;
  if (accuracyM !== null && (accuracyM < 0 || accuracyM > MAX_ACCURACY_M)) return null;
  const hasDeviceSpeed = speedMps !== null && speedMps >= 0;
  const speedKmh = hasDeviceSpeed ? convertToKmh(speedMps) : 0;
  return {
    timeS,
    // The precision of the packed track encoding, so that packing changes no distance.
    lat: roundTo(lat, 7),
    lon: roundTo(lon, 7),
    intervalS: 0,
    stepM: ZERO_VECTOR,
    velocityKmh: ZERO_VECTOR,
    hasDeviceSpeed,
    speedKmh,
    smoothedSpeedKmh: speedKmh,
    velocityChangeKmh: 0,
    isOverspeed: false,
  };
}

/** A receiver that misses an update repeats its last position, which would read as a dead stop. */
function isStale(fix: Fix, previous: Fix): boolean {
  return (
    !fix.hasDeviceSpeed &&
    fix.lat === previous.lat &&
    fix.lon === previous.lon &&
    fix.intervalS < SPEED_WINDOW_S &&
    previous.speedKmh >= RIDE_START_SPEED_KMH
  );
}
