import type { Position } from '../common';

export const DETECTOR_EXCLUSION_REASONS = ['transport', 'paddling', 'gpsError'] as const;
export type DetectorExclusionReason = (typeof DETECTOR_EXCLUSION_REASONS)[number];
export type ExclusionReason = DetectorExclusionReason | 'removedByUser';

export interface TrackPoint extends Position {
  /** Seconds since the start of the ride. */
  t: number;
  speedKmh: number;
}

/** A run of fast movement. It is a wave unless the detector or the user excludes it. */
export interface Ride {
  /** Seconds since the start of the session. */
  startS: number;
  durationS: number;
  /** The path length of `points`, by `computeDistanceM`. */
  distanceM: number;
  /** The highest `speedKmh` of `points`. */
  topSpeedKmh: number;
  exclusionReason: DetectorExclusionReason | null;
  /** Empty after the user erases GPS tracks. */
  points: TrackPoint[];
}

export interface PaddleStroke {
  /** Seconds since the start of the session. */
  timeS: number;
  /** Distance gained by this stroke. */
  distanceM: number;
}

/** The measurements of a session. Only track erasure changes them after recording. */
export interface SessionDetails {
  /** In time order, excluded rides included. */
  rides: Ride[];
  /** Null when the recording has no motion data. */
  strokes: PaddleStroke[] | null;
  /** Time outside rides spent paddling. */
  paddlingS: number;
}
