import { z } from 'zod';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../common';

export const spotTimeZoneSchema = z.enum(['Asia/Jakarta', 'Asia/Makassar', 'Asia/Jayapura']);
export type SpotTimeZone = z.infer<typeof spotTimeZoneSchema>;

/** Indonesia has no daylight saving time, so spot-local time is arithmetic and needs no `Intl`. */
export const SPOT_TIME_ZONES: Record<SpotTimeZone, { abbreviation: string; utcOffsetMs: number }> =
  {
    'Asia/Jakarta': { abbreviation: 'WIB', utcOffsetMs: 7 * HOUR_MS },
    'Asia/Makassar': { abbreviation: 'WITA', utcOffsetMs: 8 * HOUR_MS },
    'Asia/Jayapura': { abbreviation: 'WIT', utcOffsetMs: 9 * HOUR_MS },
  };

const UTC_OFFSET_PATTERN = /^UTC(?:([+-])(\d\d):(\d\d))?$/;

/**
 * A spot's time zone, or a fixed offset such as "UTC" or "UTC-03:30". Other IANA names are excluded
 * because Hermes cannot resolve them reliably.
 */
export const timeZoneSchema = z.union([spotTimeZoneSchema, z.string().regex(UTC_OFFSET_PATTERN)]);

export function formatUtcOffset(offsetMs: number): string {
  const hoursAndMinutes = new Date(Math.abs(offsetMs)).toISOString().slice(11, 16);
  return `UTC${offsetMs < 0 ? '-' : '+'}${hoursAndMinutes}`;
}

function getUtcOffsetMs(timeZone: string): number {
  if (timeZone in SPOT_TIME_ZONES) return SPOT_TIME_ZONES[timeZone as SpotTimeZone].utcOffsetMs;
  const match = UTC_OFFSET_PATTERN.exec(timeZone);
  if (match === null) throw new RangeError(`timeZone "${timeZone}" does not match timeZoneSchema`);
  const [, sign, hours = 0, minutes = 0] = match;
  return (sign === '-' ? -1 : 1) * (Number(hours) * HOUR_MS + Number(minutes) * MINUTE_MS);
}

/** Returns a Date whose UTC fields are the wall-clock fields of `time` in `timeZone`. */
export function getWallClockDate(time: number, timeZone: string): Date {
  return new Date(time + getUtcOffsetMs(timeZone));
}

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
