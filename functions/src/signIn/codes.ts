import { randomInt, timingSafeEqual } from 'node:crypto';
import { ApiError, SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_TTL_MS } from '@alun/core';
import { Timestamp } from 'firebase-admin/firestore';
import { z } from 'zod';
import { checkRateLimit } from '../common/rateLimit';
import type { SignInContext } from './dependencies';
import {
  computeKeyedHash,
  enforceClientRateLimit,
  getRecordReference,
  listAddressCounters,
} from './expiringRecords';

const MAX_ATTEMPT_COUNT = 5;

const codeDocumentSchema = z.object({
  schemaVersion: z.literal(1),
  codeHash: z.hash('sha256'),
  attemptCount: z.int(),
  expiresAt: z.custom<Timestamp>((value) => value instanceof Timestamp),
});

interface CodeRequest {
  /** A normalized email address or phone number. */
  address: string;
  /** A code is accepted only for the purpose that it was issued for. */
  purpose: 'signIn' | `changeEmail:${string}`;
  clientAddress: string;
}

/** Creates the one pending code of `address`, replacing any earlier one. Reads no account. */
export async function issueCode(
  context: SignInContext,
  { address, purpose, clientAddress }: CodeRequest,
): Promise<string> {
  await enforceClientRateLimit(context, 'requestCode', clientAddress);
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  await context.firestore.runTransaction(async (transaction) => {
    const now = context.clock.getTime();
    const counterWrites: (() => void)[] = [];
    for (const { reference, limit } of listAddressCounters(context, address))
      counterWrites.push(await checkRateLimit(transaction, reference, limit, now));
    counterWrites.forEach((recordUse) => recordUse());
    transaction.set(getRecordReference(context, 'signInCodes', address), {
      schemaVersion: 1,
      codeHash: computeKeyedHash(context, address, purpose, code),
      attemptCount: 0,
      expiresAt: Timestamp.fromMillis(now + SIGN_IN_CODE_TTL_MS),
    } satisfies z.infer<typeof codeDocumentSchema>);
  });
  return code;
}

/** Deletes the pending code when `code` matches it; otherwise counts the attempt and throws. */
export async function consumeCode(
  context: SignInContext,
  { address, purpose, clientAddress }: CodeRequest,
  code: string,
): Promise<void> {
  await enforceClientRateLimit(context, 'verifyCode', clientAddress);
  const reference = getRecordReference(context, 'signInCodes', address);
  const codeHash = Buffer.from(computeKeyedHash(context, address, purpose, code));
  // The reason is returned because throwing would roll back the attempt count.
  const failureReason = await context.firestore.runTransaction(async (transaction) => {
    const stored = codeDocumentSchema.safeParse((await transaction.get(reference)).data()).data;
    if (stored === undefined || stored.expiresAt.toMillis() <= context.clock.getTime())
      return 'codeExpired';
    const isMatch = timingSafeEqual(Buffer.from(stored.codeHash), codeHash);
    const attemptCount = stored.attemptCount + 1;
    if (!isMatch && attemptCount < MAX_ATTEMPT_COUNT) {
      transaction.update(reference, { attemptCount });
      return 'codeIncorrect';
    }
    transaction.delete(reference);
    return isMatch ? null : 'codeAttemptsExceeded';
  });
  if (failureReason !== null)
    throw new ApiError('permission-denied', failureReason, `code rejected: ${failureReason}`);
}
