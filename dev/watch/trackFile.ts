import { parseTrackCsv, type TrackSample } from '@alun/core';
import type { PickedFile } from '@/services/files/fileService';

const MAX_TRACK_FILE_BYTE_COUNT = 25_000_000;

/** Returns the samples of a track CSV, shifted so that the first has `timeS` 0. */
export function parseTrackFile(text: string): TrackSample[] {
  const samples = parseTrackCsv(text);
  const startS = samples[0]?.timeS;
  if (startS === undefined) throw new Error('the CSV has no data rows');
  return samples.map((sample) => ({ ...sample, timeS: sample.timeS - startS }));
}

/** Returns the text of `file`, or rejects with the reason why it cannot be played. */
export async function readTrackFile(file: PickedFile): Promise<string> {
  try {
    if (file.byteCount > MAX_TRACK_FILE_BYTE_COUNT) {
      throw new Error(
        `its size (${file.byteCount} bytes) exceeds ${MAX_TRACK_FILE_BYTE_COUNT} bytes`,
      );
    }
    const text = new TextDecoder().decode(await file.readBytes());
    parseTrackFile(text);
    return text;
  } catch (cause) {
    throw new Error(`Couldn’t play ${file.name}: ${(cause as Error).message}.`, { cause });
  } finally {
    file.releaseFile();
  }
}
