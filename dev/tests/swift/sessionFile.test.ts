import { readFileSync } from 'node:fs';
import path from 'node:path';
import {
  BUNDLED_SPOTS,
  computeCumulativeDistancesM,
  createSession,
  HOUR_MS,
  parseWatchSessionFile,
  unpackDetails,
} from '@alun/core';
import { describe, expect, it } from 'vitest';
import { ROOT_DIRECTORY } from '../../cli/paths';

// SessionFileTests.swift records these files and fails when the encoder's output differs.
function readSwiftFile(name) {
  const filePath = path.join(ROOT_DIRECTORY, `core/test-vectors/swift/${name}.json`);
  const { userId, recording } = parseWatchSessionFile(readFileSync(filePath, 'utf8'));
  const origin = { source: 'watch', spots: BUNDLED_SPOTS, deviceTimeZone: 'UTC' } as const;
  return {
    userId,
    session: createSession(recording, origin, 0),
    ...unpackDetails(recording.details),
  };
}

describe('a session file written by the Swift encoder', () => {
  it('gives the totals of 8 s at 18 km/h and 14 s at 27 km/h, without the scooter ride', () => {
    const { userId, session, rides } = readSwiftFile('session');

    expect(userId).toBe('user-1');
    expect(rides.map((ride) => ride.exclusionReason)).toEqual([null, null, 'transport']);
    expect(session).toMatchObject({
      spotId: 'uluwatu',
      waveCount: 2,
      longestRideS: 14,
      topSpeedKmh: 27,
      distanceM: expect.closeTo(8 * 5 + 14 * 7.5, 1),
      measuredWaterTempC: 27.3,
    });
  });

  it('has tracks that reproduce the duration and distance of each ride', () => {
    const { rides } = readSwiftFile('session');

    expect(rides[0].points[0]).toMatchObject({ t: 0, lat: -8.8135, lon: 115.0845 });
    for (const { points, durationS, distanceM } of rides) {
      expect(points.at(-1).t).toBe(durationS);
      expect(computeCumulativeDistancesM(points).at(-1)).toBeCloseTo(distanceM, 6);
    }
  });

  it('has 20 strokes of 2 s at 1 m/s', () => {
    const { session, strokes } = readSwiftFile('session');

    expect(session.paddleStrokes).toBe(20);
    expect(strokes[10].timeS - strokes[9].timeS).toBe(2);
    expect(strokes[10].distanceM).toBe(2);
  });

  it('is accepted for a guest without sensor data at the 12-hour limit', () => {
    const { userId, session } = readSwiftFile('emptySession');

    expect(userId).toBeNull();
    expect(session.endedAt - session.startedAt).toBe(12 * HOUR_MS);
    expect(session).toMatchObject({
      spotId: null,
      waveCount: 0,
      paddleStrokes: null,
      measuredWaterTempC: null,
    });
  });
});
