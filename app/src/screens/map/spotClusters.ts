import { clampValue, computeBounds, type Position, type Spot } from '@alun/core';
import Supercluster from 'supercluster';
import type { MapCamera } from '@/services/map/mapView';
import { computeFittedCamera, computeViewportBounds, type ViewportSize } from './viewport';

/** In points: leaves room for a pin and its label. */
const CLUSTER_RADIUS = 52;
/** Above this level every spot has its own pin. */
const MAX_CLUSTER_ZOOM = 16;
/** Shows a spot with its stretch of coast. */
const SPOT_ZOOM = 11;
/** Keeps a fitted camera above an integer zoom level despite rounding. */
const ZOOM_MARGIN = 0.2;

export interface SpotCluster {
  id: string;
  position: Position;
  /** A single spot for an unclustered pin. */
  spots: Spot[];
  /** The zoom level at which the cluster splits. */
  expansionZoom: number;
}

export type ClusterIndex = Supercluster<{ spot: Spot }>;

export function createClusterIndex(spots: readonly Spot[]): ClusterIndex {
  return new Supercluster<{ spot: Spot }>({
    radius: CLUSTER_RADIUS,
    maxZoom: MAX_CLUSTER_ZOOM,
  }).load(
    spots.map((spot) => ({
      type: 'Feature',
      properties: { spot },
      geometry: { type: 'Point', coordinates: [spot.lon, spot.lat] },
    })),
  );
}

export function listClusters(
  index: ClusterIndex,
  camera: MapCamera,
  size: ViewportSize,
): SpotCluster[] {
  const { west, south, east, north } = computeViewportBounds(camera, size);
  return index
    .getClusters([west, south, east, north], camera.zoom)
    .map(({ properties, geometry }) => {
      if (!('cluster_id' in properties)) {
        const { spot } = properties;
        return { id: `spot/${spot.id}`, position: spot, spots: [spot], expansionZoom: 0 };
      }
      const { cluster_id: clusterId } = properties;
      const [lon = 0, lat = 0] = geometry.coordinates;
      return {
        id: `cluster/${clusterId}`,
        position: { lat, lon },
        spots: index.getLeaves(clusterId, Infinity).map((leaf) => leaf.properties.spot),
        expansionZoom: index.getClusterExpansionZoom(clusterId),
      };
    });
}

/** Fits `positions`, but no closer than SPOT_ZOOM and no further out than `minZoom`. */
export function computeGroupCamera(
  positions: readonly Position[],
  size: ViewportSize,
  minZoom: number = 0,
): MapCamera {
  const bounds = computeBounds(positions);
  if (bounds === null) throw new RangeError('positions must not be empty');
  const { center, zoom } = computeFittedCamera(bounds, size);
  const lowerLimit = minZoom + ZOOM_MARGIN;
  return { center, zoom: clampValue(zoom, lowerLimit, Math.max(lowerLimit, SPOT_ZOOM) + 1) };
}

/** Centres `spot` at the first level from `currentZoom` and SPOT_ZOOM where it has its own pin. */
export function computeSpotCamera(index: ClusterIndex, spot: Spot, currentZoom: number): MapCamera {
  const hasOwnPin = (zoom: number): boolean =>
    listClusters(index, { center: spot, zoom }, { width: 1, height: 1 }).some(
      ({ spots }) => spots.length === 1,
    );
  let level = Math.max(SPOT_ZOOM, Math.floor(currentZoom));
  while (level <= MAX_CLUSTER_ZOOM && !hasOwnPin(level)) level += 1;
  return { center: spot, zoom: Math.max(currentZoom, level + ZOOM_MARGIN) };
}

/** The area that all of `spots` share, or else their most common region: "Bali", or "Bali +". */
export function formatClusterName(spots: readonly Spot[]): string {
  const [area = '', otherArea] = new Set(spots.map((spot) => spot.area));
  if (otherArea === undefined) return area;
  const countSpots = (region: string): number =>
    spots.filter((spot) => spot.region === region).length;
  const [region = '', otherRegion] = [...new Set(spots.map((spot) => spot.region))].sort(
    (left, right) => countSpots(right) - countSpots(left),
  );
  return otherRegion === undefined ? region : `${region} +`;
}
