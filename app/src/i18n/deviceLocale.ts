import { formatUtcOffset, MINUTE_MS, type Language } from '@alun/core';
import { getLocales } from 'expo-localization';

/** Android before version 15 reports Indonesian by its obsolete ISO 639 code, "in". */
const INDONESIAN_CODES = ['id', 'in'];

export function getDeviceLanguage(): Language {
  return INDONESIAN_CODES.includes(getLocales()[0]?.languageCode ?? '') ? 'id' : 'en';
}

/** The phone's UTC offset at `time`, which daylight saving time may change. */
export function getDeviceTimeZone(time: number = Date.now()): string {
  return formatUtcOffset(-new Date(time).getTimezoneOffset() * MINUTE_MS);
}
