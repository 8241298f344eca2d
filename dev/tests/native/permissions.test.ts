import { readFileSync } from 'node:fs';
import path from 'node:path';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { prebuildProjects } from './prebuild';

let projects;

beforeAll(async () => {
  projects = await prebuildProjects();
});
afterAll(() => projects.removeDirectory());

const readProjectFile = (relativePath) =>
  readFileSync(path.join(projects.directory, relativePath), 'utf8');
const listMatches = (relativePath, pattern) =>
  [...readProjectFile(relativePath).matchAll(pattern)].map((match) => match[1]).sort();

it('declares only the Android permissions that the app uses', () => {
  // A blocked permission has a further attribute, tools:node="remove".
  expect(
    listMatches(
      'android/app/src/main/AndroidManifest.xml',
      /<uses-permission android:name="android\.permission\.([\w.]+)"\/>/g,
    ),
  ).toEqual(['ACCESS_COARSE_LOCATION', 'INTERNET', 'VIBRATE', 'health.WRITE_EXERCISE']);
});

it('blocks the Android permissions that only library manifests declare', () => {
  expect(
    listMatches(
      'android/app/src/main/AndroidManifest.xml',
      /<uses-permission android:name="android\.permission\.(\w+)"[^>]* tools:node="remove"/g,
    ),
  ).toEqual([
    'ACCESS_FINE_LOCATION',
    'ACCESS_WIFI_STATE',
    'READ_EXTERNAL_STORAGE',
    'SYSTEM_ALERT_WINDOW',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

it('adopts the scene life cycle that the iOS 27 SDK requires', () => {
  expect(readProjectFile('ios/Alun/Info.plist')).toContain('UIApplicationSceneManifest');
  expect(readProjectFile('ios/Alun/AppDelegate.swift')).toContain('ExpoReactNativeFactoryProvider');
});

it('declares only the iOS usage texts and entitlements that the build requires', () => {
  expect(
    listMatches('ios/Alun/Info.plist', /<key>(\w+UsageDescription|UIBackgroundModes)</g),
  ).toEqual([
    'NSHealthShareUsageDescription',
    'NSHealthUpdateUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSMotionUsageDescription',
  ]);
  expect(listMatches('ios/Alun/Alun.entitlements', /<key>([^<]+)</g)).toEqual([
    'com.apple.developer.associated-domains',
    'com.apple.developer.healthkit',
    'com.apple.developer.healthkit.access',
  ]);
});

it('raises the Android storage limit and the minimum SDK for Health Connect', () => {
  expect(readProjectFile('android/gradle.properties').split('\n')).toEqual(
    expect.arrayContaining(['AsyncStorage_db_size_in_MB=1024', 'android.minSdkVersion=26']),
  );
});

it('turns the Health Connect rationale intent into the privacy policy link', () => {
  const activity = readProjectFile('android/app/src/main/java/surf/alun/app/MainActivity.kt');
  expect(activity).toMatch(/redirectHealthRationale\(intent\)\s+super\.onCreate/);
  expect(activity).toContain('Uri.parse("alun://privacy")');
});
