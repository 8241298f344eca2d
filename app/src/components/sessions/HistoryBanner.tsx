import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsHistoryIncomplete } from '@/hooks/sessions/useIsHistoryIncomplete';
import { useSyncStatus } from '@/hooks/sessions/useSyncStatus';
import { useIsOnline } from '@/hooks/useIsOnline';
import { Banner } from '../Banner';

/** Renders nothing once the account's sessions have been downloaded. */
export function HistoryBanner(): ReactElement | null {
  const { t } = useTranslation(['sessions', 'common']);
  const isIncomplete = useIsHistoryIncomplete();
  const isOnline = useIsOnline();
  const { isRunning, failureReason, syncNow } = useSyncStatus();
  if (!isIncomplete) return null;
  if (!isOnline) return <Banner tone="warning" icon="wifi-off" message={t('history.offline')} />;
  if (isRunning || failureReason === null)
    return <Banner icon="cloud-download-outline" message={t('history.downloading')} />;
  return (
    <Banner
      tone="warning"
      message={t('history.failed')}
      action={{ label: t('common:retry'), onPress: syncNow }}
    />
  );
}
