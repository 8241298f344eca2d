import { assertImportSize, parseTrackCsv, type TrackSample } from '@alun/core';
import type { PickedFile } from '@/services/files/fileService';

/** Returns the samples of a track CSV, shifted so that the first has `timeS` 0. */
export function parseTrackText(text: string): TrackSample[] {
  const samples = parseTrackCsv(text);
  const startS = samples[0]?.timeS ?? 0;
  return samples.map((sample) => ({ ...sample, timeS: sample.timeS - startS }));
}

/** Returns the text of `file`, or rejects with the reason why it cannot be played. */
export async function readTrackText(file: PickedFile): Promise<string> {
  try {
    assertImportSize(file.byteCount);
    const text = new TextDecoder().decode(await file.readBytes());
    parseTrackText(text);
    return text;
  } catch (cause) {
    throw new Error(`Couldn’t play ${file.name}: ${(cause as Error).message}.`, { cause });
  } finally {
    file.releaseFile();
  }
}
