import { z } from 'zod';
import { idSchema } from '../api';
import { positionSchema, SECOND_MS, timestampSchema } from '../common';
import { forecastHourSchema } from '../forecast';
import { MAX_SPOT_NAME_LENGTH, timeZoneSchema } from '../spots';
import {
  countNoteCharacters,
  MAX_NOTE_LENGTH,
  MAX_RIDE_COUNT,
  MAX_SESSION_DURATION_S,
  MAX_STROKE_COUNT,
} from './limits';
import { packedDetailsSchema } from './packedDetails';
import { rideCorrectionSchema, sessionTotalsSchema } from './totals';

export type SyncState = 'watchOnly' | 'onPhone' | 'uploaded' | 'failed';

const SESSION_SOURCES = ['watch', 'import'] as const;
export type SessionSource = (typeof SESSION_SOURCES)[number];

const starRatingSchema = z.int().min(1).max(5);

const noteSchema = z.string().refine((note) => countNoteCharacters(note) <= MAX_NOTE_LENGTH, {
  error: ({ input }) =>
    `note length ${countNoteCharacters(String(input))} exceeds MAX_NOTE_LENGTH (${MAX_NOTE_LENGTH})`,
});

const recordedFields = {
  id: idSchema,
  spotId: idSchema.nullable(),
  startedAt: timestampSchema,
  endedAt: timestampSchema,
  /** From the watch's sensor or the imported file. It never changes a forecast. */
  measuredWaterTempC: z.number().min(-2).max(45).nullable(),
};

function hasValidDuration({ startedAt, endedAt }: { startedAt: number; endedAt: number }): boolean {
  return endedAt >= startedAt && endedAt - startedAt <= MAX_SESSION_DURATION_S * SECOND_MS;
}
const DURATION_ERROR = `endedAt must be 0 to ${MAX_SESSION_DURATION_S} s after startedAt`;

/** A finished recording from the watch or from an imported file: the input of `saveSession`. */
export const recordingSchema = z
  .object({
    ...recordedFields,
    /** A representative position, used on the phone to resolve the spot and then discarded. */
    position: positionSchema.nullable(),
    details: packedDetailsSchema,
  })
  .refine(hasValidDuration, DURATION_ERROR);
export type Recording = z.infer<typeof recordingSchema>;

/** The summary of a session, as listed on the phone and stored in the account. */
export const sessionSchema = sessionTotalsSchema
  .extend({
    ...recordedFields,
    source: z.enum(SESSION_SOURCES),
    /** When a phone first stored the session. A track erasure covers sessions created before it. */
    createdAt: timestampSchema,
    /** Copied from the spot, so the session keeps it after the spot is deactivated. */
    spotName: z.string().max(MAX_SPOT_NAME_LENGTH).nullable(),
    /** The spot's time zone, or the phone's UTC offset when the session has no spot. */
    timeZone: timeZoneSchema,
    /** Null when the recording has no motion data. */
    paddleStrokes: z.int().min(0).max(MAX_STROKE_COUNT).nullable(),
    conditionsSnapshot: forecastHourSchema.nullable(),
    rating: starRatingSchema.nullable(),
    note: noteSchema.nullable(),
    /** Last-write-wins timestamp of `rating` and `note`; 0 until their first edit. */
    updatedAt: timestampSchema,
    corrections: z.array(rideCorrectionSchema).max(MAX_RIDE_COUNT),
    /** Last-write-wins timestamp of `corrections`, the totals and the spot. */
    correctionsUpdatedAt: timestampSchema,
  })
  .refine(hasValidDuration, DURATION_ERROR);
export type Session = z.infer<typeof sessionSchema>;

export function hasReview({ rating, note }: Pick<Session, 'rating' | 'note'>): boolean {
  return rating !== null || note !== null;
}
