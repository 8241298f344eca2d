import type { AppRuntime } from '@/runtime/appRuntime';
import type { GoogleCredentialProvider } from '@/services/google/googleCredentialProvider';
import type { PasskeyProvider } from '@/services/passkeys/passkeyProvider';

export const fakeGoogle: GoogleCredentialProvider | null = null;
export const browserPasskeys: PasskeyProvider | null = null;

export function SignInPanel(_props: { runtime: AppRuntime }): null {
  return null;
}
