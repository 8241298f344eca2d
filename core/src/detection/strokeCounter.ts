import type { MotionSample } from './samples';

const GRAVITY_MPS2 = 9.81;
/** RC time constant of a 0.5 Hz low-pass filter, which leaves one peak per arm cycle. */
const LOW_PASS_TIME_CONSTANT_S = 1 / (2 * Math.PI * 0.5);
const STROKE_THRESHOLD_MPS2 = 3;
export const MIN_STROKE_PERIOD_S = 1;

/** Finds cycles of the arm that wears the watch in a stream of accelerometer samples. */
export class StrokeCounter {
  private previousTimeS = -Infinity;
  private filteredMps2 = 0;
  private isRising = false;
  private strokeTimeS = -Infinity;

  /** Returns true when `sample` completes a stroke. */
  addSample({ timeS, xMps2, yMps2, zMps2 }: MotionSample): boolean {
    const excessMps2 = Math.sqrt(xMps2 * xMps2 + yMps2 * yMps2 + zMps2 * zMps2) - GRAVITY_MPS2;
    if (!Number.isFinite(timeS + excessMps2) || timeS <= this.previousTimeS) return false;
    const intervalS = Math.min(timeS - this.previousTimeS, LOW_PASS_TIME_CONSTANT_S);
    const previousMps2 = this.filteredMps2;
    this.filteredMps2 +=
      ((excessMps2 - previousMps2) * intervalS) / (intervalS + LOW_PASS_TIME_CONSTANT_S);
    this.previousTimeS = timeS;
    const wasRising = this.isRising;
    this.isRising = this.filteredMps2 > previousMps2;
    const isPeak = wasRising && !this.isRising && previousMps2 >= STROKE_THRESHOLD_MPS2;
    if (!isPeak || timeS - this.strokeTimeS < MIN_STROKE_PERIOD_S) return false;
    this.strokeTimeS = timeS;
    return true;
  }
}
