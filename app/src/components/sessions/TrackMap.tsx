import {
  computeSpeedRange,
  computeTrackBounds,
  splitTrackBySpeed,
  type Ride,
  type SpeedRange,
} from '@alun/core';
import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from '@/hooks/useRuntime';
import { useSettings } from '@/hooks/useSettings';
import type { MapPadding, MapViewProps } from '@/services/map/mapView';
import { colors, radii, sizes, space } from '@/theme';
import { getSpeedColor } from '@/theme/sessions';
import { SpeedLegend } from './SpeedLegend';

type Props = Pick<MapViewProps, 'accessibilityLabel' | 'isInteractive' | 'marker'> & {
  /** Keep its identity stable: the camera fits the tracks again when it changes. */
  rides: readonly Ride[];
};

const MIN_SPAN_M = 40;
const SINGLE_TRACK_LEVEL_COUNT = 48;
/** Many tracks are each drawn small, so fewer levels look as smooth and keep the GeoJSON small. */
const MULTI_TRACK_LEVEL_COUNT = 12;
/** Keeps the tracks clear of the legend, the scale and the attribution. */
const PADDING: MapPadding = {
  top: sizes.row,
  right: space.xxl,
  bottom: sizes.control,
  left: space.xxl,
};

function createTracks(rides: readonly Ride[], speedRange: SpeedRange): MapViewProps['tracks'] {
  const levelCount = rides.length === 1 ? SINGLE_TRACK_LEVEL_COUNT : MULTI_TRACK_LEVEL_COUNT;
  return {
    type: 'FeatureCollection',
    features: rides
      .flatMap(({ points }) => splitTrackBySpeed(points, speedRange, levelCount))
      .map(({ path, speedFraction }) => ({
        type: 'Feature',
        properties: { color: getSpeedColor(speedFraction) },
        geometry: { type: 'LineString', coordinates: path.map(({ lon, lat }) => [lon, lat]) },
      })),
  };
}

/** Fills its parent with a map fitted to `rides`, coloured by speed, and the colours' legend. */
export const TrackMap = memo(function TrackMap({ rides, ...mapProps }: Props): ReactElement | null {
  const { MapView } = useServices();
  const { heightUnit } = useSettings();
  const bounds = useMemo(() => computeTrackBounds(rides, MIN_SPAN_M), [rides]);
  const speedRange = useMemo(() => computeSpeedRange(rides), [rides]);
  const tracks = useMemo(() => createTracks(rides, speedRange), [rides, speedRange]);
  if (bounds === null) return null;
  return (
    <>
      <MapView
        {...mapProps}
        showsScale
        scaleUnits={heightUnit === 'ft' ? 'imperial' : 'metric'}
        bounds={bounds}
        padding={PADDING}
        tracks={tracks}
      />
      <SpeedLegend speedRange={speedRange} style={styles.legend} />
    </>
  );
});

const styles = StyleSheet.create({
  legend: {
    position: 'absolute',
    top: space.md,
    left: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    backgroundColor: colors.scrim,
    borderRadius: radii.pill,
    pointerEvents: 'none',
  },
});
