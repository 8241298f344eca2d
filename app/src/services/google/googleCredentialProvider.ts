export interface GoogleCredentialProvider {
  /** Shows Google's account chooser. Resolves with a Google ID token, or null when cancelled. */
  requestIdToken(): Promise<string | null>;
}

export class GoogleSignInError extends Error {
  override readonly name = 'GoogleSignInError';
  readonly reason = 'googleFailed';
}
