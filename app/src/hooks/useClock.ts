import { MINUTE_MS, SECOND_MS } from '@alun/core';
import { useSyncExternalStore } from 'react';
import { useServices } from './useRuntime';

const listeners = new Set<() => void>();
let timer: ReturnType<typeof setInterval> | undefined;

/** One interval serves every subscriber. Polling also catches clock changes and suspension. */
function subscribeToTicks(listener: () => void): () => void {
  if (listeners.size === 0)
    timer = setInterval(() => listeners.forEach((notifyListener) => notifyListener()), SECOND_MS);
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) clearInterval(timer);
  };
}

/** Re-renders only when the primitive that `selectValue` derives from the time changes. */
export function useClock<Value extends string | number | boolean>(
  selectValue: (now: number) => Value,
): Value {
  const { clock } = useServices();
  return useSyncExternalStore(subscribeToTicks, () => selectValue(clock.getTime()));
}

/** The current time, rounded down to a multiple of `resolutionMs`. */
export function useNow(resolutionMs: number = MINUTE_MS): number {
  return useClock((now) => now - (now % resolutionMs));
}
