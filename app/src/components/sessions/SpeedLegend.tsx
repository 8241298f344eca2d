import type { SpeedRange } from '@alun/core';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useFormat } from '@/hooks/useFormat';
import { radii, sizes, space, speedRamp } from '@/theme';
import { sessionSizes } from '@/theme/sessions';
import { Typography } from '../Typography';

type Props = { speedRange: SpeedRange; style?: StyleProp<ViewStyle> };

export function SpeedLegend({ speedRange, style }: Props): ReactElement {
  const { formatSpeed } = useFormat();
  return (
    <View style={[styles.legend, style]}>
      <Typography variant="smallStrong" color="textSecondary">
        {formatSpeed(speedRange.minKmh).value}
      </Typography>
      <LinearGradient colors={speedRamp} start={[0, 0]} end={[1, 0]} style={styles.ramp} />
      <Typography variant="smallStrong" color="textSecondary">
        {formatSpeed(speedRange.maxKmh).text}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  ramp: { width: sessionSizes.legendRampWidth, height: sizes.dot, borderRadius: radii.pill },
});
