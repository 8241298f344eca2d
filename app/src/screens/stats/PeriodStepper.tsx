import { getEpochMonthTime, type PeriodUnit, type StatsPeriod } from '@alun/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { Typography } from '@/components/Typography';
import { useFormat } from '@/hooks/useFormat';
import { space } from '@/theme';

type Props = {
  unit: PeriodUnit;
  period: StatsPeriod;
  /** The range of epoch months that can be selected, inclusive. */
  firstMonth: number;
  lastMonth: number;
  onSelectMonth: (epochMonth: number) => void;
};

export function PeriodStepper({
  unit,
  period: { kind, year, startMonth, endMonth },
  firstMonth,
  lastMonth,
  onSelectMonth,
}: Props): ReactElement {
  const { t } = useTranslation('stats');
  const { formatDate } = useFormat();
  const monthNames = [startMonth, endMonth - 1].map((epochMonth) =>
    formatDate(getEpochMonthTime(epochMonth), 'UTC', 'month'),
  );
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="chevron-left"
        label={t(`previous.${unit}`)}
        isDisabled={startMonth <= firstMonth}
        onPress={() => onSelectMonth(startMonth - 1)}
      />
      <View aria-live="polite" style={styles.titles}>
        <Typography role="heading" aria-level={2} variant="heading" isCentered>
          {t(`periods.${kind}`, { year, endYear: String(year + 1).slice(-2) })}
        </Typography>
        <Typography variant="small" color="textSecondary" isCentered>
          {monthNames.join(' – ')}
        </Typography>
      </View>
      <IconButton
        icon="chevron-right"
        label={t(`next.${unit}`)}
        isDisabled={endMonth > lastMonth}
        onPress={() => onSelectMonth(endMonth)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: space.sm, marginVertical: space.xs },
  titles: { flex: 1 },
});
