import { z } from 'zod';
import { DAY_MS, roundTo } from '../common';
import { getHourStart } from '../spots';
import type { ForecastHour } from './forecastHour';
import { MONTH_COUNT } from './monthlySeries';

const monthlyValuesSchema = z.array(z.number()).length(MONTH_COUNT);

/** A spot's typical year. Month indexes are 0 for January; values apply at mid-month. */
export const waterClimatologySchema = z.object({
  meanC: monthlyValuesSchema,
  lowC: monthlyValuesSchema,
  highC: monthlyValuesSchema,
  /** Consecutive and ascending; empty where upwelling does not apply. */
  upwellingMonthIndexes: z.array(z.int().min(0).lt(MONTH_COUNT)).max(MONTH_COUNT),
});
export type WaterClimatology = z.infer<typeof waterClimatologySchema>;

export interface MonthTemperature {
  monthIndex: number;
  meanC: number;
}

export interface WaterTempTrend {
  direction: 'warming' | 'cooling' | 'steady';
  /** A difference: convert it with `convertTemperatureDifference`. */
  changeC: number;
  /** The time of the last hour that the trend covers. */
  endTime: number;
}

const STEADY_BELOW_CHANGE_C = 0.15;

export function findExtremeMonths({
  meanC,
}: WaterClimatology): Record<'warmest' | 'coldest', MonthTemperature> {
  const findMonth = (value: number): MonthTemperature => ({
    monthIndex: meanC.indexOf(value),
    meanC: value,
  });
  return { warmest: findMonth(Math.max(...meanC)), coldest: findMonth(Math.min(...meanC)) };
}

/** Compares the current hour with the last of `hours`. Returns null with under a day remaining. */
export function computeWaterTempTrend(
  hours: readonly ForecastHour[],
  now: number,
): WaterTempTrend | null {
  const first = hours.find(({ time }) => time >= getHourStart(now));
  const last = hours[hours.length - 1];
  if (first === undefined || last === undefined || last.time - first.time < DAY_MS) return null;
  if (first.waterTempC === null || last.waterTempC === null) return null;
  const changeC = roundTo(last.waterTempC - first.waterTempC, 2);
  const direction = changeC > 0 ? 'warming' : 'cooling';
  return {
    direction: Math.abs(changeC) < STEADY_BELOW_CHANGE_C ? 'steady' : direction,
    changeC,
    endTime: last.time,
  };
}
