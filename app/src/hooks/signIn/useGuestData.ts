import { ApiError } from '@alun/core';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import type { AccountStorage } from '@/storage/accountStorage';
import { listFavourites } from '@/storage/favourites';
import { moveGuestData } from '@/storage/moveGuestData';
import { useAccount, useRuntime } from '../useRuntime';

/** A guest record that exists from the answer to the offer until the next sign-out. */
const ANSWER_RECORD_NAME = 'moveOfferAnswered';

interface GuestDataCounts {
  sessionCount: number;
  favouriteCount: number;
}

interface GuestDataState extends GuestDataCounts {
  isOfferAnswered: boolean;
}

interface GuestData extends GuestDataCounts {
  /** True when the signed-in account could take over guest data. */
  isMovable: boolean;
  /** True from a sign-in until the offer is answered or found to be unnecessary. */
  isOfferPending: boolean;
  closeOffer(): void;
  /** Resolves with the counts of what stayed with the guest. */
  moveData(): Promise<GuestDataCounts>;
}

function countGuestData({ sessions, favourites }: AccountStorage): GuestDataCounts {
  return {
    sessionCount: sessions.listIds().length,
    favouriteCount: listFavourites(favourites.getState()).length,
  };
}

export function useGuestData(): GuestData {
  const { getAccountStorage } = useRuntime();
  const account = useAccount();
  const queryClient = useQueryClient();
  const isSignedIn = account.userId !== null;
  const queryKey = useMemo(() => [account.queryKey, 'guestData'], [account.queryKey]);
  const { data, isPending } = useQuery({
    queryKey,
    queryFn: async (): Promise<GuestDataState> => {
      const guest = await getAccountStorage(null);
      if (!isSignedIn) await guest.records.removeRecords([ANSWER_RECORD_NAME]);
      // The answer is in the cache before its record is written.
      const isAnswerCached = queryClient.getQueryData<GuestDataState>(queryKey)?.isOfferAnswered;
      return {
        ...countGuestData(guest),
        isOfferAnswered: isAnswerCached || guest.records.hasRecord(ANSWER_RECORD_NAME),
      };
    },
  });
  const { sessionCount = 0, favouriteCount = 0, isOfferAnswered = false } = data ?? {};
  const isMovable = isSignedIn && sessionCount + favouriteCount > 0;

  // A watch session that was recorded signed out can reach the guest's storage at any time.
  useEffect(() => {
    const subscription = getAccountStorage(null).then(({ sessions }) =>
      sessions.revision.subscribe(() => void queryClient.invalidateQueries({ queryKey })),
    );
    return () => void subscription.then((unsubscribe) => unsubscribe());
  }, [getAccountStorage, queryClient, queryKey]);

  function updateState(changes: Partial<GuestDataState>): void {
    queryClient.setQueryData<GuestDataState>(
      queryKey,
      (state) => state && { ...state, ...changes },
    );
  }

  return {
    sessionCount,
    favouriteCount,
    isMovable,
    isOfferPending: isSignedIn && (isPending || (isMovable && !isOfferAnswered)),
    closeOffer() {
      updateState({ isOfferAnswered: true });
      getAccountStorage(null)
        .then(({ records }) => records.writeRecord(ANSWER_RECORD_NAME, {}))
        // After a failed write, the offer is only repeated at the next launch.
        .catch(() => undefined);
    },
    async moveData() {
      const { storage, syncTask } = account;
      // The account's plan and favourites decide how much fits, so they must be known first.
      const isDownloaded = (): boolean => storage.profile.getState().isDownloaded;
      if (!isDownloaded()) await syncTask.runNow();
      if (!isDownloaded()) {
        const reason = syncTask.status.getState().failureReason ?? 'offline';
        throw new ApiError('unavailable', reason, 'the account profile is not downloaded');
      }
      const guest = await getAccountStorage(null);
      await moveGuestData(guest, storage);
      const remainingCounts = countGuestData(guest);
      updateState(remainingCounts);
      return remainingCounts;
    },
  };
}

/** Other prompts wait while this is true, because iOS presents one dialog at a time. */
export function useIsGuestDataPromptOpen(): boolean {
  return useGuestData().isOfferPending;
}
