import type { FeatureCollection, LineString, Polygon, Position } from 'geojson';
import type { LineLayerSpecification, StyleSpecification } from 'maplibre-gl';
import {
  COAST_PAINT,
  EMPTY_COLLECTION,
  MARKER_SOURCE_ID,
  OVERLAY_LAYERS,
  ROUND_LINE_LAYOUT,
  TRACK_SOURCE_ID,
} from '@/services/map/mapLayers';
import { colors } from '@/theme';
import { mapColors } from '@/theme/map';
import coastline from './data/coastline.json';

export const COASTLINE_ATTRIBUTION = coastline.attribution;

const LAND_SOURCE_ID = 'land';
/** Higher zoom levels scale these tiles up, buffer included, so wide shore bands are not clipped. */
const LAND_MAX_ZOOM = 11;

export const DOT_IMAGE_ID = 'dot';
const DOT_SPACING_PX = 16;

const EDGE_SOURCE_ID = 'north-edge';
/** The data ends at this latitude. A blurred line fades the land out, which hides the straight cut. */
const NORTH_EDGE: LineString = {
  type: 'LineString',
  coordinates: [94, 142].map((lon) => [lon, 7.5]),
};

/** `ring` holds alternating longitude and latitude deltas, in 1 / `unitsPerDegree` degrees. */
function decodeRing(ring: string): Position[] {
  const deltas = ring.split(' ').map(Number);
  let [x, y] = [0, 0];
  return Array.from({ length: deltas.length / 2 }, (_, index) => {
    x += deltas[2 * index] ?? 0;
    y += deltas[2 * index + 1] ?? 0;
    return [x / coastline.unitsPerDegree, y / coastline.unitsPerDegree];
  });
}

const land: FeatureCollection<Polygon> = {
  type: 'FeatureCollection',
  features: coastline.polygons.map((rings) => ({
    type: 'Feature',
    properties: null,
    geometry: { type: 'Polygon', coordinates: rings.map(decodeRing) },
  })),
};

function createShoreBand(color: string, index: number): LineLayerSpecification {
  const scale = (mapColors.shoreBands.length - index) ** 1.5;
  return {
    id: `shore-band-${index}`,
    type: 'line',
    source: LAND_SOURCE_ID,
    layout: ROUND_LINE_LAYOUT,
    paint: {
      'line-color': color,
      'line-width': ['interpolate', ['exponential', 1.5], ['zoom'], 3, 2 * scale, 17, 150 * scale],
    },
  };
}

/** One cell of a grid of white dots, which makes panning visible over open water. */
export function createDotImage(): ImageData {
  const image = new ImageData(DOT_SPACING_PX, DOT_SPACING_PX);
  image.data.set([255, 255, 255, 255]);
  return image;
}

export const COASTLINE_STYLE: StyleSpecification = {
  version: 8,
  sources: {
    [LAND_SOURCE_ID]: {
      type: 'geojson',
      // The worker reads a blob URL itself; an inline object would be copied for every map.
      data: URL.createObjectURL(new Blob([JSON.stringify(land)])),
      maxzoom: LAND_MAX_ZOOM,
    },
    [EDGE_SOURCE_ID]: { type: 'geojson', data: NORTH_EDGE },
    [TRACK_SOURCE_ID]: { type: 'geojson', data: EMPTY_COLLECTION, tolerance: 0 },
    [MARKER_SOURCE_ID]: { type: 'geojson', data: EMPTY_COLLECTION },
  },
  layers: [
    { id: 'water', type: 'background', paint: { 'background-color': colors.mapWater } },
    ...mapColors.shoreBands.map(createShoreBand),
    { id: 'land', type: 'fill', source: LAND_SOURCE_ID, paint: { 'fill-color': colors.mapLand } },
    {
      id: 'coast',
      type: 'line',
      source: LAND_SOURCE_ID,
      layout: ROUND_LINE_LAYOUT,
      paint: COAST_PAINT,
    },
    {
      id: 'dot-grid',
      type: 'background',
      minzoom: 15,
      paint: { 'background-pattern': DOT_IMAGE_ID, 'background-opacity': 0.2 },
    },
    {
      id: EDGE_SOURCE_ID,
      type: 'line',
      source: EDGE_SOURCE_ID,
      maxzoom: 6,
      paint: {
        'line-color': colors.mapWater,
        'line-width': ['interpolate', ['exponential', 2], ['zoom'], 2, 24, 6, 384],
        'line-blur': ['interpolate', ['exponential', 2], ['zoom'], 2, 9, 6, 144],
      },
    },
    ...OVERLAY_LAYERS,
  ],
};
