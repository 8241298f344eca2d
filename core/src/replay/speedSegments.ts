import { clampValue, type Position } from '../common';
import { RIDE_END_SPEED_KMH } from '../detection/parameters';
import type { Ride, TrackPoint } from '../sessions';
import { interpolatePoint } from './interpolatePoint';

export interface SpeedRange {
  minKmh: number;
  maxKmh: number;
}

/** A narrower range would spread GPS noise over the whole colour ramp. */
const MIN_SPEED_SPAN_KMH = 5;

/** The colour ramp runs from the speed that ends a ride to the top speed of `rides`. */
export function computeSpeedRange(rides: readonly Ride[]): SpeedRange {
  const minKmh = RIDE_END_SPEED_KMH;
  const topSpeedsKmh = rides.map(({ topSpeedKmh }) => topSpeedKmh);
  return { minKmh, maxKmh: Math.max(minKmh + MIN_SPEED_SPAN_KMH, ...topSpeedsKmh) };
}

export interface SpeedSegment {
  path: Position[];
  /** The position on the colour ramp: 0 at `minKmh` and 1 at `maxKmh`. */
  speedFraction: number;
}

/**
 * Quantizes the interpolated speed to `levelCount` levels and splits the track wherever the level
 * changes, so renderers that draw only solid lines still show a gradient.
 */
export function splitTrackBySpeed(
  points: readonly TrackPoint[],
  { minKmh, maxKmh }: SpeedRange,
  levelCount: number,
): SpeedSegment[] {
  const [firstPoint, ...laterPoints] = points;
  if (firstPoint === undefined || laterPoints.length === 0) return [];
  const maxLevel = levelCount - 1;
  const getExactLevel = ({ speedKmh }: TrackPoint): number =>
    clampValue((speedKmh - minKmh) / (maxKmh - minKmh), 0, 1) * maxLevel;

  let from = firstPoint;
  let level = Math.round(getExactLevel(from));
  let path: Position[] = [from];
  const segments = [{ path, speedFraction: level / maxLevel }];
  for (const to of laterPoints) {
    const fromLevel = getExactLevel(from);
    const toLevel = getExactLevel(to);
    while (level !== Math.round(toLevel)) {
      const direction = Math.sign(toLevel - level);
      const fraction = (level + direction / 2 - fromLevel) / (toLevel - fromLevel);
      const boundary = interpolatePoint(from, to, fraction);
      path.push(boundary);
      level += direction;
      path = [boundary];
      segments.push({ path, speedFraction: level / maxLevel });
    }
    path.push(to);
    from = to;
  }
  return segments;
}
