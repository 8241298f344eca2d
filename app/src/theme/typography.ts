import type { TextStyle } from 'react-native';

export const fonts = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  heavy: 'Inter_800ExtraBold',
} as const;

export const textStyles = {
  numeralLarge: { fontFamily: fonts.heavy, fontSize: 56, lineHeight: 62, letterSpacing: -2 },
  numeral: { fontFamily: fonts.heavy, fontSize: 32, lineHeight: 38, letterSpacing: -1 },
  numeralSmall: { fontFamily: fonts.heavy, fontSize: 20, lineHeight: 26, letterSpacing: -0.4 },
  title: { fontFamily: fonts.heavy, fontSize: 30, lineHeight: 36, letterSpacing: -0.8 },
  heading: { fontFamily: fonts.semibold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  bodyStrong: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  smallStrong: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  caption: {
    fontFamily: fonts.semibold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
  tabLabel: {
    fontFamily: fonts.semibold,
    fontSize: 10,
    lineHeight: 14,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof textStyles;
