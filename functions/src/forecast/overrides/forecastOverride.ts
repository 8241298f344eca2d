import { DAY_MS, HOUR_MS, MINUTE_MS, positionSchema, timestampSchema } from '@alun/core';
import { z } from 'zod';
import { findWaterCell, getWaterNormal, MAX_CELL_DISTANCE_M } from '../model/waterClimatology';
import { WAVE_NODES } from '../model/waveModel';
import { WIND_NODES } from '../model/windModel';

const MAX_SERIES_LEAD_DAY_COUNT = 45;
const MAX_CLOCK_SKEW_MS = 10 * MINUTE_MS;
/** A reading is plausible within the larger of these two departures from the climatology. */
const MAX_ANOMALY_C = 4;
const MAX_ANOMALY_STD_COUNT = 4;

/** Providers write north as 0 or 360. */
const directionSchema = z.number().min(0).max(360);
const wholeHourSchema = timestampSchema.refine((time) => time % HOUR_MS === 0, 'not a whole hour');
const isSampleSchema = z.boolean().default(false);

const waveOverrideSchema = z.object({
  kind: z.literal('wave'),
  nodeId: z.enum(WAVE_NODES.map(({ id }) => id)),
  time: wholeHourSchema,
  waveHeightM: z.number().min(0).max(15),
  wavePeriodS: z.number().min(2).max(25),
  swellDirDeg: directionSchema,
  isSample: isSampleSchema,
});
export type WaveOverride = z.infer<typeof waveOverrideSchema>;

const windOverrideSchema = z.object({
  kind: z.literal('wind'),
  nodeId: z.enum(WIND_NODES.map(({ id }) => id)),
  time: wholeHourSchema,
  windSpeedKmh: z.number().min(0).max(200),
  windDirDeg: directionSchema,
  isSample: isSampleSchema,
});
export type WindOverride = z.infer<typeof windOverrideSchema>;

const waterReadingSchema = z.object({
  kind: z.literal('water'),
  ...positionSchema.shape,
  time: timestampSchema,
  waterTempC: z.number().min(18).max(34),
  isSample: isSampleSchema,
});
export type WaterReading = z.infer<typeof waterReadingSchema>;

/** An operator's row: offshore waves or wind at a node, or a water temperature reading. */
export type ForecastOverride = WaveOverride | WindOverride | WaterReading;

/** Two rows with the same key describe the same quantity at the same location and time. */
export function getOverrideKey(row: ForecastOverride): string {
  const location = row.kind === 'water' ? `${row.lat},${row.lon}` : row.nodeId;
  return `${row.kind} ${location} ${row.time}`;
}

function findPlausibilityIssue(
  row: ForecastOverride,
  now: number,
): { field: string; message: string } | null {
  if (row.kind !== 'water') {
    return row.time > now + MAX_SERIES_LEAD_DAY_COUNT * DAY_MS
      ? { field: 'time', message: `more than ${MAX_SERIES_LEAD_DAY_COUNT} days in the future` }
      : null;
  }
  if (row.time > now + MAX_CLOCK_SKEW_MS) {
    return { field: 'time', message: 'a reading cannot be in the future' };
  }
  const cell = findWaterCell(row);
  if (cell === null) {
    return {
      field: 'lat',
      message: `no water temperature cell within ${MAX_CELL_DISTANCE_M / 1000} km of lat ${row.lat}, lon ${row.lon}`,
    };
  }
  const { meanC, stdC } = getWaterNormal(cell, row.time);
  const toleranceC = Math.max(MAX_ANOMALY_C, MAX_ANOMALY_STD_COUNT * stdC);
  if (Math.abs(row.waterTempC - meanC) <= toleranceC) return null;
  return {
    field: 'waterTempC',
    message: `implausible: more than ${toleranceC.toFixed(1)} °C from the seasonal ${meanC.toFixed(1)} °C`,
  };
}

/** The import and the refresh both validate with this, since rows can be edited in the database. */
export function createOverrideSchema(now: number): z.ZodType<ForecastOverride> {
  return z
    .discriminatedUnion('kind', [waveOverrideSchema, windOverrideSchema, waterReadingSchema], {
      error: 'expected wave, wind or water',
    })
    .superRefine((row, context) => {
      const issue = context.issues.length === 0 ? findPlausibilityIssue(row, now) : null;
      if (issue) context.addIssue({ code: 'custom', path: [issue.field], message: issue.message });
    });
}
