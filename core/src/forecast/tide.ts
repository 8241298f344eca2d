import { interpolateLinear } from '../common';

export interface TideSample {
  time: number;
  seaLevelM: number;
}

export interface TideExtremum extends TideSample {
  type: 'high' | 'low';
}

export type TideTrend = 'rising' | 'falling' | 'slack';

/** Returns the consecutive samples around `time`. A sample's own time starts its segment. */
function findSegment(
  samples: readonly TideSample[],
  time: number,
): [TideSample, TideSample] | null {
  const lastIndex = samples.length - 1;
  const endIndex =
    time === samples[lastIndex]?.time ? lastIndex : samples.findIndex((end) => end.time > time);
  const [start, end] = [samples[endIndex - 1], samples[endIndex]];
  return start === undefined || end === undefined ? null : [start, end];
}

/** Interpolates linearly between `samples`, which ascend in time. Returns null outside them. */
export function interpolateSeaLevel(samples: readonly TideSample[], time: number): number | null {
  const segment = findSegment(samples, time);
  if (segment === null) return null;
  const [start, end] = segment;
  const fraction = (time - start.time) / (end.time - start.time);
  return interpolateLinear(start.seaLevelM, end.seaLevelM, fraction);
}

/** Returns null outside `samples`. */
export function getTideTrend(samples: readonly TideSample[], time: number): TideTrend | null {
  const segment = findSegment(samples, time);
  if (segment === null) return null;
  const [start, end] = segment;
  if (start.seaLevelM === end.seaLevelM) return 'slack';
  return end.seaLevelM > start.seaLevelM ? 'rising' : 'falling';
}

/**
 * Returns the local extrema. A run of equal levels yields one, at its midpoint. The first and last
 * samples are never extrema, so pass the whole series and filter the result by day.
 */
export function findTideExtrema(samples: readonly TideSample[]): TideExtremum[] {
  const extrema: TideExtremum[] = [];
  let direction = 0;
  let runStartTime = 0;
  samples.forEach((sample, index) => {
    const previous = samples[index - 1];
    if (previous === undefined || sample.seaLevelM === previous.seaLevelM) return;
    const nextDirection = Math.sign(sample.seaLevelM - previous.seaLevelM);
    if (direction === -nextDirection) {
      extrema.push({
        type: direction > 0 ? 'high' : 'low',
        time: (runStartTime + previous.time) / 2,
        seaLevelM: previous.seaLevelM,
      });
    }
    direction = nextDirection;
    runStartTime = sample.time;
  });
  return extrema;
}
