import type { TrackSample } from '../src/detection';
import type { DetectorExclusionReason } from '../src/sessions';
import { buildTrack, offsetSample, repeatLegs, TRACK_ORIGIN, type Leg } from './syntheticTrack';

/** Expected values follow from the legs of the track. */
export type ExpectedRide = [startS: number, endS: number, kind: 'wave' | DetectorExclusionReason];

export interface Scenario {
  title: string;
  samples: TrackSample[];
  expectedRides: ExpectedRide[];
  /** Of the first ride. */
  expectedDistanceM?: number;
  expectedTopSpeedKmh?: number;
}

const REST: Leg = [10, 0];
const WAVE: Leg = [10, 18];
const NOISY = { noiseM: 0.2 };

/** Returns the scenario twice: with the device's speed, and with positions only. */
function createCleanScenarios(
  title: string,
  legs: Leg[],
  expectedRides: ExpectedRide[],
  measurements: Pick<Scenario, 'expectedDistanceM' | 'expectedTopSpeedKmh'> = {},
): Scenario[] {
  return [true, false].map((hasDeviceSpeed) => ({
    title: `${title} (${hasDeviceSpeed ? 'device speed' : 'positions only'})`,
    samples: buildTrack([REST, ...legs, REST], { hasDeviceSpeed }),
    expectedRides,
    ...measurements,
  }));
}

// prettier-ignore
const RIDE_RULE_SCENARIOS: Scenario[] = [
  createCleanScenarios('counts 5 s at 9 km/h', [[5, 9]], [[10, 15, 'wave']], { expectedDistanceM: 12.5, expectedTopSpeedKmh: 9 }),
  createCleanScenarios('counts exactly 8 km/h', [[5, 8]], [[10, 15, 'wave']]),
  createCleanScenarios('counts exactly 3 s and 10 m', [[3, 12]], [[10, 13, 'wave']]),
  createCleanScenarios('discards 7.8 km/h', [[10, 7.8]], []),
  createCleanScenarios('discards 2 s at 20 km/h', [[2, 20]], []),
  createCleanScenarios('discards 4 s at 8.5 km/h, which is under 10 m', [[4, 8.5]], []),
  createCleanScenarios('continues through a dip to 6 km/h', [[5, 18], [6, 6], [5, 18]], [[10, 26, 'wave']], { expectedDistanceM: 60 }),
  createCleanScenarios('ends below 5 km/h', [[5, 18], [6, 4], [5, 18]], [[10, 15, 'wave'], [21, 26, 'wave']]),
  createCleanScenarios('counts a left and a right', [[5, 9, 90], REST, [5, 9, 270]], [[10, 15, 'wave'], [25, 30, 'wave']]),
  createCleanScenarios('counts a reef ride of 60 s and 400 m with its peak', [[25, 21], [4, 36], [2, 45], [4, 39], [25, 21]], [[10, 70, 'wave']], { expectedDistanceM: 400, expectedTopSpeedKmh: 45 }),
  createCleanScenarios('continues through a cutback', [WAVE, [4, 14, 170], WAVE], [[10, 34, 'wave']]),
  createCleanScenarios('trims the paddle back', [WAVE, [20, 6, 180]], [[10, 20, 'wave']], { expectedDistanceM: 50 }),
  createCleanScenarios('trims paddling onwards', [WAVE, [20, 6]], [[10, 20, 'wave']]),
  createCleanScenarios('excludes a paddle back at ride speed', [WAVE, [20, 9, 180]], [[10, 20, 'wave'], [23, 40, 'paddling']]),
  { title: 'closes a ride that is open at the end', samples: buildTrack([REST, WAVE]), expectedRides: [[10, 20, 'wave']] } satisfies Scenario,
].flat();

