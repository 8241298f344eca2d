import { sumValues, type Position } from '../common';
import {
  MAX_RIDE_COUNT,
  MAX_SESSION_DURATION_S,
  MAX_STROKE_COUNT,
  MAX_TRACK_POINT_COUNT,
  type Ride,
  type SessionDetails,
} from '../sessions';
import { PaddlingTracker } from './paddlingTracker';
import { MAX_RIDE_POINT_COUNT } from './parameters';
import { RideDetector } from './rideDetector';
import type { MotionSample, TrackSample } from './samples';
import { WaterLog } from './waterLog';

export interface SessionAnalysis {
  details: SessionDetails;
  /** A recorded position in the water. Null when no sample had a usable position. */
  position: Position | null;
  measuredWaterTempC: number | null;
}

/** What counts towards the session limits. Excluded rides only use the capacity that is left. */
export interface SessionCounts {
  waveCount: number;
  wavePointCount: number;
  strokeCount: number;
}

/**
 * Turns the sensor streams of one session into its measurements. Samples whose `timeS` is outside
 * 0 to MAX_SESSION_DURATION_S are ignored.
 */
export class SessionAnalyzer {
  private readonly detector = new RideDetector();
  private readonly paddlingTracker = new PaddlingTracker();
  private readonly waterLog = new WaterLog();
  private readonly rides: Ride[] = [];
  private waveCount = 0;
  private wavePointCount = 0;

  /** Returns the ride whose end `sample` reveals. It is a wave when `exclusionReason` is null. */
  addTrackSample(sample: TrackSample): Ride | null {
    if (!isWithinSession(sample.timeS)) return null;
    if (typeof sample.waterTempC === 'number') {
      this.waterLog.addTemperature(sample.timeS, sample.waterTempC);
    }

    const previousFix = this.detector.latestFix;
    const ride = this.detector.addSample(sample);
    const fix = this.detector.latestFix;
    if (fix !== null && fix !== previousFix) {
      this.paddlingTracker.addFix(fix, this.detector.isRiding);
      this.waterLog.addFix(fix);
    }
    if (ride !== null) this.storeRide(ride);
    return ride;
  }

  addMotionSample(sample: MotionSample): void {
    if (isWithinSession(sample.timeS)) this.paddlingTracker.addMotionSample(sample);
  }

  /** False until a sample has a usable position. */
  hasFix(): boolean {
    return this.detector.latestFix !== null;
  }

  getCounts(): SessionCounts {
    const { waveCount, wavePointCount } = this;
    return { waveCount, wavePointCount, strokeCount: this.paddlingTracker.strokeCount };
  }

  /** True when one more sample could take the result past a session limit. */
  hasReachedLimit(): boolean {
    // One sample can close a wave and open another, which `finish` then closes.
    return (
      this.waveCount + 2 > MAX_RIDE_COUNT ||
      this.wavePointCount + 2 * MAX_RIDE_POINT_COUNT > MAX_TRACK_POINT_COUNT ||
      this.paddlingTracker.strokeCount >= MAX_STROKE_COUNT
    );
  }

  /** Returns what `finish` would return, without changing any state. */
  getSnapshot(): SessionAnalysis {
    const openRide = this.detector.peekOpenRide();
    const rides = openRide === null ? this.rides : [...this.rides, openRide];
    const waves = rides.filter(isWave);
    return {
      details: { rides: selectRidesWithinLimits(rides), ...this.paddlingTracker.getSnapshot() },
      position: this.waterLog.findPosition(waves),
      measuredWaterTempC: this.waterLog.computeWaterTempC(waves),
    };
  }

  /** Closes the open ride and returns the result. */
  finish(): SessionAnalysis {
    const ride = this.detector.finish();
    if (ride !== null) this.storeRide(ride);
    return this.getSnapshot();
  }

  private storeRide(ride: Ride): void {
    this.rides.push(ride);
    if (!isWave(ride)) return;
    this.waveCount += 1;
    this.wavePointCount += ride.points.length;
  }
}

function isWithinSession(timeS: number): boolean {
  return timeS >= 0 && timeS <= MAX_SESSION_DURATION_S;
}

function isWave(ride: Ride): boolean {
  return ride.exclusionReason === null;
}

/** Keeps every wave, and as many excluded rides as the session limits admit, longest first. */
function selectRidesWithinLimits(rides: readonly Ride[]): Ride[] {
  const selected = rides.filter(isWave);
  let pointCount = sumValues(selected.map((wave) => wave.points.length));
  const excludedRides = rides
    .filter((ride) => !isWave(ride))
    .sort((left, right) => right.durationS - left.durationS || left.startS - right.startS);
  for (const ride of excludedRides) {
    pointCount += ride.points.length;
    if (selected.length >= MAX_RIDE_COUNT || pointCount > MAX_TRACK_POINT_COUNT) break;
    selected.push(ride);
  }
  return selected.sort((left, right) => left.startS - right.startS);
}
