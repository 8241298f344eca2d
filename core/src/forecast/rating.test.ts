import { expect, it } from 'vitest';
import { rateConditions } from './rating';

const WIND_DIRECTIONS_DEG = { offshore: 0, cross: 90, onshore: 180 };

it.each([
  [0.2, 16, 'offshore', 10, 'flat'],
  [0.3, 16, 'offshore', 10, 'poor'],
  [0.6, 16, 'offshore', 10, 'fair'],
  [1.2, 16, 'offshore', 10, 'good'],
  [1.8, 13, 'offshore', 34, 'epic'],
  [1.8, 13, 'offshore', 35, 'good'],
  [3, 12.9, 'offshore', 10, 'good'],
  [3, 6.9, 'offshore', 10, 'poor'],
  [2, 14, 'cross', 14, 'epic'],
  [2, 14, 'cross', 25, 'fair'],
  [2, 14, 'onshore', 8, 'good'],
  [0.6, 14, 'onshore', 60, 'poor'],
  [null, null, 'offshore', 10, null],
  [2, 14, 'offshore', null, null],
])(
  'rates %s m at %s s with %s wind of %s km/h as %s',
  (waveHeightM, wavePeriodS, wind, windSpeedKmh, expected) => {
    expect(
      rateConditions(
        { waveHeightM, wavePeriodS, windSpeedKmh, windDirDeg: WIND_DIRECTIONS_DEG[wind] },
        180,
      ),
    ).toBe(expected);
  },
);
