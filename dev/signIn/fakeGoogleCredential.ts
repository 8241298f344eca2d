import { computeSha256 } from '@alun/core';
import type { GoogleCredential } from '@/services/google/googleCredentialProvider';

/** The Auth emulator accepts unsigned JSON claims as a Google ID token; Firebase itself does not. */
export function createFakeGoogleCredential(email: string): GoogleCredential {
  const googleUserId = computeSha256(email);
  return {
    googleUserId,
    idToken: JSON.stringify({ sub: googleUserId, email, email_verified: true }),
  };
}
