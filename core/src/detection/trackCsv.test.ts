import { describe, expect, it } from 'vitest';
import { parseMotionCsv, parseTrackCsv } from './trackCsv';

const CSV = 'time_s,lat,lon,speed_mps,accuracy_m\n0,,,,\n1.5,-8.8,115.1,2.5,4\n';

describe('parseTrackCsv', () => {
  it.each([
    ['a clean file', CSV],
    ['a byte order mark and CRLF', `\ufeff${CSV.replaceAll('\n', '\r\n')}`],
    ['semicolons and decimal commas', CSV.replaceAll(',', ';').replaceAll('.', ',')],
    ['a title, empty rows and a comment', `Morning surf\n\n${CSV},,,,\n\n# end`],
    [
      'reordered rows and columns',
      'LAT, Lon ,Time_S,accuracy_m,speed_mps\n-8.8, 115.1,"1.5",4,2.5\nNA,NA,0,NaN,null',
    ],
  ])('reads %s', (_, text) => {
    expect(parseTrackCsv(text)).toEqual([
      { timeS: 0, lat: null, lon: null, speedMps: null, accuracyM: null },
      { timeS: 1.5, lat: -8.8, lon: 115.1, speedMps: 2.5, accuracyM: 4 },
    ]);
  });

  it.each([
    ['', 'header with the columns time_s, lat, lon'],
    ['time_s,lat\n0,1', 'header with the columns time_s, lat, lon'],
    ['time_s,lat,lon\n', 'no row has a time_s value'],
    [`${CSV}2,8°S,115`, 'line 4: lat value "8°S" is not a number'],
    [`${CSV}"1,200",-8.8,115.1`, 'line 4: time_s value "1,200" is not a number'],
    [`${CSV}2,-8,8,115,1,2,5`, 'line 4: 7 values for 5 columns'],
  ])('refuses %j', (text, message) => {
    expect(() => parseTrackCsv(text)).toThrow(message);
  });
});

describe('parseMotionCsv', () => {
  it('reads the three axes', () => {
    expect(parseMotionCsv('time_s,x_mps2,y_mps2,z_mps2\n0.1,1,2,3')).toEqual([
      { timeS: 0.1, xMps2: 1, yMps2: 2, zMps2: 3 },
    ]);
  });
});
