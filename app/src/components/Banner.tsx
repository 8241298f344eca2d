import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, createTint, radii, sizes, space } from '@/theme';
import { Glyph, type GlyphName } from './Glyph';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

type Tone = 'info' | 'success' | 'warning' | 'danger';

type Props = {
  message: string;
  tone?: Tone;
  icon?: GlyphName;
  action?: { label: string; onPress: () => void };
};

const ICONS: Record<Tone, GlyphName> = {
  info: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
};

export function Banner({
  message,
  tone = 'info',
  icon = ICONS[tone],
  action,
}: Props): ReactElement {
  return (
    <View style={[styles.banner, { backgroundColor: createTint(colors[tone]) }]}>
      <Glyph name={icon} color={colors[tone]} />
      <Typography
        role={tone === 'danger' ? 'alert' : undefined}
        variant="small"
        style={styles.message}
      >
        {message}
      </Typography>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Typography variant="smallStrong" color={tone} isCentered>
            {action.label}
          </Typography>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    borderRadius: radii.control,
  },
  message: { flex: 1, paddingVertical: space.md },
  action: { maxWidth: '32%', justifyContent: 'center' },
});
