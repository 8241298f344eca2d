import { DAY_MS, HOUR_MS, sumValues } from '../common';
import { getLocalDayStart, isWithinRange, type Spot, type TimeRange } from '../spots';
import { findBestHours, getSunTimes, type BestHours, type SunTimes } from './daylight';
import { findForecastHour, type ForecastHour } from './forecastHour';
import { rateConditions, type SurfRating } from './rating';
import type { SpotForecast } from './spotForecast';
import { findTideExtrema, type TideExtremum, type TideSample } from './tide';

/** The local hours that represent the morning, midday and afternoon. */
const DAY_PART_HOURS = [7, 12, 16];

export interface ForecastDay extends TimeRange {
  /** 1 is today at the spot. */
  dayNumber: number;
  hours: ForecastHour[];
  /** From 00:00 to 24:00 inclusive. */
  tideSamples: TideSample[];
  tideExtrema: TideExtremum[];
  sunTimes: SunTimes | null;
  bestHours: BestHours | null;
  /** Morning, midday and afternoon. */
  dayPartRatings: (SurfRating | null)[];
  /** The extremes of the hourly heights, not a prediction interval. */
  waveHeightRangeM: { min: number; max: number } | null;
  meanWaterTempC: number | null;
}

/** Splits the first `dayCount` local days from today. A day without hours is omitted. */
export function getForecastDays(
  forecast: SpotForecast,
  spot: Spot,
  now: number,
  dayCount: number,
): ForecastDay[] {
  const tideExtrema = findTideExtrema(forecast.tideSamples);
  return Array.from({ length: dayCount }, (_, dayIndex): ForecastDay => {
    const startTime = getLocalDayStart(now, spot.timeZone) + dayIndex * DAY_MS;
    const range = { startTime, endTime: startTime + DAY_MS };
    const hours = forecast.hours.filter(({ time }) => isWithinRange(time, range));
    const heightsM = hours.flatMap(({ waveHeightM }) => waveHeightM ?? []);
    const tempsC = hours.flatMap(({ waterTempC }) => waterTempC ?? []);
    const sunTimes = getSunTimes(spot, startTime);
    return {
      ...range,
      dayNumber: dayIndex + 1,
      hours,
      tideSamples: forecast.tideSamples.filter(
        ({ time }) => time >= startTime && time <= range.endTime,
      ),
      tideExtrema: tideExtrema.filter(({ time }) => isWithinRange(time, range)),
      sunTimes,
      bestHours: sunTimes && findBestHours(hours, spot.facingDeg, sunTimes),
      dayPartRatings: DAY_PART_HOURS.map((localHour) => {
        const hour = findForecastHour(hours, startTime + localHour * HOUR_MS);
        return hour && rateConditions(hour, spot.facingDeg);
      }),
      waveHeightRangeM:
        heightsM.length === 0 ? null : { min: Math.min(...heightsM), max: Math.max(...heightsM) },
      meanWaterTempC: tempsC.length === 0 ? null : sumValues(tempsC) / tempsC.length,
    };
  }).filter(({ hours }) => hours.length > 0);
}
