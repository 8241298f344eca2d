import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { MapViewProps } from '@/services/map/mapView';

export function MapLibreMapView(_props: MapViewProps): ReactElement {
  return <View />;
}
