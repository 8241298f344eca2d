export const space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, edge: 20, xl: 24, xxl: 32 } as const;

export const radii = { control: 12, panel: 16, hero: 22, pill: 999 } as const;

export const sizes = {
  hairline: 1,
  dot: 6,
  touchTarget: 44,
  control: 48,
  row: 56,
  illustration: 72,
  iconSmall: 16,
  icon: 22,
  iconLarge: 32,
  dialogMaxWidth: 350,
  sheetMaxWidth: 430,
} as const;

export const opacities = { pressed: 0.65, disabled: 0.45 } as const;
