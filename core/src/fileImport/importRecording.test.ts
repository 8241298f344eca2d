import fc from 'fast-check';
import { FitEncoder } from 'fit-file-parser/encoder';
import { describe, expect, it, vi } from 'vitest';
import { buildTrack, repeatLegs, TRACK_ORIGIN } from '../../test-support/syntheticTrack';
import {
  buildFitFile,
  buildGpxFile,
  buildTcxFile,
  buildTwoWaveTrack,
} from '../../test-support/trackFiles';
import { computeSessionTotals, recordingSchema } from '../sessions';
import { FileImportError } from './importError';
import { importRecording } from './importRecording';
import { MAX_IMPORT_BYTE_COUNT } from './trackFile';

const STARTED_AT = Date.UTC(2026, 6, 1, 23, 58);
const SAMPLES = buildTwoWaveTrack();
const GPX = buildGpxFile(SAMPLES, STARTED_AT);
const TCX = buildTcxFile(SAMPLES, STARTED_AT);
const FIT = buildFitFile(SAMPLES, STARTED_AT);

function encodeText(text: string) {
  return new TextEncoder().encode(text);
}

function editGpx(pattern: RegExp, replacement: string) {
  return encodeText(new TextDecoder().decode(GPX).replace(pattern, replacement));
}

