export const colors = {
  canvas: '#0B131C',
  /** Darker than the canvas, so panels read as inset. */
  panel: '#070D14',
  /** Dialogs, sheets, inputs and selected segments. */
  raised: '#15212E',
  border: '#213040',
  borderStrong: '#5B6E82',
  scrim: 'rgba(2, 5, 9, 0.72)',
  transparent: 'transparent',

  text: '#F4F8FB',
  textSecondary: '#A9B8C7',
  textMuted: '#8A9CAE',
  onAccent: '#03201D',

  accent: '#2EE6CF',
  success: '#4ADE80',
  warning: '#FBBF4A',
  danger: '#FF8273',
  info: '#6CB8FF',

  mapWater: '#0A2334',
  mapLand: '#1C2B33',
  mapCoast: '#3C5663',
} as const;
export type ColorName = keyof typeof colors;

export const gradients = {
  hero: ['#0C4650', '#0B2A40', '#0A1828'],
  header: ['#0C3F4A', '#0B2235', colors.canvas],
} as const;

/** The five surf rating tiers, worst first. */
export const ratingRamp = ['#FF8273', '#FFA94D', '#F7DC55', '#5BE37D', '#C79BFF'] as const;

/** Track colours, slowest first. */
export const speedRamp = ['#4C8DFF', '#2EE6CF', '#C6F04F', '#FFB43D', '#FF5C6C'] as const;

const TINT_OPACITY = 0.14;

/** `color` is a six-digit hexadecimal colour. */
export function createTint(color: string, opacity: number = TINT_OPACITY): string {
  return (
    color +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}
