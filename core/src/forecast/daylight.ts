import { getTimes } from 'suncalc';
import { HOUR_MS, MINUTE_MS } from '../common';
import { isWithinRange, SPOT_TIME_ZONES, type Spot, type TimeRange } from '../spots';
import type { ForecastHour } from './forecastHour';
import { rateConditions, SURF_RATINGS, type SurfRating } from './rating';

export interface SunTimes {
  sunrise: number;
  sunset: number;
}

export interface BestHours extends TimeRange {
  rating: SurfRating;
}

/** Returns the times for the local day that contains `time`, or null on a polar day or night. */
export function getSunTimes(
  { lat, lon, timeZone }: Pick<Spot, 'lat' | 'lon' | 'timeZone'>,
  time: number,
): SunTimes | null {
  const utcOffsetMinutes = SPOT_TIME_ZONES[timeZone].utcOffsetMs / MINUTE_MS;
  const { sunrise, sunset } = getTimes(new Date(time), lat, lon, 0, utcOffsetMinutes);
  if (sunrise === null || sunset === null) return null;
  return { sunrise: sunrise.getTime(), sunset: sunset.getTime() };
}

/** An hour is in daylight when its midpoint is. */
export function isDaylightHour(hourStart: number, { sunrise, sunset }: SunTimes): boolean {
  return isWithinRange(hourStart + HOUR_MS / 2, { startTime: sunrise, endTime: sunset });
}

/**
 * Returns the longest run of daylight hours with the day's highest rating, the earliest on a tie.
 * Returns null when every daylight hour is flat or unrated.
 */
export function findBestHours(
  hours: readonly ForecastHour[],
  facingDeg: number,
  sunTimes: SunTimes,
): BestHours | null {
  const runs: BestHours[] = [];
  for (const hour of hours) {
    const rating = rateConditions(hour, facingDeg);
    if (rating === null || rating === 'flat' || !isDaylightHour(hour.time, sunTimes)) continue;
    const run = runs[runs.length - 1];
    if (run?.rating === rating && run.endTime === hour.time) run.endTime += HOUR_MS;
    else runs.push({ rating, startTime: hour.time, endTime: hour.time + HOUR_MS });
  }
  runs.sort(
    (left, right) =>
      SURF_RATINGS.indexOf(right.rating) - SURF_RATINGS.indexOf(left.rating) ||
      right.endTime - right.startTime - (left.endTime - left.startTime) ||
      left.startTime - right.startTime,
  );
  return runs[0] ?? null;
}
