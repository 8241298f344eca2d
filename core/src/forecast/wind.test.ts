import { expect, it } from 'vitest';
import { classifyWind } from './wind';

it.each([
  [200, 20, 15, 'offshore'],
  [200, 335, 15, 'offshore'],
  [200, 65, 15, 'offshore'],
  [200, 334, 15, 'cross'],
  [200, 66, 15, 'cross'],
  [200, 245, 15, 'onshore'],
  [200, 155, 15, 'onshore'],
  [200, 246, 15, 'cross'],
  [200, 154, 15, 'cross'],
  [350, 35, 15, 'onshore'],
  [350, 36, 15, 'cross'],
  [10, 325, 15, 'onshore'],
  [180, 0, 15, 'offshore'],
  [180, 359, 15, 'offshore'],
  [200, 200, 5, 'onshore'],
  [200, 200, 4.99, 'glassy'],
  [200, 20, 0, 'glassy'],
  [200, null, null, null],
])(
  'classifies facing %s°, wind from %s° at %s km/h as %s',
  (facingDeg, windDirDeg, windSpeedKmh, expected) => {
    expect(classifyWind({ windDirDeg, windSpeedKmh }, facingDeg)).toBe(expected);
  },
);
