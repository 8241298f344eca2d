import type { GoogleCredentialProvider } from './googleCredentialProvider';

/** Returns null when `clientId`, the platform's OAuth client, is not configured. */
export function createNativeGoogleCredentialProvider(
  _clientId: string | undefined,
): GoogleCredentialProvider | null {
  return null;
}
