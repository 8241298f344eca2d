import { computeDistanceM, KMH_PER_MPS, type Position, type TrackSample } from '@alun/core';
import {
  MIN_RIDE_DISTANCE_M,
  MIN_RIDE_DURATION_S,
  RIDE_END_SPEED_KMH,
  RIDE_START_SPEED_KMH,
} from '@alun/core/src/detection/parameters';
import type { Interval } from './waveMetrics';

/** Applies the ride rule to unfiltered samples and excludes nothing: the evaluation's baseline. */
export function detectBaselineRides(samples: readonly TrackSample[]): Interval[] {
  const fixes = samples.filter(
    (sample): sample is TrackSample & Position => sample.lat !== null && sample.lon !== null,
  );
  const runs: (Interval & { distanceM: number })[] = [];
  let openRun: (typeof runs)[number] | null = null;
  for (const [index, fix] of fixes.entries()) {
    const previous = fixes[index - 1];
    if (previous === undefined || fix.timeS <= previous.timeS) continue;
    const distanceM = computeDistanceM(previous, fix);
    const speedKmh = (fix.speedMps ?? distanceM / (fix.timeS - previous.timeS)) * KMH_PER_MPS;
    if (
      speedKmh <
      (openRun !== null && hasStarted(openRun) ? RIDE_END_SPEED_KMH : RIDE_START_SPEED_KMH)
    ) {
      openRun = null;
    } else if (openRun === null) {
      openRun = { startS: fix.timeS, endS: fix.timeS, distanceM: 0 };
      runs.push(openRun);
    } else {
      openRun.endS = fix.timeS;
      openRun.distanceM += distanceM;
    }
  }
  return runs.filter((run) => hasStarted(run) && run.distanceM >= MIN_RIDE_DISTANCE_M);
}

function hasStarted({ startS, endS }: Interval): boolean {
  return endS - startS >= MIN_RIDE_DURATION_S;
}
