import { MINUTE_MS } from '@alun/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { downloadForecasts } from '@/sync/downloadForecasts';
import { usePlan } from '../usePlan';
import { useAccount } from '../useRuntime';

const STALENESS_CHECK_INTERVAL_MS = 5 * MINUTE_MS;

/**
 * Keeps the spots' cached forecasts fresh: on mount, foreground, reconnect, a plan change and an
 * interval. A run that finds them fresh sends nothing. The data is in the forecast cache.
 */
export function useForecastQuery(spotIds: readonly string[]): UseQueryResult<null> {
  const account = useAccount();
  const { plan } = usePlan();
  return useQuery({
    queryKey: [account.queryKey, 'forecasts', plan, spotIds],
    queryFn: () => downloadForecasts(account, spotIds).then(() => null),
    refetchInterval: STALENESS_CHECK_INTERVAL_MS,
  });
}
