import { roundTo } from '../common';

/** Warmest water first. Each row applies from `minTempC` up to the previous row's. */
export const WETSUIT_TABLE = [
  { wetsuit: 'rashGuard', minTempC: 26 },
  { wetsuit: 'neopreneTop', minTempC: 24 },
  { wetsuit: 'springSuit', minTempC: 21 },
  { wetsuit: 'fullSuit', minTempC: -Infinity },
] as const;
export type Wetsuit = (typeof WETSUIT_TABLE)[number]['wetsuit'];

/** Strongest wind first: the amount subtracted from the water temperature. */
export const WIND_CHILL_TABLE = [
  { minSpeedKmh: 30, chillC: 2 },
  { minSpeedKmh: 20, chillC: 1 },
] as const;

export interface WetsuitRecommendation {
  wetsuit: Wetsuit;
  /** True when the wind selected a warmer row than the water alone would. */
  isWindAdjusted: boolean;
}

/** Compares at the displayed precision, so 25.96 °C, shown as 26.0, selects the row from 26. */
function findWetsuit(tempC: number): Wetsuit {
  return WETSUIT_TABLE.find(({ minTempC }) => roundTo(tempC, 1) >= minTempC)?.wetsuit ?? 'fullSuit';
}

export function recommendWetsuit(
  waterTempC: number,
  windSpeedKmh: number | null,
): WetsuitRecommendation {
  const windChill = WIND_CHILL_TABLE.find(({ minSpeedKmh }) => (windSpeedKmh ?? 0) >= minSpeedKmh);
  const wetsuit = findWetsuit(waterTempC - (windChill?.chillC ?? 0));
  return { wetsuit, isWindAdjusted: wetsuit !== findWetsuit(waterTempC) };
}
