import type { Language } from '@alun/core';

/** Each language is named in itself, so it can be found from the other. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', id: 'Bahasa Indonesia' };
