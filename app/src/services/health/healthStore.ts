import { idSchema, timestampSchema } from '@alun/core';
import { z } from 'zod';
import type { PermissionGate } from '../permission';

export const workoutSchema = z.object({
  sessionId: idSchema,
  startedAt: timestampSchema,
  endedAt: timestampSchema,
  distanceM: z.number(),
});
export type Workout = z.infer<typeof workoutSchema>;

/** Write-only access to HealthKit or Health Connect. */
export interface HealthStore extends PermissionGate {
  provider: 'appleHealth' | 'healthConnect';
  /** Writes a surfing workout and returns the store's record id. */
  writeWorkout(workout: Workout): Promise<string>;
  /** Null when the platform library cannot delete; the user then does it in the Health app. */
  deleteWorkouts: (() => Promise<void>) | null;
}