/** A wave from 10 s to 30 s at 18 km/h, whose samples from `startS` to `endS` are replaced. */
function createFaultScenario(
  title: string,
  [startS, endS]: [number, number],
  replaceSample: (sample: TrackSample) => TrackSample | TrackSample[],
): Scenario {
  return {
    title,
    samples: buildTrack([REST, [20, 18], REST]).flatMap((sample) =>
      sample.timeS >= startS && sample.timeS <= endS ? replaceSample(sample) : sample,
    ),
    expectedRides: [[10, 30, 'wave']],
    expectedDistanceM: 100,
    expectedTopSpeedKmh: 18,
  };
}

// prettier-ignore
const FAULT_SCENARIOS: Scenario[] = [
  createFaultScenario('ignores a position spike', [20, 20], (sample) => offsetSample(sample, 2000, 0)),
  { ...createFaultScenario('leaves out the step of a lasting position jump', [20, 40], (sample) => offsetSample(sample, 200, 0)), expectedDistanceM: 95 },
  createFaultScenario('ignores a spike of the device speed', [20, 20], (sample) => ({ ...sample, speedMps: 40 })),
  createFaultScenario('ignores a negative device speed', [0, 40], (sample) => ({ ...sample, speedMps: -1 })),
  createFaultScenario('drops inaccurate positions', [20, 21], (sample) => ({ ...offsetSample(sample, 9, 0), accuracyM: sample.timeS === 20 ? 80 : -1 })),
  createFaultScenario('drops missing positions', [20, 21], (sample) => ({ ...sample, lat: null, lon: null })),
  createFaultScenario('drops impossible positions', [20, 21], (sample) => ({ ...sample, lat: sample.timeS === 20 ? 0 : 95, lon: 0 })),
  createFaultScenario('drops repeated and unordered timestamps', [15, 25], (sample) => [sample, sample, { ...sample, timeS: sample.timeS - 3 }]),
  createFaultScenario('bridges a gap of 10 s', [16, 24], () => []),
  { ...createFaultScenario('ends a ride at a gap of 11 s', [19, 28], () => []), expectedRides: [[10, 18, 'wave']], expectedDistanceM: 40 },
  { title: 'counts a ride whose positions update every other sample', samples: buildTrack([REST, [1, 18], ...repeatLegs(5, [[1, 0], [1, 36]]), REST]), expectedRides: [[10, 21, 'wave']], expectedTopSpeedKmh: 18 },
  { title: 'counts a ride sampled every 5 s', samples: buildTrack([REST, WAVE, REST], { intervalS: 5 }), expectedRides: [[10, 20, 'wave']], expectedDistanceM: 50 },
  { title: 'starts a ride after the dropout that precedes it', samples: buildTrack([REST, WAVE, REST], { hasDeviceSpeed: true }).filter(({ timeS }) => timeS < 3 || timeS > 10), expectedRides: [[11, 20, 'wave']] },
  { title: 'discards position jumps at rest', samples: buildTrack([REST, [2, 300], [2, 300, 180], REST]), expectedRides: [] },
  createFaultScenario('is unaffected by a sample from before the session', [0, 0], (sample) => [{ ...sample, timeS: -5 }, sample]),
  { title: 'excludes a ride that is mostly jumps', samples: buildTrack([REST, ...repeatLegs(3, [[1, 200, 90], [1, 20]]), REST]), expectedRides: [[10, 16, 'gpsError']] },
];

const SPARSE = { intervalS: 5 };

