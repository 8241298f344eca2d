import { findNearest, HOUR_MS, type ForecastHour, type TimeRange } from '@alun/core';
import type { ModelSpot } from '../../spots/modelSpot';
import type { ForecastOverride } from '../overrides/forecastOverride';
import { transformWavesToSpot } from './swellExposure';
import { findTideStation, predictSeaLevels, type TideStation } from './tideModel';
import { findWaterCell, type WaterCell } from './waterClimatology';
import { estimateWaterTemp, selectAnomalies, type WaterAnomaly } from './waterModel';
import { estimateOffshoreWaves, WAVE_NODES, type WaveNode } from './waveModel';
import { estimateWind, WIND_NODES, type WindNode } from './windModel';

const MAX_NODE_DISTANCE_M = 300_000;

/** The hours of one spot, with the inputs that were selected for it. */
export interface ModelOutput {
  hours: ForecastHour[];
  tideStation: TideStation | null;
  waterCell: WaterCell | null;
  waterAnomalies: WaterAnomaly[];
}

export interface ForecastModel {
  forecastSpot(spot: ModelSpot): Promise<ModelOutput>;
}

export function listTimes({ startTime, endTime }: TimeRange, stepMs: number = HOUR_MS): number[] {
  const length = Math.ceil((endTime - startTime) / stepMs);
  return Array.from({ length }, (_, index) => startTime + index * stepMs);
}

function memoizeByKey<Key, Value>(computeValue: (key: Key) => Value): (key: Key) => Value {
  const cache = new Map<Key, Value>();
  return (key) => {
    const value = cache.get(key) ?? computeValue(key);
    cache.set(key, value);
    return value;
  };
}

/**
 * Creates the model for `range`, whose bounds are whole hours. Each node and gauge is computed
 * once, however many spots share it.
 */
export function createForecastModel(
  range: TimeRange,
  overrides: readonly ForecastOverride[],
  fetchedAt: number,
): ForecastModel {
  const times = listTimes(range);
  const sortedRows = overrides.toSorted((left, right) => left.time - right.time);
  const waveRows = sortedRows.filter((row) => row.kind === 'wave');
  const windRows = sortedRows.filter((row) => row.kind === 'wind');
  const waterReadings = sortedRows.filter((row) => row.kind === 'water');

  const getSeaLevels = memoizeByKey((station: TideStation) => predictSeaLevels(station, range));
  const getWaves = memoizeByKey((node: WaveNode) => {
    const rows = waveRows.filter(({ nodeId }) => nodeId === node.id);
    return times.map((time) => estimateOffshoreWaves(node, time, rows));
  });
  const getWinds = memoizeByKey((node: WindNode) => {
    const rows = windRows.filter(({ nodeId }) => nodeId === node.id);
    return times.map((time) => estimateWind(node, time, rows));
  });

  return {
    async forecastSpot(spot) {
      const { waveNode, windNode } = findNodes(spot);
      const tideStation = findTideStation(spot.tideStationId);
      const waterCell = findWaterCell(spot);
      const waterAnomalies = waterCell === null ? [] : selectAnomalies(spot, waterReadings);
      const offshoreWaves = waveNode && getWaves(waveNode);
      const winds = windNode && getWinds(windNode);
      const seaLevelsM = tideStation && (await getSeaLevels(tideStation));
      const hours = times.map((time, index): ForecastHour => {
        const offshore = offshoreWaves?.[index];
        const waves = offshore && transformWavesToSpot(spot, offshore);
        const wind = winds?.[index];
        const water = waterCell && estimateWaterTemp(waterCell, time, waterAnomalies);
        return {
          spotId: spot.id,
          time,
          fetchedAt,
          waveHeightM: waves?.waveHeightM ?? null,
          waveHeightIntervalM: waves?.waveHeightIntervalM ?? null,
          wavePeriodS: waves?.wavePeriodS ?? null,
          swellDirDeg: waves?.swellDirDeg ?? null,
          waveSource: waves?.waveSource ?? null,
          windSpeedKmh: wind?.windSpeedKmh ?? null,
          windSpeedIntervalKmh: wind?.windSpeedIntervalKmh ?? null,
          windDirDeg: wind?.windDirDeg ?? null,
          windSource: wind?.windSource ?? null,
          seaLevelM: seaLevelsM?.[index] ?? null,
          waterTempC: water?.waterTempC ?? null,
          waterTempIntervalC: water?.waterTempIntervalC ?? null,
          waterTempSource: water?.waterTempSource ?? null,
        };
      });
      return { hours, tideStation, waterCell, waterAnomalies };
    },
  };
}

export function findNodes(spot: ModelSpot): { waveNode?: WaveNode; windNode?: WindNode } {
  return {
    waveNode: findNearest(spot, WAVE_NODES, MAX_NODE_DISTANCE_M)?.item,
    windNode: findNearest(spot, WIND_NODES, MAX_NODE_DISTANCE_M)?.item,
  };
}
