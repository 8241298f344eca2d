import HealthKit from 'react-native-health';
import * as HealthConnect from 'react-native-health-connect';
import { describe, expect, it, vi } from 'vitest';
import { nativeHealthStore as iosStore } from './nativeHealthStore.ts';
import { nativeHealthStore as androidStore } from './nativeHealthStore.android';

vi.mock('react-native', () => ({ Linking: {} }));
vi.mock('react-native-health', async () => ({
  default: {
    Constants: {
      ...(await import('react-native-health/src/constants/Activities.js')),
      ...(await import('react-native-health/src/constants/Permissions.js')),
    },
    initHealthKit: vi.fn((_permissions, callback) => callback(null, true)),
    getAuthStatus: vi.fn(),
    saveWorkout: vi.fn((_options, callback) => callback(null, 'workout-uuid')),
  },
}));
vi.mock('react-native-health-connect', async () => ({
  ...(await import('react-native-health-connect/lib/commonjs/constants.js')),
  ...(await import('react-native-health-connect/lib/commonjs/types/metadata.types.js')),
  getSdkStatus: vi.fn(async () => 3),
  initialize: vi.fn(async () => true),
  requestPermission: vi.fn(),
  getGrantedPermissions: async () => [{ accessType: 'write', recordType: 'ExerciseSession' }],
  insertRecords: vi.fn(async () => ['record-id']),
  deleteRecordsByTimeRange: vi.fn(),
}));

const START = '2027-01-07T00:00:00.000Z';
const END = '2027-01-07T01:30:00.000Z';
const WORKOUT = {
  sessionId: 'a',
  startedAt: Date.parse(START),
  endedAt: Date.parse(END),
  distanceM: 420,
};

describe('HealthKit', () => {
  it('saves a SurfingSports workout and returns its UUID', async () => {
    expect(await iosStore.writeWorkout(WORKOUT)).toBe('workout-uuid');
    expect(HealthKit.saveWorkout.mock.lastCall[0]).toEqual({
      type: 'SurfingSports',
      startDate: START,
      endDate: END,
      distance: 420,
      distanceUnit: 'meter',
    });
  });

  it('rejects when the save fails', async () => {
    HealthKit.saveWorkout.mockImplementationOnce((_options, callback) =>
      callback({ message: 'denied' }),
    );
    await expect(iosStore.writeWorkout(WORKOUT)).rejects.toThrow('HealthKit call failed');
  });

  it.each([
    [0, 'undetermined'],
    [1, 'denied'],
    [2, 'granted'],
  ])('requests write access only, and maps status %i to %s', async (code, expected) => {
    HealthKit.getAuthStatus.mockImplementation((_permissions, callback) =>
      callback(null, { permissions: { read: [], write: [code] } }),
    );
    expect(await iosStore.requestPermission()).toBe(expected);
    expect(HealthKit.initHealthKit.mock.lastCall[0]).toEqual({
      permissions: { read: [], write: ['Workout'] },
    });
  });
});

describe('Health Connect', () => {
  it('inserts a surfing session with the session id as clientRecordId', async () => {
    expect(await androidStore.writeWorkout(WORKOUT)).toBe('record-id');
    expect(HealthConnect.insertRecords).toHaveBeenLastCalledWith([
      {
        recordType: 'ExerciseSession',
        exerciseType: 72,
        startTime: START,
        endTime: END,
        metadata: { clientRecordId: 'a', recordingMethod: 1 },
      },
    ]);
  });

  it('requests write access to exercise only', async () => {
    expect(await androidStore.requestPermission()).toBe('granted');
    expect(HealthConnect.requestPermission).toHaveBeenLastCalledWith([
      { accessType: 'write', recordType: 'ExerciseSession' },
    ]);
  });

  it('reports denied when Health Connect is not installed', async () => {
    HealthConnect.getSdkStatus.mockResolvedValueOnce(1);
    expect(await androidStore.getPermission()).toBe('denied');
  });

  it('deletes its exercise sessions of any date', async () => {
    await androidStore.deleteWorkouts();
    expect(HealthConnect.deleteRecordsByTimeRange).toHaveBeenLastCalledWith('ExerciseSession', {
      operator: 'after',
      startTime: '1970-01-01T00:00:00.000Z',
    });
  });
});
