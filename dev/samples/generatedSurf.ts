import {
  METRES_PER_DEGREE,
  RADIANS_PER_DEGREE,
  type MotionSample,
  type Position,
  type Recording,
  type Spot,
  type TrackSample,
} from '@alun/core';
import { createSeededRandom, type SeededRandom } from './seededRandom';
import { SensorPlayback, type SensorSample } from './sensorPlayback';
import { generateSurferPath, type PathStep, type ShoreOffset } from './surferPath';

export interface SurfOptions {
  /** The session id. It is also the seed, so equal options give equal samples. */
  id: string;
  spot: Pick<Spot, 'id' | 'lat' | 'lon' | 'facingDeg'>;
  waveCount: number;
  /** The true temperature of the sea. */
  waterTempC: number;
}

const TIME_TO_FIRST_FIX_S = 45;
/** Position errors drift over many seconds: each keeps this fraction of the previous one. */
const GPS_ERROR_CORRELATION = 0.95;
const MOTION_SAMPLE_RATE_HZ = 10;
const GRAVITY_MPS2 = 9.81;
const STROKE_PERIOD_S = 1.6;
const PEAK_ACCELERATIONS_MPS2 = { waiting: 0.5, paddling: 9, riding: 2 };
/** A wrist sensor reads warm, and starts at about skin temperature. */
const SENSOR_BIAS_C = 0.4;
const INITIAL_SENSOR_EXCESS_C = 4;
const SENSOR_TIME_CONSTANT_S = 40;

function convertToPosition(
  spot: SurfOptions['spot'],
  { alongshoreM, seawardM }: ShoreOffset,
): Position {
  const facing = spot.facingDeg * RADIANS_PER_DEGREE;
  const northM = seawardM * Math.cos(facing) - alongshoreM * Math.sin(facing);
  const eastM = seawardM * Math.sin(facing) + alongshoreM * Math.cos(facing);
  return {
    lat: spot.lat + northM / METRES_PER_DEGREE,
    lon: spot.lon + eastM / (METRES_PER_DEGREE * Math.cos(spot.lat * RADIANS_PER_DEGREE)),
  };
}

function generateWristMotion(
  random: SeededRandom,
  { activity }: PathStep,
  startS: number,
): MotionSample[] {
  return Array.from({ length: MOTION_SAMPLE_RATE_HZ }, (_sample, index) => {
    const timeS = startS + index / MOTION_SAMPLE_RATE_HZ;
    const phase = (2 * Math.PI * timeS) / STROKE_PERIOD_S;
    const amplitudeMps2 = PEAK_ACCELERATIONS_MPS2[activity] / 2;
    return {
      timeS,
      xMps2: amplitudeMps2 * Math.cos(phase) + random.sampleNoise(0.8),
      yMps2: random.sampleNoise(0.8),
      zMps2: GRAVITY_MPS2 + amplitudeMps2 * (1 + Math.sin(phase)) + random.sampleNoise(0.8),
    };
  });
}

/** Returns what a watch's sensors would read during a surf at `spot`, in time order. */
export function generateSurf({ id, spot, waveCount, waterTempC }: SurfOptions): SensorSample[] {
  const random = createSeededRandom(id);
  const error: ShoreOffset = { alongshoreM: 0, seawardM: 0 };
  return generateSurferPath(random, waveCount).flatMap((step, timeS) => {
    error.alongshoreM = GPS_ERROR_CORRELATION * error.alongshoreM + random.sampleNoise(0.7);
    error.seawardM = GPS_ERROR_CORRELATION * error.seawardM + random.sampleNoise(0.7);
    const excessC = INITIAL_SENSOR_EXCESS_C * Math.exp(-timeS / SENSOR_TIME_CONSTANT_S);
    const sample: TrackSample = {
      timeS,
      ...convertToPosition(spot, {
        alongshoreM: step.alongshoreM + error.alongshoreM,
        seawardM: step.seawardM + error.seawardM,
      }),
      speedMps: Math.abs(step.speedMps + random.sampleNoise(0.25)),
      accuracyM: random.sampleUniform(3, 8),
      waterTempC: waterTempC + SENSOR_BIAS_C + excessC + random.sampleNoise(0.2),
      ...(timeS < TIME_TO_FIRST_FIX_S && { lat: null, lon: null, speedMps: null, accuracyM: null }),
    };
    return [sample, ...generateWristMotion(random, step, timeS)];
  });
}

/** Runs a generated surf through the session analyzer. It lasts about 5 minutes per wave. */
export function createGeneratedRecording(options: SurfOptions & { endedAt: number }): Recording {
  const playback = new SensorPlayback(generateSurf(options));
  playback.advanceToEnd();
  return playback.createRecording({
    id: options.id,
    spotId: options.spot.id,
    endedAt: options.endedAt,
  });
}
