import { getErrorReason } from '@alun/core';
import { useTranslation } from 'react-i18next';
import { translateErrorReason } from '@/i18n';

/** Translates an error by its `reason`. An unknown error gets a general message, never its code. */
export function useErrorMessage(): (error: unknown) => string {
  const { i18n } = useTranslation();
  return (error) => translateErrorReason(i18n, getErrorReason(error));
}
