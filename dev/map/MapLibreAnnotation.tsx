import { Marker, type Map as MapLibreMap } from 'maplibre-gl';
import { useEffect, useState, type ReactElement } from 'react';
import { createPortal } from 'react-dom';
import type { MapAnnotation } from '@/services/map/mapView';

type Props = { map: MapLibreMap; annotation: MapAnnotation };

export function MapLibreAnnotation({ map, annotation }: Props): ReactElement {
  const { position, isSelected, view } = annotation;
  const [marker] = useState(() => new Marker({ element: document.createElement('div') }));
  useEffect(() => {
    const element = marker.setLngLat([position.lon, position.lat]).addTo(map).getElement();
    // addTo makes the element a button named "Map marker", but `view` has its own role and label.
    element.removeAttribute('role');
    element.removeAttribute('aria-label');
    return () => void marker.remove();
  }, [map, marker, position.lon, position.lat]);
  useEffect(() => {
    marker.getElement().style.setProperty('z-index', isSelected ? '1' : '0');
  }, [marker, isSelected]);
  return createPortal(view, marker.getElement());
}
