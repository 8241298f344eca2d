import { View } from 'react-native';
import type { MapViewComponent } from './mapView';

export function createMapboxMapView(_accessToken: string): MapViewComponent {
  return View as unknown as MapViewComponent;
}
