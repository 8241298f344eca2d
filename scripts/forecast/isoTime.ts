import { parseISO } from 'date-fns/parseISO';

const ISO_TIME_PATTERN =
  /^(\d{4})[-/](\d{2})[-/](\d{2})(?:[T ](\d{1,2})((?::\d{2}){0,2}(?:\.\d+)?) ?(?:Z|UTC|([+-]\d{2}(?::?\d{2})?))?)?$/i;

/** Parses a year-first date with an optional time, as UTC unless it has an offset. */
export function parseIsoTime(text: string): number | null {
  const match = ISO_TIME_PATTERN.exec(text);
  if (match === null) return null;
  const [, year, month, day, hour = '00', remainder = '', offset = 'Z'] = match;
  const time = parseISO(
    `${year}-${month}-${day}T${hour.padStart(2, '0')}${remainder}${offset}`,
  ).getTime();
  return Number.isNaN(time) ? null : time;
}
