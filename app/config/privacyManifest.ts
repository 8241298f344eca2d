import type { ExpoConfig } from 'expo/config';

export function createPrivacyManifest(): NonNullable<ExpoConfig['ios']>['privacyManifests'] {
  return { NSPrivacyTracking: false };
}
