import 'maplibre-gl/dist/maplibre-gl.css';
import './mapLibre.css';
import { Map as MapLibreMap, ScaleControl, type GeoJSONSource } from 'maplibre-gl';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Typography } from '@/components/Typography';
import {
  CAMERA_ANIMATION_MS,
  createMarkerShape,
  DEFAULT_PADDING,
  EMPTY_COLLECTION,
  HIDDEN_MARKER,
  MARKER_SOURCE_ID,
  MAX_ZOOM,
  MIN_ZOOM,
  TRACK_SOURCE_ID,
} from '@/services/map/mapLayers';
import type { MapViewProps } from '@/services/map/mapView';
import { colors, fonts, radii, space, textStyles } from '@/theme';
import {
  COASTLINE_ATTRIBUTION,
  COASTLINE_STYLE,
  createDotImage,
  DOT_IMAGE_ID,
} from './coastlineStyle';
import { MapLibreAnnotation } from './MapLibreAnnotation';

/** Leaves room for the attribution on a 320-point phone. */
const MAX_SCALE_WIDTH = 60;
const CONTAINER_STYLE = {
  position: 'absolute',
  inset: 0,
  isolation: 'isolate',
  color: colors.textSecondary,
  fontFamily: fonts.semibold,
} as const;

export function MapLibreCanvas({
  accessibilityLabel,
  bounds,
  padding = DEFAULT_PADDING,
  isInteractive,
  tracks = EMPTY_COLLECTION,
  marker = HIDDEN_MARKER,
  annotations,
  showsScale,
  scaleUnits = 'metric',
  bottomInset = 0,
  onCameraChange,
}: MapViewProps): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null);
  const hasUserMovedRef = useRef(false);
  const hasFittedRef = useRef(false);
  // Null until the style has loaded, which the sources require.
  const [map, setMap] = useState<MapLibreMap | null>(null);

  const fitCamera = useEffectEvent((target: MapLibreMap, duration: number) => {
    hasUserMovedRef.current = false;
    target.fitBounds([bounds.west, bounds.south, bounds.east, bounds.north], {
      padding,
      duration,
      linear: true,
    });
  });
  const reportCamera = useEffectEvent((target: MapLibreMap) => {
    const { clientWidth, clientHeight } = target.getContainer();
    // A screen under the current one measures 0.
    if (clientWidth === 0) return;
    const { lng: lon, lat } = target.unproject([
      (clientWidth + padding.left - padding.right) / 2,
      (clientHeight + padding.top - padding.bottom) / 2,
    ]);
    onCameraChange?.({ center: { lat, lon }, zoom: target.getZoom() });
  });

  useEffect(() => {
    const container = containerRef.current;
    if (container === null) return undefined;
    const instance = new MapLibreMap({
      container,
      style: COASTLINE_STYLE,
      interactive: isInteractive,
      minZoom: MIN_ZOOM,
      maxZoom: MAX_ZOOM,
      attributionControl: false,
      dragRotate: false,
      touchPitch: false,
      trackResize: false,
    });
    instance.touchZoomRotate.disableRotation();
    instance.keyboard.disableRotation();
    instance.on('style.load', () => {
      instance.addImage(DOT_IMAGE_ID, createDotImage());
      setMap(instance);
    });
    instance.on('move', ({ originalEvent }) => {
      if (originalEvent) hasUserMovedRef.current = true;
      reportCamera(instance);
    });
    const observer = new ResizeObserver(() => {
      if (container.clientWidth === 0) return;
      instance.resize();
      if (!hasUserMovedRef.current) fitCamera(instance, 0);
    });
    observer.observe(container);
    return () => {
      observer.disconnect();
      setMap(null);
      // Releases the WebGL context, of which a page may hold only about 16.
      instance.remove();
    };
  }, [isInteractive]);

  useEffect(() => {
    if (map !== null) fitCamera(map, hasFittedRef.current ? CAMERA_ANIMATION_MS : 0);
    hasFittedRef.current = map !== null;
  }, [map, bounds]);

  useEffect(() => {
    map?.getCanvas().setAttribute('aria-label', accessibilityLabel);
  }, [map, accessibilityLabel]);

  useEffect(() => {
    map?.getSource<GeoJSONSource>(TRACK_SOURCE_ID)?.setData(tracks);
  }, [map, tracks]);

  useEffect(() => {
    const drawMarker = (): void => {
      const shape = createMarkerShape(marker.getState());
      map?.getSource<GeoJSONSource>(MARKER_SOURCE_ID)?.setData(shape);
    };
    drawMarker();
    return marker.subscribe(drawMarker);
  }, [map, marker]);

  useEffect(() => {
    if (map === null || !showsScale) return undefined;
    const control = new ScaleControl({ unit: scaleUnits, maxWidth: MAX_SCALE_WIDTH });
    map.addControl(control, 'bottom-left');
    return () => {
      if (map.hasControl(control)) map.removeControl(control);
    };
  }, [map, showsScale, scaleUnits]);

  return (
    <View style={styles.map}>
      <div ref={containerRef} style={CONTAINER_STYLE} />
      {map &&
        annotations?.map((annotation) => (
          <MapLibreAnnotation key={annotation.id} map={map} annotation={annotation} />
        ))}
      <Typography
        variant="small"
        color="textSecondary"
        style={[styles.attribution, { bottom: bottomInset + space.xs }]}
      >
        {COASTLINE_ATTRIBUTION}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { position: 'absolute', inset: 0, backgroundColor: colors.mapWater },
  attribution: {
    position: 'absolute',
    right: space.sm,
    paddingHorizontal: space.sm,
    backgroundColor: colors.scrim,
    borderRadius: radii.pill,
    fontSize: textStyles.tabLabel.fontSize,
    pointerEvents: 'none',
  },
});
