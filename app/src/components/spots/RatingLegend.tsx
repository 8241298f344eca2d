import { SURF_RATINGS, type SurfRating } from '@alun/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, space, textStyles } from '@/theme';
import { getRatingColor } from '@/theme/forecast';
import { mapSizes } from '@/theme/map';
import { Typography } from '../Typography';

type Props = { ratings?: readonly (SurfRating | null)[] };

/** Worst to best, and then the absence of a rating. */
export const ALL_RATINGS = [...SURF_RATINGS, null];

export function RatingLegend({ ratings = ALL_RATINGS }: Props): ReactElement {
  const { t } = useTranslation('forecast');
  return (
    <View testID="rating-legend" style={styles.legend}>
      {ratings.map((rating) => (
        <View key={rating} style={styles.item}>
          <View style={[styles.dot, { backgroundColor: getRatingColor(rating) }]} />
          <Typography variant="smallStrong" color="textSecondary" style={styles.label}>
            {t(`rating.${rating ?? 'unknown'}`)}
          </Typography>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.md,
  },
  item: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  dot: { width: mapSizes.legendDot, height: mapSizes.legendDot, borderRadius: radii.pill },
  label: { fontSize: textStyles.caption.fontSize },
});
