import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { PillButton } from '@/components/PillButton';
import { Typography } from '@/components/Typography';
import { usePlanSummary } from '@/hooks/billing/usePlanSummary';
import { usePlan } from '@/hooks/usePlan';
import { useServices } from '@/hooks/useRuntime';
import type { ScreenProps } from '@/navigation/routes';
import { OfferSelection } from './OfferSelection';
import { PaywallLayout } from './PaywallLayout';

export function PaywallScreen({ navigation }: ScreenProps<'Paywall'>): ReactElement {
  const { t } = useTranslation('billing');
  const { billing } = useServices();
  const { plan } = usePlan();
  const summary = usePlanSummary();
  if (plan === 'pro') {
    return (
      <PaywallLayout footer={<PillButton label={t('done')} onPress={navigation.goBack} />}>
        <ListGroup>
          <ListRow
            icon="check-decagram-outline"
            title={t('active')}
            subtitle={summary ?? undefined}
          />
        </ListGroup>
        <Typography variant="small" color="textSecondary">
          {t('manageHint')}
        </Typography>
      </PaywallLayout>
    );
  }
  if (billing === null) {
    return (
      <PaywallLayout>
        <Banner message={t('unavailable')} />
      </PaywallLayout>
    );
  }
  return <OfferSelection />;
}
