import { RADIANS_PER_DEGREE, type Bounds, type Position } from '@alun/core';
import type { MapCamera } from '@/services/map/mapView';

/** In points. */
export interface ViewportSize {
  width: number;
  height: number;
}

const DEGREES_PER_POINT_AT_ZOOM_0 = 360 / 512;

/** Uses the Mercator scale at the centre, which is accurate within the tropics. */
export function computeViewportBounds(
  { center: { lat, lon }, zoom }: MapCamera,
  { width, height }: ViewportSize,
): Bounds {
  const degreesPerPoint = DEGREES_PER_POINT_AT_ZOOM_0 / 2 ** zoom;
  const halfLon = (width / 2) * degreesPerPoint;
  const halfLat = (height / 2) * degreesPerPoint * Math.cos(lat * RADIANS_PER_DEGREE);
  return { west: lon - halfLon, south: lat - halfLat, east: lon + halfLon, north: lat + halfLat };
}

/** The inverse of computeViewportBounds. `zoom` is Infinity when `bounds` is a point. */
export function computeFittedCamera(
  { west, south, east, north }: Bounds,
  size: ViewportSize,
): MapCamera {
  const center = { lat: (south + north) / 2, lon: (west + east) / 2 };
  const world = computeViewportBounds({ center, zoom: 0 }, size);
  const scale = Math.min(
    (world.east - world.west) / (east - west),
    (world.north - world.south) / (north - south),
  );
  return { center, zoom: Math.log2(scale) };
}

export function containsPosition(bounds: Bounds, { lat, lon }: Position): boolean {
  return lon >= bounds.west && lon <= bounds.east && lat >= bounds.south && lat <= bounds.north;
}
