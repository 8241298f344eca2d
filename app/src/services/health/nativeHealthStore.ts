import { Linking } from 'react-native';
import HealthKit, { type HealthKitPermissions, type HealthStatusResult } from 'react-native-health';
import type { PermissionStatus } from '../permission';
import type { HealthStore } from './healthStore';

/** Indexed by HKAuthorizationStatus. */
const PERMISSION_STATUSES: PermissionStatus[] = ['undetermined', 'denied', 'granted'];
const HEALTH_APP_URL = 'x-apple-health://';

const WORKOUT_PERMISSIONS: HealthKitPermissions = {
  permissions: { read: [], write: [HealthKit.Constants.Permissions.Workout] },
};

function callHealthKit<Result>(
  invoke: (callback: (error: unknown, result: Result) => void) => void,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    invoke((error, result) =>
      error ? reject(new Error('HealthKit call failed', { cause: error })) : resolve(result),
    );
  });
}

async function getPermission(): Promise<PermissionStatus> {
  const { permissions } = await callHealthKit<HealthStatusResult>((callback) =>
    HealthKit.getAuthStatus(WORKOUT_PERMISSIONS, callback),
  );
  return PERMISSION_STATUSES[permissions.write[0] ?? 0] ?? 'denied';
}

/** The iOS adapter. Android resolves nativeHealthStore.android.ts instead. */
export const nativeHealthStore: HealthStore = {
  provider: 'appleHealth',
  getPermission,
  async requestPermission() {
    // initHealthKit succeeds whatever the user answers, so the status is read afterwards.
    await callHealthKit((callback) => HealthKit.initHealthKit(WORKOUT_PERMISSIONS, callback));
    return getPermission();
  },
  openSettings: () => Linking.openURL(HEALTH_APP_URL),
  async writeWorkout({ startedAt, endedAt, distanceM }) {
    const options = {
      type: HealthKit.Constants.Activities.SurfingSports,
      startDate: new Date(startedAt).toISOString(),
      endDate: new Date(endedAt).toISOString(),
      distance: distanceM,
      distanceUnit: 'meter',
    };
    // The native module returns the workout's UUID, although its types declare a HealthValue.
    return String(await callHealthKit((callback) => HealthKit.saveWorkout(options, callback)));
  },
  deleteWorkouts: null,
};
