import { SECOND_MS, sumValues } from '../common';
import type { ExclusionReason, PaddleStroke, RidePartition, Session } from '../sessions';

export function getSessionDurationS({
  startedAt,
  endedAt,
}: Pick<Session, 'startedAt' | 'endedAt'>): number {
  return (endedAt - startedAt) / SECOND_MS;
}

export type SurfActivity = 'riding' | 'paddling' | 'waiting' | 'transport';

/**
 * Divides `durationS` between the activities, in seconds. `paddlingS` covers time outside rides
 * only, so rides excluded as paddling are added to it. Waiting is the remainder.
 */
export function computeActivityDurations(
  durationS: number,
  paddlingS: number,
  { waves, excludedRides }: RidePartition,
): Record<SurfActivity, number> {
  const sumDurations = (rides: RidePartition['waves']): number =>
    sumValues(rides.map(({ ride }) => ride.durationS));
  const sumExcluded = (reason: ExclusionReason): number =>
    sumDurations(excludedRides.filter(({ exclusionReason }) => exclusionReason === reason));
  const riding = sumDurations(waves);
  const transport = sumExcluded('transport');
  const remainingS = Math.max(0, durationS - riding - transport);
  const paddling = Math.min(remainingS, paddlingS + sumExcluded('paddling'));
  return { riding, paddling, waiting: remainingS - paddling, transport };
}

/** The distance covered while paddling divided by the stroke count; null when `strokes` is empty. */
export function computeDistancePerStrokeM(strokes: readonly PaddleStroke[]): number | null {
  if (strokes.length === 0) return null;
  return sumValues(strokes.map(({ distanceM }) => distanceM)) / strokes.length;
}

const WAVE_HIGHLIGHTS = ['longest', 'fastest'] as const;
export type WaveHighlight = (typeof WAVE_HIGHLIGHTS)[number];

export type NumberedWave = RidePartition['waves'][number] & {
  /** Counts from 1, over counted waves only. */
  waveNumber: number;
  highlights: WaveHighlight[];
};

function findMaxIndex(values: readonly number[]): number {
  return values.indexOf(Math.max(...values));
}

/** Numbers the waves and marks the longest and the fastest. The earlier wave wins a tie. */
export function numberWaves(waves: RidePartition['waves']): NumberedWave[] {
  const highlightIndexes: Record<WaveHighlight, number> = {
    longest: findMaxIndex(waves.map(({ ride }) => ride.durationS)),
    fastest: findMaxIndex(waves.map(({ ride }) => ride.topSpeedKmh)),
  };
  return waves.map((wave, index) => ({
    ...wave,
    waveNumber: index + 1,
    highlights: WAVE_HIGHLIGHTS.filter((highlight) => highlightIndexes[highlight] === index),
  }));
}
