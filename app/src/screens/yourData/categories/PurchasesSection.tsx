import type { Purchase } from '@alun/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { SectionHeading } from '@/components/SectionHeading';
import { Typography } from '@/components/Typography';
import { useBillingRecord } from '@/hooks/billing/useBillingRecord';
import { usePlanSummary } from '@/hooks/billing/usePlanSummary';
import { useNow } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import { usePlan } from '@/hooks/usePlan';
import { getDeviceTimeZone } from '@/i18n/deviceLocale';

function getPurchaseStatus(
  { expiresAt, isTrial, willRenew }: Purchase,
  now: number,
): 'ended' | 'cancelled' | 'trial' | 'active' {
  if (expiresAt <= now) return 'ended';
  if (!willRenew) return 'cancelled';
  return isTrial ? 'trial' : 'active';
}

export function PurchasesSection(): ReactElement {
  const { t } = useTranslation(['accountData', 'billing', 'profile']);
  const { formatDate } = useFormat();
  const now = useNow();
  const { plan } = usePlan();
  const planSummary = usePlanSummary();
  const { purchases, pendingReceipts } = useBillingRecord();
  const formatDay = (time: number): string =>
    formatDate(time, getDeviceTimeZone(time), 'date').replace(/ /g, '\u00A0');
  return (
    <>
      <ListGroup>
        <ListRow
          icon="star-four-points-outline"
          title={t(`profile:plan.${plan}`)}
          subtitle={planSummary ?? undefined}
        />
      </ListGroup>
      <SectionHeading title={t('purchases.history')} />
      {pendingReceipts.length > 0 && <Banner message={t('purchases.pending')} />}
      <ListGroup>
        {purchases.length === 0 && <ListRow title={t('purchases.empty')} />}
        {purchases.map((purchase) => (
          <ListRow
            key={`${purchase.planId}/${purchase.purchasedAt}`}
            title={t(`billing:plans.${purchase.planId}`)}
            subtitle={`${formatDay(purchase.purchasedAt)} – ${formatDay(purchase.expiresAt)}`}
            value={t(`purchases.statuses.${getPurchaseStatus(purchase, now)}`)}
          />
        ))}
      </ListGroup>
      <Typography variant="small" color="textMuted">
        {t('purchases.storeHint')}
      </Typography>
    </>
  );
}
