import type { MotionSample } from './samples';

const GRAVITY_MPS2 = 9.81;
/** Of each of two cascaded 0.6 Hz low-pass filters, which leave one peak per arm cycle. */
const TIME_CONSTANT_S = 1 / (2 * Math.PI * 0.6);
/** The height of a stroke's filtered peak above gravity. */
const MIN_PEAK_MPS2 = 3;
/** A smaller reversal of the filtered signal is ripple, not a peak or a trough. */
const HYSTERESIS_MPS2 = 0.3;
const MIN_STROKE_PERIOD_S = 1;

/** Finds cycles of the arm that wears the watch in a stream of accelerometer samples. */
export class StrokeCounter {
  private previousTimeS = -Infinity;
  private firstStageMps2 = 0;
  private filteredMps2 = 0;
  private isRising = false;
  /** The maximum of the current rise, or the minimum of the current fall. */
  private extremumMps2 = 0;
  private strokeTimeS = -Infinity;

  /** Returns true when `sample` completes a stroke. */
  addSample({ timeS, xMps2, yMps2, zMps2 }: MotionSample): boolean {
    const excessMps2 = Math.sqrt(xMps2 * xMps2 + yMps2 * yMps2 + zMps2 * zMps2) - GRAVITY_MPS2;
    if (!Number.isFinite(timeS + excessMps2) || timeS <= this.previousTimeS) return false;
    const intervalS = Math.min(timeS - this.previousTimeS, TIME_CONSTANT_S);
    const gain = intervalS / (intervalS + TIME_CONSTANT_S);
    this.previousTimeS = timeS;
    this.firstStageMps2 += gain * (excessMps2 - this.firstStageMps2);
    this.filteredMps2 += gain * (this.firstStageMps2 - this.filteredMps2);

    if (!this.detectPeak() || timeS - this.strokeTimeS < MIN_STROKE_PERIOD_S) return false;
    this.strokeTimeS = timeS;
    return true;
  }

  private detectPeak(): boolean {
    const reversalMps2 = (this.extremumMps2 - this.filteredMps2) * (this.isRising ? 1 : -1);
    if (reversalMps2 < 0) this.extremumMps2 = this.filteredMps2;
    if (reversalMps2 <= HYSTERESIS_MPS2) return false;
    const isPeak = this.isRising && this.extremumMps2 >= MIN_PEAK_MPS2;
    this.isRising = !this.isRising;
    this.extremumMps2 = this.filteredMps2;
    return isPeak;
  }
}
