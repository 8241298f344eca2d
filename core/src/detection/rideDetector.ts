import type { DetectorExclusionReason, Ride } from '../sessions';
import { computeMeanSpeedKmh, FixFilter, type Fix } from './fixFilter';
import { PaddlingClassifier } from './paddlingClassifier';
import {
  DISTANCE_TOLERANCE_M,
  MAX_SAMPLE_GAP_S,
  MIN_RIDE_DISTANCE_M,
  MIN_RIDE_DURATION_S,
  RIDE_END_SPEED_KMH,
  RIDE_START_SPEED_KMH,
  TURN_TIMEOUT_S,
} from './parameters';
import { RideCandidate } from './rideCandidate';
import { buildSurfTrack, buildTransportTrack } from './rideTrack';
import type { TrackSample } from './samples';
import { TransportClassifier } from './transportClassifier';

/** Finds rides in a stream of samples, with amortized constant work per sample. */
export class RideDetector {
  private readonly filter = new FixFilter();
  private readonly transportClassifier = new TransportClassifier();
  private readonly paddlingClassifier = new PaddlingClassifier();
  private candidate: RideCandidate | null = null;
  /** A ride that starts by this time follows a wave without a stop, so it is not another wave. */
  private runOnUntilS = -Infinity;

  get latestFix(): Fix | null {
    return this.filter.latestFix;
  }

  get isRiding(): boolean {
    return this.candidate?.hasStarted ?? false;
  }

  /** Returns the ride whose end `sample` reveals, whether it is a wave or excluded. */
  addSample(sample: TrackSample): Ride | null {
    const previous = this.filter.latestFix;
    const fix = this.filter.addSample(sample);
    if (fix === null) return null;
    if (previous === null || !this.isFastEnough(fix)) {
      const ride = this.finish();
      this.addBackgroundFix(fix);
      return ride;
    }

    const takeOff = computeMeanSpeedKmh(fix) >= RIDE_START_SPEED_KMH ? previous : fix;
    const candidate = (this.candidate ??= new RideCandidate(takeOff));
    if (candidate.lastFix !== fix) candidate.addFix(fix);
    if (!candidate.hasTurned && !candidate.hasStalled) return null;
    const ride = this.finish();
    if (ride?.exclusionReason === null || this.isRunOn(candidate)) {
      this.runOnUntilS = fix.timeS + TURN_TIMEOUT_S;
    }
    return ride;
  }

  /** Closes and returns the open ride. */
  finish(): Ride | null {
    const { candidate } = this;
    if (candidate === null) return null;
    const ride = this.peekOpenRide();
    this.candidate = null;

    if (ride?.exclusionReason === 'transport') {
      this.transportClassifier.addTransport(candidate);
      return ride;
    }
    const isWave = ride?.exclusionReason === null;
    if (ride !== null) {
      this.transportClassifier.addRide(candidate);
      this.paddlingClassifier.addRide(candidate, isWave);
    }
    if (!isWave) candidate.fixes.slice(1).forEach((fix) => this.addBackgroundFix(fix));
    return ride;
  }

  /** Returns what `finish` would return, without changing any state. */
  peekOpenRide(): Ride | null {
    const { candidate } = this;
    if (candidate === null || !candidate.hasStarted) return null;
    const isTransport = this.transportClassifier.isTransport(candidate);
    const track = isTransport
      ? buildTransportTrack(candidate.fixes)
      : buildSurfTrack(candidate.getTrimmedFixes(), this.paddlingClassifier.isSignalClean);
    if (track.durationS < MIN_RIDE_DURATION_S) return null;
    if (track.distanceM + DISTANCE_TOLERANCE_M < MIN_RIDE_DISTANCE_M) return null;
    const exclusionReason = isTransport ? 'transport' : this.findExclusionReason(candidate);
    return { ...track, exclusionReason };
  }

  private isFastEnough({ intervalS, speedKmh, smoothedSpeedKmh }: Fix): boolean {
    if (intervalS > MAX_SAMPLE_GAP_S) return false;
    return this.isRiding
      ? Math.max(speedKmh, smoothedSpeedKmh) >= RIDE_END_SPEED_KMH
      : speedKmh >= RIDE_START_SPEED_KMH;
  }

  private isRunOn(candidate: RideCandidate): boolean {
    return candidate.firstFix.timeS <= this.runOnUntilS;
  }

  private findExclusionReason(candidate: RideCandidate): DetectorExclusionReason | null {
    const steps = candidate.getTrimmedFixes().slice(1);
    const jumpCount = steps.filter((fix) => fix.isOverspeed).length;
    if (2 * jumpCount >= steps.length) return 'gpsError';
    if (this.isRunOn(candidate) || this.paddlingClassifier.isPaddling(candidate)) return 'paddling';
    // A single long step is how a noisy receiver looks when it recovers from a dropout.
    return steps.length === 1 && !this.paddlingClassifier.isSignalClean ? 'gpsError' : null;
  }

  /** Background fixes are those outside waves and transport. */
  private addBackgroundFix(fix: Fix): void {
    this.transportClassifier.addBackgroundFix(fix);
    this.paddlingClassifier.addBackgroundFix(fix);
  }
}

/** Runs a RideDetector over `samples`, which are in time order. */
export function detectRides(samples: readonly TrackSample[]): Ride[] {
  const detector = new RideDetector();
  const rides: Ride[] = [];
  for (const sample of samples) {
    const ride = detector.addSample(sample);
    if (ride !== null) rides.push(ride);
  }
  const lastRide = detector.finish();
  return lastRide === null ? rides : [...rides, lastRide];
}
