import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { analyzeStreams } from '../../test-support/analyzeStreams';
import {
  buildPaddlingMotion,
  buildTrack,
  repeatLegs,
  TRACK_ORIGIN,
  type Leg,
} from '../../test-support/syntheticTrack';
import { computeCumulativeDistancesM, computeDistanceM, sumValues } from '../common';
import {
  computeSessionTotals,
  MAX_RIDE_COUNT,
  MAX_SESSION_DURATION_S,
  packDetails,
  packedDetailsSchema,
  sessionTotalsSchema,
  unpackDetails,
  type SessionDetails,
} from '../sessions';
import { SessionAnalyzer } from './sessionAnalyzer';

const WAVE_AND_PADDLE_BACK: Leg[] = [
  [10, 18],
  [50, 3.6, 180],
];

function expectValidDetails(details: SessionDetails) {
  const { rides } = unpackDetails(packedDetailsSchema.parse(packDetails(details)));
  expect(sessionTotalsSchema.parse(computeSessionTotals(rides)).topSpeedKmh).toBeLessThanOrEqual(
    50,
  );
  let previousEndS = 0;
  for (const { startS, durationS, distanceM, topSpeedKmh, points } of rides) {
    expect(startS).toBeGreaterThan(previousEndS - 0.001);
    expect([points[0]?.t, points.at(-1)?.t]).toEqual([0, durationS]);
    expect(computeCumulativeDistancesM(points).at(-1)).toBe(distanceM);
    expect(Math.max(...points.map((point) => point.speedKmh))).toBe(topSpeedKmh);
    previousEndS = startS + durationS;
  }
}

describe('paddling', () => {
  // 40 m of paddling, a wave, and a minute of drifting.
  const track = buildTrack(
    [
      [40, 3.6, 180],
      [10, 18],
      [60, 1.5],
    ],
    { hasDeviceSpeed: true },
  );

  it('counts strokes and their distance only while paddling', () => {
    const { strokes, paddlingS } = analyzeStreams(track, buildPaddlingMotion(0, 50, 2)).details;
    expect(strokes).toHaveLength(20);
    // The first stroke has no predecessor and is given 1.5 s instead of 2 s.
    expect(sumValues(strokes!.map((stroke) => stroke.distanceM))).toBeCloseTo(39.5, 0);
    expect(paddlingS).toBeCloseTo(39.5, 0);
  });

  it('shares the distance across a GPS dropout between its strokes', () => {
    const samples = buildTrack([[40, 3.6]], { intervalS: 40 });
    const { strokes } = analyzeStreams(samples, buildPaddlingMotion(0, 40, 2)).details;
    expect(strokes?.[10]?.distanceM).toBeCloseTo(2, 2);
  });

  it('has null strokes without motion data, and takes paddling time from speed', () => {
    expect(analyzeStreams(track).details).toMatchObject({ strokes: null, paddlingS: 40 });
    expect(analyzeStreams(track.slice(10)).details.paddlingS).toBe(30);
  });

  it('has no strokes when the wrist is still', () => {
    const motion = [{ timeS: 1, xMps2: 0, yMps2: 0, zMps2: 9.81 }];
    expect(analyzeStreams(track, motion).details).toMatchObject({ strokes: [], paddlingS: 0 });
  });
});

describe('position and water temperature', () => {
  it('are null without samples', () => {
    expect(analyzeStreams([])).toMatchObject({ position: null, measuredWaterTempC: null });
  });

  it('come from the time in the water when most of the recording is on land', () => {
    const samples = buildTrack([
      [1000, 0],
      [300, 3.6, 180],
      ...repeatLegs(3, WAVE_AND_PADDLE_BACK),
      [300, 3.6],
      [2000, 0],
    ]).map((sample) => ({
      ...sample,
      waterTempC: sample.timeS > 1000 && sample.timeS < 1780 ? 26.5 : 33,
    }));
    const { position, measuredWaterTempC } = analyzeStreams(samples);
    expect(computeDistanceM(TRACK_ORIGIN, position!)).toBeCloseTo(300, 0);
    expect(measuredWaterTempC).toBe(26.5);
  });
});

