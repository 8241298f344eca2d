// Expo compiles only this file; tsx compiles the TypeScript modules that it imports.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { createPrivacyManifest } from './config/privacyManifest';
import { USAGE_DESCRIPTIONS } from './config/usageDescriptions';
import { withAsyncStorageSize } from './config/withAsyncStorageSize';
import { withHealthRationale } from './config/withHealthRationale';
import { version } from './package.json';
import { parseAppConfig, parseBuildConfig } from './src/services/appConfig';
import { APP_SCHEME } from './src/services/appLinks';
import { colors } from './src/theme/colors';

const buildConfig = parseBuildConfig(process.env);
const { APP_BUNDLE_ID, APPLE_TEAM_ID, EAS_PROJECT_ID, PASSKEY_DOMAIN } = buildConfig;
// Google redirects a native OAuth client to its reversed client id.
const googleSchemes = [
  buildConfig.GOOGLE_IOS_CLIENT_ID,
  buildConfig.GOOGLE_ANDROID_CLIENT_ID,
].flatMap((clientId) => clientId?.split('.').reverse().join('.') ?? []);
// Tools may read the config with no backend set, but an EAS build always requires one.
const hasBackend = Boolean(process.env.EAS_BUILD ?? process.env.FIREBASE_PROJECT_ID);
const usage = USAGE_DESCRIPTIONS.en;

const config: ExpoConfig = {
  name: 'Alun',
  slug: 'alun',
  version,
  platforms: ['ios', 'android'],
  scheme: [APP_SCHEME, ...googleSchemes],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: colors.canvas,
  icon: './assets/icon.png',
  locales: { en: { ios: usage }, id: { ios: USAGE_DESCRIPTIONS.id } },
  ios: {
    bundleIdentifier: APP_BUNDLE_ID,
    appleTeamId: APPLE_TEAM_ID,
    associatedDomains:
      PASSKEY_DOMAIN === undefined ? undefined : [`webcredentials:${PASSKEY_DOMAIN}`],
    config: { usesNonExemptEncryption: false },
    privacyManifests: createPrivacyManifest(),
  },
  android: {
    package: APP_BUNDLE_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: colors.canvas,
    },
    // Tracks and the sign-in token leave the phone only through the account backup.
    allowBackup: false,
    permissions: ['android.permission.health.WRITE_EXERCISE'],
    blockedPermissions: [
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    '@bacons/apple-targets',
    '@rnmapbox/maps',
    // An app built with the iOS 27 SDK does not launch without the scene life cycle.
    [
      'expo-build-properties',
      { android: { minSdkVersion: 26 }, ios: { enableSceneSupport: true } },
    ],
    ['expo-localization', { supportedLocales: Object.keys(USAGE_DESCRIPTIONS) }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: usage.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // The library links Core Motion, so App Store Connect rejects a build without this text.
        motionUsagePermission: usage.NSMotionUsageDescription,
      },
    ],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 140, backgroundColor: colors.canvas },
    ],
    [
      'react-native-health',
      {
        healthSharePermission: usage.NSHealthShareUsageDescription,
        healthUpdatePermission: usage.NSHealthUpdateUsageDescription,
      },
    ],
    'react-native-health-connect',
  ],
  extra: {
    appConfig: hasBackend ? parseAppConfig(process.env) : undefined,
    eas: { projectId: EAS_PROJECT_ID },
  },
};

export default withHealthRationale(withAsyncStorageSize(config));
