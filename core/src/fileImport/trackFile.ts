import { SECOND_MS, timestampSchema } from '../common';
import type { TrackSample } from '../detection';
import { MAX_SESSION_DURATION_S } from '../sessions';
import type { FilePoint, PointBatch } from './filePoint';
import { readFitPoints } from './fitReader';
import { FileImportError } from './importError';
import { readXmlPoints } from './xmlReader';

export const MAX_IMPORT_BYTE_COUNT = 25_000_000;

const FIT_SIGNATURE_OFFSET = 8;
const ZIP_SIGNATURE = 'PK\x03\x04';
const GZIP_SIGNATURE = '\x1f\x8b';

export interface TrackFile {
  startedAt: number;
  endedAt: number;
  /** In time order, with `timeS` counted from `startedAt`. */
  samples: TrackSample[];
}

/** Throws a FileImportError for a file over the limit. Call it before reading the file. */
export function assertImportSize(byteCount: number): void {
  if (byteCount <= MAX_IMPORT_BYTE_COUNT) return;
  throw new FileImportError(
    'tooLarge',
    `file size ${byteCount} exceeds MAX_IMPORT_BYTE_COUNT (${MAX_IMPORT_BYTE_COUNT})`,
  );
}

/**
 * Reads a GPX, TCX or FIT file, identified by its content, or rejects with a FileImportError.
 * `onChunk` is awaited after each chunk, with the fraction of `bytes` read so far.
 */
export async function readTrackFile(
  bytes: Uint8Array,
  onChunk?: (fraction: number) => Promise<void>,
): Promise<TrackFile> {
  assertImportSize(bytes.length);
  const timedPoints: TimedPoint[] = [];
  let hasAnyPosition = false;
  let startedAt = Infinity;
  let endedAt = -Infinity;
  for (const { points, endOffset } of readPoints(bytes)) {
    hasAnyPosition ||= points.some(hasPosition);
    for (const point of points.filter(hasTime)) {
      timedPoints.push(point);
      startedAt = Math.min(startedAt, point.time);
      endedAt = Math.max(endedAt, point.time);
    }
    if (endedAt - startedAt > MAX_SESSION_DURATION_S * SECOND_MS) {
      throw new FileImportError(
        'tooLong',
        `the track's duration exceeds MAX_SESSION_DURATION_S (${MAX_SESSION_DURATION_S})`,
      );
    }
    await onChunk?.(endOffset / bytes.length);
  }
  if (!hasAnyPosition) throw new FileImportError('noPositions', 'no track point has a position');
  if (!timedPoints.some(hasPosition)) {
    throw new FileImportError('noTimes', 'no track point with a position has a valid time');
  }
  return { startedAt, endedAt, samples: convertToSamples(timedPoints, startedAt) };
}

type TimedPoint = FilePoint & { time: number };

function readPoints(bytes: Uint8Array): Iterable<PointBatch> {
  if (bytes.length === 0) throw new FileImportError('truncated', 'the file is empty');
  if (hasSignature(bytes, ZIP_SIGNATURE) || hasSignature(bytes, GZIP_SIGNATURE)) {
    throw new FileImportError('compressed', 'the file is a ZIP or gzip archive; extract it first');
  }
  return hasSignature(bytes.subarray(FIT_SIGNATURE_OFFSET), '.FIT')
    ? readFitPoints(bytes)
    : readXmlPoints(bytes);
}

function hasSignature(bytes: Uint8Array, signature: string): boolean {
  return String.fromCharCode(...bytes.subarray(0, signature.length)) === signature;
}

function hasPosition(point: FilePoint): boolean {
  return point.lat !== null && point.lon !== null;
}

function hasTime(point: FilePoint): point is TimedPoint {
  return point.time !== null && timestampSchema.safeParse(point.time).success;
}

function convertToSamples(points: readonly TimedPoint[], startedAt: number): TrackSample[] {
  // Some exporters fill the speed field with zeros when the device recorded none.
  const hasSpeed = points.some((point) => (point.speedMps ?? 0) > 0);
  return points
    .map(({ time, lat, lon, speedMps, waterTempC }) => ({
      timeS: (time - startedAt) / SECOND_MS,
      lat,
      lon,
      speedMps: hasSpeed ? speedMps : null,
      accuracyM: null,
      waterTempC,
    }))
    .sort((left, right) => left.timeS - right.timeS);
}
