import { computeMonthlyTotals, type MonthlyTotals } from '@alun/core';
import { useIsFocused } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useSessionQuery } from '../useSessionQuery';

/** The phone holds one record per session, uploaded or pending, so each is counted once. */
export function useMonthlyTotals(): UseQueryResult<MonthlyTotals> {
  return useSessionQuery(
    ['monthlyTotals'],
    async ({ storage }) =>
      computeMonthlyTotals((await storage.sessions.readSessions()).map(({ session }) => session)),
    // The query reads the whole history, so it must not rerun for edits made on other screens.
    { enabled: useIsFocused() },
  );
}
