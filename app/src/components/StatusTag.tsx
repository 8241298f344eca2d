import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { createTint, radii, sizes, space } from '@/theme';
import { Typography } from './Typography';

type Props = { label: string; color: string; style?: StyleProp<ViewStyle> };

export function StatusTag({ label, color, style }: Props): ReactElement {
  return (
    <View style={[styles.container, style]}>
      <View style={[styles.tag, { backgroundColor: createTint(color) }]}>
        <View style={[styles.dot, { backgroundColor: color }]} />
        <Typography variant="caption" style={[styles.label, { color }]}>
          {label}
        </Typography>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', flexShrink: 1 },
  tag: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: sizes.dot,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radii.pill,
  },
  dot: { width: sizes.dot, height: sizes.dot, borderRadius: radii.pill },
  label: { flexShrink: 1 },
});
