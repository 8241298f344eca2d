import {
  numberWaves,
  partitionRides,
  unpackDetails,
  type NumberedWave,
  type RidePartition,
  type Session,
  type SessionDetails,
} from '@alun/core';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { loadSessionDetails } from '@/sync/loadSessionDetails';
import { useIsOnline } from '../useIsOnline';
import { useAccount } from '../useRuntime';
import { useSessionQuery } from '../useSessionQuery';

export interface SessionRides extends RidePartition {
  status: 'ready';
  details: SessionDetails;
  waves: NumberedWave[];
}

export type UnavailableRides =
  | { status: 'reading' | 'downloading' | 'offline' | 'missing' }
  | { status: 'failed'; error: unknown; retryLoading: () => void };

/** The session's details with its corrections applied. A restored session downloads them once. */
export function useSessionRides({ id, corrections }: Session): SessionRides | UnavailableRides {
  const account = useAccount();
  const isOnline = useIsOnline();
  const stored = useSessionQuery(
    ['details', id],
    async ({ storage: { sessions } }) => ({
      packedDetails: await sessions.readDetails(id),
      isUploaded: (await sessions.readSession(id))?.isUploaded,
    }),
    { gcTime: 0 },
  );
  const packedDetails = stored.data?.packedDetails;
  const needsDownload = packedDetails === undefined && stored.data?.isUploaded === true;
  // Not a session query, which would restart the download whenever any session changes.
  const download = useQuery({
    queryKey: [account.queryKey, 'detailsDownload', id],
    queryFn: async () => ({ isFound: (await loadSessionDetails(account, id)) !== null }),
    enabled: needsDownload && isOnline,
    gcTime: 0,
  });

  // Structural sharing keeps both inputs' identities while other fields of the session change.
  const details = useMemo(() => packedDetails && unpackDetails(packedDetails), [packedDetails]);
  const rides = useMemo((): SessionRides | undefined => {
    if (details === undefined) return undefined;
    const { waves, excludedRides } = partitionRides(details.rides, corrections);
    return { status: 'ready', details, waves: numberWaves(waves), excludedRides };
  }, [details, corrections]);

  if (rides !== undefined) return rides;
  if (stored.isPending) return { status: 'reading' };
  if (stored.isError)
    return { status: 'failed', error: stored.error, retryLoading: () => void stored.refetch() };
  if (!needsDownload || download.data?.isFound === false) return { status: 'missing' };
  if (!isOnline) return { status: 'offline' };
  if (download.isError)
    return { status: 'failed', error: download.error, retryLoading: () => void download.refetch() };
  return { status: 'downloading' };
}
