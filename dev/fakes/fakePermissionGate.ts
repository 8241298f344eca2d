import { focusManager } from '@tanstack/react-query';
import type { PermissionGate, PermissionStatus } from '@/services/permission';

interface PermissionStore {
  getState(): { permission: PermissionStatus };
  setState(changes: { permission: PermissionStatus }): void;
}

/** Simulates a change in the system settings, after which the app returns to the foreground. */
export function changePermission(store: PermissionStore, permission: PermissionStatus): void {
  store.setState({ permission });
  focusManager.onFocus();
}

/** Grants a first request. openSettings toggles the permission, as a user would there. */
export function createFakePermissionGate(store: PermissionStore): PermissionGate {
  return {
    getPermission: async () => store.getState().permission,
    async requestPermission() {
      if (store.getState().permission === 'undetermined') store.setState({ permission: 'granted' });
      return store.getState().permission;
    },
    openSettings: async () =>
      changePermission(store, store.getState().permission === 'granted' ? 'denied' : 'granted'),
  };
}
