import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { colors, textStyles, type ColorName, type TextVariant } from '@/theme';

type Props = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** Gives digits equal widths, for tables and changing values. */
  isTabular?: boolean;
};

/** Large variants scale less, since they already meet large-text sizes. */
const LARGE_FONT_SIZE = 20;

export function Typography({
  variant = 'body',
  color = variant === 'caption' ? 'textSecondary' : 'text',
  isCentered,
  isTabular,
  style,
  ...textProps
}: Props): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={textStyles[variant].fontSize >= LARGE_FONT_SIZE ? 1.2 : 1.6}
      {...textProps}
      style={[
        textStyles[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
