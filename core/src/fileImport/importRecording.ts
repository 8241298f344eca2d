import { SECOND_MS } from '../common';
import { SessionAnalyzer } from '../detection';
import { MAX_RIDE_COUNT, MAX_TRACK_POINT_COUNT, packDetails, type Recording } from '../sessions';
import { FileImportError } from './importError';
import { readTrackFile, type TrackFile } from './trackFile';

/** Parsing takes about this share of an import's time, and detection the rest. */
const PARSING_FRACTION = 0.9;
const DETECTION_CHUNK_SAMPLE_COUNT = 2000;

export interface ImportOptions {
  /** Called with a fraction that rises to 1, at most once per percent. */
  onProgress?: (fraction: number) => void;
  /** Awaited between chunks of work so that the screen can update. Rejecting cancels the import. */
  yieldToEventLoop?: () => Promise<void>;
}

/** Detects the waves of a GPX, TCX or FIT file, or rejects with a FileImportError. */
export async function importRecording(
  bytes: Uint8Array,
  { onProgress, yieldToEventLoop }: ImportOptions = {},
): Promise<Recording> {
  let reportedPercent = 0;
  async function completeChunk(fraction: number): Promise<void> {
    const percent = Math.round(fraction * 100);
    if (percent > reportedPercent) onProgress?.(percent / 100);
    reportedPercent = percent;
    await yieldToEventLoop?.();
  }

  const track = await readTrackFile(bytes, (fraction) =>
    completeChunk(fraction * PARSING_FRACTION),
  );
  const { startedAt, endedAt, samples } = track;
  const analyzer = new SessionAnalyzer();
  for (let index = 0; index < samples.length; index += DETECTION_CHUNK_SAMPLE_COUNT) {
    const chunk = samples.slice(index, index + DETECTION_CHUNK_SAMPLE_COUNT);
    for (const sample of chunk) analyzer.addTrackSample(sample);
    const fraction = (index + chunk.length) / samples.length;
    await completeChunk(PARSING_FRACTION + fraction * (1 - PARSING_FRACTION));
  }

  const { details, position, measuredWaterTempC } = analyzer.finish();
  if (position === null)
    throw new FileImportError('noPositions', 'no track point has a valid position');
  const { waveCount, wavePointCount } = analyzer.getCounts();
  if (waveCount > MAX_RIDE_COUNT || wavePointCount > MAX_TRACK_POINT_COUNT) {
    throw new FileImportError(
      'tooManyWaves',
      `${waveCount} waves with ${wavePointCount} points exceed MAX_RIDE_COUNT (${MAX_RIDE_COUNT}) or MAX_TRACK_POINT_COUNT (${MAX_TRACK_POINT_COUNT})`,
    );
  }
  return {
    id: deriveRecordingId(track),
    spotId: null,
    startedAt,
    endedAt,
    measuredWaterTempC,
    position,
    details: packDetails(details),
  };
}

/**
 * Identifies a recording by the second in which its position first changes. Exports of one
 * recording agree on it, whether they drop or back-fill the points before the first GPS fix.
 */
function deriveRecordingId({ startedAt, samples }: TrackFile): string {
  const located = samples.filter(({ lat, lon }) => lat !== null && lon !== null);
  const [first] = located;
  const moved = located.find(({ lat, lon }) => lat !== first?.lat || lon !== first?.lon);
  const movedAt = startedAt + Math.round((moved?.timeS ?? 0) * SECOND_MS);
  return `import-${Math.floor(movedAt / SECOND_MS)}`;
}
