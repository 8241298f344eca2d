import { readFile, stat } from 'node:fs/promises';
import {
  assertImportSize,
  FileImportError,
  parseTrackCsv,
  readTrackFile,
  type TrackSample,
} from '@alun/core';

/** Reads a GPX, TCX or FIT file as the app does, and any other file as a track CSV. */
export async function readSamples(filePath: string): Promise<TrackSample[]> {
  assertImportSize((await stat(filePath)).size);
  const bytes = await readFile(filePath);
  try {
    return (await readTrackFile(bytes)).samples;
  } catch (error) {
    const isOtherFormat = error instanceof FileImportError && error.reason === 'unsupportedFormat';
    if (!isOtherFormat || /\.(gpx|tcx|fit)$/i.test(filePath)) throw error;
    return parseTrackCsv(bytes.toString());
  }
}
