// Stage 1: input filter.
export const MIN_SAMPLE_INTERVAL_S = 0.7;
export const MAX_SAMPLE_GAP_S = 10;
export const MAX_ACCURACY_M = 50;

// Stage 2: ride rule.
export const RIDE_START_SPEED_KMH = 8;
export const RIDE_END_SPEED_KMH = 5;
export const MIN_RIDE_DURATION_S = 3;
export const MIN_RIDE_DISTANCE_M = 10;

// Stage 3: exclusions.
export const MAX_WAVE_SPEED_KMH = 50;
export const MAX_WAVE_DURATION_S = 120;
export const MAX_WAVE_DISTANCE_M = 600;

/** Above MAX_WAVE_DURATION_S / MIN_SAMPLE_INTERVAL_S, so only transport tracks are downsampled. */
export const MAX_RIDE_POINT_COUNT = 200;
