import { isWithinRange, type ForecastDay } from '@alun/core';
import { createStore, useStore, type StoreApi } from 'zustand';
import { useNow } from '@/hooks/useClock';

/**
 * The time that drives the tabs, cards, curve and table; null follows the clock. It is a store so
 * that each of them re-renders only at its own resolution while the curve is dragged.
 */
export type TimeSelection = StoreApi<number | null>;

export function createTimeSelection(): TimeSelection {
  return createStore<number | null>(() => null);
}

/** Returns the selected time within `day`, rounded down to a multiple of `resolutionMs`. */
export function useSelectedTime(
  selection: TimeSelection,
  day: ForecastDay,
  resolutionMs: number,
): number {
  const now = useNow(resolutionMs);
  return useStore(selection, (time) =>
    time !== null && isWithinRange(time, day)
      ? time - (time % resolutionMs)
      : Math.max(now, day.startTime),
  );
}
