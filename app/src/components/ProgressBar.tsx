import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { clampValue } from '@alun/core';
import { colors, radii, sizes } from '@/theme';

type Props = { label: string; fraction: number };

export function ProgressBar({ label, fraction }: Props): ReactElement {
  const percent = Math.round(clampValue(fraction, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: sizes.dot,
    overflow: 'hidden',
    backgroundColor: colors.border,
    borderRadius: radii.pill,
  },
  fill: { height: '100%', backgroundColor: colors.accent },
});
