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
  pin: 34,
  largePin: 40,
  pinBorderWidth: 2,
  pinLabelWidth: 96,
  clusterRingWidth: 4,
  legendDot: 8,
  positionDot: 14,
  sheetGripWidth: 40,
  collapsedSheetHeight: 84,
  listSheetHeight: 264,
  /** An estimate for placing the camera; the sheet itself fits its content. */
  previewSheetHeight: 332,
  minViewportHeight: 24,
} as const;
