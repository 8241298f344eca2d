import { clampValue, KMH_PER_MPS, sumValues, type Position } from '../common';
import type { Fix } from './fixFilter';
import {
  FAST_PADDLING_WEIGHT_S,
  FULL_JITTER_KMH,
  JITTER_WEIGHT_S,
  MAX_CLEAN_JITTER,
  MAX_NOISE_PENALTY_S,
  MAX_REQUIRED_PLANING_S,
  MIN_PADDLE_BACK_S,
  MIN_PADDLING_SPEED_KMH,
  NOISE_PRIOR_FIX_COUNT,
  PADDLE_BACK_PENALTY_S,
  PLANING_SPEED_KMH,
  RIDE_START_SPEED_KMH,
  SHORE_PRIOR_WEIGHT_S,
} from './parameters';
import type { RideCandidate } from './rideCandidate';
import {
  addVectors,
  computeCosine,
  computeDisplacementM,
  computeLength,
  resizeVector,
  ZERO_VECTOR,
} from './vector';

/**
 * Stage 3: recognizes paddling that current or GPS noise lifts to ride speed. The noisier the
 * session's paddling reads, the more planing time a ride needs to count as a wave.
 */
export class PaddlingClassifier {
  private fixCount = NOISE_PRIOR_FIX_COUNT;
  private jitterSum = 0;
  private paddlingFixCount = NOISE_PRIOR_FIX_COUNT;
  private paddlingJitterSum = 0;
  private fastPaddlingFixCount = 0;
  private startPosition: Position | null = null;
  /** The sum of the rides' directions, each weighted by its planing time. */
  private rideHeading = ZERO_VECTOR;
  private waveEndS = -Infinity;

  get isSignalClean(): boolean {
    return this.jitterSum / this.fixCount < MAX_CLEAN_JITTER;
  }

  isPaddling(candidate: RideCandidate): boolean {
    if (this.isSignalClean) return false;
    const noisePenaltyS =
      (JITTER_WEIGHT_S * this.paddlingJitterSum +
        FAST_PADDLING_WEIGHT_S * this.fastPaddlingFixCount) /
      this.paddlingFixCount;
    const paddleBackPenaltyS = PADDLE_BACK_PENALTY_S * this.computePaddleBackScore(candidate);
    const requiredS = Math.min(noisePenaltyS, MAX_NOISE_PENALTY_S) + paddleBackPenaltyS;
    return computePlaningS(candidate) < Math.min(requiredS, MAX_REQUIRED_PLANING_S);
  }

  /** Excluded rides shape the heading too, so a wrong first estimate cannot exclude every wave. */
  addRide(candidate: RideCandidate, isWave: boolean): void {
    const weightedDirection = resizeVector(
      candidate.farthestDisplacementM,
      computePlaningS(candidate),
    );
    this.rideHeading = addVectors(this.rideHeading, weightedDirection);
    if (isWave) this.waveEndS = candidate.lastFix.timeS;
  }

  addBackgroundFix(fix: Fix): void {
    this.startPosition ??= fix;
    const jitter = Math.min(1, fix.velocityChangeKmh / FULL_JITTER_KMH);
    this.fixCount += 1;
    this.jitterSum += jitter;
    if (fix.speedKmh < MIN_PADDLING_SPEED_KMH) return;
    this.paddlingFixCount += 1;
    this.paddlingJitterSum += jitter;
    if (fix.smoothedSpeedKmh >= RIDE_START_SPEED_KMH) this.fastPaddlingFixCount += 1;
  }

  /** Returns 0 for a ride that heads with the waves, up to 1 against them or right after one. */
  private computePaddleBackScore({ firstFix, farthestDisplacementM }: RideCandidate): number {
    if (firstFix.timeS - this.waveEndS < MIN_PADDLE_BACK_S) return 1;
    // Most sessions start on the beach or in the channel, and waves run towards both.
    const toStartM = computeDisplacementM(firstFix, this.startPosition ?? firstFix);
    const heading = addVectors(this.rideHeading, resizeVector(toStartM, SHORE_PRIOR_WEIGHT_S));
    return (1 - computeCosine(farthestDisplacementM, heading)) / 2;
  }
}

function computePlaningS(candidate: RideCandidate): number {
  const steps = candidate.getTrimmedFixes().slice(1);
  const planingS = sumValues(steps.map((fix) => fix.intervalS * computePlaningFraction(fix)));
  // Scattered positions have fast steps but get nowhere, so the distance gained bounds the result.
  const distanceM = computeLength(candidate.farthestDisplacementM);
  return Math.min(planingS, (distanceM * KMH_PER_MPS) / PLANING_SPEED_KMH);
}

function computePlaningFraction({ speedKmh, isOverspeed }: Fix): number {
  const fraction = (speedKmh - RIDE_START_SPEED_KMH) / (PLANING_SPEED_KMH - RIDE_START_SPEED_KMH);
  return isOverspeed ? 0 : clampValue(fraction, 0, 1);
}