// prettier-ignore
const TRANSPORT_SCENARIOS: Scenario[] = [
  {
    title: 'counts two waves between a boat transfer and a scooter ride with short legs',
    samples: buildTrack([REST, [600, 25, 270], [50, 3.6, 180], WAVE, [50, 3.6, 180], WAVE, [60, 3], [90, 30, 90], [20, 0], [20, 25], [40, 0], [15, 20, 90], REST], SPARSE),
    expectedRides: [[10, 610, 'transport'], [660, 670, 'wave'], [720, 730, 'wave'], [790, 880, 'transport'], [900, 920, 'transport'], [960, 975, 'transport']],
    expectedTopSpeedKmh: 25,
  },
  { title: 'excludes a slow ride over 120 s, and downsamples its track', samples: buildTrack([REST, [220, 9], REST]), expectedRides: [[10, 230, 'transport']], expectedDistanceM: 550 },
  { title: 'excludes 15 s at 70 km/h, and counts a wave 180 s later', samples: buildTrack([REST, [15, 70], [180, 0], WAVE, REST], SPARSE), expectedRides: [[10, 25, 'transport'], [205, 215, 'wave']], expectedTopSpeedKmh: 70 },
  { title: 'excludes the leg that takes a trip past 600 m', samples: buildTrack([REST, ...repeatLegs(2, [[40, 36], REST])], SPARSE), expectedRides: [[10, 50, 'wave'], [60, 100, 'transport']] },
  { title: 'counts only the first length of a shuttle run', samples: buildTrack([REST, ...repeatLegs(2, [[15, 10], [15, 10, 180]]), REST]), expectedRides: [[10, 25, 'wave'], [28, 40, 'paddling'], [43, 55, 'paddling'], [58, 70, 'paddling']] },
];

/** Southwards from the beach, so waves run north. */
const PADDLE_OUT: Leg = [80, 3.6, 180];

// prettier-ignore
const NOISE_SCENARIOS: Scenario[] = [
  { title: 'excludes a paddling sprint', samples: buildTrack([PADDLE_OUT, [6, 10], REST], NOISY), expectedRides: [[80, 86, 'paddling']] },
  { title: 'counts a short ride towards the shore and excludes one out to sea', samples: buildTrack([PADDLE_OUT, [7, 18, 180], REST, [7, 18], REST], NOISY), expectedRides: [[80, 87, 'paddling'], [97, 104, 'wave']] },
  { title: 'counts 10 s of planing in any direction', samples: buildTrack([PADDLE_OUT, [10, 20, 180], REST], NOISY), expectedRides: [[80, 90, 'wave']] },
  { title: 'counts a left and a right along the shore', samples: buildTrack([PADDLE_OUT, [9, 20, 80], [20, 0], [9, 20, 280], REST], NOISY), expectedRides: [[80, 89, 'wave'], [109, 118, 'wave']] },
  { title: 'counts 8 s of planing from where the session began, with no known heading', samples: buildTrack([PADDLE_OUT, [80, 3.6], [8, 20, 90], REST], NOISY).map((sample) => (sample.timeS === 160 ? { ...sample, ...TRACK_ORIGIN } : sample)), expectedRides: [[160, 168, 'wave']] },
  { title: 'excludes a short ride right after a wave', samples: buildTrack([PADDLE_OUT, WAVE, [5, 0], [7, 18], REST], NOISY), expectedRides: [[80, 90, 'wave'], [95, 102, 'paddling']] },
  { title: 'requires more planing after a current at ride speed', samples: buildTrack([PADDLE_OUT, [20, 10, 180], REST, [6, 18], [20, 0], [8, 18], REST], NOISY), expectedRides: [[80, 100, 'paddling'], [110, 116, 'paddling'], [136, 144, 'wave']] },
  { title: 'excludes a single step across a dropout', samples: buildTrack([PADDLE_OUT, [8, 40], REST], NOISY).filter(({ timeS }) => timeS <= 80 || timeS >= 88), expectedRides: [[80, 88, 'gpsError']] },
  { title: 'takes the top speed that is held for 4 s', samples: [...buildTrack([PADDLE_OUT], NOISY).slice(0, 80), ...buildTrack([PADDLE_OUT, [4, 18], [1, 45], [3, 18], [4, 27], [2, 18], REST]).slice(80)], expectedRides: [[80, 94, 'wave']], expectedTopSpeedKmh: 27 },
];

/** Each group is also a file of test vectors. */
export const SCENARIO_GROUPS = {
  rideRule: RIDE_RULE_SCENARIOS,
  gpsFaults: FAULT_SCENARIOS,
  transport: TRANSPORT_SCENARIOS,
  noisySignal: NOISE_SCENARIOS,
};
