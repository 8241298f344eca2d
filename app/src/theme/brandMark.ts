/** Three swell lines that steepen towards the shore, in a 64 × 64 box. Also drawn into the icons. */
export const BRAND_MARK = {
  viewBoxSize: 64,
  strokeWidth: 6,
  lines: [
    { path: 'M6 30C20 30 23 11 38 11C43 11 46 13 48 16C41 17 41 30 58 30', opacity: 1 },
    { path: 'M6 42C19 42 23 35 32 35C41 35 45 42 58 42', opacity: 0.65 },
    { path: 'M6 54C18 54 23 50 32 50C41 50 46 54 58 54', opacity: 0.35 },
  ],
} as const;
