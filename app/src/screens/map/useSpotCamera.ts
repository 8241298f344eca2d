import { clampValue, type Bounds, type Position, type Spot } from '@alun/core';
import { useMemo, useState } from 'react';
import type { LayoutRectangle } from 'react-native';
import type { MapCamera, MapPadding, MapViewProps } from '@/services/map/mapView';
import { sizes, space } from '@/theme';
import { mapSizes } from '@/theme/map';
import {
  computeGroupCamera,
  computeSpotCamera,
  createClusterIndex,
  listClusters,
  type SpotCluster,
} from './spotClusters';
import { useThrottledCamera } from './useThrottledCamera';
import { computeFittedCamera, computeViewportBounds, type ViewportSize } from './viewport';

/** Indonesia's Indian Ocean coast, from Simeulue to Sumba; the margin adds Aceh and Rote. */
const INITIAL_BOUNDS: Bounds = { west: 96.5, south: -10, east: 121.5, north: 2 };

interface SpotCamera {
  camera: MapCamera;
  clusters: SpotCluster[];
  mapProps: Pick<MapViewProps, 'bounds' | 'padding' | 'onCameraChange'>;
  showSpot(spot: Spot): void;
  showPositions(positions: readonly Position[], minZoom?: number): void;
}

/** The part of `area` that a sheet of `sheetHeight` leaves free, less a margin for the pins. */
function computeViewport(
  area: LayoutRectangle,
  sheetHeight: number,
): ViewportSize & { padding: MapPadding } {
  const margin = sizes.touchTarget;
  const height = Math.max(mapSizes.minViewportHeight, area.height - sheetHeight - 2 * margin);
  const top = clampValue((area.height - sheetHeight - height) / 2, space.md, margin);
  return {
    width: area.width - 2 * margin,
    height,
    padding: { top: area.y + top, right: margin, bottom: area.height - top - height, left: margin },
  };
}

/** `area` is the part of the map below the search field. */
export function useSpotCamera(spots: readonly Spot[], area: LayoutRectangle): SpotCamera {
  const listViewport = computeViewport(area, mapSizes.listSheetHeight);
  const [target, setTarget] = useState<{ bounds: Bounds; padding: MapPadding }>();
  const [camera, onCameraChange] = useThrottledCamera(
    computeFittedCamera(INITIAL_BOUNDS, listViewport),
  );
  const index = useMemo(() => createClusterIndex(spots), [spots]);
  // Twice the area, so that pins are mounted before a pan brings them into view.
  const clusters = useMemo(
    () => listClusters(index, camera, { width: 2 * area.width, height: 2 * area.height }),
    [index, camera, area],
  );
  const moveCamera = (nextCamera: MapCamera, viewport: typeof listViewport): void =>
    setTarget({ bounds: computeViewportBounds(nextCamera, viewport), padding: viewport.padding });
  return {
    camera,
    clusters,
    mapProps: { bounds: INITIAL_BOUNDS, padding: listViewport.padding, ...target, onCameraChange },
    showSpot: (spot) =>
      moveCamera(
        computeSpotCamera(index, spot, camera.zoom),
        computeViewport(area, mapSizes.previewSheetHeight),
      ),
    showPositions: (positions, minZoom) =>
      moveCamera(computeGroupCamera(positions, listViewport, minZoom), listViewport),
  };
}
