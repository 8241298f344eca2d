import type {
  PasskeyAssertion,
  PasskeyAttestation,
  PasskeyCreationOptions,
  PasskeyRequestOptions,
} from '@alun/core';

/** Each method shows the system's prompt, and resolves with null when the user cancels it. */
export interface PasskeyProvider {
  createPasskey(options: PasskeyCreationOptions): Promise<PasskeyAttestation | null>;
  requestAssertion(options: PasskeyRequestOptions): Promise<PasskeyAssertion | null>;
}

export type PasskeyFailureReason = 'passkeyExists' | 'passkeyFailed' | 'passkeyNotFound';

export class PasskeyError extends Error {
  override readonly name = 'PasskeyError';
  readonly reason: PasskeyFailureReason;

  constructor(reason: PasskeyFailureReason, cause: unknown) {
    super(`the authenticator failed: ${reason}`, { cause });
    this.reason = reason;
  }
}
