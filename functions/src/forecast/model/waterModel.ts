import {
  clampValue,
  computeDistanceM,
  DAY_MS,
  getHourStart,
  roundTo,
  type DataSource,
  type Position,
  type PredictionInterval,
} from '@alun/core';
import type { WaterReading } from '../overrides/forecastOverride';
import {
  computeWaterInterval,
  findWaterCell,
  getWaterNormal,
  type WaterCell,
} from './waterClimatology';

const DECAY_TIME_CONSTANT_MS = 60 * DAY_MS;
export const MAX_READING_AGE_MS = 3 * DECAY_TIME_CONSTANT_MS;
/** A reading has full weight up to the first distance, falling linearly to none at the second. */
const LOCAL_READING_DISTANCE_M = 15_000;
export const MAX_READING_DISTANCE_M = 45_000;
const MAX_MEASURED_AGE_MS = DAY_MS;

/** A reading's departure from the climatology, as it applies at one position. */
export interface WaterAnomaly {
  time: number;
  anomalyC: number;
  distanceWeight: number;
  dataSource: DataSource;
}

export interface WaterFields {
  waterTempC: number;
  waterTempIntervalC: PredictionInterval;
  waterTempSource: DataSource;
}

function computeWeight(anomaly: WaterAnomaly, time: number): number {
  const ageMs = Math.max(0, time - anomaly.time);
  return anomaly.distanceWeight * Math.exp(-ageMs / DECAY_TIME_CONSTANT_MS);
}

/**
 * Returns, in time order, the readings that outweigh every earlier one at `position`. All weights
 * decay at the same rate, so each keeps the highest weight until the next in the list.
 */
export function selectAnomalies(
  position: Position,
  sortedReadings: readonly WaterReading[],
): WaterAnomaly[] {
  const anomalies: WaterAnomaly[] = [];
  for (const reading of sortedReadings) {
    const distanceWeight = clampValue(
      (MAX_READING_DISTANCE_M - computeDistanceM(position, reading)) /
        (MAX_READING_DISTANCE_M - LOCAL_READING_DISTANCE_M),
      0,
      1,
    );
    const previous = anomalies.at(-1);
    if (distanceWeight === 0) continue;
    if (previous !== undefined && distanceWeight < computeWeight(previous, reading.time)) continue;
    const cell = findWaterCell(reading);
    if (cell === null) continue;
    anomalies.push({
      time: reading.time,
      anomalyC: reading.waterTempC - getWaterNormal(cell, reading.time).meanC,
      distanceWeight,
      dataSource: reading.isSample ? 'sample' : 'measured',
    });
  }
  return anomalies;
}

/** A reading applies from the start of the hour in which it was taken. */
export function findAnomaly(anomalies: readonly WaterAnomaly[], time: number): WaterAnomaly | null {
  const anomaly = anomalies.findLast((candidate) => getHourStart(candidate.time) <= time);
  return anomaly !== undefined && time - anomaly.time <= MAX_READING_AGE_MS ? anomaly : null;
}

export function estimateWaterTemp(
  cell: WaterCell,
  time: number,
  anomalies: readonly WaterAnomaly[] = [],
): WaterFields {
  const { meanC, stdC } = getWaterNormal(cell, time);
  const anomaly = findAnomaly(anomalies, time);
  const weight = anomaly === null ? 0 : computeWeight(anomaly, time);
  const waterTempC = meanC + weight * (anomaly?.anomalyC ?? 0);
  const isMeasured = anomaly?.distanceWeight === 1 && time - anomaly.time < MAX_MEASURED_AGE_MS;
  return {
    waterTempC: roundTo(waterTempC, 2),
    waterTempIntervalC: computeWaterInterval({ meanC: waterTempC, stdC }, weight),
    waterTempSource: isMeasured ? anomaly.dataSource : 'climatology',
  };
}
