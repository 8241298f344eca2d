import { getWallClockDate, type Language } from '@alun/core';
import type { Day, Localize, Month } from 'date-fns';
import { enGB } from 'date-fns/locale/en-GB';
import { id } from 'date-fns/locale/id';

const LOCALES = { en: enGB, id };

const DATE_PATTERNS = {
  time: 'HH:mm',
  weekday: 'EEE',
  dayOfMonth: 'd',
  dayMonth: 'd MMM',
  dayMonthTime: 'd MMM, HH:mm',
  weekdayDate: 'EEE d MMM',
  date: 'd MMM yyyy',
  fullDate: 'EEE d MMM yyyy',
  dateTime: 'd MMM yyyy, HH:mm',
  monthInitial: 'MMMMM',
  monthShort: 'MMM',
  month: 'MMMM',
  monthYear: 'MMMM yyyy',
} as const;
export type DatePattern = keyof typeof DATE_PATTERNS;

/** date-fns `format` reads local fields, and its time zone support needs Intl features that Hermes lacks. */
const TOKEN_FORMATTERS: Record<string, (date: Date, names: Localize) => string> = {
  HH: (date) => String(date.getUTCHours()).padStart(2, '0'),
  mm: (date) => String(date.getUTCMinutes()).padStart(2, '0'),
  d: (date) => String(date.getUTCDate()),
  EEE: (date, names) => names.day(date.getUTCDay() as Day, { width: 'abbreviated' }),
  MMM: (date, names) => names.month(date.getUTCMonth() as Month, { width: 'abbreviated' }),
  MMMM: (date, names) => names.month(date.getUTCMonth() as Month, { width: 'wide' }),
  MMMMM: (date, names) => names.month(date.getUTCMonth() as Month, { width: 'narrow' }),
  yyyy: (date) => String(date.getUTCFullYear()),
};

export function formatDate(
  time: number,
  timeZone: string,
  pattern: DatePattern,
  language: Language,
): string {
  const date = getWallClockDate(time, timeZone);
  return DATE_PATTERNS[pattern].replace(
    /\w+/g,
    (token) => TOKEN_FORMATTERS[token]?.(date, LOCALES[language].localize) ?? token,
  );
}
