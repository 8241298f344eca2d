import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenLayout } from '@/components/ScreenLayout';
import { usePlan } from '@/hooks/usePlan';
import { LockedStats } from './LockedStats';
import { PeriodStats } from './PeriodStats';

export function StatsScreen(): ReactElement {
  const { t } = useTranslation();
  const { plan } = usePlan();
  return (
    <ScreenLayout isTab title={t('tabs.Stats')}>
      {plan === 'pro' ? <PeriodStats /> : <LockedStats />}
    </ScreenLayout>
  );
}
