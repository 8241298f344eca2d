import { z } from 'zod';
import { DAY_MS, HOUR_MS } from '../common';

export const spotTimeZoneSchema = z.enum(['Asia/Jakarta', 'Asia/Makassar', 'Asia/Jayapura']);
export type SpotTimeZone = z.infer<typeof spotTimeZoneSchema>;

/** Indonesia has no daylight saving time, so spot-local time is arithmetic and needs no `Intl`. */
export const SPOT_TIME_ZONES: Record<SpotTimeZone, { abbreviation: string; utcOffsetMs: number }> =
  {
    'Asia/Jakarta': { abbreviation: 'WIB', utcOffsetMs: 7 * HOUR_MS },
    'Asia/Makassar': { abbreviation: 'WITA', utcOffsetMs: 8 * HOUR_MS },
    'Asia/Jayapura': { abbreviation: 'WIT', utcOffsetMs: 9 * HOUR_MS },
  };

/** The half-open interval [startTime, endTime). */
export interface TimeRange {
  startTime: number;
  endTime: number;
}

export function isWithinRange(time: number, { startTime, endTime }: TimeRange): boolean {
  return time >= startTime && time < endTime;
}

export function getHourStart(time: number): number {
  return Math.floor(time / HOUR_MS) * HOUR_MS;
}

export function getLocalDayStart(time: number, timeZone: SpotTimeZone): number {
  const { utcOffsetMs } = SPOT_TIME_ZONES[timeZone];
  return Math.floor((time + utcOffsetMs) / DAY_MS) * DAY_MS - utcOffsetMs;
}

/** Returns `dayCount` whole local days, of which day 1 is today at the spot. */
export function getHorizonRange(now: number, timeZone: SpotTimeZone, dayCount: number): TimeRange {
  const startTime = getLocalDayStart(now, timeZone);
  return { startTime, endTime: startTime + dayCount * DAY_MS };
}
