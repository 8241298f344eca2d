import { getErrorReason } from '@alun/core';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet } from 'react-native';
import type { ForecastStatus } from '@/hooks/forecast/useForecasts';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useIsOnline } from '@/hooks/useIsOnline';
import { colors, gradients } from '@/theme';
import { forecastSizes } from '@/theme/forecast';
import { Banner } from '../Banner';
import { MessageView } from '../MessageView';
import { PillButton } from '../PillButton';
import { ScreenLayout } from '../ScreenLayout';
import { Spinner } from '../Spinner';

type StatusProps = { status: ForecastStatus };

type Props = StatusProps & {
  header: ReactNode;
  /** Null when there is no forecast to show. */
  children: ReactElement | null;
};

function CacheBanner({ status: { error } }: StatusProps): ReactElement | null {
  const { t } = useTranslation('forecast');
  const isOnline = useIsOnline();
  if (!isOnline) return <Banner icon="cloud-off-outline" message={t('cache.offline')} />;
  if (error === null) return null;
  const isUnsaved = getErrorReason(error) === 'storageWriteFailed';
  return <Banner tone="warning" message={t(isUnsaved ? 'cache.unsaved' : 'cache.stale')} />;
}

function MissingForecast({ status }: StatusProps): ReactElement {
  const { t } = useTranslation(['forecast', 'common']);
  const getErrorMessage = useErrorMessage();
  const { isLoading, error, refreshForecasts } = status;
  if (isLoading) return <Spinner message={t('loading')} />;
  return (
    <MessageView
      icon={error ? 'cloud-off-outline' : 'waves'}
      title={t(error ? 'missing.offlineTitle' : 'missing.title')}
      message={error ? getErrorMessage(error) : t('missing.message')}
    >
      <PillButton label={t('common:retry')} onPress={refreshForecasts} />
    </MessageView>
  );
}

/** The frame of a spot's screens: the gradient, pull-to-refresh, and every state without data. */
export function ForecastLayout({ header, status, children }: Props): ReactElement {
  return (
    <ScreenLayout
      header={header}
      background={<LinearGradient colors={gradients.header} style={styles.gradient} />}
      refreshControl={
        <RefreshControl
          refreshing={status.isRefreshing}
          onRefresh={status.refreshForecasts}
          tintColor={colors.accent}
          colors={[colors.accent]}
          progressBackgroundColor={colors.raised}
        />
      }
    >
      {children === null ? <MissingForecast status={status} /> : <CacheBanner status={status} />}
      {children}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  gradient: {
    position: 'absolute',
    top: 0,
    right: 0,
    left: 0,
    height: forecastSizes.headerGradientHeight,
  },
});
