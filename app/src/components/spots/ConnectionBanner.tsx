import { getErrorReason } from '@alun/core';
import type { ReactElement } from 'react';
import { useIsOnline } from '@/hooks/useIsOnline';
import { Banner } from '../Banner';
import { ErrorBanner } from '../ErrorBanner';

type Props = { offlineMessage: string; error: Error | null; onRetry: () => void };

/** Says why cached conditions are not being refreshed. Renders nothing when they are. */
export function ConnectionBanner({ offlineMessage, error, onRetry }: Props): ReactElement {
  if (!useIsOnline()) return <Banner tone="warning" icon="wifi-off" message={offlineMessage} />;
  // After a reconnect, the query keeps its `offline` error until the refetch settles.
  return (
    <ErrorBanner error={getErrorReason(error) === 'offline' ? null : error} onRetry={onRetry} />
  );
}
