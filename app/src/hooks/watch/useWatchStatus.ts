import { useTranslation } from 'react-i18next';
import { useFailedTransfers } from './useFailedTransfers';
import { useWatchConnection } from './useWatchConnection';

interface WatchStatusSummary {
  /** True when a watch with the app is paired. */
  isReady: boolean;
  /** A few words for a list row. It reports failed transfers ahead of the connection. */
  label: string;
  /** A sentence that says what to do next. */
  description: string;
}

export function useWatchStatus(): WatchStatusSummary {
  const { t } = useTranslation('watch');
  const status = useWatchConnection();
  const { transfers } = useFailedTransfers();
  return {
    isReady: status === 'paired' || status === 'reachable',
    label: transfers.length > 0 ? t('failures.heading') : t(`status.${status}.label`),
    description: t(`status.${status}.description`),
  };
}
