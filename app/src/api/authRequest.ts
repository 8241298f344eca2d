import { ApiError, type ApiErrorCode } from '@alun/core';
import { FirebaseError } from 'firebase/app';
import { AuthErrorCodes, type Auth, type User } from 'firebase/auth';
import type { AppServices } from '@/services/appServices';
import { assertOnline } from './assertOnline';

export type AuthServices = Pick<AppServices, 'connectivity' | 'firebase'>;

type Failure = [code: ApiErrorCode, reason: string];

const INVALID_CREDENTIALS: Failure = ['permission-denied', 'invalidCredentials'];
const TOKEN_REJECTED: Failure = ['unauthenticated', 'tokenRejected'];

const FAILURES: Record<string, Failure> = {
  [AuthErrorCodes.EMAIL_EXISTS]: ['already-exists', 'emailInUse'],
  [AuthErrorCodes.INVALID_AUTH]: TOKEN_REJECTED,
  [AuthErrorCodes.INVALID_EMAIL]: ['invalid-argument', 'invalidEmail'],
  [AuthErrorCodes.INVALID_LOGIN_CREDENTIALS]: INVALID_CREDENTIALS,
  [AuthErrorCodes.INVALID_PASSWORD]: INVALID_CREDENTIALS,
  [AuthErrorCodes.NEED_CONFIRMATION]: ['already-exists', 'otherMethodRequired'],
  [AuthErrorCodes.NETWORK_REQUEST_FAILED]: ['unavailable', 'unreachable'],
  [AuthErrorCodes.OPERATION_NOT_ALLOWED]: ['failed-precondition', 'signInMethodUnavailable'],
  [AuthErrorCodes.TOKEN_EXPIRED]: TOKEN_REJECTED,
  [AuthErrorCodes.TOO_MANY_ATTEMPTS_TRY_LATER]: ['resource-exhausted', 'rateLimited'],
  [AuthErrorCodes.USER_DELETED]: INVALID_CREDENTIALS,
  [AuthErrorCodes.USER_DISABLED]: ['permission-denied', 'accountDisabled'],
  [AuthErrorCodes.USER_MISMATCH]: ['permission-denied', 'userMismatch'],
  [AuthErrorCodes.WEAK_PASSWORD]: ['invalid-argument', 'passwordTooWeak'],
  'auth/password-does-not-meet-requirements': ['invalid-argument', 'passwordTooWeak'],
};

/** Runs a Firebase Auth call, and rejects with an ApiError whose `reason` the app can translate. */
export async function runAuthRequest<Result>(
  { connectivity, firebase }: AuthServices,
  sendRequest: (auth: Auth) => Promise<Result>,
): Promise<Result> {
  assertOnline(connectivity);
  try {
    await firebase.auth.authStateReady();
    return await sendRequest(firebase.auth);
  } catch (error) {
    if (!(error instanceof FirebaseError)) throw error;
    const [code, reason] = FAILURES[error.code] ?? ['unavailable', 'signInUnavailable'];
    throw new ApiError(code, reason, `Firebase Auth failed: ${error.code}`);
  }
}

export function getSignedInUser({ currentUser }: Auth): User {
  if (currentUser !== null) return currentUser;
  throw new ApiError('unauthenticated', 'signInRequired', 'currentUser is null');
}
