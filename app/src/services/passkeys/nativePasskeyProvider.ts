import { passkeyAssertionSchema, passkeyAttestationSchema } from '@alun/core';
import { create, get, isSupported } from 'react-native-passkeys';
import type { z } from 'zod';
import { PasskeyError, type PasskeyFailureReason, type PasskeyProvider } from './passkeyProvider';

// The library identifies a failure by `code` on iOS, `message` on Android and `name` in a browser.
const CANCELLATION_PATTERN = /USER_CANCELLED|UserCancelled|NotAllowedError/;
const FAILURE_PATTERNS: [RegExp, PasskeyFailureReason][] = [
  [/NoCredentials/, 'passkeyNotFound'],
  [/InvalidStateError/, 'passkeyExists'],
];

async function parseCredential<Credential>(
  request: Promise<unknown>,
  schema: z.ZodType<Credential>,
): Promise<Credential | null> {
  try {
    return schema.nullable().parse(await request);
  } catch (error) {
    const description = `${String(error)} ${(error as { code?: unknown }).code}`;
    if (CANCELLATION_PATTERN.test(description)) return null;
    const failure = FAILURE_PATTERNS.find(([pattern]) => pattern.test(description));
    throw new PasskeyError(failure?.[1] ?? 'passkeyFailed', error);
  }
}

/** Returns null when the operating system has no passkey support. */
export function createNativePasskeyProvider(): PasskeyProvider | null {
  if (!isSupported()) return null;
  return {
    createPasskey: (options) => parseCredential(create(options), passkeyAttestationSchema),
    requestAssertion: (options) => parseCredential(get(options), passkeyAssertionSchema),
  };
}
