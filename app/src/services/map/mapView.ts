import type { Bounds, Position } from '@alun/core';
import type { FeatureCollection, LineString } from 'geojson';
import type { ComponentType, ReactElement } from 'react';
import type { StoreApi } from 'zustand/vanilla';

export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface MapCamera {
  /** The centre of the area inside the padding. */
  center: Position;
  /** The world is 512 × 2^zoom points wide. */
  zoom: number;
}

/** A React view centred on a position. It needs no map font, and screen readers can reach it. */
export interface MapAnnotation {
  id: string;
  position: Position;
  /** Draws it above the others. */
  isSelected?: boolean;
  view: ReactElement;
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
  annotations?: readonly MapAnnotation[];
  showsScale?: boolean;
  scaleUnits?: 'metric' | 'imperial';
  /** The height that an overlay covers at the bottom edge. The attribution stays above it. */
  bottomInset?: number;
  /** Called on every frame of a camera movement. */
  onCameraChange?: (camera: MapCamera) => void;
}

export type MapViewComponent = ComponentType<MapViewProps>;
