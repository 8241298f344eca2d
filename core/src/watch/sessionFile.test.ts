import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { packDetails } from '../sessions';
import {
  createWatchFileName,
  encodeWatchSessionFile,
  getWatchFileSessionId,
  parseWatchSessionFile,
} from './sessionFile';

const RECORDING = {
  id: 'session-1',
  spotId: null,
  startedAt: Date.UTC(2026, 6, 4, 0),
  endedAt: Date.UTC(2026, 6, 4, 1),
  measuredWaterTempC: null,
  position: { lat: -8.8153, lon: 115.0875 },
  details: packDetails({ rides: [], strokes: null, paddlingS: 0 }),
};
const TEXT = encodeWatchSessionFile('user-1', RECORDING);

function expectRejection(text, reason) {
  expect(() => parseWatchSessionFile(text)).toThrow(
    expect.objectContaining({ reason, message: expect.not.stringContaining('115.08') }),
  );
}

describe('watch session file', () => {
  it.each(['user-1', null])('round-trips a recording with userId %s', (userId) => {
    expect(parseWatchSessionFile(encodeWatchSessionFile(userId, RECORDING))).toEqual({
      format: 'alun-watch-session',
      schemaVersion: 1,
      userId,
      recording: RECORDING,
    });
  });

  it('rejects every truncation as corrupt, without quoting a position', () => {
    for (let length = 0; length < TEXT.length; length += 1) {
      expectRejection(TEXT.slice(0, length), 'watchFileCorrupt');
    }
  });

  it('rejects arbitrary JSON as corrupt', () => {
    fc.assert(
      fc.property(fc.json(), (text) => expectRejection(text, 'watchFileCorrupt')),
      { seed: 1 },
    );
  });

  it('rejects a recording that ends before it starts', () => {
    expectRejection(encodeWatchSessionFile(null, { ...RECORDING, endedAt: 0 }), 'watchFileCorrupt');
  });

  it('reports a newer version whatever its other fields are', () => {
    expectRejection(
      '{"format":"alun-watch-session","schemaVersion":2}',
      'watchFileVersionUnsupported',
    );
  });

  it('recovers the session id from a file name', () => {
    expect(createWatchFileName('session-1', 'A1-B2')).toBe('session-1.A1-B2.json');
    expect(getWatchFileSessionId('session-1.A1-B2.json')).toBe('session-1');
  });
});
