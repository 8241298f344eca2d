import { interpolateLinear } from '../common';
import type { TrackPoint } from '../sessions';

export function interpolatePoint(from: TrackPoint, to: TrackPoint, fraction: number): TrackPoint {
  return {
    t: interpolateLinear(from.t, to.t, fraction),
    lat: interpolateLinear(from.lat, to.lat, fraction),
    lon: interpolateLinear(from.lon, to.lon, fraction),
    speedKmh: interpolateLinear(from.speedKmh, to.speedKmh, fraction),
  };
}
