import {
  computeBounds,
  METRES_PER_DEGREE,
  RADIANS_PER_DEGREE,
  type Bounds,
  type Position,
} from '../common';
import type { Ride } from '../sessions';

/** The length of a degree of longitude, relative to a degree of latitude. */
function getLongitudeScale({ south, north }: Bounds): number {
  return Math.cos(((south + north) / 2) * RADIANS_PER_DEGREE);
}

/** The bounds of all tracks, at least `minSpanM` wide and high. Null when no ride has a point. */
export function computeTrackBounds(rides: readonly Ride[], minSpanM: number): Bounds | null {
  const bounds = computeBounds(rides.flatMap(({ points }) => points));
  if (bounds === null) return null;
  const { west, south, east, north } = bounds;
  const minSpanDeg = minSpanM / METRES_PER_DEGREE;
  const latMargin = Math.max(0, minSpanDeg - (north - south)) / 2;
  const lonMargin = Math.max(0, minSpanDeg / getLongitudeScale(bounds) - (east - west)) / 2;
  return {
    west: west - lonMargin,
    south: south - latMargin,
    east: east + lonMargin,
    north: north + latMargin,
  };
}

/** An equirectangular, north-up projection that centres `bounds` in a square of side `size`. */
export function createSquareProjection(
  bounds: Bounds,
  size: number,
): (position: Position) => [x: number, y: number] {
  const { west, south, east, north } = bounds;
  const longitudeScale = getLongitudeScale(bounds);
  const scale = size / Math.max((east - west) * longitudeScale, north - south);
  return ({ lat, lon }) => [
    size / 2 + (lon - (west + east) / 2) * longitudeScale * scale,
    size / 2 - (lat - (south + north) / 2) * scale,
  ];
}
