import { HOUR_MS } from '../common';
import type { Session } from '../sessions';
import { getEpochMonth, type StatsPeriod } from './statsPeriods';

export interface PeriodTotals {
  sessionCount: number;
  waveCount: number;
  durationH: number;
  distanceM: number;
  topSpeedKmh: number;
  longestRideS: number;
}

/** Keyed by epoch month. A month without sessions has no entry. */
export type MonthlyTotals = ReadonlyMap<number, PeriodTotals>;

export interface PeriodSummary {
  totals: PeriodTotals;
  /** Every month of the period, in order. */
  months: { epochMonth: number; totals: PeriodTotals }[];
}

const EMPTY_TOTALS: PeriodTotals = {
  sessionCount: 0,
  waveCount: 0,
  durationH: 0,
  distanceM: 0,
  topSpeedKmh: 0,
  longestRideS: 0,
};

function mergeTotals(left: PeriodTotals, right: PeriodTotals): PeriodTotals {
  return {
    sessionCount: left.sessionCount + right.sessionCount,
    waveCount: left.waveCount + right.waveCount,
    durationH: left.durationH + right.durationH,
    distanceM: left.distanceM + right.distanceM,
    topSpeedKmh: Math.max(left.topSpeedKmh, right.topSpeedKmh),
    longestRideS: Math.max(left.longestRideS, right.longestRideS),
  };
}

/** A session belongs to the month in which it started, in its own time zone. */
export function computeMonthlyTotals(sessions: readonly Session[]): MonthlyTotals {
  const monthlyTotals = new Map<number, PeriodTotals>();
  for (const session of sessions) {
    const epochMonth = getEpochMonth(session.startedAt, session.timeZone);
    const durationH = (session.endedAt - session.startedAt) / HOUR_MS;
    const totals = monthlyTotals.get(epochMonth) ?? EMPTY_TOTALS;
    monthlyTotals.set(epochMonth, mergeTotals(totals, { ...session, sessionCount: 1, durationH }));
  }
  return monthlyTotals;
}

export function summarizePeriod(
  monthlyTotals: MonthlyTotals,
  { startMonth, endMonth }: StatsPeriod,
): PeriodSummary {
  const months = Array.from({ length: endMonth - startMonth }, (_month, offset) => ({
    epochMonth: startMonth + offset,
    totals: monthlyTotals.get(startMonth + offset) ?? EMPTY_TOTALS,
  }));
  return { months, totals: months.map(({ totals }) => totals).reduce(mergeTotals, EMPTY_TOTALS) };
}
