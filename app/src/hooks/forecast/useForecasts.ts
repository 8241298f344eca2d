import type { PackedForecast } from '@alun/core';
import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { getForecastCache } from '@/storage/forecastCache';
import { useAccount } from '../useRuntime';
import { useForecastQuery } from './useForecastQuery';

export interface ForecastStatus {
  /** True while the cache or the server is being read. Cached data is available meanwhile. */
  isLoading: boolean;
  /** True during `refreshForecasts` only. */
  isRefreshing: boolean;
  /** The failure of the last download or of its write. */
  error: Error | null;
  /** Downloads regardless of the cache's age. Resolves to false on failure, and never rejects. */
  refreshForecasts(): Promise<boolean>;
}

/** `forecasts[i]` belongs to `spotIds[i]`. It may be expired or exceed the plan's horizon. */
export function useForecasts(
  spotIds: readonly string[],
): ForecastStatus & { forecasts: (PackedForecast | undefined)[] } {
  const cache = getForecastCache(useAccount().storage);
  const forecasts = useStore(
    cache.entries,
    useShallow((entries) => spotIds.map((spotId) => entries.get(spotId)?.forecast)),
  );
  const { isFetching, error, refetch } = useForecastQuery(spotIds);
  const { isPending, mutateAsync } = useMutation({
    mutationFn: async () => {
      cache.invalidateForecasts(spotIds);
      return (await refetch()).isSuccess;
    },
  });
  return {
    forecasts,
    isLoading: isFetching,
    isRefreshing: isPending,
    error,
    refreshForecasts: mutateAsync,
  };
}
