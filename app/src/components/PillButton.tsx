import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors, createTint, radii, sizes, space, type ColorName } from '@/theme';
import { Glyph, type GlyphName } from './Glyph';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

export type ButtonVariant = 'primary' | 'secondary' | 'plain' | 'danger';

type Props = {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: GlyphName;
  isDisabled?: boolean;
  isLoading?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

const VARIANTS: Record<ButtonVariant, { backgroundColor: string; color: ColorName }> = {
  primary: { backgroundColor: colors.accent, color: 'onAccent' },
  secondary: { backgroundColor: createTint(colors.textSecondary), color: 'text' },
  plain: { backgroundColor: colors.transparent, color: 'accent' },
  danger: { backgroundColor: createTint(colors.danger), color: 'danger' },
};

export function PillButton({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled,
  isLoading,
  accessibilityLabel,
  style,
}: Props): ReactElement {
  const { backgroundColor, color } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor }, style]}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[color]} aria-hidden />
      ) : (
        icon && <Glyph name={icon} color={colors[color]} />
      )}
      <Typography variant="bodyStrong" color={color} isCentered style={styles.label}>
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.edge,
    paddingVertical: space.sm,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
