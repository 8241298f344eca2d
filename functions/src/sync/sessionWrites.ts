import {
  ApiError,
  deleteSessionContract,
  eraseReview,
  eraseTracks,
  mergeSessions,
  uploadSessionContract,
  type Session,
} from '@alun/core';
import { defineOperation } from '../common/operation';
import {
  isTombstone,
  parseSessions,
  type DetailsDocument,
  type SessionDocument,
  type TombstoneDocument,
} from './documents';
import {
  clampEditTimestamp,
  issueServerTimestamp,
  runSyncTransaction,
  type SyncTransaction,
} from './syncTransaction';

function clampSession(
  sync: SyncTransaction,
  incoming: Session,
  stored: Session | undefined,
): Session {
  const clampField = (field: 'updatedAt' | 'correctionsUpdatedAt'): number =>
    clampEditTimestamp(sync, `${incoming.id}.${field}`, incoming[field], stored?.[field] ?? 0);
  return {
    ...incoming,
    createdAt: Math.min(incoming.createdAt, sync.now),
    updatedAt: clampField('updatedAt'),
    correctionsUpdatedAt: clampField('correctionsUpdatedAt'),
  };
}

/** Writes at most three documents: the summary, the details and the sync state. */
export const uploadSession = defineOperation(uploadSessionContract, (context, { caller, input }) =>
  runSyncTransaction(context, caller, async (sync) => {
    const { transaction, references, user, state } = sync;
    if (user.consent === null) {
      throw new ApiError(
        'failed-precondition',
        'consentRequired',
        'the account has no backup consent',
      );
    }
    const reference = references.sessions.doc(input.session.id);
    const snapshot = await transaction.get(reference);
    if (isTombstone(snapshot)) return { status: 'deleted' as const };

    const [stored] = parseSessions([snapshot]);
    const incoming = eraseReview(
      clampSession(sync, input.session, stored),
      state.erasureCutoffs.reviews,
    );
    const session = stored === undefined ? incoming : mergeSessions(stored, incoming);
    const hadDetails = snapshot.get('hasDetails') === true;
    if (!hadDetails && input.details !== null) {
      const isErased = session.createdAt < state.erasureCutoffs.tracks;
      transaction.set(references.sessionDetails.doc(session.id), {
        schemaVersion: 1,
        ...input.details,
        ...(isErased && eraseTracks(input.details)),
        tracksCreatedAt: isErased ? null : session.createdAt,
      } satisfies DetailsDocument);
    }
    const hasDetails = hadDetails || input.details !== null;
    transaction.set(reference, {
      schemaVersion: 1,
      ...session,
      hasDetails,
      serverUpdatedAt: issueServerTimestamp(sync),
    } satisfies SessionDocument);
    return { status: hasDetails ? ('stored' as const) : ('storedWithoutDetails' as const) };
  }),
);

export const deleteSession = defineOperation(deleteSessionContract, (context, { caller, input }) =>
  runSyncTransaction(context, caller, async (sync) => {
    const deletedAt = issueServerTimestamp(sync);
    const tombstone: TombstoneDocument = {
      schemaVersion: 1,
      deletedAt,
      serverUpdatedAt: deletedAt,
    };
    sync.transaction.set(sync.references.sessions.doc(input.sessionId), tombstone);
    sync.transaction.delete(sync.references.sessionDetails.doc(input.sessionId));
    return {};
  }),
);
