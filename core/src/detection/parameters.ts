// Stage 1: input filter.

/** Faster streams are decimated to about 1 Hz, which also drops repeated and unordered times. */
export const MIN_SAMPLE_INTERVAL_S = 0.7;
export const MAX_ACCURACY_M = 50;
/** The shortest baseline of the smoothed speed: three intervals at 1 Hz, despite clock jitter. */
export const SPEED_WINDOW_S = 2.5;
/** Faster movement is a position jump or a vehicle. */
export const MAX_WAVE_SPEED_KMH = 50;

// Stage 2: ride rule.

export const RIDE_START_SPEED_KMH = 8;
export const RIDE_END_SPEED_KMH = 5;
export const MIN_RIDE_DURATION_S = 3;
export const MIN_RIDE_DISTANCE_M = 10;
/** Covers coordinate rounding, so that a ride of exactly MIN_RIDE_DISTANCE_M counts. */
export const DISTANCE_TOLERANCE_M = 0.05;
export const MAX_SAMPLE_GAP_S = 10;
/** Below this speed, TURN_TIMEOUT_S without gaining distance from the take-off is the paddle back. */
export const MAX_PADDLING_SPEED_KMH = 12;
export const TURN_TIMEOUT_S = 3;
/** This long below RIDE_START_SPEED_KMH is paddling onwards, not a slow section of the wave. */
export const STALL_TIMEOUT_S = 10;
/** A speed derived from noisy positions is credible once held this long: 4 steps at 1 Hz. */
export const TOP_SPEED_HOLD_S = 3.5;
/** Above MAX_WAVE_DURATION_S / MIN_SAMPLE_INTERVAL_S, so only transport tracks are downsampled. */
export const MAX_RIDE_POINT_COUNT = 200;

// Stage 3: transport.

export const MAX_WAVE_DURATION_S = 120;
export const MAX_WAVE_DISTANCE_M = 600;
/** Position jumps are brief, so this long above MAX_WAVE_SPEED_KMH is a vehicle. */
export const MAX_OVERSPEED_S = 10;
/** Consecutive rides add up towards MAX_WAVE_DISTANCE_M. The sum decays during the stops. */
export const TRIP_TIME_CONSTANT_S = 60;
/** After transport, the surfer is aboard until moving this far slowly or stopping for this long. */
export const DISEMBARK_DISTANCE_M = 30;
export const DISEMBARK_TIMEOUT_S = 180;

// Stage 3: paddling.

/** Slower movement is drift. */
export const MIN_PADDLING_SPEED_KMH = 2.5;
/** A second counts as planing time in proportion from RIDE_START_SPEED_KMH to this speed. */
export const PLANING_SPEED_KMH = 16;
/** A velocity change between fixes of this size or more is full jitter. */
export const FULL_JITTER_KMH = 1;
/** The noise estimates start from this many clean fixes. */
export const NOISE_PRIOR_FIX_COUNT = 20;
/** Below this mean jitter the signal is clean, and the paddling test is skipped. */
export const MAX_CLEAN_JITTER = 0.15;
/** Planing time required per unit of mean jitter while paddling. */
export const JITTER_WEIGHT_S = 5;
/** Planing time required per unit of the fraction of paddling that reads as ride speed. */
export const FAST_PADDLING_WEIGHT_S = 15;
export const MAX_NOISE_PENALTY_S = 7;
/** Additional planing time required of a ride that looks like the paddle back. */
export const PADDLE_BACK_PENALTY_S = 5;
export const MAX_REQUIRED_PLANING_S = 10;
/** Nobody is back at the take-off this soon after a wave. */
export const MIN_PADDLE_BACK_S = 15;
/** The direction of the session's start weighs as much as a ride with this planing time. */
export const SHORE_PRIOR_WEIGHT_S = 10;
