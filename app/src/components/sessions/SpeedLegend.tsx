import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radii, sizes, space, speedRamp } from '@/theme';
import { sessionSizes } from '@/theme/sessions';
import { Typography } from '../Typography';

type Props = { slowLabel: string; fastLabel: string; style?: StyleProp<ViewStyle> };

export function SpeedLegend({ slowLabel, fastLabel, style }: Props): ReactElement {
  return (
    <View style={[styles.legend, style]}>
      <Typography variant="smallStrong" color="textSecondary">
        {slowLabel}
      </Typography>
      <LinearGradient colors={speedRamp} start={[0, 0]} end={[1, 0]} style={styles.ramp} />
      <Typography variant="smallStrong" color="textSecondary">
        {fastLabel}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  ramp: { width: sessionSizes.legendRampWidth, height: sizes.dot, borderRadius: radii.pill },
});
