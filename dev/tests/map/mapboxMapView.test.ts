/** The props and calls that the adapter passes to @rnmapbox/maps 10.3, which cannot run in Node. */
import * as Mapbox from '@rnmapbox/maps';
import { createElement } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';
import { beforeEach, expect, test, vi } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { createMapboxMapView } from '@/services/map/MapboxMapView';

vi.mock('react-native', () => ({ StyleSheet: { absoluteFill: {} } }));
vi.mock('@rnmapbox/maps', () => ({
  setAccessToken: vi.fn(),
  setTelemetryEnabled: vi.fn(),
  ...Object.fromEntries(
    ['Camera', 'MapView', 'MarkerView', 'ShapeSource', 'Style', 'VectorSource'].map((name) => [
      name,
      vi.fn(({ children }) => children),
    ]),
  ),
}));

const BOUNDS = { west: 115.08, south: -8.82, east: 115.09, north: -8.81 };

const listProps = (name) => Mapbox[name].mock.calls.map(([props]) => props);

function renderMap(props = {}) {
  const MapView = createMapboxMapView('pk.token');
  renderToStaticMarkup(
    createElement(MapView, {
      accessibilityLabel: 'Map',
      bounds: BOUNDS,
      isInteractive: true,
      ...props,
    }),
  );
  return listProps('MapView')[0];
}

beforeEach(() => void vi.clearAllMocks());

test('sets the token and then disables telemetry, before any map exists', () => {
  createMapboxMapView('pk.token');
  expect(Mapbox.setAccessToken).toHaveBeenCalledExactlyOnceWith('pk.token');
  expect(Mapbox.setTelemetryEnabled).toHaveBeenCalledExactlyOnceWith(false);
  expect(Mapbox.setAccessToken).toHaveBeenCalledBefore(Mapbox.setTelemetryEnabled);
});

test('loads a bundled style that depends on no download', () => {
  const { styleURL, styleJSON } = renderMap();
  const { version, sources, sprite, imports } = JSON.parse(styleJSON);
  expect({ styleURL, version, sources, sprite, imports }).toEqual({ version: 8, sources: {} });
});

test('mounts every source before the layers, with tracks and marker above the base map', () => {
  const tracks = { type: 'FeatureCollection', features: [] };
  renderMap({ tracks, marker: createStore(() => ({ lat: -8.815, lon: 115.085 })) });
  expect(listProps('VectorSource')).toEqual([
    { id: 'streets', url: 'mapbox://mapbox.mapbox-streets-v8' },
  ]);
  const [trackSource, markerSource] = listProps('ShapeSource');
  expect(trackSource.shape).toBe(tracks);
  expect(markerSource.shape).toEqual({ type: 'Point', coordinates: [115.085, -8.815] });
  const sourceIds = listProps('Style')[0].json.layers.map(({ source }) => source);
  expect([...new Set(sourceIds)]).toEqual(['streets', trackSource.id, markerSource.id]);
  expect(Mapbox.Style.mock.invocationCallOrder[0]).toBeGreaterThan(
    Mapbox.ShapeSource.mock.invocationCallOrder.at(-1),
  );
});

test('fits the bounds as [longitude, latitude] corners, and again once the style has loaded', () => {
  const { onDidFinishLoadingStyle } = renderMap({
    padding: { top: 1, right: 2, bottom: 3, left: 4 },
  });
  const expectedStop = {
    bounds: { ne: [115.09, -8.81], sw: [115.08, -8.82] },
    padding: { paddingTop: 1, paddingRight: 2, paddingBottom: 3, paddingLeft: 4 },
  };
  const [{ ref, defaultSettings }] = listProps('Camera');
  expect(defaultSettings).toEqual(expectedStop);
  ref.current = { setCamera: vi.fn() };
  onDidFinishLoadingStyle();
  expect(ref.current.setCamera).toHaveBeenCalledExactlyOnceWith({
    ...expectedStop,
    animationDuration: 0,
    animationMode: 'none',
  });
});

test('keeps the logo and the attribution enabled and above an overlay', () => {
  const props = renderMap({ bottomInset: 200 });
  expect([props.logoEnabled, props.attributionEnabled]).not.toContain(false);
  expect(props.logoPosition).toEqual({ bottom: 208, left: 8 });
  expect(props.attributionPosition).toEqual({ bottom: 208, right: 8 });
});

test('disables the gestures and the scale bar, which the library enables by default', () => {
  expect(renderMap({ isInteractive: false })).toMatchObject({
    scrollEnabled: false,
    zoomEnabled: false,
    pitchEnabled: false,
    rotateEnabled: false,
    scaleBarEnabled: false,
  });
});

test('shows each annotation even where it overlaps another', () => {
  const view = createElement('span');
  renderMap({ annotations: [{ id: 'pin', position: { lat: -8, lon: 115 }, view }] });
  expect(listProps('MarkerView')).toMatchObject([
    { coordinate: [115, -8], allowOverlap: true, children: view },
  ]);
});

test('converts the MapState of onCameraChanged', () => {
  const onCameraChange = vi.fn();
  renderMap({ onCameraChange }).onCameraChanged({ properties: { center: [115, -8], zoom: 9.5 } });
  expect(onCameraChange).toHaveBeenCalledWith({ center: { lat: -8, lon: 115 }, zoom: 9.5 });
});
