/** The 90th percentile of the standard normal distribution. */
export const P90_Z_SCORE = 1.2816;

/** The fraction of the climatological spread that remains, given an anomaly with `correlation`. */
export function computeSpreadFactor(correlation: number): number {
  return Math.sqrt(1 - correlation ** 2);
}
