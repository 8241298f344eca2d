export const API_ERROR_CODES = [
  'aborted',
  'already-exists',
  'deadline-exceeded',
  'failed-precondition',
  'internal',
  'invalid-argument',
  'not-found',
  'permission-denied',
  'resource-exhausted',
  'unauthenticated',
  'unavailable',
] as const;
export type ApiErrorCode = (typeof API_ERROR_CODES)[number];

/**
 * A failed operation, on the server and in the app. `reason` is a camelCase identifier that the
 * app maps to translated text; `message` is for logs and never holds personal data.
 */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ApiErrorCode;
  readonly reason: string;

  constructor(code: ApiErrorCode, reason: string, message: string) {
    super(message);
    this.code = code;
    this.reason = reason;
  }
}

/** Returns the `reason` of an ApiError, or of any other error that carries one. */
export function getErrorReason(error: unknown): string | null {
  return error instanceof Error && 'reason' in error && typeof error.reason === 'string'
    ? error.reason
    : null;
}
