import type { UseQueryResult } from '@tanstack/react-query';
import { readWaterReadings, type WatchWaterReading } from '@/storage/sessions/readWaterReadings';
import { usePlan } from '../usePlan';
import { useSessionQuery } from '../useSessionQuery';

/** The active account's own readings at the spot, from the sessions that its plan shows. */
export function useWaterReadings(spotId: string): UseQueryResult<WatchWaterReading[]> {
  const { plan, limits } = usePlan();
  return useSessionQuery(['waterReadings', spotId, plan], ({ storage }) =>
    readWaterReadings(storage, spotId, limits.sessionCount),
  );
}
