import { KMH_PER_MPS, roundTo } from '../common';
import type { PaddleStroke, SessionDetails } from '../sessions';
import { computeMeanSpeedKmh, type Fix } from './fixFilter';
import { MAX_SAMPLE_GAP_S, MIN_PADDLING_SPEED_KMH, RIDE_START_SPEED_KMH } from './parameters';
import type { MotionSample } from './samples';
import { StrokeCounter } from './strokeCounter';

/** A longer pause between strokes is a rest. */
const MAX_STROKE_PERIOD_S = 4;
/** The duration of the first stroke after a rest, which has no previous stroke to measure from. */
const DEFAULT_STROKE_PERIOD_S = 1.5;

/** Measures paddling outside rides: strokes, the distance that each one gains, and total time. */
export class PaddlingTracker {
  private readonly strokeCounter = new StrokeCounter();
  private readonly strokes: PaddleStroke[] = [];
  /** Strokes since the latest fix. The next fix gives their speed, also after a dropout. */
  private pendingStrokes: { timeS: number; periodS: number }[] = [];
  private hasMotionData = false;
  private strokeTimeS = -Infinity;
  private suppressedUntilS = -Infinity;
  private strokingS = 0;
  /** The estimate of paddling time from speed alone, for a recording without motion data. */
  private movingS = 0;

  get strokeCount(): number {
    return this.strokes.length + this.pendingStrokes.length;
  }

  addFix(fix: Fix, isRiding: boolean): void {
    const { timeS, intervalS } = fix;
    const speedKmh = computeMeanSpeedKmh(fix);
    const speedMps = Math.min(speedKmh, RIDE_START_SPEED_KMH) / KMH_PER_MPS;
    for (const stroke of this.pendingStrokes) {
      this.strokes.push({ timeS: stroke.timeS, distanceM: roundTo(speedMps * stroke.periodS, 3) });
    }
    this.pendingStrokes = [];

    const isFast = isRiding || speedKmh >= RIDE_START_SPEED_KMH;
    this.suppressedUntilS = isFast ? timeS + MAX_SAMPLE_GAP_S : -Infinity;
    if (!isFast && speedKmh >= MIN_PADDLING_SPEED_KMH) this.movingS += intervalS;
  }

  addMotionSample(sample: MotionSample): void {
    this.hasMotionData = true;
    if (!this.strokeCounter.addSample(sample) || sample.timeS <= this.suppressedUntilS) return;
    const elapsedS = sample.timeS - this.strokeTimeS;
    const periodS =
      elapsedS <= MAX_STROKE_PERIOD_S ? elapsedS : Math.min(DEFAULT_STROKE_PERIOD_S, sample.timeS);
    this.pendingStrokes.push({ timeS: roundTo(sample.timeS, 3), periodS });
    this.strokeTimeS = sample.timeS;
    this.strokingS += periodS;
  }

  getSnapshot(): Pick<SessionDetails, 'strokes' | 'paddlingS'> {
    if (!this.hasMotionData) return { strokes: null, paddlingS: roundTo(this.movingS, 3) };
    const pendingStrokes = this.pendingStrokes.map(({ timeS }) => ({ timeS, distanceM: 0 }));
    return { strokes: this.strokes.concat(pendingStrokes), paddlingS: roundTo(this.strokingS, 3) };
  }
}
