import { persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { STORAGE_NAMESPACE } from '../storageNamespace';

/** State of a fake device that outlasts a reload. */
export function createBrowserState<State extends object>(
  name: string,
  initialState: State,
): StoreApi<State> {
  return createStore<State>()(
    persist(() => initialState, { name: `${STORAGE_NAMESPACE}/${name}` }),
  );
}
