import { computeDistanceM, KMH_PER_MPS, roundTo, type Position } from '../common';
import { MAX_ACCURACY_M, MIN_SAMPLE_INTERVAL_S } from './parameters';
import type { TrackSample } from './samples';

/** An accepted GPS position. */
export interface Fix extends Position {
  timeS: number;
  /** Time since the previous fix. */
  intervalS: number;
  speedKmh: number;
}

export function createFix(sample: TrackSample, previous: Fix | null): Fix | null {
  const { timeS, lat, lon, speedMps, accuracyM } = sample;
  if (lat === null || lon === null || !(Math.abs(lat) <= 90 && Math.abs(lon) <= 180)) return null;
  if (accuracyM !== null && (accuracyM < 0 || accuracyM > MAX_ACCURACY_M)) return null;
  if (!Number.isFinite(timeS)) return null;
  const fix = { timeS, lat: roundTo(lat, 7), lon: roundTo(lon, 7), intervalS: 0, speedKmh: 0 };
  if (previous === null) return fix;
  fix.intervalS = timeS - previous.timeS;
  if (fix.intervalS < MIN_SAMPLE_INTERVAL_S) return null;
  const hasDeviceSpeed = speedMps !== null && speedMps >= 0 && speedMps < 100;
  const mps = hasDeviceSpeed ? speedMps : computeDistanceM(previous, fix) / fix.intervalS;
  fix.speedKmh = roundTo(mps * KMH_PER_MPS, 2);
  return fix;
}
