export interface GoogleCredential {
  idToken: string;
  /** The `sub` claim, which Firebase stores as the provider's uid. */
  googleUserId: string;
}

export interface GoogleCredentialProvider {
  /** Shows Google's account chooser. Resolves with null when the user cancels it. */
  requestCredential(): Promise<GoogleCredential | null>;
}

export class GoogleSignInError extends Error {
  override readonly name = 'GoogleSignInError';
  readonly reason = 'googleFailed';
}