describe('importRecording', () => {
  it.each([
    ['GPX', GPX, 27],
    ['TCX', TCX, null],
    ['FIT', FIT, 27],
  ])('reads %s', async (_, bytes, measuredWaterTempC) => {
    const recording = recordingSchema.parse(await importRecording(bytes));
    expect(recording).toMatchObject({
      id: `import-${STARTED_AT / 1000 + 61}`,
      spotId: null,
      startedAt: STARTED_AT,
      endedAt: STARTED_AT + 300_000,
      measuredWaterTempC,
      position: TRACK_ORIGIN,
      details: { strokes: null, paddlingS: 50 },
    });
    expect(computeSessionTotals(recording.details.rides)).toEqual({
      waveCount: 2,
      longestRideS: 15,
      topSpeedKmh: 24,
      distanceM: expect.closeTo(150, 1),
    });
  });

  it('gives one id to exports that keep or drop the points before the first fix', async () => {
    const samples = SAMPLES.map((sample) =>
      sample.timeS < 20 ? { ...sample, lat: null, lon: null } : sample,
    );
    const files = [GPX, buildGpxFile(samples, STARTED_AT), buildFitFile(samples, STARTED_AT)];
    const recordings = await Promise.all(files.map((bytes) => importRecording(bytes)));
    expect(new Set(recordings.map((recording) => recording.id)).size).toBe(1);
  });

  it.each([
    ['a byte order mark and a leading blank line', editGpx(/^/, '\ufeff\r\n')],
    ['prefixed elements', editGpx(/<(\/?)(gpx|trk|time)/g, '<$1g:$2')],
    ['padded values', editGpx(/(<time>)([^<]+)/g, '$1\n  $2\n')],
    ['CDATA', editGpx(/(<time>)([^<]+)/g, '$1<![CDATA[$2]]>')],
    ['times without an offset', editGpx(/Z</g, '<')],
    ['times with an offset', editGpx(/07-01T23:([^Z]+)Z/g, '07-02T07:$1+08:00')],
    ['decimal commas', editGpx(/(lat|lon)="(-?\d+)\./g, '$1="$2,')],
    [
      'a waypoint and a comment',
      editGpx(
        /<trk>/,
        '<wpt lat="1" lon="1"><time>2020-01-01T00:00:00Z</time></wpt><!-- <trkpt> --><trk>',
      ),
    ],
    ['one segment per point', editGpx(/<\/trkpt>/g, '</trkpt></trkseg><trkseg>')],
    ['points in reverse order', buildGpxFile([...SAMPLES].reverse(), STARTED_AT)],
    ['a speed that is always 0', editGpx(/<\/time>/g, '</time><speed>0</speed>')],
  ])('reads a GPX file with %s like a plain one', async (_, bytes) => {
    expect(await importRecording(bytes)).toEqual(await importRecording(GPX));
  });

  it.each([buildTcxFile, buildFitFile])("prefers the device's speed (%#)", async (buildFile) => {
    const samples = SAMPLES.map((sample) =>
      sample.timeS === 65 ? { ...sample, speedMps: 10 } : sample,
    );
    const { details } = await importRecording(buildFile(samples, STARTED_AT));
    expect(details.rides[0]?.topSpeedKmh).toBe(36);
  });

  it('reports rising progress and yields between chunks', async () => {
    const fractions: number[] = [];
    const yieldToEventLoop = vi.fn(async () => {});
    await importRecording(TCX, {
      onProgress: (fraction) => fractions.push(fraction),
      yieldToEventLoop,
    });
    expect(fractions.length).toBeGreaterThan(2);
    expect(fractions).toEqual([...fractions].sort());
    expect(fractions.at(-1)).toBe(1);
    expect(yieldToEventLoop).toHaveBeenCalledTimes(fractions.length);
  });

  it('is cancelled by a rejected yield', async () => {
    const error = new Error('cancelled');
    await expect(
      importRecording(FIT, { yieldToEventLoop: () => Promise.reject(error) }),
    ).rejects.toBe(error);
  });
});

describe('refused files', () => {
  // prettier-ignore
  const manyWaves = buildTrack(repeatLegs(251, [[5, 18], [15, 0], [5, 18, 180], [15, 0]]));

  it.each([
    ['an empty file', 'truncated', new Uint8Array()],
    ['half a GPX file', 'truncated', GPX.subarray(0, GPX.length / 2)],
    ['a TCX file without its last byte', 'truncated', TCX.subarray(0, -1)],
    ['a FIT file without its last byte', 'truncated', FIT.subarray(0, -1)],
    [
      'a FIT file with a changed byte',
      'corrupt',
      FIT.map((byte, index) => (index === 500 ? ~byte : byte)),
    ],
    ['mismatched tags', 'corrupt', editGpx(/<\/time>/, '</ele>')],
    ['100 nested elements', 'corrupt', encodeText('<gpx>'.repeat(100))],
    [
      '301 attributes',
      'corrupt',
      editGpx(/<trk>/, `<trk ${SAMPLES.map((_, index) => `a${index}=""`).join(' ')}>`),
    ],
    ['a planned route', 'noTimes', editGpx(/<time>[^<]+<\/time>/g, '')],
    ['ambiguous dates', 'noTimes', editGpx(/2026-07-(\d\d)T/g, '07/$1/2026 ')],
    [
      'a pool swim',
      'noPositions',
      buildFitFile(
        SAMPLES.map((sample) => ({ ...sample, lat: null })),
        STARTED_AT,
      ),
    ],
    ['impossible positions', 'noPositions', editGpx(/lat="-8/g, 'lat="-98')],
    ['a web page', 'unsupportedFormat', encodeText('<!DOCTYPE html><html></html>')],
    ['plain text', 'unsupportedFormat', encodeText('time,lat,lon')],
    ['a ZIP archive', 'compressed', encodeText('PK\x03\x04')],
    ['a gzip file', 'compressed', Uint8Array.of(0x1f, 0x8b, 8)],
    ['a file over the size limit', 'tooLarge', new Uint8Array(MAX_IMPORT_BYTE_COUNT + 1)],
    ['12 hours and a second', 'tooLong', editGpx(/07-02T00:03:00/, '07-02T11:58:01')],
    ['502 waves', 'tooManyWaves', buildFitFile(manyWaves, STARTED_AT)],
  ])('refuses %s as %s', async (_, reason, bytes) => {
    await expect(importRecording(bytes)).rejects.toMatchObject({ name: 'FileImportError', reason });
  });

  it('accepts exactly 12 hours', async () => {
    const recording = await importRecording(editGpx(/07-02T00:03:00/, '07-02T11:58:00'));
    expect(recordingSchema.parse(recording).endedAt).toBe(STARTED_AT + 43_200_000);
  });
});

describe('properties', () => {
  async function expectRecordingOrRefusal(bytes: Uint8Array) {
    await importRecording(bytes).then(
      (recording) => expect(recordingSchema.safeParse(recording).error).toBeUndefined(),
      (error) => expect(error).toBeInstanceOf(FileImportError),
    );
  }

  it('imports or refuses arbitrary bytes', async () => {
    const anyPrefix = fc.constantFrom(
      '',
      '<gpx>',
      '\x0c\x20\0\0\x08\0\0\0.FIT',
      '\0\0\0\0\x01\0\0\0.FIT',
    );
    await fc.assert(
      fc.asyncProperty(anyPrefix, fc.uint8Array({ size: 'medium' }), (prefix, bytes) =>
        expectRecordingOrRefusal(Uint8Array.from([...encodeText(prefix), ...bytes])),
      ),
      { seed: 1, numRuns: 300 },
    );
  });

  it.each([
    ['GPX', buildGpxFile],
    ['TCX', buildTcxFile],
    ['FIT', buildFitFile],
  ])('imports or refuses a mutated %s file', async (format, buildFile) => {
    const original = buildFile(SAMPLES.slice(55, 75), STARTED_AT);
    const anyDigit = fc.integer({ min: 0x30, max: 0x39 });
    const anyMutation = fc.tuple(fc.nat(original.length - 1), fc.oneof(fc.nat(255), anyDigit));
    await fc.assert(
      fc.asyncProperty(fc.array(anyMutation, { minLength: 1, maxLength: 4 }), (mutations) => {
        const bytes = original.slice();
        for (const [index, value] of mutations) bytes[index] = value;
        // A valid checksum lets the mutation reach the decoder.
        if (format === 'FIT') {
          new DataView(bytes.buffer).setUint16(
            bytes.length - 2,
            FitEncoder.calculateCRC(bytes.subarray(0, -2)),
            true,
          );
        }
        return expectRecordingOrRefusal(bytes);
      }),
      { seed: 2, numRuns: 300 },
    );
  });
});
