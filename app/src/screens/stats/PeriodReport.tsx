import { getEpochMonthTime, type PeriodSummary, type PeriodUnit } from '@alun/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MessageView } from '@/components/MessageView';
import { Panel } from '@/components/Panel';
import { BarChart } from '@/components/sessions/BarChart';
import { TotalsGrid } from '@/components/sessions/TotalsGrid';
import { Typography } from '@/components/Typography';
import { useFormat } from '@/hooks/useFormat';
import { colors } from '@/theme';

type Props = PeriodSummary & { unit: PeriodUnit };

const CHARTS = [
  { field: 'waveCount', decimalCount: 0, color: colors.accent },
  { field: 'sessionCount', decimalCount: 0, color: colors.info },
  { field: 'durationH', decimalCount: 1, color: colors.info },
] as const;
const MONTH_PATTERNS = { season: 'monthShort', year: 'monthInitial' } as const;

export function PeriodReport({ unit, totals, months }: Props): ReactElement {
  const { t } = useTranslation('stats');
  const { formatNumber, formatDate } = useFormat();
  if (totals.sessionCount === 0)
    return <MessageView icon="surfing" title={t(`empty.${unit}`)} message={t('empty.message')} />;

  return (
    <>
      <TotalsGrid
        totals={totals}
        leadingCells={[
          { name: 'sessions', value: formatNumber(totals.sessionCount) },
          { name: 'hours', value: formatNumber(totals.durationH, 1) },
        ]}
      />
      {CHARTS.map(({ field, decimalCount, color }) => {
        const title = t(`charts.${field}`);
        const bars = months.map((month) => {
          const time = getEpochMonthTime(month.epochMonth);
          const value = month.totals[field];
          const description = `${formatDate(time, 'UTC', 'month')} ${formatNumber(value, decimalCount)}`;
          return {
            value,
            color,
            description,
            label: formatDate(time, 'UTC', MONTH_PATTERNS[unit]),
          };
        });
        return (
          <Panel key={field}>
            <Typography variant="caption">{title}</Typography>
            <BarChart
              bars={bars}
              accessibilityLabel={`${title}: ${bars.map(({ description }) => description).join(', ')}`}
            />
          </Panel>
        );
      })}
    </>
  );
}
