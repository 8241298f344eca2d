import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, sizes, space } from '@/theme';
import { Touchable } from './Touchable';

type Props = {
  children: ReactNode;
  /** Makes the whole panel a button, which must then contain no other control. */
  onPress?: () => void;
  accessibilityLabel?: string;
  testID?: string;
  style?: StyleProp<ViewStyle>;
};

export function Panel({ onPress, accessibilityLabel, style, ...viewProps }: Props): ReactElement {
  if (onPress === undefined) return <View {...viewProps} style={[styles.panel, style]} />;
  return (
    <Touchable
      {...viewProps}
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={[styles.panel, style]}
    />
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: space.md,
    padding: space.lg,
    backgroundColor: colors.panel,
    borderColor: colors.border,
    borderRadius: radii.panel,
    borderWidth: sizes.hairline,
  },
});
