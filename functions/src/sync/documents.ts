import {
  sessionSchema,
  type ErasureCutoffs,
  type Favourite,
  type PackedDetails,
  type Session,
} from '@alun/core';
import type {
  CollectionReference,
  DocumentReference,
  DocumentSnapshot,
  Firestore,
} from 'firebase-admin/firestore';
import { error as logError } from 'firebase-functions/logger';
import type { RateLimitCounter } from '../common/rateLimit';
import { getUserReference } from '../common/users';

/** `users/{uid}/sessions/{id}` of a stored session. */
export interface SessionDocument extends Session {
  schemaVersion: 1;
  serverUpdatedAt: number;
  hasDetails: boolean;
}

/**
 * `users/{uid}/sessions/{id}` of a deleted session. Ordering by `startedAt` omits tombstones and
 * ordering by `deletedAt` omits sessions, so no query needs a composite index.
 */
export interface TombstoneDocument {
  schemaVersion: 1;
  serverUpdatedAt: number;
  /** Equal to `serverUpdatedAt`. */
  deletedAt: number;
}

/** `users/{uid}/sessionDetails/{id}` */
export interface DetailsDocument extends PackedDetails {
  schemaVersion: 1;
  /** The session's `createdAt`; null once the tracks are erased. */
  tracksCreatedAt: number | null;
}

/** `users/{uid}/favourites/list` */
export interface FavouritesDocument {
  schemaVersion: 1;
  favourites: Favourite[];
  appliedOperationIds: string[];
}

/** `users/{uid}/sync/state` */
export interface SyncStateDocument {
  schemaVersion: 1;
  /** The highest `serverUpdatedAt` issued. */
  serverUpdatedAt: number;
  backupGeneration: number;
  /** True from a consent withdrawal until the last session copy is removed. */
  isRemovalPending: boolean;
  erasureCutoffs: ErasureCutoffs;
  /** Identifies recent edits whose timestamp was clamped, so a repeat is not clamped later. */
  clampedEditKeys: string[];
  writeCounter?: RateLimitCounter;
}

export interface SyncReferences {
  user: DocumentReference;
  state: DocumentReference;
  settings: DocumentReference;
  favourites: DocumentReference;
  sessions: CollectionReference;
  sessionDetails: CollectionReference;
}

export function getSyncReferences(firestore: Firestore, userId: string): SyncReferences {
  const user = getUserReference(firestore, userId);
  return {
    user,
    state: user.collection('sync').doc('state'),
    settings: user.collection('settings').doc('preferences'),
    favourites: user.collection('favourites').doc('list'),
    sessions: user.collection('sessions'),
    sessionDetails: user.collection('sessionDetails'),
  };
}

export function parseSyncState(snapshot: DocumentSnapshot | undefined): SyncStateDocument {
  return {
    schemaVersion: 1,
    serverUpdatedAt: 0,
    backupGeneration: 0,
    isRemovalPending: false,
    erasureCutoffs: { tracks: 0, reviews: 0 },
    clampedEditKeys: [],
    ...snapshot?.data(),
  };
}

export function isTombstone(snapshot: DocumentSnapshot): boolean {
  return snapshot.get('deletedAt') !== undefined;
}

/** Skips tombstones. An unreadable document is logged and kept, and never blocks the others. */
export function parseSessions(snapshots: readonly DocumentSnapshot[]): Session[] {
  return snapshots.flatMap((snapshot) => {
    if (!snapshot.exists || isTombstone(snapshot)) return [];
    const { data } = sessionSchema.safeParse(snapshot.data());
    if (data === undefined)
      logError(`session document ${snapshot.id} does not match sessionSchema`);
    return data ?? [];
  });
}
