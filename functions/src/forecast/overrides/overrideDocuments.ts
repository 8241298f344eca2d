import { METRES_PER_DEGREE, RADIANS_PER_DEGREE, type Position, type TimeRange } from '@alun/core';
import { z } from 'zod';
import type { ModelSpot } from '../../spots/modelSpot';
import { findNodes } from '../model/forecastModel';
import { MAX_DECAY_AGE_MS, MAX_ROW_GAP_MS } from '../model/nodeSeries';
import { MAX_READING_AGE_MS, MAX_READING_DISTANCE_M } from '../model/waterModel';
import type { ForecastOverride } from './forecastOverride';

/**
 * One document holds a UTC month of one series: a node's waves or wind, or the water readings in a
 * 1° tile. Its `affectedMonths` field lists the months whose forecast its rows can change.
 */
export const OVERRIDES_COLLECTION = 'forecastOverrides';

/** Rows are validated one by one, so a malformed row does not discard the others. */
export const overrideDocumentSchema = z.object({ rows: z.array(z.unknown()) });

/** Returns the UTC month as YYYY-MM. */
export function formatMonth(time: number): string {
  return new Date(time).toISOString().slice(0, 'YYYY-MM'.length);
}

function getMonthRange(time: number): TimeRange {
  const date = new Date(time);
  const [year, month] = [date.getUTCFullYear(), date.getUTCMonth()];
  return { startTime: Date.UTC(year, month), endTime: Date.UTC(year, month + 1) };
}

export function listMonths({ startTime, endTime }: TimeRange): string[] {
  const months: string[] = [];
  for (let time = startTime; time < endTime; time = getMonthRange(time).endTime) {
    months.push(formatMonth(time));
  }
  return months;
}

export function listAffectedMonths({ kind, time }: ForecastOverride): string[] {
  const { startTime, endTime } = getMonthRange(time);
  return listMonths(
    kind === 'water'
      ? { startTime, endTime: endTime + MAX_READING_AGE_MS }
      : { startTime: startTime - MAX_ROW_GAP_MS, endTime: endTime + MAX_DECAY_AGE_MS },
  );
}

function getNodeSeriesId(kind: 'wave' | 'wind', nodeId: string): string {
  return `${kind}_${nodeId}`;
}

function getWaterSeriesId({ lat, lon }: Position): string {
  return `water_${Math.floor(lat)}_${Math.floor(lon)}`;
}

export function getSeriesId(row: ForecastOverride): string {
  return row.kind === 'water' ? getWaterSeriesId(row) : getNodeSeriesId(row.kind, row.nodeId);
}

/** Returns the series that can affect `spot`: its two nodes and up to four water tiles. */
export function listSeriesIds(spot: ModelSpot): string[] {
  const { waveNode, windNode } = findNodes(spot);
  const latRadius = MAX_READING_DISTANCE_M / METRES_PER_DEGREE;
  const lonRadius = latRadius / Math.cos(spot.lat * RADIANS_PER_DEGREE);
  const tileIds = [spot.lat - latRadius, spot.lat + latRadius].flatMap((lat) =>
    [spot.lon - lonRadius, spot.lon + lonRadius].map((lon) => getWaterSeriesId({ lat, lon })),
  );
  return [
    ...(waveNode ? [getNodeSeriesId('wave', waveNode.id)] : []),
    ...(windNode ? [getNodeSeriesId('wind', windNode.id)] : []),
    ...new Set(tileIds),
  ];
}
