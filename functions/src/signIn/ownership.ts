import { randomBytes } from 'node:crypto';
import { ApiError, computeSha256 } from '@alun/core';
import { FirebaseAuthError, type UserRecord } from 'firebase-admin/auth';
import type { DocumentReference, Firestore, Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';
import type { BaseContext } from '../common/context';
import type { Caller } from '../common/operation';
import { getUserReference } from '../common/users';
import { getPasskeyCollection } from './passkeyDocuments';

/** The email addresses that the holder of the account's passkeys and phone number has proved. */
const ownershipSchema = z.object({ schemaVersion: z.literal(1), emailHashes: z.array(z.string()) });

function getOwnershipReference(firestore: Firestore, userId: string): DocumentReference {
  return getUserReference(firestore, userId).collection('signIn').doc('ownership');
}

export function writeProvenEmails(
  { firestore }: BaseContext,
  transaction: Transaction,
  userId: string,
  emails: string[],
): void {
  transaction.set(getOwnershipReference(firestore, userId), {
    schemaVersion: 1,
    emailHashes: emails.map(computeSha256),
  } satisfies z.infer<typeof ownershipSchema>);
}

export function listVerifiedEmails({ email, emailVerified }: UserRecord): string[] {
  return email !== undefined && emailVerified ? [email] : [];
}

export function hasAuthErrorCode(error: unknown, ...codes: string[]): boolean {
  return error instanceof FirebaseAuthError && codes.includes(error.code);
}

export async function findUser(lookup: Promise<UserRecord>): Promise<UserRecord | null> {
  try {
    return await lookup;
  } catch (error) {
    if (hasAuthErrorCode(error, 'auth/user-not-found')) return null;
    throw error;
  }
}

/**
 * Google sign-in and password reset hand an account with an unverified address to that address's
 * owner without calling this server. A verified address that is missing from the ownership document
 * shows that this may have happened, so this runs before every use of a passkey or phone number.
 */
export async function removeStaleCredentials(
  { auth, firestore }: BaseContext,
  user: UserRecord,
): Promise<UserRecord> {
  const [email] = listVerifiedEmails(user);
  if (email === undefined) return user;
  const snapshot = await getOwnershipReference(firestore, user.uid).get();
  const ownership = ownershipSchema.optional().parse(snapshot.data());
  if (ownership?.emailHashes.includes(computeSha256(email))) return user;
  await firestore.recursiveDelete(getPasskeyCollection(firestore, user.uid));
  return user.phoneNumber === undefined ? user : auth.updateUser(user.uid, { phoneNumber: null });
}

/** Gives an account with an unverified address to the person who has just proved that address. */
export async function transferUnverifiedAccount(
  context: BaseContext,
  user: UserRecord,
): Promise<void> {
  const providersToUnlink = user.providerData
    .map(({ providerId }) => providerId)
    .filter((providerId) => providerId !== 'password');
  // Unlinking the password provider would remove the address too. The suffix meets any policy.
  const password = `${randomBytes(18).toString('base64url')}aA1!`;
  await context.auth.updateUser(user.uid, { password, providersToUnlink, emailVerified: true });
  await context.auth.revokeRefreshTokens(user.uid);
}

/** A custom token outlives a revocation, so none is issued while the address is unproved. */
export function assertEmailVerified({ email, emailVerified }: UserRecord): void {
  if (email !== undefined && !emailVerified)
    throw new ApiError('failed-precondition', 'emailNotVerified', 'emailVerified is false');
}

/** A signed-in caller is reauthenticating, which must never switch or create an account. */
export function assertSameUser(caller: Caller | null, userId: string | undefined): void {
  if (caller !== null && caller.userId !== userId)
    throw new ApiError('permission-denied', 'userMismatch', 'the credential is not the caller’s');
}
