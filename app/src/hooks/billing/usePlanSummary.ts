import { useTranslation } from 'react-i18next';
import { getDeviceTimeZone } from '@/i18n/deviceLocale';
import { useFormat } from '../useFormat';
import { usePlan } from '../usePlan';
import { useBillingRecord } from './useBillingRecord';

/** One line on when Pro renews, ends or ended; null for an account that never had it. */
export function usePlanSummary(): string | null {
  const { t } = useTranslation('billing');
  const { formatDate } = useFormat();
  const { plan, planExpiresAt, isRenewalUnverified } = usePlan();
  const purchase = useBillingRecord().purchases.find(
    ({ expiresAt }) => expiresAt === planExpiresAt,
  );
  if (planExpiresAt === null) return null;
  if (isRenewalUnverified) return t('summary.unverified');
  const date = formatDate(planExpiresAt, getDeviceTimeZone(planExpiresAt), 'date');
  if (plan === 'free') return t('summary.ended', { date });
  if (!purchase?.willRenew) return t('summary.ends', { date });
  return t(purchase.isTrial ? 'summary.trial' : 'summary.renews', { date });
}
