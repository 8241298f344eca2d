import type { Bounds, Position } from '@alun/core';
import type { FeatureCollection, LineString } from 'geojson';
import type { ComponentType } from 'react';
import type { StoreApi } from 'zustand/vanilla';

export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** The view fills its parent. It only draws: callers compute GeoJSON, colours and bounds. */
export interface MapViewProps {
  accessibilityLabel: string;
  /** The camera fits these bounds whenever their identity changes. */
  bounds: Bounds;
  padding?: MapPadding;
  /** False inside a scrolling page, where the map must not capture gestures. */
  isInteractive: boolean;
  /** Each feature is drawn in its `color` property. */
  tracks?: FeatureCollection<LineString, { color: string }>;
  /** A store, so that moving the marker re-renders neither the caller nor the tracks. */
  marker?: Omit<StoreApi<Position | null>, 'setState'>;
  showsScale?: boolean;
}

export type MapViewComponent = ComponentType<MapViewProps>;
