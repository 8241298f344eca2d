import { DAY_MS, HOUR_MS, roundTo, type TimeRange } from '@alun/core';
import { listTimes } from '@alun/functions/src/forecast/model/forecastModel';
import { findWaterCell, getWaterNormal } from '@alun/functions/src/forecast/model/waterClimatology';
import {
  estimateOffshoreWaves,
  WAVE_NODES,
  type WaveNode,
} from '@alun/functions/src/forecast/model/waveModel';
import { WIND_NODES, type WindNode } from '@alun/functions/src/forecast/model/windModel';
import type {
  ForecastOverride,
  WaterReading,
  WaveOverride,
  WindOverride,
} from '@alun/functions/src/forecast/overrides/forecastOverride';

const ROW_STEP_MS = 3 * HOUR_MS;
/** Aceh, Simeulue and Rote lie outside these longitudes and keep the seasonal estimate. */
const SAMPLE_LONGITUDES = { west: 97, east: 121 };
const SWELL_CYCLE_MS = 4.3 * DAY_MS;
const WIND_CYCLE_MS = 2.7 * DAY_MS;
/** Weather systems move east, so regions are at different phases of a cycle. */
const DELAY_PER_LONGITUDE_DEGREE_MS = 2.5 * HOUR_MS;
const WATER_READING_POSITION = { lat: -8.82, lon: 115.08 };
const WATER_ANOMALY_C = -0.7;

/** Returns a value from -1 to 1. */
function computeOscillation(time: number, lon: number, cycleMs: number): number {
  return Math.sin((2 * Math.PI * (time - lon * DELAY_PER_LONGITUDE_DEGREE_MS)) / cycleMs);
}

function createWaveRow(node: WaveNode, time: number): WaveOverride {
  const { heightM, periodS, directionDeg } = estimateOffshoreWaves(node, time);
  const heightPhase = computeOscillation(time, node.lon, SWELL_CYCLE_MS);
  // The longest periods of a swell arrive before its peak.
  const periodPhase = computeOscillation(time + DAY_MS / 2, node.lon, SWELL_CYCLE_MS);
  return {
    kind: 'wave',
    nodeId: node.id,
    time,
    waveHeightM: roundTo(heightM * (1.15 + 0.5 * heightPhase), 2),
    wavePeriodS: roundTo(periodS + 1.5 + 2.5 * periodPhase, 1),
    swellDirDeg: Math.round(directionDeg + 10 * periodPhase),
    isSample: true,
  };
}

/** A light easterly at dawn that strengthens and veers into an afternoon sea breeze. */
function createWindRow(node: WindNode, time: number): WindOverride {
  const solarDayFraction = time / DAY_MS + node.lon / 360;
  const seaBreeze = ((1 + Math.cos(2 * Math.PI * (solarDayFraction - 15 / 24))) / 2) ** 2;
  const phase = computeOscillation(time, node.lon, WIND_CYCLE_MS);
  return {
    kind: 'wind',
    nodeId: node.id,
    time,
    windSpeedKmh: Math.round(6 - 4 * phase + 15 * seaBreeze),
    windDirDeg: Math.round(95 + seaBreeze * (115 + 85 * phase)),
    isSample: true,
  };
}

function createWaterReadings(now: number): WaterReading[] {
  const time = Math.floor(now / ROW_STEP_MS) * ROW_STEP_MS;
  const cell = findWaterCell(WATER_READING_POSITION);
  if (cell === null) return [];
  const waterTempC = roundTo(getWaterNormal(cell, time).meanC + WATER_ANOMALY_C, 1);
  return [{ kind: 'water', ...WATER_READING_POSITION, time, waterTempC, isSample: true }];
}

/** Ends before day 7, so the free horizon also shows the decay back to the seasonal estimate. */
export function getSampleRange(now: number): TimeRange {
  const utcDayStart = Math.floor(now / DAY_MS) * DAY_MS;
  return { startTime: utcDayStart - DAY_MS, endTime: utcDayStart + 5 * DAY_MS + 16 * HOUR_MS };
}

/** Each row depends only on its node and time, so a restart reproduces the same values. */
export function createSampleOverrides(now: number): ForecastOverride[] {
  const times = listTimes(getSampleRange(now), ROW_STEP_MS);
  const isSampled = ({ lon }: { lon: number }): boolean =>
    lon > SAMPLE_LONGITUDES.west && lon < SAMPLE_LONGITUDES.east;
  return [
    ...WAVE_NODES.filter(isSampled).flatMap((node) =>
      times.map((time) => createWaveRow(node, time)),
    ),
    ...WIND_NODES.filter(isSampled).flatMap((node) =>
      times.map((time) => createWindRow(node, time)),
    ),
    ...createWaterReadings(now),
  ];
}
