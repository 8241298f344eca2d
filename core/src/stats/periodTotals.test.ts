import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { HOUR_MS } from '../common';
import { computeMonthlyTotals, summarizePeriod } from './periodTotals';
import { getEpochMonth, getStatsPeriod } from './statsPeriods';

const BALI = 'Asia/Makassar';

function getPeriodAt(unit, isoTime, timeZone = BALI) {
  return getStatsPeriod(unit, getEpochMonth(Date.parse(isoTime), timeZone));
}

function createSession(time, fields = {}) {
  const startedAt = new Date(time).getTime();
  const totals = { waveCount: 10, distanceM: 800, topSpeedKmh: 25, longestRideS: 20 };
  return { startedAt, endedAt: startedAt + 1.5 * HOUR_MS, timeZone: BALI, ...totals, ...fields };
}

describe('getStatsPeriod', () => {
  it.each([
    ['2026-03-31T23:59+08:00', 'wet', 2025, 5],
    ['2026-04-01T00:00+08:00', 'dry', 2026, 7],
    ['2026-10-31T23:59+08:00', 'dry', 2026, 7],
    ['2026-11-01T00:00+08:00', 'wet', 2026, 5],
    ['2027-01-01T00:00+08:00', 'wet', 2026, 5],
    ['1970-01-01T12:00+08:00', 'wet', 1969, 5],
  ])('puts %s in the %s season of %d, which has %d months', (isoTime, kind, year, monthCount) => {
    const period = getPeriodAt('season', isoTime);
    expect(period).toMatchObject({ kind, year });
    expect(period.endMonth - period.startMonth).toBe(monthCount);
  });

  it.each([
    [BALI, 2027],
    ['Asia/Jakarta', 2026],
    ['UTC-08:00', 2026],
  ])('uses the local year in %s', (timeZone, year) => {
    expect(getPeriodAt('year', '2026-12-31T16:30Z', timeZone).year).toBe(year);
  });
});

describe('summarizePeriod', () => {
  const monthlyTotals = computeMonthlyTotals([
    createSession('2026-01-01T06:00+08:00', { waveCount: 3, topSpeedKmh: 31 }),
    createSession('2026-12-05T06:00+08:00', { longestRideS: 44 }),
    createSession('2026-12-31T23:30+08:00'),
    createSession('2027-01-01T06:00+08:00', { waveCount: 7, topSpeedKmh: 40 }),
  ]);

  it('sums counts and takes the maximum of records within a year', () => {
    expect(summarizePeriod(monthlyTotals, getPeriodAt('year', '2026-06-01')).totals).toEqual({
      sessionCount: 3,
      waveCount: 23,
      durationH: 4.5,
      distanceM: 2400,
      topSpeedKmh: 31,
      longestRideS: 44,
    });
  });

  it('lists November to March for a wet season', () => {
    const { months } = summarizePeriod(monthlyTotals, getPeriodAt('season', '2027-02-01'));
    expect(months.map(({ totals }) => totals.waveCount)).toEqual([0, 20, 7, 0, 0]);
  });

  it.each(['season', 'year'])('counts every session in exactly one %s', (unit) => {
    const times = fc.array(fc.integer({ min: Date.UTC(2021, 0), max: Date.UTC(2027, 0) }));
    const property = fc.property(times, (startTimes) => {
      const totals = computeMonthlyTotals(startTimes.map((time) => createSession(time)));
      let sessionCount = 0;
      let period = getPeriodAt(unit, '2020-01-01');
      for (; period.year <= 2027; period = getStatsPeriod(unit, period.endMonth))
        sessionCount += summarizePeriod(totals, period).totals.sessionCount;
      expect(sessionCount).toBe(startTimes.length);
    });
    fc.assert(property, { seed: 1 });
  });
});
