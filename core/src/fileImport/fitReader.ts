import FitParser from 'fit-file-parser';
import { FitEncoder } from 'fit-file-parser/encoder';
import { CHUNK_BYTE_COUNT, type FilePoint, type PointBatch } from './filePoint';
import { DATA_SIZE_OFFSET, splitFitFile } from './fitSegments';
import { FileImportError } from './importError';

const CRC_BYTE_COUNT = 2;

/** Streams the records of a FIT file. Files chained after it hold no track, and are ignored. */
export function* readFitPoints(bytes: Uint8Array): Generator<PointBatch> {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const dataByteCount = view.getUint32(DATA_SIZE_OFFSET, true);
  const crcOffset = view.getUint8(0) + dataByteCount;
  // A watch that loses power leaves the data size at its initial 0.
  if (dataByteCount === 0 || crcOffset + CRC_BYTE_COUNT > bytes.length) {
    throw new FileImportError(
      'truncated',
      `the file is truncated: it has ${bytes.length} bytes, and its header declares ${dataByteCount} of data`,
    );
  }
  yield* verifyChecksum(bytes.subarray(0, crcOffset + CRC_BYTE_COUNT));
  for (const { buffer, endOffset } of splitFitFile(bytes.subarray(0, crcOffset))) {
    yield { points: decodeRecords(buffer), endOffset };
  }
}

/**
 * This CRC continues across chunks when its value is XORed into the next chunk's first two bytes.
 * It is 0 over an intact file including its stored CRC, and zero padding keeps it 0.
 */
function* verifyChecksum(file: Uint8Array): Generator<PointBatch> {
  const chunk = new Uint8Array(CHUNK_BYTE_COUNT);
  const view = new DataView(chunk.buffer);
  let crc = 0;
  for (let offset = 0; offset < file.length; offset += CHUNK_BYTE_COUNT) {
    chunk.fill(0).set(file.subarray(offset, offset + CHUNK_BYTE_COUNT));
    view.setUint16(0, view.getUint16(0, true) ^ crc, true);
    crc = FitEncoder.calculateCRC(chunk);
    yield { points: [], endOffset: 0 };
  }
  if (crc !== 0) throw new FileImportError('corrupt', 'the FIT checksum does not match the data');
}

function decodeRecords(buffer: ArrayBuffer): FilePoint[] {
  let points: FilePoint[] = [];
  try {
    // A segment has no CRC, so `force` is required. The callback is synchronous.
    new FitParser({ force: true, speedUnit: 'm/s', temperatureUnit: 'celsius' }).parse(
      buffer,
      (message, file) => {
        if (message !== undefined) throw new Error(message);
        points = (file?.records ?? []).map((record) => ({
          time: readNumber(record.timestamp?.valueOf()),
          lat: readNumber(record.position_lat),
          lon: readNumber(record.position_long),
          speedMps: readNumber(record.enhanced_speed ?? record.speed),
          waterTempC: readNumber(record.temperature),
        }));
      },
    );
  } catch (error) {
    throw new FileImportError('corrupt', `FIT decoding failed: ${String(error)}`);
  }
  return points;
}

/** The decoder returns whichever type the file declares for a field, including arrays. */
function readNumber(value: unknown): number | null {
  return typeof value === 'number' && Number.isFinite(value) ? value : null;
}
