import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { XcodeProject } from '@bacons/xcode';
import plist from '@expo/plist';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { prebuildProjects } from './prebuild';

let output;
let phoneTarget;
let watchTarget;

beforeAll(async () => {
  output = await prebuildProjects();
  const { targets } = XcodeProject.open(resolveIosPath('Alun.xcodeproj/project.pbxproj')).rootObject
    .props;
  [phoneTarget, watchTarget] = ['Alun', 'AlunWatch'].map((name) =>
    targets.find((target) => target.props.name === name),
  );
});

afterAll(() => output?.removeDirectory());

function resolveIosPath(...segments) {
  return path.join(output.directory, 'ios', ...segments);
}

function resolveSourcePath(...segments) {
  return resolveIosPath('../targets/watch', ...segments);
}

function readPlist(filePath) {
  return plist.parse(readFileSync(filePath, 'utf8'));
}

function getReleaseSettings(target) {
  const { buildConfigurations } = target.props.buildConfigurationList.props;
  return buildConfigurations.find(({ props }) => props.name === 'Release').props.buildSettings;
}

describe('the watch target that prebuild generates', () => {
  it('is a watchOS companion of the phone app, with its version and team', () => {
    const phoneSettings = getReleaseSettings(phoneTarget);
    const phoneInfo = readPlist(resolveIosPath(phoneSettings.INFOPLIST_FILE));

    expect(getReleaseSettings(watchTarget)).toMatchObject({
      SDKROOT: 'watchos',
      PRODUCT_BUNDLE_IDENTIFIER: `${phoneSettings.PRODUCT_BUNDLE_IDENTIFIER}.watchkitapp`,
      INFOPLIST_KEY_WKCompanionAppBundleIdentifier: phoneSettings.PRODUCT_BUNDLE_IDENTIFIER,
      INFOPLIST_KEY_CFBundleDisplayName: 'Alun',
      MARKETING_VERSION: phoneInfo.CFBundleShortVersionString,
      DEVELOPMENT_TEAM: phoneSettings.DEVELOPMENT_TEAM,
    });
  });

  it('is built with the phone app and embedded in it', () => {
    const { buildPhases, dependencies } = phoneTarget.props;
    const embedPhase = buildPhases.find(({ props }) => props.name === 'Embed Watch Content');

    expect(dependencies.map(({ props }) => props.target.uuid)).toContain(watchTarget.uuid);
    expect(embedPhase.props.files.map(({ props }) => props.fileRef.props.path)).toEqual([
      'AlunWatch.app',
    ]);
  });

  it('compiles the watch directory, which has one entry point and no package or test code', () => {
    const sources = readdirSync(resolveSourcePath(), { recursive: true, encoding: 'utf8' })
      .filter((fileName) => fileName.endsWith('.swift'))
      .map((fileName) => readFileSync(resolveSourcePath(fileName), 'utf8'));

    expect(watchTarget.props.fileSystemSynchronizedGroups.map(({ props }) => props.path)).toEqual([
      'watch',
    ]);
    expect(sources.filter((source) => /^@main$/m.test(source))).toHaveLength(1);
    expect(sources.join('\n')).not.toMatch(/import (XCTest|PackageDescription)/);
  });

  it('has none of the phone app’s sources or resources', () => {
    const fileNames = watchTarget.props.buildPhases
      .flatMap(({ props }) => props.files)
      .map(({ props }) => path.basename(props.fileRef.props.path));

    expect(fileNames.sort()).toEqual(
      ['CoreLocation', 'CoreMotion', 'HealthKit', 'WatchConnectivity'].map(
        (name) => `${name}.framework`,
      ),
    );
  });

  it('is signed with the HealthKit and water temperature entitlements', () => {
    expect(
      readPlist(resolveIosPath(getReleaseSettings(watchTarget).CODE_SIGN_ENTITLEMENTS)),
    ).toEqual({
      'com.apple.developer.healthkit': true,
      'com.apple.developer.submerged-shallow-depth-and-pressure': true,
    });
  });

  it('declares its background modes, and its usage texts in both languages', () => {
    const info = readPlist(resolveIosPath(getReleaseSettings(watchTarget).INFOPLIST_FILE));
    const indonesianTexts = readFileSync(resolveSourcePath('id.lproj/InfoPlist.strings'), 'utf8');

    expect(info.WKBackgroundModes).toContain('workout-processing');
    expect(info.UIBackgroundModes).toEqual(['location']);
    for (const resource of ['HealthShare', 'HealthUpdate', 'LocationWhenInUse', 'Motion']) {
      expect(info[`NS${resource}UsageDescription`]).toMatch(/^Alun /);
      expect(indonesianTexts).toContain(`"NS${resource}UsageDescription" = "Alun `);
    }
  });

  it('has a 1024-pixel icon and a privacy manifest', () => {
    const iconSetName = getReleaseSettings(watchTarget).ASSETCATALOG_COMPILER_APPICON_NAME;
    const iconDirectory = resolveSourcePath(`Assets.xcassets/${iconSetName}.appiconset`);
    const { images } = JSON.parse(readFileSync(path.join(iconDirectory, 'Contents.json'), 'utf8'));

    expect(images).toMatchObject([{ platform: 'watchos', size: '1024x1024' }]);
    expect(readdirSync(iconDirectory)).toContain(images[0].filename);
    expect(readPlist(resolveSourcePath('PrivacyInfo.xcprivacy'))).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyAccessedAPITypes: [
        { NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategorySystemBootTime' },
      ],
    });
  });
});
