import { createStore } from 'zustand/vanilla';
import type { Connectivity } from '@/services/connectivity/connectivity';
import { createBrowserState } from './browserState';

export const deviceFaults = createBrowserState('deviceFaults', {
  isAirplaneMode: false,
  isStorageFull: false,
});

export function createBrowserConnectivity(): Connectivity {
  const readState = (): { isOnline: boolean } => ({
    isOnline: navigator.onLine && !deviceFaults.getState().isAirplaneMode,
  });
  const store = createStore(readState);
  const updateState = (): void => store.setState(readState());
  window.addEventListener('online', updateState);
  window.addEventListener('offline', updateState);
  deviceFaults.subscribe(updateState);
  return store;
}
