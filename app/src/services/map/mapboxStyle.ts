import { colors, sizes, textStyles } from '@/theme';
import { mapColors } from '@/theme/map';
import { COAST_PAINT, ROUND_LINE_LAYOUT } from './mapLayers';

export const BASE_SOURCE = { id: 'streets', url: 'mapbox://mapbox.mapbox-streets-v8' };

/**
 * Mapbox adds no layer until its style has loaded. This style is bundled and has no source, so it
 * loads offline with an empty cache, and tracks are drawn even where no tile is.
 */
export const ROOT_STYLE_JSON = JSON.stringify({
  version: 8,
  glyphs: 'mapbox://fonts/mapbox/{fontstack}/{range}.pbf',
  sources: {},
  layers: [{ id: 'land', type: 'background', paint: { 'background-color': colors.mapLand } }],
});

const ROAD_CLASSES = ['motorway', 'trunk', 'primary', 'secondary', 'tertiary', 'street', 'track'];
/** Mapbox Streets ranks labels from 0 to 5 at each zoom level; a lower limit shows fewer. */
const MAX_LABEL_RANK = 2;

export const BASE_LAYERS = [
  { id: 'water', type: 'fill', 'source-layer': 'water', paint: { 'fill-color': colors.mapWater } },
  {
    id: 'coast',
    type: 'line',
    'source-layer': 'water',
    layout: ROUND_LINE_LAYOUT,
    paint: COAST_PAINT,
  },
  {
    id: 'road',
    type: 'line',
    'source-layer': 'road',
    minzoom: 8,
    filter: ['match', ['get', 'class'], ROAD_CLASSES, true, false],
    layout: ROUND_LINE_LAYOUT,
    paint: {
      'line-color': mapColors.road,
      'line-width': ['interpolate', ['exponential', 1.5], ['zoom'], 8, 0.75, 18, 8],
    },
  },
  {
    id: 'settlement-label',
    type: 'symbol',
    'source-layer': 'place_label',
    minzoom: 6,
    filter: ['<=', ['get', 'filterrank'], MAX_LABEL_RANK],
    layout: {
      'text-field': ['get', 'name'],
      'text-font': ['DIN Pro Regular', 'Arial Unicode MS Regular'],
      'text-size': textStyles.caption.fontSize,
    },
    paint: {
      'text-color': colors.textMuted,
      'text-halo-color': colors.mapLand,
      'text-halo-width': sizes.hairline,
    },
  },
].map((layer) => ({ ...layer, source: BASE_SOURCE.id }));
