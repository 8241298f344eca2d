import { Linking } from 'react-native';
import {
  deleteRecordsByTimeRange,
  ExerciseType,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  insertRecords,
  openHealthConnectSettings,
  RecordingMethod,
  requestPermission,
  SdkAvailabilityStatus,
  type Permission,
} from 'react-native-health-connect';
import type { PermissionStatus } from '../permission';
import type { HealthStore } from './healthStore';

const WRITE_EXERCISE: Permission = { accessType: 'write', recordType: 'ExerciseSession' };
const HEALTH_CONNECT_STORE_URL = 'market://details?id=com.google.android.apps.healthdata';

/** Returns false when Health Connect is not installed. Every other call needs `initialize` first. */
async function initializeClient(): Promise<boolean> {
  return (await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE && initialize();
}

/** Health Connect does not report whether it has prompted, so a missing grant is 'undetermined'. */
async function getPermission(): Promise<PermissionStatus> {
  if (!(await initializeClient())) return 'denied';
  const isGranted = (await getGrantedPermissions()).some(
    ({ accessType, recordType }) =>
      accessType === WRITE_EXERCISE.accessType && recordType === WRITE_EXERCISE.recordType,
  );
  return isGranted ? 'granted' : 'undetermined';
}

export const nativeHealthStore: HealthStore = {
  provider: 'healthConnect',
  getPermission,
  async requestPermission() {
    if (await initializeClient()) await requestPermission([WRITE_EXERCISE]);
    return (await getPermission()) === 'granted' ? 'granted' : 'denied';
  },
  async openSettings() {
    if (await initializeClient()) openHealthConnectSettings();
    else await Linking.openURL(HEALTH_CONNECT_STORE_URL);
  },
  async writeWorkout({ sessionId, startedAt, endedAt }) {
    await initializeClient();
    const [recordId] = await insertRecords([
      {
        recordType: 'ExerciseSession',
        exerciseType: ExerciseType.SURFING,
        startTime: new Date(startedAt).toISOString(),
        endTime: new Date(endedAt).toISOString(),
        metadata: {
          clientRecordId: sessionId,
          recordingMethod: RecordingMethod.RECORDING_METHOD_ACTIVELY_RECORDED,
        },
      },
    ]);
    if (recordId === undefined) throw new Error('insertRecords returned no record id');
    return recordId;
  },
  async deleteWorkouts() {
    await initializeClient();
    // Health Connect limits a deletion to the records that this app wrote.
    await deleteRecordsByTimeRange('ExerciseSession', {
      operator: 'after',
      startTime: new Date(0).toISOString(),
    });
  },
};
