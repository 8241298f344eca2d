import { getEpochMonth, getStatsPeriod, summarizePeriod, type PeriodUnit } from '@alun/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '@/components/ErrorBanner';
import { SegmentedControl } from '@/components/SegmentedControl';
import { HistoryBanner } from '@/components/sessions/HistoryBanner';
import { UnreadableBanner } from '@/components/sessions/UnreadableBanner';
import { Spinner } from '@/components/Spinner';
import { useMonthlyTotals } from '@/hooks/stats/useMonthlyTotals';
import { useClock } from '@/hooks/useClock';
import { getDeviceTimeZone } from '@/i18n/deviceLocale';
import { PeriodReport } from './PeriodReport';
import { PeriodStepper } from './PeriodStepper';

const PERIOD_UNITS: readonly PeriodUnit[] = ['season', 'year'];

export function PeriodStats(): ReactElement {
  const { t } = useTranslation('stats');
  const { data: monthlyTotals, isPending, error, refetch } = useMonthlyTotals();
  const currentMonth = useClock((now) => getEpochMonth(now, getDeviceTimeZone(now)));
  const [unit, setUnit] = useState<PeriodUnit>('season');
  const [selectedMonth, setSelectedMonth] = useState<number | null>(null);
  const period = getStatsPeriod(unit, selectedMonth ?? currentMonth);
  const reachableMonths = [currentMonth, ...(monthlyTotals?.keys() ?? [])];

  return (
    <>
      <SegmentedControl
        label={t('unitLabel')}
        options={PERIOD_UNITS.map((value) => ({ value, label: t(`units.${value}`) }))}
        value={unit}
        onChange={setUnit}
      />
      <PeriodStepper
        unit={unit}
        period={period}
        firstMonth={Math.min(...reachableMonths)}
        lastMonth={Math.max(...reachableMonths)}
        onSelectMonth={setSelectedMonth}
      />
      <HistoryBanner />
      <UnreadableBanner />
      <ErrorBanner error={error} onRetry={refetch} />
      {isPending && <Spinner />}
      {monthlyTotals && <PeriodReport unit={unit} {...summarizePeriod(monthlyTotals, period)} />}
    </>
  );
}
