import { sumValues } from '../common';
import { CHUNK_BYTE_COUNT } from './filePoint';
import { FileImportError } from './importError';

// Over 10 messages and 90 fields a second for 12 hours. They bound the decoder's time and memory.
const MAX_FIT_MESSAGE_COUNT = 500_000;
const MAX_FIT_FIELD_COUNT = 4_000_000;

export const DATA_SIZE_OFFSET = 4;
const COMPRESSED_TIMESTAMP_FLAG = 0x80;
const DEFINITION_FLAG = 0x40;
const DEVELOPER_FIELDS_FLAG = 0x20;
const FIELD_COUNT_OFFSET = 5;
const FIELD_DEFINITION_BYTE_COUNT = 3;
const TIMESTAMP_FIELD_NUMBER = 253;
const TIMESTAMP_BYTE_COUNT = 4;

interface MessageDefinition {
  bytes: Uint8Array;
  dataByteCount: number;
  fieldCount: number;
  hasTimestamp: boolean;
}

interface FitSegment {
  buffer: ArrayBuffer;
  endOffset: number;
}

/**
 * The FIT decoder handles a whole file in one synchronous call. This splits `bytes` (header and
 * data, without the CRC) at message boundaries into small files that decode independently.
 */
export function* splitFitFile(bytes: Uint8Array): Generator<FitSegment> {
  const fileHeader = bytes.subarray(0, readByte(bytes, 0));
  const definitions = new Map<number, MessageDefinition>();
  let prefix = [fileHeader];
  let startOffset = fileHeader.length;
  let offset = startOffset;
  let fieldCount = 0;
  for (let messageCount = 1; offset < bytes.length; messageCount += 1) {
    if (messageCount > MAX_FIT_MESSAGE_COUNT || fieldCount > MAX_FIT_FIELD_COUNT) {
      throw new FileImportError(
        'tooLarge',
        `the file exceeds MAX_FIT_MESSAGE_COUNT (${MAX_FIT_MESSAGE_COUNT}) or MAX_FIT_FIELD_COUNT (${MAX_FIT_FIELD_COUNT})`,
      );
    }
    const header = readByte(bytes, offset);
    const isCompressed = (header & COMPRESSED_TIMESTAMP_FLAG) !== 0;
    const localType = isCompressed ? (header >> 5) & 0x03 : header & 0x0f;
    if (!isCompressed && (header & DEFINITION_FLAG) !== 0) {
      const definition = readDefinition(bytes.subarray(offset));
      definitions.set(localType, definition);
      offset += definition.bytes.length;
      continue;
    }

    const definition = definitions.get(localType);
    if (definition === undefined) {
      throw new FileImportError('corrupt', `the FIT message at byte ${offset} has no definition`);
    }
    // A segment starts with a full timestamp, which later compressed timestamps are relative to.
    if (offset - startOffset >= CHUNK_BYTE_COUNT && definition.hasTimestamp && !isCompressed) {
      yield {
        buffer: joinParts([...prefix, bytes.subarray(startOffset, offset)]),
        endOffset: offset,
      };
      prefix = [fileHeader, ...Array.from(definitions.values(), (active) => active.bytes)];
      startOffset = offset;
    }
    const omittedByteCount = isCompressed && definition.hasTimestamp ? TIMESTAMP_BYTE_COUNT : 0;
    offset += 1 + definition.dataByteCount - omittedByteCount;
    fieldCount += definition.fieldCount;
  }
  yield { buffer: joinParts([...prefix, bytes.subarray(startOffset)]), endOffset: bytes.length };
}

function readDefinition(bytes: Uint8Array): MessageDefinition {
  const tableCount = (readByte(bytes, 0) & DEVELOPER_FIELDS_FLAG) === 0 ? 1 : 2;
  let offset = FIELD_COUNT_OFFSET;
  let dataByteCount = 0;
  let fieldCount = 0;
  let hasTimestamp = false;
  for (let tableIndex = 0; tableIndex < tableCount; tableIndex += 1) {
    const endOffset = offset + 1 + readByte(bytes, offset) * FIELD_DEFINITION_BYTE_COUNT;
    for (offset += 1; offset < endOffset; offset += FIELD_DEFINITION_BYTE_COUNT) {
      hasTimestamp ||= tableIndex === 0 && readByte(bytes, offset) === TIMESTAMP_FIELD_NUMBER;
      dataByteCount += readByte(bytes, offset + 1);
      fieldCount += 1;
    }
  }
  return { bytes: bytes.subarray(0, offset), dataByteCount, fieldCount, hasTimestamp };
}

function readByte(bytes: Uint8Array, offset: number): number {
  const value = bytes[offset];
  if (value === undefined) throw new FileImportError('corrupt', 'a FIT definition is incomplete');
  return value;
}

/** Concatenates `parts`, of which the first is a file header, and updates the header's data size. */
function joinParts(parts: readonly Uint8Array[]): ArrayBuffer {
  const file = new Uint8Array(sumValues(parts.map((part) => part.length)));
  let offset = 0;
  for (const part of parts) {
    file.set(part, offset);
    offset += part.length;
  }
  new DataView(file.buffer).setUint32(DATA_SIZE_OFFSET, file.length - readByte(file, 0), true);
  return file.buffer;
}
