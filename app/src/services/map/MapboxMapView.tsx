import {
  Camera,
  MapView,
  MarkerView,
  setAccessToken,
  setTelemetryEnabled,
  ShapeSource,
  Style,
  VectorSource,
  type CameraStop,
  type MapState,
} from '@rnmapbox/maps';
import { useEffect, useEffectEvent, useRef, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { sizes, space } from '@/theme';
import { BASE_LAYERS, BASE_SOURCE, ROOT_STYLE_JSON } from './mapboxStyle';
import {
  CAMERA_ANIMATION_MS,
  createMarkerShape,
  DEFAULT_PADDING,
  EMPTY_COLLECTION,
  getCoordinates,
  HIDDEN_MARKER,
  MARKER_SOURCE_ID,
  MAX_ZOOM,
  MIN_ZOOM,
  OVERLAY_LAYERS,
  TRACK_SOURCE_ID,
} from './mapLayers';
import type { MapViewComponent, MapViewProps } from './mapView';

// The library's type requires `source-layer` on every layer, although its code treats it as optional.
const LAYERS = { layers: [...BASE_LAYERS, ...OVERLAY_LAYERS] } as ComponentProps<
  typeof Style
>['json'];

function MarkerSource({ marker = HIDDEN_MARKER }: Pick<MapViewProps, 'marker'>): ReactElement {
  return <ShapeSource id={MARKER_SOURCE_ID} shape={createMarkerShape(useStore(marker))} />;
}

function MapboxMapView({
  accessibilityLabel,
  bounds,
  padding = DEFAULT_PADDING,
  isInteractive,
  tracks = EMPTY_COLLECTION,
  marker,
  annotations,
  showsScale = false,
  scaleUnits,
  bottomInset = 0,
  onCameraChange,
}: MapViewProps): ReactElement {
  const cameraRef = useRef<Camera>(null);
  const cameraStop: CameraStop = {
    bounds: { ne: [bounds.east, bounds.north], sw: [bounds.west, bounds.south] },
    padding: {
      paddingTop: padding.top,
      paddingRight: padding.right,
      paddingBottom: padding.bottom,
      paddingLeft: padding.left,
    },
  };
  const fitCamera = (animationDuration: number): void =>
    cameraRef.current?.setCamera({
      ...cameraStop,
      animationDuration,
      animationMode: animationDuration === 0 ? 'none' : 'easeTo',
    });
  // Camera props are compared by value, so they would not return to equal bounds after a gesture.
  // MapView mounts its children after its first layout, so the initial run finds no camera.
  const animateCamera = useEffectEvent(() => fitCamera(CAMERA_ANIMATION_MS));
  useEffect(() => animateCamera(), [bounds]);

  const reportCamera = ({ properties: { center, zoom } }: MapState): void => {
    const [lon = 0, lat = 0] = center;
    onCameraChange?.({ center: { lat, lon }, zoom });
  };
  const bottom = bottomInset + space.sm;

  return (
    <MapView
      accessibilityLabel={accessibilityLabel}
      style={StyleSheet.absoluteFill}
      styleJSON={ROOT_STYLE_JSON}
      projection="mercator"
      // Android's SurfaceView is not clipped by rounded corners and lags behind a scrolling page.
      surfaceView={false}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      pitchEnabled={false}
      rotateEnabled={false}
      // Mapbox's terms require the logo and the attribution button to stay visible.
      logoPosition={{ bottom, left: space.sm }}
      attributionPosition={{ bottom, right: space.sm }}
      scaleBarEnabled={showsScale}
      scaleBarPosition={{ bottom: bottom + sizes.iconLarge, left: space.sm }}
      scaleBarUnits={scaleUnits}
      // defaultSettings can be applied before the native view has its final size.
      onDidFinishLoadingStyle={() => fitCamera(0)}
      onCameraChanged={onCameraChange && reportCamera}
    >
      <Camera
        ref={cameraRef}
        defaultSettings={cameraStop}
        minZoomLevel={MIN_ZOOM}
        maxZoomLevel={MAX_ZOOM}
      />
      {/* The SDK keeps viewed tiles in its disk cache and serves them offline. */}
      <VectorSource {...BASE_SOURCE} />
      <ShapeSource id={TRACK_SOURCE_ID} shape={tracks} tolerance={0} />
      <MarkerSource marker={marker} />
      <Style json={LAYERS} />
      {annotations?.map(({ id, position, isSelected, view }) => (
        <MarkerView
          key={id}
          coordinate={getCoordinates(position)}
          allowOverlap
          isSelected={isSelected}
          pointerEvents="box-none"
        >
          {view}
        </MarkerView>
      ))}
    </MapView>
  );
}

export function createMapboxMapView(accessToken: string): MapViewComponent {
  // In this order: on Android, setTelemetryEnabled creates a map, which throws without a token.
  void setAccessToken(accessToken);
  setTelemetryEnabled(false);
  return MapboxMapView;
}
