import { computeCumulativeDistancesM, interpolateLinear } from '../common';
import type { Ride, TrackPoint } from '../sessions';
import { interpolatePoint } from './interpolatePoint';

export interface RideSample extends TrackPoint {
  /** The path length from the start of the ride. */
  distanceM: number;
}

/**
 * Returns a function that interpolates `ride` at `timeS` seconds after its start, clamped to its
 * first and last point. `ride.points` must not be empty.
 */
export function createRideSampler({ points, distanceM }: Ride): (timeS: number) => RideSample {
  const lastPoint = points.at(-1);
  if (lastPoint === undefined) throw new RangeError('ride.points is empty');
  const pathLengthsM = computeCumulativeDistancesM(points);
  // Packing rounds the coordinates, so the path is rescaled to end at exactly distanceM.
  const scale = distanceM / (pathLengthsM.at(-1) || 1);
  const samples = points.map((point, index) => ({
    ...point,
    distanceM: (pathLengthsM[index] ?? 0) * scale,
  }));

  return (timeS) => {
    const nextIndex = samples.findIndex(({ t }) => t > timeS);
    const previous = samples[nextIndex - 1];
    const next = samples[nextIndex];
    if (next === undefined) return { ...lastPoint, distanceM };
    if (previous === undefined) return next;
    const fraction = (timeS - previous.t) / (next.t - previous.t);
    return {
      ...interpolatePoint(previous, next, fraction),
      distanceM: interpolateLinear(previous.distanceM, next.distanceM, fraction),
    };
  };
}
