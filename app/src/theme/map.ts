export const mapColors = {
  /** From the open water towards the coast. */
  shoreBands: ['#0B2739', '#0C2C3F', '#0E3346'],
  road: '#33474F',
} as const;

export const mapSizes = {
  trackWidth: 4,
  trackCasingWidth: 7,
  markerRadius: 7,
  markerStrokeWidth: 3,
  markerHaloRadius: 16,
} as const;
