import type { PlanId } from '@alun/core';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/Banner';
import { ErrorBanner } from '@/components/ErrorBanner';
import { PillButton } from '@/components/PillButton';
import { Spinner } from '@/components/Spinner';
import { Typography } from '@/components/Typography';
import { useBillingRecord } from '@/hooks/billing/useBillingRecord';
import { useOffers } from '@/hooks/billing/useOffers';
import { usePurchase } from '@/hooks/billing/usePurchase';
import { useAccount } from '@/hooks/useRuntime';
import { space } from '@/theme';
import { OfferOption } from './OfferOption';
import { PaywallLayout } from './PaywallLayout';

export function OfferSelection(): ReactElement {
  const { t } = useTranslation('billing');
  const navigation = useNavigation();
  const isSignedIn = useAccount().userId !== null;
  const hasPendingReceipt = useBillingRecord().pendingReceipts.length > 0;
  const offers = useOffers();
  const purchase = usePurchase();
  const [selectedPlanId, setSelectedPlanId] = useState<PlanId>('yearly');
  const offer = offers.data?.find(({ planId }) => planId === selectedPlanId) ?? offers.data?.[0];
  const hasTrial = (offer?.trialDayCount ?? 0) > 0;
  const isRestore = purchase.variables === 'restore';
  const startAction = (action: PlanId | 'restore'): void =>
    isSignedIn ? purchase.mutate(action) : navigation.navigate('SignIn');

  const footer =
    hasPendingReceipt && !purchase.isPending ? (
      <Banner message={t('pending')} />
    ) : (
      <>
        <ErrorBanner error={purchase.error} />
        {isRestore && purchase.data === 'none' && <Banner message={t('nothingToRestore')} />}
        {offer && (
          <>
            <PillButton
              label={isSignedIn ? t(hasTrial ? 'startTrial' : 'subscribe') : t('signInFirst')}
              isDisabled={purchase.isPending}
              isLoading={purchase.isPending && !isRestore}
              onPress={() => startAction(offer.planId)}
            />
            <Typography variant="small" color="textSecondary" isCentered>
              {t(hasTrial ? 'trialPrice' : 'price', {
                count: offer.trialDayCount,
                price: offer.priceText,
                period: t(`periods.${offer.planId}`),
              })}
            </Typography>
          </>
        )}
      </>
    );

  const terms = (
    <>
      <Typography variant="small" color="textSecondary">
        {t('renewalTerms')}
      </Typography>
      <PillButton
        variant="secondary"
        label={t('restore')}
        isDisabled={purchase.isPending}
        isLoading={purchase.isPending && isRestore}
        onPress={() => startAction('restore')}
      />
    </>
  );

  return (
    <PaywallLayout terms={terms} footer={footer}>
      {offers.isPending && <Spinner />}
      <ErrorBanner error={offers.error} onRetry={offers.refetch} />
      {offers.data && (
        <View role="radiogroup" aria-label={t('choosePlan')} style={styles.options}>
          {offers.data.map((option) => (
            <OfferOption
              key={option.planId}
              offer={option}
              isSelected={option === offer}
              onSelect={() => setSelectedPlanId(option.planId)}
            />
          ))}
        </View>
      )}
    </PaywallLayout>
  );
}

const styles = StyleSheet.create({ options: { gap: space.sm } });
