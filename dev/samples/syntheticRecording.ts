import {
  computeCumulativeDistancesM,
  KMH_PER_MPS,
  METRES_PER_DEGREE,
  packDetails,
  roundTo,
  SECOND_MS,
  type Position,
  type Recording,
  type Ride,
} from '@alun/core';

const ULUWATU: Position = { lat: -8.8135, lon: 115.0845 };
const RIDE_INTERVAL_S = 80;

export interface SyntheticRecordingOptions {
  id: string;
  startedAt: number;
  spotId?: string | null;
  position?: Position;
  waveCount?: number;
  rideDurationS?: number;
  speedKmh?: number;
  /** Null for a recording without motion data. */
  strokeCount?: number | null;
  measuredWaterTempC?: number | null;
}

/** A recording of straight southward rides at constant speed, so its totals are simple arithmetic. */
export function createSyntheticRecording({
  id,
  startedAt,
  spotId = 'uluwatu',
  position = ULUWATU,
  waveCount = 2,
  rideDurationS = 10,
  speedKmh = 18,
  strokeCount = 100,
  measuredWaterTempC = null,
}: SyntheticRecordingOptions): Recording {
  const rides = Array.from({ length: waveCount }, (_ride, rideIndex): Ride => {
    const points = Array.from({ length: rideDurationS + 1 }, (_point, t) => ({
      t,
      lat: roundTo(position.lat - (t * speedKmh) / KMH_PER_MPS / METRES_PER_DEGREE, 7),
      lon: roundTo(position.lon - (rideIndex % 20) * 5e-5, 7),
      speedKmh,
    }));
    const distanceM = computeCumulativeDistancesM(points).at(-1) ?? 0;
    return {
      startS: (rideIndex + 1) * RIDE_INTERVAL_S,
      durationS: rideDurationS,
      distanceM,
      topSpeedKmh: speedKmh,
      exclusionReason: null,
      points,
    };
  });
  const durationS = Math.max(3600, (waveCount + 2) * RIDE_INTERVAL_S);
  const strokes =
    strokeCount === null
      ? null
      : Array.from({ length: strokeCount }, (_stroke, timeS) => ({ timeS, distanceM: 1.5 }));
  return {
    id,
    spotId,
    startedAt,
    endedAt: startedAt + durationS * SECOND_MS,
    measuredWaterTempC,
    position,
    details: packDetails({ rides, strokes, paddlingS: durationS / 4 }),
  };
}
