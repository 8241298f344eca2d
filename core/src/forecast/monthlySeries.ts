import { interpolateLinear } from '../common';

export const MONTH_COUNT = 12;

/**
 * Returns the position of `time` in the UTC year, in months: 0 at New Year, 0.5 in mid-January and
 * 11.5 in mid-December.
 */
export function getMonthPosition(time: number): number {
  const date = new Date(time);
  const [year, month] = [date.getUTCFullYear(), date.getUTCMonth()];
  const monthStart = Date.UTC(year, month);
  return month + (time - monthStart) / (Date.UTC(year, month + 1) - monthStart);
}

/** Interpolates 12 values that apply at mid-month, January first, across New Year too. */
export function interpolateMonthly(
  values: readonly number[],
  monthPosition: number,
  interpolateValue: typeof interpolateLinear = interpolateLinear,
): number {
  const index = Math.floor(monthPosition - 0.5);
  const start = values[(index + MONTH_COUNT) % MONTH_COUNT];
  const end = values[(index + 1) % MONTH_COUNT];
  if (start === undefined || end === undefined) {
    throw new RangeError(`no value at monthPosition ${monthPosition} of ${values.length} values`);
  }
  return interpolateValue(start, end, monthPosition - 0.5 - index);
}
