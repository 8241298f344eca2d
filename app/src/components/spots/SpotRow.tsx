import type { CurrentConditions, Position, Spot } from '@alun/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';
import { space } from '@/theme';
import { getRatingColor } from '@/theme/forecast';
import { Readout } from '../Readout';
import { Touchable } from '../Touchable';
import { Typography } from '../Typography';
import { SpotTitle } from './SpotTitle';

type Props = {
  spot: Spot;
  conditions: CurrentConditions | null | undefined;
  isLoading: boolean;
  origin: Position | null;
  onPress: (spot: Spot) => void;
};

export function SpotRow({ spot, conditions, isLoading, origin, onPress }: Props): ReactElement {
  const { t } = useTranslation(['forecast', 'common']);
  const { formatHeight } = useFormat();
  const rating = conditions?.rating ?? null;
  const waveSource = conditions?.hour.waveSource;
  return (
    <Touchable testID="spot-row" onPress={() => onPress(spot)} style={styles.row}>
      <SpotTitle spot={spot} variant="bodyStrong" origin={origin} />
      <View style={styles.conditions}>
        <View style={styles.reading}>
          <Typography variant="caption" style={{ color: getRatingColor(rating) }}>
            {isLoading && !conditions ? t('common:loading') : t(`rating.${rating ?? 'unknown'}`)}
          </Typography>
          {conditions && <Readout {...formatHeight(conditions.hour.waveHeightM)} size="small" />}
        </View>
        {waveSource && (
          <Typography variant="small" color="textMuted">
            {t(`shortDataSource.${waveSource}`)}
          </Typography>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  conditions: { alignItems: 'flex-end' },
  reading: { flexDirection: 'row', alignItems: 'baseline', gap: space.sm },
});
