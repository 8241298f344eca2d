import { ApiError, FUNCTIONS_REGION, SECOND_MS } from '@alun/core';
import { FirebaseAuthError, type Auth } from 'firebase-admin/auth';
import {
  HttpsError,
  onCall,
  type CallableFunction,
  type CallableOptions,
  type CallableRequest,
} from 'firebase-functions/https';
import type { BaseContext } from './context';
import { dispatchOperation, type Caller, type Operation } from './operation';

export type Callable = CallableFunction<unknown, Promise<unknown>>;

/** The app signs out on `tokenRejected` and only refreshes its ID token on `tokenExpired`. */
const TOKEN_ERROR_REASONS: Partial<Record<string, string>> = {
  'auth/argument-error': 'tokenRejected',
  'auth/id-token-expired': 'tokenExpired',
  'auth/id-token-revoked': 'tokenRejected',
  'auth/user-disabled': 'tokenRejected',
  'auth/user-not-found': 'accountDeleted',
};

/** `onCall` checks only the signature; `checkRevoked` also rejects revoked and deleted users. */
async function verifyCaller(auth: Auth, request: CallableRequest<unknown>): Promise<Caller | null> {
  if (request.auth === undefined) return null;
  try {
    const token = await auth.verifyIdToken(request.auth.rawToken, true);
    return {
      userId: token.uid,
      email: token.email ?? null,
      isEmailVerified: token.email_verified ?? false,
      signedInAt: token.auth_time * SECOND_MS,
    };
  } catch (error) {
    if (error instanceof FirebaseAuthError) {
      const reason = TOKEN_ERROR_REASONS[error.code];
      if (reason !== undefined)
        throw new ApiError('unauthenticated', reason, `ID token rejected: ${error.code}`);
    }
    throw error;
  }
}

/** Google's front end appends the peer address; earlier X-Forwarded-For entries are the client's. */
function getClientAddress({ rawRequest }: CallableRequest<unknown>): string {
  return rawRequest.get('x-forwarded-for')?.split(',').at(-1)?.trim() ?? rawRequest.ip ?? 'unknown';
}

export function createCallable<Context extends BaseContext>(
  operations: readonly Operation<Context>[],
  createContext: () => Context,
  options: CallableOptions = {},
): Callable {
  let context: Context | undefined;
  return onCall({ region: FUNCTIONS_REGION, memory: '512MiB', ...options }, async (request) => {
    context ??= createContext();
    try {
      return await dispatchOperation(operations, context, request.data, {
        caller: await verifyCaller(context.auth, request),
        clientAddress: getClientAddress(request),
      });
    } catch (error) {
      if (error instanceof ApiError) {
        throw new HttpsError(error.code, error.message, { reason: error.reason });
      }
      throw error;
    }
  });
}
