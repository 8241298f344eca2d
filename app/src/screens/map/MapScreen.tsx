import type { Position, Spot } from '@alun/core';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View, type LayoutRectangle } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { ConnectionBanner } from '@/components/spots/ConnectionBanner';
import { sortByDistance } from '@/components/spots/spotLocation';
import { useSummaryConditions } from '@/hooks/map/useSummaryConditions';
import { usePosition } from '@/hooks/usePosition';
import { useServices } from '@/hooks/useRuntime';
import { useSpots } from '@/hooks/useSpots';
import { colors, radii, space } from '@/theme';
import { mapSizes } from '@/theme/map';
import { LocateButton } from './LocateButton';
import { createPinAnnotation, createPositionAnnotation } from './pinAnnotations';
import { DEFAULT_SNAP_INDEX, EXPANDED_SNAP_INDEX, SpotListSheet } from './SpotListSheet';
import { SpotPreviewSheet } from './SpotPreviewSheet';
import { SpotSearchField } from './SpotSearchField';
import { useListedSpots } from './useListedSpots';
import { useSpotCamera } from './useSpotCamera';

const LOCATED_SPOT_COUNT = 5;

export function MapScreen(): ReactElement {
  const { t } = useTranslation('map');
  const { MapView } = useServices();
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const spots = useSpots();
  const position = usePosition();
  const { conditionsBySpotId, isLoading, error, retryDownload } = useSummaryConditions(spots);
  const [query, setQuery] = useState('');
  const [selectedSpotId, setSelectedSpotId] = useState<string | null>(null);
  const [snapIndex, setSnapIndex] = useState(DEFAULT_SNAP_INDEX);
  const [previewHeight, setPreviewHeight] = useState<number>(mapSizes.previewSheetHeight);
  const [measuredArea, setMeasuredArea] = useState<LayoutRectangle | null>(null);
  const area = measuredArea ?? frame;
  const { camera, clusters, mapProps, showSpot, showPositions } = useSpotCamera(spots, area);
  const list = useListedSpots(spots, { query, position, camera, area });
  const selectedSpot = spots.find(({ id }) => id === selectedSpotId);

  const closePreview = useCallback(() => setSelectedSpotId(null), []);
  const changeQuery = (nextQuery: string): void => {
    setQuery(nextQuery);
    setSnapIndex(nextQuery === '' ? DEFAULT_SNAP_INDEX : EXPANDED_SNAP_INDEX);
    closePreview();
  };
  const selectSpot = (spot: Spot): void => {
    Keyboard.dismiss();
    setSelectedSpotId(spot.id);
    setSnapIndex(Math.min(snapIndex, DEFAULT_SNAP_INDEX));
    showSpot(spot);
  };
  const showNearestSpots = (origin: Position): void => {
    changeQuery('');
    showPositions([origin, ...sortByDistance(spots, origin).slice(0, LOCATED_SPOT_COUNT)]);
  };
  const pins = clusters.map((cluster) =>
    createPinAnnotation(cluster, {
      conditionsBySpotId,
      selectedSpot,
      onSelectSpot: selectSpot,
      onExpandCluster: () => {
        closePreview();
        showPositions(cluster.spots, cluster.expansionZoom);
      },
    }),
  );
  const listHeight = snapIndex === 0 ? mapSizes.collapsedSheetHeight : mapSizes.listSheetHeight;

  return (
    <View style={styles.screen}>
      {measuredArea && (
        <MapView
          {...mapProps}
          accessibilityLabel={t('label')}
          isInteractive
          annotations={position ? [createPositionAnnotation(position), ...pins] : pins}
          bottomInset={selectedSpot ? previewHeight : listHeight}
        />
      )}
      <View style={[styles.controls, { paddingTop: insets.top + space.md }]}>
        <View style={styles.searchRow}>
          <SpotSearchField query={query} onChangeQuery={changeQuery} />
          <LocateButton onLocate={showNearestSpots} />
        </View>
        <View style={styles.banner}>
          <ConnectionBanner offlineMessage={t('offline')} error={error} onRetry={retryDownload} />
        </View>
      </View>
      <View
        style={styles.sheetArea}
        // A screen under the current one measures 0 and keeps its last layout.
        onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setMeasuredArea(layout)}
      >
        {selectedSpot ? (
          <SpotPreviewSheet
            spot={selectedSpot}
            conditions={conditionsBySpotId.get(selectedSpot.id)}
            origin={position}
            isLoading={isLoading}
            error={error}
            onHeightChange={setPreviewHeight}
            onClose={closePreview}
          />
        ) : (
          <SpotListSheet
            {...list}
            conditionsBySpotId={conditionsBySpotId}
            isLoading={isLoading}
            origin={position}
            snapIndex={snapIndex}
            onSnapIndexChange={setSnapIndex}
            onSelectSpot={selectSpot}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.mapWater },
  controls: {
    gap: space.sm,
    paddingHorizontal: space.edge,
    paddingBottom: space.xs,
    pointerEvents: 'box-none',
  },
  searchRow: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  // A banner is translucent, so it needs an opaque base over the map.
  banner: { backgroundColor: colors.canvas, borderRadius: radii.control },
  sheetArea: { flex: 1, pointerEvents: 'box-none' },
});
