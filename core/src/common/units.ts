export const HEIGHT_UNITS = ['m', 'ft'] as const;
export const SPEED_UNITS = ['kmh', 'kn'] as const;
export const TEMP_UNITS = ['c', 'f'] as const;
export type HeightUnit = (typeof HEIGHT_UNITS)[number];
export type SpeedUnit = (typeof SPEED_UNITS)[number];
export type TempUnit = (typeof TEMP_UNITS)[number];

export const KMH_PER_MPS = 3.6;
const METRES_PER_FOOT = 0.3048;
const KMH_PER_KNOT = 1.852;

export function convertLength(lengthM: number, unit: HeightUnit): number {
  return unit === 'ft' ? lengthM / METRES_PER_FOOT : lengthM;
}

export function convertSpeed(speedKmh: number, unit: SpeedUnit): number {
  return unit === 'kn' ? speedKmh / KMH_PER_KNOT : speedKmh;
}

/** A difference is scaled without the 32 °F offset. */
export function convertTemperatureDifference(differenceC: number, unit: TempUnit): number {
  return unit === 'f' ? differenceC * 1.8 : differenceC;
}

export function convertTemperature(temperatureC: number, unit: TempUnit): number {
  return convertTemperatureDifference(temperatureC, unit) + (unit === 'f' ? 32 : 0);
}
