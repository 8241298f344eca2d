import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  computeSessionTotals,
  getConditionsTime,
  mergeSessions,
  packDetails,
  packedDetailsSchema,
  partitionRides,
  resolveSessionSpot,
  unpackDetails,
} from '.';

const createRide = (changes = {}) => ({
  startS: 0,
  durationS: 10,
  distanceM: 50,
  topSpeedKmh: 20,
  exclusionReason: null,
  points: [],
  ...changes,
});

describe('packed details', () => {
  it('stores columns as scaled little-endian 32-bit integers', () => {
    const { strokes } = packDetails({
      rides: [],
      paddlingS: 0,
      strokes: [
        { timeS: 1, distanceM: 0.002 },
        { timeS: 2, distanceM: -0.001 },
      ],
    });
    expect(Buffer.from(strokes, 'base64').toString('hex')).toBe('e8030000d007000002000000ffffffff');
  });

  it('round-trips any track at its stored precision', () => {
    const createScaled = (min, max, scale) =>
      fc.integer({ min: min * scale, max: max * scale }).map((value) => value / scale);
    const point = fc.record({
      t: createScaled(0, 43_200, 1e3),
      lat: createScaled(-90, 90, 1e7),
      lon: createScaled(-180, 180, 1e7),
      speedKmh: createScaled(0, 999, 1e2),
    });
    const property = fc.property(fc.array(fc.array(point)), (tracks) => {
      const details = {
        rides: tracks.map((points) => createRide({ points })),
        strokes: null,
        paddlingS: 5,
      };
      expect(unpackDetails(packedDetailsSchema.parse(packDetails(details)))).toEqual(details);
    });
    fc.assert(property, { seed: 1 });
  });

  it('rejects a truncated track and a non-finite value', () => {
    const createDetails = (lat) => ({
      rides: [createRide({ points: [{ t: 0, lat, lon: 0, speedKmh: 9 }] })],
      strokes: null,
      paddlingS: 0,
    });
    for (const track of ['', 'AAAA', 'not base64']) {
      expect(
        packedDetailsSchema.safeParse({ ...packDetails(createDetails(0)), track }).success,
      ).toBe(false);
    }
    expect(() => packDetails(createDetails(NaN))).toThrow('lat multiplied by 10000000');
  });
});

describe('computeSessionTotals', () => {
  const rides = [
    createRide({ durationS: 30 }),
    createRide({ topSpeedKmh: 35, distanceM: 70 }),
    createRide({ durationS: 600, exclusionReason: 'transport' }),
  ];

  it('counts only waves', () => {
    expect(computeSessionTotals(rides)).toEqual({
      waveCount: 2,
      longestRideS: 30,
      topSpeedKmh: 35,
      distanceM: 120,
    });
    expect(computeSessionTotals([])).toEqual({
      waveCount: 0,
      longestRideS: 0,
      topSpeedKmh: 0,
      distanceM: 0,
    });
  });

  it('follows corrections in both directions', () => {
    const corrections = [
      { rideIndex: 1, isWave: false },
      { rideIndex: 2, isWave: true },
    ];
    expect(computeSessionTotals(rides, corrections)).toEqual({
      waveCount: 2,
      longestRideS: 600,
      topSpeedKmh: 20,
      distanceM: 100,
    });
    expect(partitionRides(rides, corrections).excludedRides).toMatchObject([
      { rideIndex: 1, exclusionReason: 'removedByUser' },
    ]);
  });
});

describe('resolveSessionSpot', () => {
  // On the equator 0.044° of longitude is 4.9 km and 0.046° is 5.1 km.
  const spots = [
    { id: 'chosen', lat: 0, lon: 0, active: true },
    { id: 'near', lat: 0, lon: 0.05, active: true },
    { id: 'inactive', lat: 0, lon: 1, active: false },
  ];

  it.each([
    [null, 'chosen'],
    [{ lat: 0, lon: 0.044 }, 'chosen'],
    [{ lat: 0, lon: 0.046 }, 'near'],
    [{ lat: 0, lon: 1 }, undefined],
  ])('resolves position %j to %s', (position, expectedId) => {
    expect(resolveSessionSpot({ spotId: 'chosen', position }, spots)?.id).toBe(expectedId);
  });
});

it('merges the review and the corrections by their own timestamps', () => {
  const stored = {
    note: 'stored',
    updatedAt: 2,
    spotId: 'a',
    waveCount: 1,
    correctionsUpdatedAt: 1,
    conditionsSnapshot: { spotId: 'a' },
  };
  const incoming = {
    note: 'incoming',
    updatedAt: 2,
    spotId: 'b',
    waveCount: 2,
    correctionsUpdatedAt: 3,
    conditionsSnapshot: null,
  };
  expect(mergeSessions(stored, incoming)).toMatchObject({
    note: 'stored',
    spotId: 'b',
    waveCount: 2,
    conditionsSnapshot: null,
  });
  expect(
    mergeSessions(stored, { ...incoming, updatedAt: 3, correctionsUpdatedAt: 0 }),
  ).toMatchObject({ note: 'incoming', waveCount: 1, conditionsSnapshot: { spotId: 'a' } });
});

it('takes conditions from the hour of the session midpoint', () => {
  expect(
    getConditionsTime({
      startedAt: Date.UTC(2027, 0, 1, 6, 50),
      endedAt: Date.UTC(2027, 0, 1, 8, 50),
    }),
  ).toBe(Date.UTC(2027, 0, 1, 7));
});
