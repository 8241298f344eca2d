import type { HealthStore, Workout } from '@/services/health/healthStore';
import type { PermissionStatus } from '@/services/permission';
import { createBrowserState } from './browserState';
import { createFakePermissionGate } from './fakePermissionGate';

interface HealthState {
  permission: PermissionStatus;
  workouts: (Workout & { recordId: string })[];
}

export const healthState = createBrowserState<HealthState>('health', {
  permission: 'undetermined',
  workouts: [],
});

/** Like HealthKit, it neither removes duplicates nor lets the app delete. */
export const fakeHealthStore: HealthStore = {
  ...createFakePermissionGate(healthState),
  provider: 'appleHealth',
  async writeWorkout(workout) {
    if (healthState.getState().permission !== 'granted')
      throw new Error('workout write permission is not granted');
    const recordId = crypto.randomUUID();
    healthState.setState(({ workouts }) => ({ workouts: [...workouts, { ...workout, recordId }] }));
    return recordId;
  },
  deleteWorkouts: null,
};
