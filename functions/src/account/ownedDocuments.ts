import type { FirestoreRecord } from '@alun/core';
import { FieldPath, type Firestore, type Query } from 'firebase-admin/firestore';

/** Selects the documents of `userId` that an inventory record with an owner describes. */
export function queryOwnedDocuments(
  firestore: Firestore,
  { path, owner }: FirestoreRecord,
  userId: string,
): Query {
  const collection = firestore.collection(
    path.slice(0, path.lastIndexOf('/')).replace('{userId}', () => userId),
  );
  if (owner !== 'path') return collection.where('userId', '==', userId);
  return path.endsWith('{userId}')
    ? collection.where(FieldPath.documentId(), '==', userId)
    : collection;
}
