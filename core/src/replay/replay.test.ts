import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { computeDistanceM, METRES_PER_DEGREE } from '../common';
import { createRideSampler } from './rideSampler';
import { computeSpeedRange, splitTrackBySpeed } from './speedSegments';
import { computeTrackBounds, createSquareProjection } from './trackViewport';

/** Each row is [t, metres north of the equator, speedKmh]. */
function createRide(rows, distanceM = rows.at(-1)?.[1] ?? 0) {
  return {
    startS: 0,
    durationS: rows.at(-1)?.[0] ?? 0,
    distanceM,
    topSpeedKmh: Math.max(0, ...rows.map((row) => row[2])),
    exclusionReason: null,
    points: rows.map(([t, northM, speedKmh]) => ({
      t,
      lat: northM / METRES_PER_DEGREE,
      lon: 100,
      speedKmh,
    })),
  };
}

const ROWS = [
  [0, 0, 10],
  [2, 10, 30],
  [6, 50, 20],
];

describe('createRideSampler', () => {
  it.each([
    [-1, 0, 10],
    [0, 0, 10],
    [1, 5, 20],
    [2, 10, 30],
    [5, 40, 22.5],
    [6, 50, 20],
    [7, 50, 20],
  ])('at %d s returns %d m and %d km/h', (timeS, distanceM, speedKmh) => {
    const sample = createRideSampler(createRide(ROWS))(timeS);
    expect(sample.distanceM).toBeCloseTo(distanceM);
    expect(sample.lat * METRES_PER_DEGREE).toBeCloseTo(distanceM);
    expect(sample.speedKmh).toBeCloseTo(speedKmh);
  });

  it('rises monotonically to exactly distanceM, whatever the rounded path length', () => {
    const legs = fc.array(
      fc.tuple(fc.integer({ min: 0, max: 9 }), fc.integer({ min: 0, max: 30 })),
    );
    const property = fc.property(legs, fc.integer({ min: 0, max: 500 }), (steps, distanceM) => {
      const rows = [[0, 0, 10]];
      for (const [stepS, stepM] of steps)
        rows.push([rows.at(-1)[0] + stepS, rows.at(-1)[1] + stepM, 10]);
      const ride = createRide(rows, distanceM);
      const sampleRide = createRideSampler(ride);
      for (let timeS = 0; timeS < ride.durationS; timeS += 0.5)
        expect(sampleRide(timeS + 0.5).distanceM).toBeGreaterThan(
          sampleRide(timeS).distanceM - 1e-9,
        );
      expect(sampleRide(ride.durationS).distanceM).toBe(distanceM);
    });
    fc.assert(property, { seed: 1 });
  });

  it('rejects a ride whose track is erased', () => {
    expect(() => createRideSampler(createRide([]))).toThrow('ride.points is empty');
  });
});

describe('computeSpeedRange', () => {
  it('spans 5 km/h to the top speed of all rides', () => {
    expect(computeSpeedRange([createRide([[0, 0, 12]]), createRide(ROWS)])).toEqual({
      minKmh: 5,
      maxKmh: 30,
    });
  });

  it('is at least 5 km/h wide', () => {
    expect(computeSpeedRange([createRide([[0, 0, 5]])])).toEqual({ minKmh: 5, maxKmh: 10 });
  });
});

describe('splitTrackBySpeed', () => {
  const speedRange = { minKmh: 10, maxKmh: 30 };

  it('splits where the speed crosses 15 and 25 km/h with three levels', () => {
    const segments = splitTrackBySpeed(createRide(ROWS).points, speedRange, 3);
    expect(segments.map(({ speedFraction }) => speedFraction)).toEqual([0, 0.5, 1, 0.5]);
    expect(
      segments.map(({ path }) =>
        path.map(({ lat }) => (lat * METRES_PER_DEGREE).toFixed(1)).join(' '),
      ),
    ).toEqual(['0.0 2.5', '2.5 7.5', '7.5 10.0 30.0', '30.0 50.0']);
  });

  it('merges legs of one level and clamps speeds outside the range', () => {
    const { points } = createRide([
      [0, 0, 40],
      [1, 10, 50],
      [2, 20, 30],
    ]);
    expect(splitTrackBySpeed(points, speedRange, 3)).toEqual([{ path: points, speedFraction: 1 }]);
  });

  it.each([0, 1])('returns no segment for %d points', (pointCount) => {
    expect(splitTrackBySpeed(createRide(ROWS).points.slice(0, pointCount), speedRange, 3)).toEqual(
      [],
    );
  });
});

describe('computeTrackBounds', () => {
  it('widens only the side that is shorter than minSpanM', () => {
    const { west, south, east, north } = computeTrackBounds([createRide(ROWS)], 40);
    const corner = { lat: south, lon: west };
    expect(computeDistanceM(corner, { lat: north, lon: west })).toBeCloseTo(50);
    expect(computeDistanceM(corner, { lat: south, lon: east })).toBeCloseTo(40);
    expect((west + east) / 2).toBeCloseTo(100, 9);
  });

  it('returns null when every track is erased', () => {
    expect(computeTrackBounds([createRide([])], 40)).toBeNull();
  });
});

describe('createSquareProjection', () => {
  it('draws north up, with a degree of longitude half as long at 60° latitude', () => {
    const projectPosition = createSquareProjection({ west: 0, east: 2, south: 59, north: 61 }, 100);
    expect(projectPosition({ lat: 61, lon: 0 }).map(Math.round)).toEqual([25, 0]);
    expect(projectPosition({ lat: 59, lon: 2 }).map(Math.round)).toEqual([75, 100]);
  });
});
