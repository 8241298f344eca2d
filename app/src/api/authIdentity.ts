import type { Auth, User } from 'firebase/auth';
import { z } from 'zod';
import type { AccountStorage } from '@/storage/accountStorage';

const IDENTITY_RECORD_NAME = 'identity';
const SIGN_IN_METHODS = ['password', 'google', 'emailCode', 'phoneCode'] as const;

/** Passkeys are not part of the Firebase user; `usePasskeys` lists them. */
export type SignInMethod = (typeof SIGN_IN_METHODS)[number];

const identitySchema = z.object({
  email: z.string().nullable(),
  phoneNumber: z.string().nullable(),
  isEmailVerified: z.boolean(),
  signInMethods: z.array(z.enum(SIGN_IN_METHODS)),
});
export type Identity = z.infer<typeof identitySchema>;

function getIdentity({ email, phoneNumber, emailVerified, providerData }: User): Identity {
  const providerIds = providerData.map(({ providerId }) => providerId);
  const isAvailable: Record<SignInMethod, boolean> = {
    password: providerIds.includes('password'),
    google: providerIds.includes('google.com'),
    emailCode: email !== null,
    phoneCode: phoneNumber !== null,
  };
  return {
    email,
    phoneNumber,
    isEmailVerified: emailVerified,
    signInMethods: SIGN_IN_METHODS.filter((method) => isAvailable[method]),
  };
}

/**
 * Firebase Auth has no `currentUser` at launch until its first request ends, so each account keeps
 * a copy of its identity. Returns null when neither source has one.
 */
export async function loadIdentity(
  { currentUser }: Auth,
  { userId, records }: AccountStorage,
): Promise<Identity | null> {
  const storedIdentity = await records.readRecord(IDENTITY_RECORD_NAME, identitySchema);
  if (currentUser === null || currentUser.uid !== userId) return storedIdentity ?? null;
  const identity = getIdentity(currentUser);
  if (JSON.stringify(identity) !== JSON.stringify(storedIdentity)) {
    // The record is only a cache, so a failed write must not hide the identity.
    await records.writeRecord(IDENTITY_RECORD_NAME, identity).catch(() => undefined);
  }
  return identity;
}
