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

const REJECTED_TOKEN_CODES = new Set([
  'auth/argument-error',
  'auth/id-token-expired',
  'auth/id-token-revoked',
  'auth/user-disabled',
  'auth/user-not-found',
]);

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
    if (error instanceof FirebaseAuthError && REJECTED_TOKEN_CODES.has(error.code)) {
      const reason = error.code === 'auth/user-not-found' ? 'accountDeleted' : 'tokenRejected';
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
