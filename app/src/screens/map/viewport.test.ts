import { expect, test } from 'vitest';
import { computeFittedCamera, computeViewportBounds, containsPosition } from './viewport';

test('spans one 512-point tile of 360° / 2^zoom at the equator', () => {
  const camera = { center: { lat: 0, lon: 100 }, zoom: 5 };
  expect(computeViewportBounds(camera, { width: 512, height: 256 })).toEqual({
    west: 94.375,
    east: 105.625,
    south: -2.8125,
    north: 2.8125,
  });
});

test('fits the more constrained axis', () => {
  const bounds = { west: 100, east: 101, south: -5.625, north: 5.625 };
  expect(computeFittedCamera(bounds, { width: 512, height: 512 })).toEqual({
    center: { lat: 0, lon: 100.5 },
    zoom: 5,
  });
});

test.each([
  [{ lat: -8, lon: 115 }, true],
  [{ lat: -8, lon: 117 }, false],
  [{ lat: -10, lon: 115 }, false],
])('containsPosition(%o) is %s', (position, expected) => {
  expect(containsPosition({ west: 114, east: 116, south: -9, north: -7 }, position)).toBe(expected);
});
