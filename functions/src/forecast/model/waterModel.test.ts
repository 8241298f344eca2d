import { describe, expect, it } from 'vitest';
import { BUNDLED_SPOTS, DAY_MS, HOUR_MS, METRES_PER_DEGREE, MINUTE_MS } from '@alun/core';
import { createWaterClimatology, findWaterCell } from './waterClimatology';
import { estimateWaterTemp, selectAnomalies } from './waterModel';

const findSpot = (spotId) => BUNDLED_SPOTS.find(({ id }) => id === spotId);
const SPOT = findSpot('uluwatu');
const CELL = findWaterCell(SPOT);
const MID_AUGUST = Date.parse('2027-08-16T12:00Z');

/** A reading that departs by `anomalyC` from the climatology at its own position and time. */
function createReading({ anomalyC = -2, ageMs = 0, distanceM = 0 }) {
  const position = { lat: SPOT.lat + distanceM / METRES_PER_DEGREE, lon: SPOT.lon };
  const time = MID_AUGUST - ageMs;
  return {
    ...position,
    time,
    waterTempC: estimateWaterTemp(findWaterCell(position), time).waterTempC + anomalyC,
  };
}

function estimateWithReadings(...readingOptions) {
  return estimateWaterTemp(
    CELL,
    MID_AUGUST,
    selectAnomalies(SPOT, readingOptions.map(createReading)),
  );
}

describe('the water climatology', () => {
  it('adds the warming offset to the monthly mean', () => {
    expect(estimateWaterTemp(CELL, MID_AUGUST).waterTempC).toBeCloseTo(25.7 + 0.29);
    expect(createWaterClimatology(CELL).meanC[2]).toBeCloseTo(28.9 + 0.29);
  });

  it('changes by less than 0.1 °C a day, across months and New Year', () => {
    for (let time = MID_AUGUST; time < MID_AUGUST + 366 * DAY_MS; time += DAY_MS) {
      const changeC =
        estimateWaterTemp(CELL, time + DAY_MS).waterTempC -
        estimateWaterTemp(CELL, time).waterTempC;
      expect(Math.abs(changeC)).toBeLessThan(0.1);
    }
  });

  it.each([
    ['uluwatu', [6, 7, 8]],
    ['macaronis', []],
  ])('gives %s the upwelling months %j', (spotId, expected) => {
    expect(createWaterClimatology(findWaterCell(findSpot(spotId))).upwellingMonthIndexes).toEqual(
      expected,
    );
  });
});

describe('a reading 2 °C below the climatology', () => {
  it.each([
    [{}, -2, 'measured'],
    [{ ageMs: -20 * MINUTE_MS }, -2, 'measured'],
    [{ ageMs: -HOUR_MS }, 0, 'climatology'],
    [{ ageMs: DAY_MS }, -2 * Math.exp(-1 / 60), 'climatology'],
    [{ ageMs: 60 * DAY_MS }, -2 / Math.E, 'climatology'],
    [{ ageMs: 181 * DAY_MS }, 0, 'climatology'],
    [{ distanceM: 30_000 }, -1, 'climatology'],
    [{ distanceM: 46_000 }, 0, 'climatology'],
  ])('with %j corrects by %d °C, labelled %s', (options, expectedCorrectionC, waterTempSource) => {
    expect(estimateWithReadings(options)).toMatchObject({
      waterTempC: expect.closeTo(25.99 + expectedCorrectionC, 1),
      waterTempSource,
    });
  });

  it('narrows the interval less as it ages', () => {
    const [fresh, old, none] = [[{}], [{ ageMs: 20 * DAY_MS }], []].map((options) => {
      const { low, high } = estimateWithReadings(...options).waterTempIntervalC;
      return high - low;
    });
    expect(fresh).toBeLessThan(old);
    expect(old).toBeLessThan(none);
  });

  it('is superseded by a newer local reading, but not by a newer distant one', () => {
    expect(estimateWithReadings({ ageMs: DAY_MS }, { anomalyC: 1 }).waterTempC).toBeCloseTo(26.99);
    expect(estimateWithReadings({ ageMs: DAY_MS }, { anomalyC: 1, distanceM: 40_000 })).toEqual(
      estimateWithReadings({ ageMs: DAY_MS }),
    );
  });
});