describe('snapshots', () => {
  it('equal the result of finishing at that sample, and change nothing', () => {
    const samples = buildTrack(repeatLegs(2, WAVE_AND_PADDLE_BACK), { noiseM: 0.3 });
    const analyzer = new SessionAnalyzer();
    samples.forEach((sample, index) => {
      analyzer.addTrackSample(sample);
      expect(analyzer.getSnapshot()).toEqual(analyzeStreams(samples.slice(0, index + 1)));
    });
    expect(analyzer.getCounts().waveCount).toBe(2);
  });
});

describe('session limits', () => {
  it('keeps every wave and a long boat transfer when excluded rides would pass the limits', () => {
    const sprints = repeatLegs(300, [
      [6, 10],
      [6, 0],
      [6, 10, 180],
      [6, 0],
    ]);
    const legs: Leg[] = [
      [21_000, 20, 90],
      [100, 3.6],
      ...sprints,
      ...repeatLegs(40, WAVE_AND_PADDLE_BACK),
    ];
    const { details } = analyzeStreams(buildTrack(legs, { noiseM: 0.2 }));
    expectValidDetails(details);
    expect(details.rides).toHaveLength(MAX_RIDE_COUNT);
    expect(details.rides[0]?.exclusionReason).toBe('transport');
    expect(computeSessionTotals(details.rides).waveCount).toBe(40);
  });

  it.each([5, 100])('reports the limit before waves of %i s pass it', (durationS) => {
    const legs = repeatLegs(300, [
      [durationS, 9],
      [10, 0],
      [durationS, 9, 180],
      [10, 0],
    ]);
    const analyzer = new SessionAnalyzer();
    for (const sample of buildTrack(legs, { hasDeviceSpeed: true })) {
      if (!analyzer.hasReachedLimit()) analyzer.addTrackSample(sample);
    }
    expect(analyzer.hasReachedLimit()).toBe(true);
    expectValidDetails(analyzer.finish().details);
  });

  it('ignores samples after the longest session', () => {
    const samples = buildTrack(WAVE_AND_PADDLE_BACK).map((sample) => ({
      ...sample,
      timeS: sample.timeS + MAX_SESSION_DURATION_S,
    }));
    expect(analyzeStreams(samples).details.rides).toEqual([]);
  });
});

describe('properties', () => {
  const anyValue = fc.option(fc.oneof(fc.double(), fc.integer({ min: -180, max: 180 })));
  const anyTimeS = fc.oneof(fc.double(), fc.integer({ min: 0, max: 100 }));
  const anyTrackSample = fc.record({
    timeS: anyTimeS,
    lat: anyValue,
    lon: anyValue,
    speedMps: anyValue,
    accuracyM: anyValue,
    waterTempC: anyValue,
  });
  const anyMotion = fc.array(
    fc.record({ timeS: anyTimeS, xMps2: fc.double(), yMps2: fc.double(), zMps2: fc.double() }),
  );

  it('gives valid details for arbitrary samples', () => {
    fc.assert(
      fc.property(
        fc.array(anyTrackSample, { size: 'medium' }),
        anyMotion,
        fc.boolean(),
        (samples, motion, isOrdered) => {
          const track = isOrdered
            ? samples.map((sample, timeS) => ({ ...sample, timeS }))
            : samples;
          expectValidDetails(analyzeStreams(track, motion).details);
        },
      ),
      { seed: 1, numRuns: 300 },
    );
  });

  it('gives valid details for any movement with corrupted samples', () => {
    const anyLeg = fc.tuple(
      fc.integer({ min: 1, max: 30 }),
      fc.oneof(fc.nat(8), fc.nat(30), fc.nat(90)),
      fc.nat(359),
    );
    const anyOptions = fc.record({
      hasDeviceSpeed: fc.boolean(),
      noiseM: fc.constantFrom(0, 0.3, 5),
      intervalS: fc.constantFrom(1, 1, 3, 10),
    });
    fc.assert(
      fc.property(
        fc.array(anyLeg, { maxLength: 20 }),
        anyOptions,
        fc.array(anyTrackSample),
        (legs, options, faults) => {
          const track = buildTrack(legs, options).map(
            (sample) => faults.find(({ timeS }) => timeS === sample.timeS) ?? sample,
          );
          expectValidDetails(analyzeStreams(track, buildPaddlingMotion(0, 60, 1.5)).details);
        },
      ),
      { seed: 2, numRuns: 300 },
    );
  });
});
