import { getWallClockDate } from '../spots';

const YEAR_MONTH_COUNT = 12;
/** The dry season is April to October; the wet season is November to March. */
const DRY_SEASON_START_MONTH = 3;
const DRY_SEASON_MONTH_COUNT = 7;

export type PeriodUnit = 'season' | 'year';

export interface StatsPeriod {
  kind: 'dry' | 'wet' | 'year';
  /** The year of the first month. A wet season ends in the following year. */
  year: number;
  /** An epoch month: the number of months since January 1970. */
  startMonth: number;
  /** Exclusive. */
  endMonth: number;
}

/** The number of months from January 1970 to the local date of `time` in `timeZone`. */
export function getEpochMonth(time: number, timeZone: string): number {
  const localDate = getWallClockDate(time, timeZone);
  return (localDate.getUTCFullYear() - 1970) * YEAR_MONTH_COUNT + localDate.getUTCMonth();
}

/** The start of `epochMonth` in UTC. */
export function getEpochMonthTime(epochMonth: number): number {
  return Date.UTC(1970, epochMonth);
}

function createPeriod(
  kind: StatsPeriod['kind'],
  startMonth: number,
  endMonth: number,
): StatsPeriod {
  const year = new Date(getEpochMonthTime(startMonth)).getUTCFullYear();
  return { kind, year, startMonth, endMonth };
}

function getYearStartMonth(epochMonth: number): number {
  return Math.floor(epochMonth / YEAR_MONTH_COUNT) * YEAR_MONTH_COUNT;
}

/** The season or the year that contains `epochMonth`. */
export function getStatsPeriod(unit: PeriodUnit, epochMonth: number): StatsPeriod {
  if (unit === 'year') {
    const startMonth = getYearStartMonth(epochMonth);
    return createPeriod('year', startMonth, startMonth + YEAR_MONTH_COUNT);
  }
  const dryStartMonth =
    getYearStartMonth(epochMonth - DRY_SEASON_START_MONTH) + DRY_SEASON_START_MONTH;
  const wetStartMonth = dryStartMonth + DRY_SEASON_MONTH_COUNT;
  return epochMonth < wetStartMonth
    ? createPeriod('dry', dryStartMonth, wetStartMonth)
    : createPeriod('wet', wetStartMonth, dryStartMonth + YEAR_MONTH_COUNT);
}
