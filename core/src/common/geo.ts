import { z } from 'zod';

export const RADIANS_PER_DEGREE = Math.PI / 180;
const MEAN_EARTH_RADIUS_M = 6_371_008.8;
export const METRES_PER_DEGREE = MEAN_EARTH_RADIUS_M * RADIANS_PER_DEGREE;

export const positionSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});
export type Position = z.infer<typeof positionSchema>;

export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

/** Great-circle (haversine) distance. Session totals and the replay slider both use it. */
export function computeDistanceM(from: Position, to: Position): number {
  const sinHalfLat = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const sinHalfLon = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const cosProduct =
    Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = sinHalfLat * sinHalfLat + cosProduct * sinHalfLon * sinHalfLon;
  return 2 * MEAN_EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Element `i` is the path length from `path[0]` to `path[i]`. */
export function computeCumulativeDistancesM(path: readonly Position[]): number[] {
  let totalM = 0;
  return path.map((position, index) => {
    totalM += computeDistanceM(path[index - 1] ?? position, position);
    return totalM;
  });
}

/** Returns null when `positions` is empty. */
export function computeBounds(positions: readonly Position[]): Bounds | null {
  if (positions.length === 0) return null;
  const bounds = { west: Infinity, south: Infinity, east: -Infinity, north: -Infinity };
  for (const { lat, lon } of positions) {
    bounds.west = Math.min(bounds.west, lon);
    bounds.south = Math.min(bounds.south, lat);
    bounds.east = Math.max(bounds.east, lon);
    bounds.north = Math.max(bounds.north, lat);
  }
  return bounds;
}

export interface NearestResult<Item> {
  item: Item;
  distanceM: number;
}

/** Returns null when no candidate is within `maxDistanceM` of `origin`. */
export function findNearest<Item extends Position>(
  origin: Position,
  candidates: readonly Item[],
  maxDistanceM: number = Infinity,
): NearestResult<Item> | null {
  let nearest: NearestResult<Item> | null = null;
  for (const item of candidates) {
    const distanceM = computeDistanceM(origin, item);
    if (distanceM <= maxDistanceM && (nearest === null || distanceM < nearest.distanceM)) {
      nearest = { item, distanceM };
    }
  }
  return nearest;
}
