import { RADIANS_PER_DEGREE } from '@alun/core';

export type Vector = Record<'east' | 'north', number>;

export function createVector(bearingDeg: number, length: number = 1): Vector {
  const angle = bearingDeg * RADIANS_PER_DEGREE;
  return { east: length * Math.sin(angle), north: length * Math.cos(angle) };
}

/** Returns an integer from 0 to 359. */
export function getVectorBearing({ east, north }: Vector): number {
  return (Math.round(Math.atan2(east, north) / RADIANS_PER_DEGREE) + 360) % 360;
}
