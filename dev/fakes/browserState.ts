import { persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

/** Prefixes everything that the browser stores, so it belongs to one set of emulator data. */
export const STORAGE_NAMESPACE = `alun-${process.env.EXPO_PUBLIC_DATASET_ID ?? 'test'}`;

/** State of a fake device that outlasts a reload. */
export function createBrowserState<State extends object>(
  name: string,
  initialState: State,
): StoreApi<State> {
  return createStore<State>()(
    persist(() => initialState, { name: `${STORAGE_NAMESPACE}/${name}` }),
  );
}
