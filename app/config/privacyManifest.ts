import { listStoreDisclosures } from '@alun/core';
import type { ExpoConfig } from 'expo/config';

/**
 * The required-reason APIs of the statically linked libraries, from their own manifests. 0A2A.1,
 * which expo-file-system also lists, is for third-party SDKs only.
 */
const ACCESSED_API_REASONS = {
  DiskSpace: ['85F4.1', 'E174.1'],
  FileTimestamp: ['3B52.1', 'C617.1'],
  SystemBootTime: ['35F9.1'],
  UserDefaults: ['CA92.1'],
};

export function createPrivacyManifest(): NonNullable<ExpoConfig['ios']>['privacyManifests'] {
  return {
    NSPrivacyTracking: false,
    NSPrivacyTrackingDomains: [],
    NSPrivacyCollectedDataTypes: listStoreDisclosures().map(({ storeType }) => ({
      NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${storeType}`,
      NSPrivacyCollectedDataTypeLinked: true,
      NSPrivacyCollectedDataTypeTracking: false,
      // Apple's App Functionality includes authentication and security, so it covers every DataPurpose.
      NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
    })),
    NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([category, reasons]) => ({
      NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
      NSPrivacyAccessedAPITypeReasons: reasons,
    })),
  };
}
