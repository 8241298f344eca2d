import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, createTint, radii } from '@/theme';
import { Glyph, type GlyphName } from './Glyph';
import { Touchable } from './Touchable';

type Props = {
  icon: GlyphName;
  label: string;
  onPress: () => void;
  color?: string;
  backgroundColor?: string;
  isDisabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  color = colors.text,
  backgroundColor = createTint(colors.textSecondary),
  isDisabled,
}: Props): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor }]}
    >
      <Glyph name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
