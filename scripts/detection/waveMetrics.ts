import { computeMedian, sumValues } from '@alun/core';

const MATCH_TOLERANCE_S = 2;

export interface Interval {
  startS: number;
  endS: number;
}

export interface LabelledResult {
  detections: readonly Interval[];
  labels: readonly Interval[];
}

export interface WaveMetrics {
  labelCount: number;
  detectionCount: number;
  precision: number;
  recall: number;
  f1: number;
  /** The mean absolute difference between the counts of a session. */
  countError: number;
  /** The median absolute difference between the durations of a match. */
  durationErrorS: number;
}

export function computeDurationS({ startS, endS }: Interval): number {
  return endS - startS;
}

/** Pairs detections and labels one to one when they overlap within MATCH_TOLERANCE_S. */
function matchIntervals({ detections, labels }: LabelledResult): [Interval, Interval][] {
  const unmatchedLabels = new Set([...labels].sort((left, right) => left.startS - right.startS));
  return detections.flatMap((detection): [Interval, Interval][] => {
    const label = [...unmatchedLabels].find(
      ({ startS, endS }) =>
        Math.max(startS - detection.endS, detection.startS - endS) <= MATCH_TOLERANCE_S,
    );
    if (label === undefined) return [];
    unmatchedLabels.delete(label);
    return [[detection, label]];
  });
}

export function computeWaveMetrics(results: readonly LabelledResult[]): WaveMetrics {
  const matches = results.flatMap(matchIntervals);
  const labelCount = sumValues(results.map(({ labels }) => labels.length));
  const detectionCount = sumValues(results.map(({ detections }) => detections.length));
  const countErrors = results.map(({ detections, labels }) =>
    Math.abs(detections.length - labels.length),
  );
  const durationErrorsS = matches.map(([detection, label]) =>
    Math.abs(computeDurationS(detection) - computeDurationS(label)),
  );
  return {
    labelCount,
    detectionCount,
    precision: matches.length / detectionCount,
    recall: matches.length / labelCount,
    f1: (2 * matches.length) / (detectionCount + labelCount),
    countError: sumValues(countErrors) / results.length,
    durationErrorS: computeMedian(durationErrorsS) ?? NaN,
  };
}
