import NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand/vanilla';
import type { Connectivity } from './connectivity';

export function createNetInfoConnectivity(): Connectivity {
  // NetInfo's default reachability probe contacts a third-party host; failed calls retry instead.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const store = createStore(() => ({ isOnline: true }));
  NetInfo.addEventListener(({ isConnected }) =>
    store.setState({ isOnline: isConnected !== false }),
  );
  return store;
}
