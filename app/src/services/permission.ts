export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface PermissionGate {
  getPermission(): Promise<PermissionStatus>;
  /** Shows the system prompt, if the system still allows one. */
  requestPermission(): Promise<PermissionStatus>;
  /** Opens the system screen where the user can change an earlier answer. */
  openSettings(): Promise<void>;
}
