import { searchSpots, type Position, type Spot } from '@alun/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { sortByDistance } from '@/components/spots/spotLocation';
import type { MapCamera } from '@/services/map/mapView';
import { computeViewportBounds, containsPosition, type ViewportSize } from './viewport';

interface ListOptions {
  query: string;
  position: Position | null;
  camera: MapCamera;
  area: ViewportSize;
}

/** Search results; otherwise spots by distance from the phone if it is in view, or the map's centre. */
export function useListedSpots(
  spots: readonly Spot[],
  { query, position, camera, area }: ListOptions,
): { title: string; spots: Spot[] } {
  const { t } = useTranslation('map');
  const isSearching = query.trim() !== '';
  const isPositionInView =
    position !== null && containsPosition(computeViewportBounds(camera, area), position);
  const origin = isPositionInView ? position : camera.center;
  const listedSpots = useMemo(
    () => (isSearching ? searchSpots(spots, query) : sortByDistance(spots, origin)),
    [spots, isSearching, query, origin],
  );
  const title = isSearching
    ? t('resultCount', { count: listedSpots.length })
    : t(isPositionInView ? 'nearPosition' : 'nearCenter');
  return { title, spots: listedSpots };
}
