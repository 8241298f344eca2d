import { getSummaryConditions, MINUTE_MS, type CurrentConditions, type Spot } from '@alun/core';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { getMapSummaryCache } from '@/storage/mapSummaryCache';
import { downloadMapSummary } from '@/sync/downloadMapSummary';
import { useNow } from '../useClock';
import { useAccount, useRuntime } from '../useRuntime';

export type ConditionsBySpotId = ReadonlyMap<string, CurrentConditions | null>;

interface SummaryStatus {
  isLoading: boolean;
  error: Error | null;
  retryDownload(): void;
}

/** Keeps the map summary and the spot catalogue fresh. A run that finds them fresh sends nothing. */
export function useMapSummaryQuery(isEnabled: boolean): SummaryStatus {
  const { device, services } = useRuntime();
  const { api, queryKey } = useAccount();
  const { isFetching, error, refetch } = useQuery({
    queryKey: [queryKey, 'mapSummary'],
    queryFn: () => downloadMapSummary(device, api, services.clock).then(() => null),
    enabled: isEnabled,
    refetchInterval: 5 * MINUTE_MS,
  });
  return { isLoading: isFetching, error, retryDownload: () => void refetch() };
}

/** A spot's conditions are null when the summary does not cover the current time. Memoize `spots`. */
export function useSummaryConditions(
  spots: readonly Spot[],
): SummaryStatus & { conditionsBySpotId: ConditionsBySpotId } {
  const status = useMapSummaryQuery(spots.length > 0);
  const summary = useStore(getMapSummaryCache(useRuntime().device.records).summary);
  const now = useNow();
  const conditionsBySpotId = useMemo(
    () =>
      new Map(spots.map((spot) => [spot.id, summary && getSummaryConditions(summary, spot, now)])),
    [spots, summary, now],
  );
  return { ...status, conditionsBySpotId };
}
