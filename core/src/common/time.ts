import { z } from 'zod';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Milliseconds since the Unix epoch: the type of every `…At` and `time` field. */
export const timestampSchema = z.int().min(0).max(Date.UTC(9999, 0));

export interface Clock {
  /** Returns milliseconds since the Unix epoch. */
  getTime(): number;
}
