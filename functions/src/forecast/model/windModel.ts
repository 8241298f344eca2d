import {
  getMonthPosition,
  HOUR_MS,
  interpolateLinear,
  interpolateMonthly,
  KMH_PER_MPS,
  type DataSource,
  type PredictionInterval,
} from '@alun/core';
import windNodes from '../data/windClimatology.json';
import type { WindOverride } from '../overrides/forecastOverride';
import { createVector, getVectorBearing, type Vector } from './bearings';
import { estimateNodeValues } from './nodeSeries';
import { P90_Z_SCORE } from './statistics';

export const WIND_NODES = windNodes;
export type WindNode = (typeof WIND_NODES)[number];
type WindColumn = Exclude<keyof WindNode['solarHours'][number], 'solarHour'>;

const HOURS_PER_DAY = 24;
const LONGITUDE_DEGREES_PER_HOUR = 15;
/** The variance of speed over the summed component variances, for an isotropic zero-mean wind. */
const MIN_SPEED_VARIANCE_RATIO = 1 - Math.PI / 4;

export interface WindFields {
  windSpeedKmh: number;
  windSpeedIntervalKmh: PredictionInterval | null;
  windDirDeg: number;
  windSource: DataSource;
}

/** In m/s. The vector points to where the wind comes from. */
type WindValues = Vector & Record<'speed', number>;

function wrapHours(hours: number): number {
  return ((hours % HOURS_PER_DAY) + HOURS_PER_DAY) % HOURS_PER_DAY;
}

/** Returns a function that interpolates a column by date and solar hour, through the night too. */
function createInterpolator(
  { id, lon, solarHours }: WindNode,
  time: number,
): (column: WindColumn) => number {
  const solarHour = wrapHours(time / HOUR_MS + lon / LONGITUDE_DEGREES_PER_HOUR);
  // Before the first sample the index is -1, which selects the previous evening's.
  const startIndex = solarHours.findLastIndex((sample) => sample.solarHour <= solarHour);
  const start = solarHours.at(startIndex);
  const end = solarHours[(startIndex + 1) % solarHours.length];
  if (start === undefined || end === undefined) throw new Error(`wind node ${id} has no samples`);
  const fraction =
    wrapHours(solarHour - start.solarHour) / wrapHours(end.solarHour - start.solarHour);
  const monthPosition = getMonthPosition(time);
  return (column) =>
    interpolateLinear(
      interpolateMonthly(start[column], monthPosition),
      interpolateMonthly(end[column], monthPosition),
      fraction,
    );
}

function getClimatology(node: WindNode, time: number): WindValues {
  const getValue = createInterpolator(node, time);
  return {
    east: -getValue('eastwardMps'),
    north: -getValue('northwardMps'),
    speed: getValue('speedMps'),
  };
}

/** Var(speed) = E[speed²] − E[speed]², bounded because some nodes combine two data sets. */
function computeSpeedStdMps(node: WindNode, time: number): number {
  const getValue = createInterpolator(node, time);
  const componentVariance = getValue('eastwardStdMps') ** 2 + getValue('northwardStdMps') ** 2;
  const meanSquare =
    getValue('eastwardMps') ** 2 + getValue('northwardMps') ** 2 + componentVariance;
  return Math.sqrt(
    Math.max(meanSquare - getValue('speedMps') ** 2, MIN_SPEED_VARIANCE_RATIO * componentVariance),
  );
}

function getRowValues({ windSpeedKmh, windDirDeg }: WindOverride): WindValues {
  const speed = windSpeedKmh / KMH_PER_MPS;
  return { speed, ...createVector(windDirDeg, speed) };
}

function convertToWholeKmh(speedMps: number): number {
  return Math.max(0, Math.round(speedMps * KMH_PER_MPS));
}

export function estimateWind(
  node: WindNode,
  time: number,
  sortedRows: readonly WindOverride[] = [],
): WindFields {
  const { values, dataSource, spreadFactor } = estimateNodeValues(
    time,
    sortedRows,
    getRowValues,
    (sampleTime) => getClimatology(node, sampleTime),
  );
  const marginMps =
    spreadFactor === null ? null : P90_Z_SCORE * spreadFactor * computeSpeedStdMps(node, time);
  return {
    windSpeedKmh: convertToWholeKmh(values.speed),
    windSpeedIntervalKmh:
      marginMps === null
        ? null
        : {
            low: convertToWholeKmh(values.speed - marginMps),
            high: convertToWholeKmh(values.speed + marginMps),
          },
    windDirDeg: getVectorBearing(values),
    windSource: dataSource,
  };
}
