export const homeSizes = {
  outlookBarHeight: 36,
  outlookBarMinHeight: 3,
  outlookBarRadius: 3,
  emptyIllustrationHeight: 148,
} as const;
