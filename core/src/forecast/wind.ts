export const WIND_CONDITIONS = ['glassy', 'offshore', 'cross', 'onshore'] as const;
export type WindCondition = (typeof WIND_CONDITIONS)[number];

export const GLASSY_BELOW_KMH = 5;
const OFFSHORE_MIN_ANGLE_DEG = 135;
const ONSHORE_MAX_ANGLE_DEG = 45;

/** Returns the shortest rotation from `fromDeg` to `toDeg` (each 0 to 360), clockwise positive. */
export function computeBearingDifference(fromDeg: number, toDeg: number): number {
  return ((toDeg - fromDeg + 540) % 360) - 180;
}

/** Returns the wind badge, or null when the wind is unknown. */
export function classifyWind(
  { windSpeedKmh, windDirDeg }: { windSpeedKmh: number | null; windDirDeg: number | null },
  facingDeg: number,
): WindCondition | null {
  if (windSpeedKmh === null || windDirDeg === null) return null;
  if (windSpeedKmh < GLASSY_BELOW_KMH) return 'glassy';
  // windDirDeg gives the wind's origin and facingDeg points seaward, so land wind differs by 180°.
  const relativeAngleDeg = Math.abs(computeBearingDifference(facingDeg, windDirDeg));
  if (relativeAngleDeg >= OFFSHORE_MIN_ANGLE_DEG) return 'offshore';
  return relativeAngleDeg <= ONSHORE_MAX_ANGLE_DEG ? 'onshore' : 'cross';
}
