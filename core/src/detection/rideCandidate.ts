import { computeElapsedS, type Fix } from './fixFilter';
import {
  MAX_PADDLING_SPEED_KMH,
  MIN_RIDE_DURATION_S,
  RIDE_END_SPEED_KMH,
  RIDE_START_SPEED_KMH,
  STALL_TIMEOUT_S,
  TURN_TIMEOUT_S,
} from './parameters';
import { addVectors, computeLength, ZERO_VECTOR } from './vector';

/** The fixes since a possible take-off. Its distances leave out overspeed steps. */
export class RideCandidate {
  readonly fixes: Fix[];
  readonly firstFix: Fix;
  lastFix: Fix;
  pathLengthM = 0;
  overspeedS = 0;
  /** From the take-off to the farthest fix. */
  farthestDisplacementM = ZERO_VECTOR;
  private displacementM = ZERO_VECTOR;
  private farthestFix: Fix;
  private lastFastFix: Fix;

  constructor(firstFix: Fix) {
    this.fixes = [firstFix];
    this.firstFix = this.lastFix = this.farthestFix = this.lastFastFix = firstFix;
  }

  get durationS(): number {
    return computeElapsedS(this.firstFix, this.lastFix);
  }

  get hasStarted(): boolean {
    return this.durationS >= MIN_RIDE_DURATION_S;
  }

  get hasTurned(): boolean {
    const { speedKmh, smoothedSpeedKmh } = this.lastFix;
    return (
      Math.max(speedKmh, smoothedSpeedKmh) < MAX_PADDLING_SPEED_KMH &&
      computeElapsedS(this.farthestFix, this.lastFix) >= TURN_TIMEOUT_S
    );
  }

  get hasStalled(): boolean {
    return computeElapsedS(this.lastFastFix, this.lastFix) > STALL_TIMEOUT_S;
  }

  addFix(fix: Fix): void {
    this.fixes.push(fix);
    this.lastFix = fix;
    if (fix.speedKmh >= RIDE_START_SPEED_KMH) this.lastFastFix = fix;
    if (fix.isOverspeed) {
      this.overspeedS += fix.intervalS;
      return;
    }
    this.pathLengthM += computeLength(fix.stepM);
    this.displacementM = addVectors(this.displacementM, fix.stepM);
    const isFarthest =
      computeLength(this.displacementM) > computeLength(this.farthestDisplacementM);
    if (isFarthest && fix.speedKmh >= RIDE_END_SPEED_KMH) {
      this.farthestDisplacementM = this.displacementM;
      this.farthestFix = fix;
    }
  }

  /** Returns `fixes` without the paddling that follows the ride. */
  getTrimmedFixes(): Fix[] {
    const endS = Math.min(
      this.farthestFix.timeS,
      this.hasStalled ? this.lastFastFix.timeS : Infinity,
    );
    return this.fixes.filter((fix) => fix.timeS <= endS);
  }
}
