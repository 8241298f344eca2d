/** The work between two yields: a few frames on a phone. */
export const CHUNK_BYTE_COUNT = 32 * 1024;

/** A track point as a file states it. Null means that the value is absent or unreadable. */
export interface FilePoint {
  time: number | null;
  lat: number | null;
  lon: number | null;
  speedMps: number | null;
  waterTempC: number | null;
}

/** The points that end in one chunk of a file. */
export interface PointBatch {
  points: FilePoint[];
  /** The byte offset up to which the file has been read. */
  endOffset: number;
}
