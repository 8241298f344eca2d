export const MAX_SESSION_DURATION_S = 12 * 3600;
export const MAX_RIDE_COUNT = 500;
export const MAX_TRACK_POINT_COUNT = 20_000;
export const MAX_STROKE_COUNT = 30_000;
export const MAX_NOTE_LENGTH = 1000;

/** Counts Unicode code points, so a surrogate pair is one character on phone and server alike. */
export function countNoteCharacters(note: string): number {
  return Array.from(note).length;
}
