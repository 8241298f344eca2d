import { computeSha256, passkeySummarySchema, type PasskeySummary } from '@alun/core';
import type { CollectionReference, DocumentReference, Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';
import { getUserReference } from '../common/users';

export const passkeyDocumentSchema = passkeySummarySchema.omit({ id: true }).extend({
  schemaVersion: z.literal(1),
  credentialId: z.string(),
  /** The COSE key in base64url. */
  publicKey: z.string(),
  signatureCount: z.int(),
});
export type PasskeyDocument = z.infer<typeof passkeyDocumentSchema>;

export function getPasskeyCollection(firestore: Firestore, userId: string): CollectionReference {
  return getUserReference(firestore, userId).collection('passkeys');
}

/** The document id is a hash, because an authenticator can choose any `credentialId`. */
export function getPasskeyReference(
  firestore: Firestore,
  userId: string,
  credentialId: string,
): DocumentReference {
  return getPasskeyCollection(firestore, userId).doc(computeSha256(credentialId));
}

/** Returns the user's passkeys, oldest first. */
export async function readPasskeys(
  firestore: Firestore,
  userId: string,
): Promise<(PasskeyDocument & PasskeySummary)[]> {
  const { docs } = await getPasskeyCollection(firestore, userId).orderBy('createdAt').get();
  return docs.map((snapshot) => ({
    id: snapshot.id,
    ...passkeyDocumentSchema.parse(snapshot.data()),
  }));
}
