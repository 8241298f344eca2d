import { computeSha256 } from '@alun/core';

/** The Auth emulator accepts unsigned JSON claims as a Google ID token; Firebase itself does not. */
export function createFakeGoogleIdToken(email: string): string {
  return JSON.stringify({ sub: computeSha256(email), email, email_verified: true });
}
