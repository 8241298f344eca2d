import { eraseSessionDataContract, eraseTracks, type ErasureKind } from '@alun/core';
import { defineOperation } from '../common/operation';
import {
  clampEditTimestamp,
  issueServerTimestamp,
  runSyncTransaction,
  type SyncTransaction,
} from './syncTransaction';

/** 40 sessions of 500 rides stay under the 4 MiB that one commit can carry. */
const TRACK_PAGE_SIZE = 40;
const REVIEW_PAGE_SIZE = 400;

/** Erases one page of the data before `cutoff`, and returns true when it was the last page. */
type PageEraser = (sync: SyncTransaction, cutoff: number) => Promise<boolean>;

const PAGE_ERASERS: Record<ErasureKind, PageEraser> = {
  async tracks({ transaction, references }, cutoff) {
    const page = await transaction.get(
      references.sessionDetails
        .where('tracksCreatedAt', '<', cutoff)
        .limit(TRACK_PAGE_SIZE)
        .select('rides'),
    );
    for (const snapshot of page.docs) {
      transaction.update(snapshot.ref, {
        ...eraseTracks({ rides: snapshot.get('rides') }),
        tracksCreatedAt: null,
      });
    }
    return page.size < TRACK_PAGE_SIZE;
  },
  async reviews(sync, cutoff) {
    const { transaction, references } = sync;
    const page = await transaction.get(
      references.sessions
        .where('updatedAt', '>', 0)
        .where('updatedAt', '<', cutoff)
        .limit(REVIEW_PAGE_SIZE)
        .select(),
    );
    for (const { ref } of page.docs) {
      transaction.update(ref, {
        rating: null,
        note: null,
        updatedAt: cutoff,
        serverUpdatedAt: issueServerTimestamp(sync),
      });
    }
    return page.size < REVIEW_PAGE_SIZE;
  },
};

/** The stored cutoff also applies to later uploads, and other phones download it. */
export const eraseSessionData = defineOperation(
  eraseSessionDataContract,
  (context, { caller, input }) =>
    runSyncTransaction(context, caller, async (sync) => {
      const { erasureCutoffs } = sync.state;
      const storedCutoff = erasureCutoffs[input.kind];
      // Clamped once: a cutoff that advanced with each page would match the erased reviews again.
      const cutoff = Math.max(
        storedCutoff,
        clampEditTimestamp(sync, input.kind, input.cutoff, storedCutoff),
      );
      erasureCutoffs[input.kind] = cutoff;
      return { isComplete: await PAGE_ERASERS[input.kind](sync, cutoff) };
    }),
);
