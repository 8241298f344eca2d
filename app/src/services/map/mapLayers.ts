/** The camera limits, sources and layers that both map views share, in style specification form. */
import type { Position } from '@alun/core';
import type { FeatureCollection, Point } from 'geojson';
import { createStore } from 'zustand/vanilla';
import { colors, sizes, space } from '@/theme';
import { mapSizes } from '@/theme/map';
import type { MapPadding } from './mapView';

export const MIN_ZOOM = 2;
export const MAX_ZOOM = 19;
export const CAMERA_ANIMATION_MS = 500;
export const DEFAULT_PADDING: MapPadding = {
  top: space.xxl,
  right: space.xxl,
  bottom: space.xxl,
  left: space.xxl,
};

export const TRACK_SOURCE_ID = 'tracks';
export const MARKER_SOURCE_ID = 'marker';
export const ROUND_LINE_LAYOUT = { 'line-cap': 'round', 'line-join': 'round' } as const;
export const COAST_PAINT = { 'line-color': colors.mapCoast, 'line-width': sizes.hairline };
export const EMPTY_COLLECTION: FeatureCollection<never, never> = {
  type: 'FeatureCollection',
  features: [],
};

export const HIDDEN_MARKER = createStore<Position | null>(() => null);

/** In drawing order, above the base map. */
export const OVERLAY_LAYERS = [
  {
    id: 'track-casing',
    type: 'line',
    source: TRACK_SOURCE_ID,
    layout: ROUND_LINE_LAYOUT,
    paint: { 'line-color': colors.panel, 'line-width': mapSizes.trackCasingWidth },
  },
  {
    id: 'track-line',
    type: 'line',
    source: TRACK_SOURCE_ID,
    layout: ROUND_LINE_LAYOUT,
    paint: { 'line-color': ['get', 'color'] as ['get', string], 'line-width': mapSizes.trackWidth },
  },
  {
    id: 'marker-halo',
    type: 'circle',
    source: MARKER_SOURCE_ID,
    paint: {
      'circle-color': colors.text,
      'circle-opacity': 0.2,
      'circle-radius': mapSizes.markerHaloRadius,
    },
  },
  {
    id: 'marker-dot',
    type: 'circle',
    source: MARKER_SOURCE_ID,
    paint: {
      'circle-color': colors.text,
      'circle-radius': mapSizes.markerRadius,
      'circle-stroke-color': colors.panel,
      'circle-stroke-width': mapSizes.markerStrokeWidth,
    },
  },
] as const;

export function getCoordinates({ lon, lat }: Position): [number, number] {
  return [lon, lat];
}

export function createMarkerShape(position: Position | null): Point | typeof EMPTY_COLLECTION {
  return position === null
    ? EMPTY_COLLECTION
    : { type: 'Point', coordinates: getCoordinates(position) };
}
