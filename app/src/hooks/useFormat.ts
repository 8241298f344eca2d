import type { Language } from '@alun/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createFormatter, type Formatter } from '@/i18n/formatter';
import { useSettings } from './useSettings';

/** Formats metric values and UTC times in the user's units and language. */
export function useFormat(): Formatter {
  const language = useTranslation().i18n.language as Language;
  const { heightUnit, speedUnit, tempUnit } = useSettings();
  return useMemo(
    () => createFormatter(language, { heightUnit, speedUnit, tempUnit }),
    [language, heightUnit, speedUnit, tempUnit],
  );
}
