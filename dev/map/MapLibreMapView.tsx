import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MessageView } from '@/components/MessageView';
import type { MapViewProps } from '@/services/map/mapView';

let isWebGlSupported: boolean | undefined;

function detectWebGlSupport(): boolean {
  if (isWebGlSupported === undefined) {
    const context = document.createElement('canvas').getContext('webgl2');
    context?.getExtension('WEBGL_lose_context')?.loseContext();
    isWebGlSupported = context !== null;
  }
  return isWebGlSupported;
}

/** The browser's map view: a bundled coastline that needs no network, font server or token. */
export function MapLibreMapView(props: MapViewProps): ReactElement {
  if (!detectWebGlSupport()) {
    return (
      <View style={StyleSheet.absoluteFill}>
        <MessageView
          icon="map-outline"
          title="This browser can’t draw the map"
          message="Turn on WebGL to see it."
        />
      </View>
    );
  }
  // An inline require evaluates MapLibre and decodes the coastline at the first map instead of at
  // launch. import() would do so with a request, which fails while the browser is offline.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const { MapLibreCanvas } = require('./MapLibreCanvas') as typeof import('./MapLibreCanvas');
  return <MapLibreCanvas {...props} />;
}
