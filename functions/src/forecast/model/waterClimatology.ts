import {
  findNearest,
  getMonthPosition,
  interpolateMonthly,
  MONTH_COUNT,
  roundTo,
  sumValues,
  type Position,
  type PredictionInterval,
  type WaterClimatology,
} from '@alun/core';
import waterCells from '../data/waterTemperatureClimatology.json';
import { computeSpreadFactor, P90_Z_SCORE } from './statistics';

export type WaterCell = (typeof waterCells)[number];

export const MAX_CELL_DISTANCE_M = 40_000;
/** The mean of 2015–2020 minus that of the 1991–2020 base period. */
const WARMING_OFFSET_C = 0.29;
/** The variation within a month and within a cell, which deviations of monthly means omit. */
const UNRESOLVED_STD_C = 0.25;
/** Deviations from the 2° ERSST grid are too low for a 0.25° cell. */
const MIN_ERSST_STD_C = 0.4;
/** June to October, the south-east monsoon. */
const UPWELLING_SEASON_MONTH_INDEXES = [5, 6, 7, 8, 9];
const MIN_UPWELLING_COOLING_C = 1;

export interface WaterNormal {
  meanC: number;
  stdC: number;
}

export function findWaterCell(position: Position): WaterCell | null {
  return findNearest(position, waterCells, MAX_CELL_DISTANCE_M)?.item ?? null;
}

function interpolateNormal(cell: WaterCell, monthPosition: number): WaterNormal {
  const stdC = interpolateMonthly(cell.stdC, monthPosition);
  return {
    meanC: interpolateMonthly(cell.meanC, monthPosition) + WARMING_OFFSET_C,
    stdC: cell.stdSource === 'ersst' ? Math.max(stdC, MIN_ERSST_STD_C) : stdC,
  };
}

export function getWaterNormal(cell: WaterCell, time: number): WaterNormal {
  return interpolateNormal(cell, getMonthPosition(time));
}

/** `correlation` is the weight of the reading behind `meanC`, or 0 without one. */
export function computeWaterInterval(
  { meanC, stdC }: WaterNormal,
  correlation: number,
): PredictionInterval {
  const marginC =
    P90_Z_SCORE * Math.hypot(stdC * computeSpreadFactor(correlation), UNRESOLVED_STD_C);
  return { low: roundTo(meanC - marginC, 1), high: roundTo(meanC + marginC, 1) };
}

export function createWaterClimatology(cell: WaterCell): WaterClimatology {
  const normals = cell.meanC.map((_, monthIndex) => interpolateNormal(cell, monthIndex + 0.5));
  const intervals = normals.map((normal) => computeWaterInterval(normal, 0));
  const maxUpwellingTempC = sumValues(cell.meanC) / MONTH_COUNT - MIN_UPWELLING_COOLING_C;
  return {
    meanC: normals.map(({ meanC }) => roundTo(meanC, 2)),
    lowC: intervals.map(({ low }) => low),
    highC: intervals.map(({ high }) => high),
    upwellingMonthIndexes: UPWELLING_SEASON_MONTH_INDEXES.filter(
      (monthIndex) => (cell.meanC[monthIndex] ?? Infinity) <= maxUpwellingTempC,
    ),
  };
}
