import { countAccountDataContract, sumValues, type ResponseOf } from '@alun/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAccount } from '../useRuntime';
import { useSessionQuery } from '../useSessionQuery';

export type PhoneCounts = Record<
  | 'sessionCount'
  | 'waveCount'
  | 'strokeCount'
  | 'workoutCount'
  | 'spotCount'
  | 'ratingCount'
  | 'noteCount'
  | 'correctionCount',
  number
>;

/** Counts over every session on the phone, including those that the plan hides. */
export function usePhoneCounts(): UseQueryResult<PhoneCounts> {
  return useSessionQuery(['dataCounts'], async ({ storage }) => {
    const records = await storage.sessions.readSessions();
    const sessions = records.map(({ session }) => session);
    return {
      sessionCount: sessions.length,
      waveCount: sumValues(sessions.map(({ waveCount }) => waveCount)),
      strokeCount: sumValues(sessions.map(({ paddleStrokes }) => paddleStrokes ?? 0)),
      workoutCount: records.filter(({ healthRecordId }) => healthRecordId !== null).length,
      spotCount: new Set(sessions.flatMap(({ spotId }) => spotId ?? [])).size,
      ratingCount: sessions.filter(({ rating }) => rating !== null).length,
      noteCount: sessions.filter(({ note }) => note !== null).length,
      correctionCount: sumValues(sessions.map(({ corrections }) => corrections.length)),
    };
  });
}

/** Reads every session's details, one at a time to bound the memory. */
export function useTrackCounts(): UseQueryResult<{ trackCount: number; pointCount: number }> {
  return useSessionQuery(['trackCounts'], async ({ storage: { sessions } }) => {
    const pointCounts: number[] = [];
    for (const id of sessions.listRelatedIds('sessionDetails')) {
      const details = await sessions.readDetails(id);
      if (details?.track) pointCounts.push(sumValues(details.rides.map((ride) => ride.pointCount)));
    }
    return { trackCount: pointCounts.length, pointCount: sumValues(pointCounts) };
  });
}

/** The server's counts, requested again after each sync. Idle for the guest. */
export function useAccountCounts(): UseQueryResult<ResponseOf<typeof countAccountDataContract>> {
  const { api, queryKey, userId, syncTask } = useAccount();
  const query = useQuery({
    queryKey: [queryKey, 'accountCounts'],
    queryFn: () => api.callOperation(countAccountDataContract, {}),
    enabled: userId !== null,
  });
  const { refetch } = query;
  useEffect(() => {
    if (userId === null) return undefined;
    return syncTask.status.subscribe(({ isRunning }) => isRunning || void refetch());
  }, [userId, syncTask, refetch]);
  return query;
}
