import { describe, expect, it } from 'vitest';
import { HOUR_MS } from '../common';
import {
  BUNDLED_SPOTS,
  getHorizonRange,
  getLocalDayStart,
  searchSpots,
  SPOT_TIME_ZONES,
  spotSchema,
} from '.';

const MINIMAL_SPOT = {
  id: 'reef',
  name: 'Reef',
  region: 'Bali',
  lat: -8.8,
  lon: 115.1,
  facingDeg: 200,
  active: true,
};

describe('spotSchema', () => {
  it('leaves each of the 146 distinct bundled spots unchanged', () => {
    expect(new Set(BUNDLED_SPOTS.map(({ id }) => id)).size).toBe(146);
    expect(BUNDLED_SPOTS.map((spot) => spotSchema.parse(spot))).toEqual(BUNDLED_SPOTS);
  });

  it('defaults to the catalogued time zone at every bundled spot', () => {
    for (const { timeZone, ...spot } of BUNDLED_SPOTS)
      expect(spotSchema.parse(spot).timeZone).toBe(timeZone);
  });

  it('defaults the aliases and the area', () => {
    expect(spotSchema.parse(MINIMAL_SPOT)).toMatchObject({ aliases: [], area: 'Bali' });
  });

  it.each([
    { facingDeg: 360 },
    { name: ' ' },
    { lat: 115 },
    { active: 'false' },
    { timeZone: 'WITA' },
  ])('rejects %j', (fields) => {
    expect(spotSchema.safeParse({ ...MINIMAL_SPOT, ...fields }).success).toBe(false);
  });
});

describe('searchSpots', () => {
  it.each([
    ['hts', 'lances-right'],
    ['HT’s', 'lances-right'],
    ['g land', 'g-land'],
    ['gland', 'g-land'],
    [' ÚLUWATÚ ', 'uluwatu'],
    ['old mans', 'batu-bolong'],
    ['20 20', 'twenty-twenties'],
    ['peak simeulue', 'the-peak-simeulue'],
    ['bali keramas', 'keramas'],
    ['padang', 'padang-padang'],
  ])('ranks the match for "%s" first: %s', (query, expectedId) => {
    expect(searchSpots(BUNDLED_SPOTS, query)[0].id).toBe(expectedId);
  });

  it('returns a whole region', () => {
    expect(searchSpots(BUNDLED_SPOTS, 'mentawai')).toEqual(
      BUNDLED_SPOTS.filter(({ region }) => region === 'Mentawais'),
    );
  });

  it.each([
    ['jawa timur', 'East Java'],
    ['bali barat', 'West Bali'],
  ])('finds an area by its Indonesian name "%s"', (query, expectedArea) => {
    expect(searchSpots(BUNDLED_SPOTS, query)).toEqual(
      BUNDLED_SPOTS.filter(({ area }) => area === expectedArea),
    );
  });

  it.each(['', ' .* ', 'zzz'])('returns nothing for "%s"', (query) => {
    expect(searchSpots(BUNDLED_SPOTS, query)).toEqual([]);
  });

  it('omits an inactive spot', () => {
    expect(searchSpots([spotSchema.parse({ ...MINIMAL_SPOT, active: false })], 'reef')).toEqual([]);
  });
});

describe('spot-local time', () => {
  it.each(Object.keys(SPOT_TIME_ZONES))('agrees with Intl in %s', (timeZone) => {
    const time = Date.parse('2027-07-01T16:30Z');
    const expected = new Intl.DateTimeFormat('en', {
      timeZone,
      hour: 'numeric',
      hourCycle: 'h23',
    }).format(time);
    expect(Math.floor((time - getLocalDayStart(time, timeZone)) / HOUR_MS)).toBe(Number(expected));
  });

  it.each(['00:00:00', '23:59:59'])('starts day 1 at local midnight at %s', (localTime) => {
    expect(
      getHorizonRange(Date.parse(`2027-12-31T${localTime}+08:00`), 'Asia/Makassar', 7),
    ).toEqual({
      startTime: Date.parse('2027-12-31T00:00+08:00'),
      endTime: Date.parse('2028-01-07T00:00+08:00'),
    });
  });
});
