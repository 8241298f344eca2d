import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet } from 'react-native';
import type { ForecastStatus } from '@/hooks/forecast/useForecasts';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { colors, gradients } from '@/theme';
import { forecastSizes } from '@/theme/forecast';
import { MessageView } from '../MessageView';
import { PillButton } from '../PillButton';
import { ScreenLayout } from '../ScreenLayout';
import { Spinner } from '../Spinner';
import { ConnectionBanner } from '../spots/ConnectionBanner';

type StatusProps = { status: ForecastStatus };

type Props = StatusProps & {
  header: ReactNode;
  /** Null when there is no forecast to show. */
  children: ReactElement | null;
};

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
  const { t } = useTranslation('forecast');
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
      {children === null ? (
        <MissingForecast status={status} />
      ) : (
        <ConnectionBanner
          offlineMessage={t('offline')}
          error={status.error}
          onRetry={status.refreshForecasts}
        />
      )}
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
