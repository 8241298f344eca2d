import type { Position } from '@alun/core';
import type { LocationService } from '@/services/location/locationService';
import type { PermissionStatus } from '@/services/permission';
import { createBrowserState } from './browserState';
import { createFakePermissionGate } from './fakePermissionGate';

const JIMBARAN: Position = { lat: -8.79013, lon: 115.16027 };

export const locationState = createBrowserState<{ permission: PermissionStatus }>('location', {
  permission: 'undetermined',
});

export const fakeLocation: LocationService = {
  ...createFakePermissionGate(locationState),
  getPosition: async () => JIMBARAN,
};
