import { computeDistanceM, type Position, type Spot } from '@alun/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '@/hooks/useFormat';
import type { ColorName, TextVariant } from '@/theme';
import { Typography } from '../Typography';
import { formatSpotLocation } from './spotLocation';

type Props = {
  spot: Spot;
  variant?: TextVariant;
  color?: ColorName;
  /** The phone's position, which adds the straight-line distance. */
  origin?: Position | null;
};

export function SpotTitle({ spot, variant = 'heading', color, origin }: Props): ReactElement {
  const { formatLongDistance } = useFormat();
  const distance = origin ? `${formatLongDistance(computeDistanceM(origin, spot)).text} · ` : '';
  return (
    <View style={styles.title}>
      <Typography variant={variant} color={color} numberOfLines={2}>
        {spot.name}
      </Typography>
      <Typography variant="small" color={color ?? 'textSecondary'} numberOfLines={2}>
        {distance + formatSpotLocation(spot)}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({ title: { flexGrow: 1, flexShrink: 1 } });
