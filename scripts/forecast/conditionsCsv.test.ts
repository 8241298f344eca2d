import { readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { parseConditionsCsv } from './conditionsCsv';

const NOW = Date.parse('2025-07-14T01:00Z');
const CSV = readFileSync(new URL('fixtures/conditions.csv', import.meta.url), 'utf8');
const [MIDNIGHT, MORNING] = [Date.UTC(2025, 6, 14), Date.UTC(2025, 6, 14, 6)];
const EXPECTED_ROWS = [
  {
    kind: 'wave',
    nodeId: 'bali',
    time: MIDNIGHT,
    waveHeightM: 2.4,
    wavePeriodS: 15.5,
    swellDirDeg: 215,
  },
  {
    kind: 'wave',
    nodeId: 'bali',
    time: MORNING,
    waveHeightM: 3.1,
    wavePeriodS: 16,
    swellDirDeg: 218,
  },
  { kind: 'wind', nodeId: 'uluwatu', time: MIDNIGHT, windSpeedKmh: 12.5, windDirDeg: 120 },
  { kind: 'wind', nodeId: 'uluwatu', time: MORNING, windSpeedKmh: 22, windDirDeg: 135 },
  { kind: 'water', lat: -8.82, lon: 115.08, time: Date.UTC(2025, 6, 13, 23, 30), waterTempC: 25.4 },
].map((row) => ({ ...row, isSample: false }));

it.each([
  ['a plain file', CSV],
  ['a byte order mark and CRLF', `\uFEFF${CSV.replaceAll('\n', '\r\n')}`],
  ['semicolons and decimal commas', CSV.replaceAll(',', ';').replaceAll('.', ',')],
  ['tabs and upper case', CSV.replaceAll(',', '\t').toUpperCase()],
  ['a title and empty rows', `July swell\n\n${CSV},,,\n\n`],
  ['times without an offset', CSV.replace(/T0?(\d+:\d\d):00Z/g, ' $1')],
  ['a local offset', CSV.replaceAll('T06:00:00Z', 'T14:00+08:00')],
  ['two concatenated copies', CSV + CSV],
])('reads %s', (_name, text) => {
  expect(parseConditionsCsv(text, NOW)).toEqual(EXPECTED_ROWS);
});

it.each([
  ['2.4', '8 ft', 'line 2, column waveHeightM: "8 ft" is not a number'],
  ['3.1', '31', 'line 3, column waveHeightM: "31"'],
  ['15.5', '', 'line 2, column wavePeriodS: a value is required'],
  ['uluwatu', 'bali', 'line 4, column nodeId: "bali"'],
  ['wind,', 'gust,', 'line 4, column kind: "gust": expected wave, wind or water'],
  [
    '2025-07-14T00:00:00Z',
    '07/08/2025 00:00',
    'line 2, column timeUtc: "07/08/2025 00:00" is not a year-first time',
  ],
  ['2025-07-14', '2025-02-30', 'line 2, column timeUtc'],
  ['2025-07-14', '2052-07-14', 'more than 45 days in the future'],
  ['T06:00', 'T06:30', 'not a whole hour'],
  ['T06:00', 'T00:00', 'line 3, column timeUtc: line 2 has other values'],
  ['215,,', '215,10,', 'line 2, column windSpeedKmh: "10" must be empty in a wave row'],
  ['25.4', '25,4', 'line 6, column 12: more cells'],
  ['25.4', '78', 'line 6, column waterTempC: "78"'],
  ['25.4', '31', 'line 6, column waterTempC: "31": implausible'],
  ['-8.82', '8.82', 'line 6, column lat: "8.82": no water temperature cell'],
  ['2025-07-13', '2025-07-15', 'a reading cannot be in the future'],
  ['3.1', '"3.1', 'line 3: Quoted field unterminated'],
  ['lat,', 'lon,', 'line 1, column lon: the column appears twice'],
  ['timeUtc', 'date', 'no header row names kind and timeUtc'],
])('rejects %s replaced by "%s"', (original, replacement, expectedMessage) => {
  expect(() => parseConditionsCsv(CSV.replace(original, replacement), NOW)).toThrow(
    expectedMessage,
  );
});

it('lists every error by physical line', () => {
  const text = `"Two-line\ntitle"\n\n${CSV.replace('2.4', 'x').replace('22', 'y')}`;
  expect(() => parseConditionsCsv(text, NOW)).toThrow(
    /^line 5, column waveHeightM.*\nline 8, column windSpeedKmh/,
  );
});
