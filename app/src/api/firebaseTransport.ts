import { API_ERROR_CODES, ApiError } from '@alun/core';
import { httpsCallable, type Functions } from 'firebase/functions';
import { z } from 'zod';
import type { Transport } from './apiClient';

const callableErrorSchema = z.object({
  code: z
    .string()
    .transform((code) => code.replace('functions/', ''))
    .pipe(z.enum(API_ERROR_CODES)),
  message: z.string(),
  details: z.object({ reason: z.string() }).optional(),
});

function convertError(error: unknown): ApiError {
  const { data } = callableErrorSchema.safeParse(error);
  if (data?.details !== undefined)
    return new ApiError(data.code, data.details.reason, data.message);
  if (data?.code === 'deadline-exceeded') return new ApiError(data.code, 'timeout', data.message);
  // `onCall` itself refuses an expired ID token, without details.
  if (data?.code === 'unauthenticated')
    return new ApiError(data.code, 'tokenExpired', data.message);
  // The SDK reports a network failure and a server crash alike, as `internal` without details.
  return new ApiError('unavailable', 'unreachable', String(error));
}

/** The SDK adds the signed-in user's ID token as the Authorization header. */
export function createFirebaseTransport(functions: Functions): Transport {
  return async (callable, envelope, timeoutMs) => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    // The SDK's own timeout starts only after it has refreshed the ID token, which can stall too.
    const timeout = new Promise<never>((_resolve, reject) => {
      const error = { code: 'deadline-exceeded', message: `no response within ${timeoutMs} ms` };
      timer = setTimeout(() => reject(error), timeoutMs);
    });
    try {
      const request = httpsCallable(functions, callable, { timeout: timeoutMs })(envelope);
      return (await Promise.race([request, timeout])).data;
    } catch (error) {
      throw convertError(error);
    } finally {
      clearTimeout(timer);
    }
  };
}
