import { timeZoneSchema, type Language } from '@alun/core';
import { getCalendars, getLocales } from 'expo-localization';

/** Android before version 15 reports Indonesian by its obsolete ISO 639 code, "in". */
const INDONESIAN_CODES = ['id', 'in'];

export function getDeviceLanguage(): Language {
  return INDONESIAN_CODES.includes(getLocales()[0]?.languageCode ?? '') ? 'id' : 'en';
}

export function getDeviceTimeZone(): string {
  return timeZoneSchema.safeParse(getCalendars()[0]?.timeZone).data ?? 'UTC';
}
