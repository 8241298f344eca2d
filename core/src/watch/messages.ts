import { z } from 'zod';
import { LANGUAGES, PLAN_LIMITS, settingsSchema } from '../account';
import { idSchema } from '../api';
import { positionSchema, timestampSchema } from '../common';

// Both messages travel as WatchConnectivity dictionaries. A property list cannot hold null, so an
// absent value is an omitted key.

export const WATCH_PROTOCOL_VERSION = 1;

export const watchUserIdSchema = z.string().min(1).max(128);

const watchFavouriteSchema = positionSchema.extend({
  spotId: idSchema,
  name: z.string(),
  /** The estimate in the phone's forecast cache. */
  waterTempC: z.number().exactOptional(),
});
export type WatchFavourite = z.infer<typeof watchFavouriteSchema>;

/** The phone's state. Each context replaces the previous one. */
export const watchContextSchema = settingsSchema.omit({ healthSync: true }).extend({
  schemaVersion: z.literal(WATCH_PROTOCOL_VERSION),
  /** Makes each context distinct, since WatchConnectivity does not deliver an unchanged one. */
  sentAt: timestampSchema,
  /** Omitted for the guest. */
  userId: watchUserIdSchema.exactOptional(),
  language: z.enum(LANGUAGES),
  /** The active favourites in position order. */
  favourites: z.array(watchFavouriteSchema).max(PLAN_LIMITS.pro.favouriteCount),
  /** The watch removes each acknowledged session whose `endedAt` is at most this timestamp. */
  erasureCutoff: timestampSchema,
  /** The watch removes its acknowledged copies of these sessions. */
  deletedSessionIds: z.array(idSchema),
});
export type WatchContext = z.infer<typeof watchContextSchema>;

/** States that the phone needs no further transfer of `sessionIds`. */
export const watchAcknowledgementSchema = z.object({
  schemaVersion: z.literal(WATCH_PROTOCOL_VERSION),
  type: z.literal('acknowledgement'),
  sessionIds: z.array(idSchema).min(1),
});
export type WatchAcknowledgement = z.infer<typeof watchAcknowledgementSchema>;
