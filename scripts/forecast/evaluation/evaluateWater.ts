import { DAY_MS, type Position } from '@alun/core';
import { listTimes } from '@alun/functions/src/forecast/model/forecastModel';
import { findWaterCell, type WaterCell } from '@alun/functions/src/forecast/model/waterClimatology';
import {
  estimateWaterTemp,
  selectAnomalies,
  type WaterFields,
} from '@alun/functions/src/forecast/model/waterModel';
import { z } from 'zod';
import {
  computeMean,
  formatMae,
  formatPercentage,
  isInsideInterval,
  numberCellSchema,
  readSeries,
  timeCellSchema,
  type Score,
} from './series';

const CONSTANT_BASELINE_C = 28;
const CONSTANT_BASELINE_NAME = `constant ${CONSTANT_BASELINE_C}`;
const READING_AGES_DAYS = [1, 7, 16];

const observationSchema = z.object({
  lat: numberCellSchema,
  lon: numberCellSchema,
  waterTempC: numberCellSchema,
});
const monthlyRowSchema = observationSchema.extend({
  year: numberCellSchema,
  month: numberCellSchema,
});
const dailyRowSchema = observationSchema.extend({ date: timeCellSchema });

interface WaterSample extends Omit<WaterFields, 'waterTempSource'> {
  observedC: number;
  baselineC: number;
}

function getCell(position: Position): WaterCell {
  const cell = findWaterCell(position);
  if (cell === null) throw new Error(`no cell near lat ${position.lat}, lon ${position.lon}`);
  return cell;
}

function scoreSamples(label: string, baselineName: string, samples: WaterSample[]): Score[] {
  const baselineMae = formatMae(samples.map(({ baselineC, observedC }) => baselineC - observedC));
  return [
    {
      measure: `${label}: MAE (°C)`,
      sampleCount: samples.length,
      model: formatMae(samples.map(({ waterTempC, observedC }) => waterTempC - observedC)),
      baseline: `${baselineMae} (${baselineName})`,
    },
    {
      measure: `${label}: inside the interval`,
      sampleCount: samples.length,
      model: formatPercentage(
        samples.map((sample) => isInsideInterval(sample.observedC, sample.waterTempIntervalC)),
      ),
    },
  ];
}

/** Compares each monthly mean with the mean of the model's daily values. */
export async function evaluateMonthlyWater(filePath: string): Promise<Score[]> {
  const samples = (await readSeries(filePath, monthlyRowSchema)).map((row): WaterSample => {
    const cell = getCell(row);
    const range = {
      startTime: Date.UTC(row.year, row.month - 1),
      endTime: Date.UTC(row.year, row.month),
    };
    const days = listTimes(range, DAY_MS).map((time) => estimateWaterTemp(cell, time + DAY_MS / 2));
    return {
      observedC: row.waterTempC,
      baselineC: CONSTANT_BASELINE_C,
      waterTempC: computeMean(days.map(({ waterTempC }) => waterTempC)),
      waterTempIntervalC: {
        low: computeMean(days.map(({ waterTempIntervalC }) => waterTempIntervalC.low)),
        high: computeMean(days.map(({ waterTempIntervalC }) => waterTempIntervalC.high)),
      },
    };
  });
  return scoreSamples('No reading', CONSTANT_BASELINE_NAME, samples);
}

/** Predicts each day without a reading, and from the same series' value some days earlier. */
export async function evaluateDailyWater(filePath: string): Promise<Score[]> {
  const rows = await readSeries(filePath, dailyRowSchema);
  const getKey = ({ lat, lon }: Position, time: number): string => `${lat},${lon},${time}`;
  const rowsByKey = new Map(rows.map((row) => [getKey(row, row.date), row]));
  const uncorrectedSamples = rows.map((row) => ({
    ...estimateWaterTemp(getCell(row), row.date),
    observedC: row.waterTempC,
    baselineC: CONSTANT_BASELINE_C,
  }));
  const correctedScores = READING_AGES_DAYS.flatMap((ageDays) => {
    const samples = rows.flatMap((row) => {
      const reading = rowsByKey.get(getKey(row, row.date - ageDays * DAY_MS));
      if (reading === undefined) return [];
      const anomalies = selectAnomalies(row, [
        { ...reading, kind: 'water', time: reading.date, isSample: false },
      ]);
      return {
        ...estimateWaterTemp(getCell(row), row.date, anomalies),
        observedC: row.waterTempC,
        baselineC: reading.waterTempC,
      };
    });
    return scoreSamples(`${ageDays}-day-old reading`, 'the reading itself', samples);
  });
  return [
    ...scoreSamples('No reading', CONSTANT_BASELINE_NAME, uncorrectedSamples),
    ...correctedScores,
  ];
}
