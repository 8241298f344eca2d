import { FitEncoder } from 'fit-file-parser/encoder';
import { expect, it } from 'vitest';
import { readFitPoints } from './fitReader';

const FIT_EPOCH = Date.UTC(1989, 11, 31);
const FIRST_TIMESTAMP = 1_150_000_000;

// Record messages (20). Local type 0 has a timestamp, a temperature and a 2-byte developer field.
// Local type 1 has only a temperature, for use with a compressed timestamp header.
const DEFINITIONS = [
  [0x60, 0, 0, 20, 0, 2, 253, 4, 0x86, 13, 1, 0x01, 1, 0, 2, 0],
  [0x41, 0, 0, 20, 0, 1, 13, 1, 0x01],
].flat();

function encodeUint32(value: number) {
  return [0, 8, 16, 24].map((shift) => (value >>> shift) & 0xff);
}

function buildFile(messages: number[]) {
  const data = [...DEFINITIONS, ...messages];
  const content = [
    12,
    0x20,
    0,
    0,
    ...encodeUint32(data.length),
    ...new TextEncoder().encode('.FIT'),
    ...data,
  ];
  return Uint8Array.from([
    ...content,
    ...encodeUint32(FitEncoder.calculateCRC(content)).slice(0, 2),
  ]);
}

it('reads compressed timestamps and developer fields across segments', () => {
  const timestamps = Array.from({ length: 20_000 }, (_, index) => FIRST_TIMESTAMP + index);
  const messages = timestamps.flatMap((timestamp, index) =>
    index % 3 === 0
      ? [0x00, ...encodeUint32(timestamp), 27, 0, 0]
      : [0xa0 | (timestamp & 0x1f), 27],
  );
  const batches = [...readFitPoints(buildFile(messages))];
  expect(batches.length).toBeGreaterThan(2);
  expect(
    batches.flatMap(({ points }) => points.map((point) => [point.time, point.waterTempC])),
  ).toEqual(timestamps.map((timestamp) => [FIT_EPOCH + timestamp * 1000, 27]));
});

it('ignores a chained file', () => {
  const file = buildFile([0x00, ...encodeUint32(FIRST_TIMESTAMP), 27, 0, 0]);
  expect(
    [...readFitPoints(Uint8Array.from([...file, ...file]))].flatMap(({ points }) => points),
  ).toHaveLength(1);
});

it('refuses over 500,000 messages before decoding them', () => {
  const file = buildFile(new Array(1_000_000).fill(0x01));
  expect(() => [...readFitPoints(file)]).toThrow('exceeds MAX_FIT_MESSAGE_COUNT');
});
