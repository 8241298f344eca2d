export function clampValue(value: number, minimum: number, maximum: number): number {
  return Math.min(maximum, Math.max(minimum, value));
}

export function roundTo(value: number, decimalCount: number): number {
  const scale = 10 ** decimalCount;
  // Adding 0 normalizes -0, which would otherwise be formatted with a sign.
  return Math.round(value * scale) / scale + 0;
}

export function interpolateLinear(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}

export function sumValues(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

/** Returns null when `values` is empty. */
export function computeMedian(values: readonly number[]): number | null {
  const sorted = [...values].sort((left, right) => left - right);
  const lower = sorted[Math.floor((sorted.length - 1) / 2)];
  const upper = sorted[Math.floor(sorted.length / 2)];
  return lower === undefined || upper === undefined ? null : (lower + upper) / 2;
}
