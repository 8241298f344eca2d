import { MINUTE_MS } from '@alun/core';
import * as Location from 'expo-location';
import { Linking } from 'react-native';
import type { LocationService } from './locationService';

const MAX_POSITION_AGE_MS = 15 * MINUTE_MS;

export const expoLocation: LocationService = {
  getPermission: async () => (await Location.getForegroundPermissionsAsync()).status,
  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).status,
  openSettings: () => Linking.openSettings(),
  async getPosition() {
    const { coords } =
      (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
      (await Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.Low,
        mayShowUserSettingsDialog: false,
      }));
    return { lat: coords.latitude, lon: coords.longitude };
  },
};
