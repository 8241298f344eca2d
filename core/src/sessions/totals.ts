import { z } from 'zod';
import { sumValues } from '../common';
import type { ExclusionReason, Ride } from './details';
import { MAX_RIDE_COUNT, MAX_SESSION_DURATION_S } from './limits';

/** The user's override of the detector's decision on `rides[rideIndex]`. */
export const rideCorrectionSchema = z.object({
  rideIndex: z
    .int()
    .min(0)
    .max(MAX_RIDE_COUNT - 1),
  isWave: z.boolean(),
});
export type RideCorrection = z.infer<typeof rideCorrectionSchema>;

export const sessionTotalsSchema = z.object({
  waveCount: z.int().min(0).max(MAX_RIDE_COUNT),
  longestRideS: z.number().min(0).max(MAX_SESSION_DURATION_S),
  topSpeedKmh: z.number().min(0),
  distanceM: z.number().min(0),
});
export type SessionTotals = z.infer<typeof sessionTotalsSchema>;

export type RideSummary = Omit<Ride, 'points'>;

export interface RidePartition<R extends RideSummary = Ride> {
  waves: { ride: R; rideIndex: number }[];
  excludedRides: { ride: R; rideIndex: number; exclusionReason: ExclusionReason }[];
}

/** Splits `rides` into counted waves and excluded rides, after applying `corrections`. */
export function partitionRides<R extends RideSummary>(
  rides: readonly R[],
  corrections: readonly RideCorrection[] = [],
): RidePartition<R> {
  const overrides = new Map(corrections.map(({ rideIndex, isWave }) => [rideIndex, isWave]));
  const partition: RidePartition<R> = { waves: [], excludedRides: [] };
  rides.forEach((ride, rideIndex) => {
    if (overrides.get(rideIndex) ?? ride.exclusionReason === null) {
      partition.waves.push({ ride, rideIndex });
    } else {
      const exclusionReason = ride.exclusionReason ?? 'removedByUser';
      partition.excludedRides.push({ ride, rideIndex, exclusionReason });
    }
  });
  return partition;
}

export function computeSessionTotals(
  rides: readonly RideSummary[],
  corrections: readonly RideCorrection[] = [],
): SessionTotals {
  const waves = partitionRides(rides, corrections).waves.map(({ ride }) => ride);
  return {
    waveCount: waves.length,
    longestRideS: Math.max(0, ...waves.map((wave) => wave.durationS)),
    topSpeedKmh: Math.max(0, ...waves.map((wave) => wave.topSpeedKmh)),
    distanceM: sumValues(waves.map((wave) => wave.distanceM)),
  };
}
