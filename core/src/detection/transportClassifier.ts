import type { Fix } from './fixFilter';
import {
  DISEMBARK_DISTANCE_M,
  DISEMBARK_TIMEOUT_S,
  MAX_OVERSPEED_S,
  MAX_WAVE_DISTANCE_M,
  MAX_WAVE_DURATION_S,
  RIDE_START_SPEED_KMH,
  TRIP_TIME_CONSTANT_S,
} from './parameters';
import type { RideCandidate } from './rideCandidate';
import { addVectors, computeLength, scaleVector, ZERO_VECTOR, type Vector } from './vector';

/** Stage 3: recognizes boats and scooters, including their short legs between stops. */
export class TransportClassifier {
  private tripDisplacementM = ZERO_VECTOR;
  private rideEndS = -Infinity;
  private aboardUntilS = -Infinity;
  private slowDisplacementM = ZERO_VECTOR;

  isTransport(candidate: RideCandidate): boolean {
    return (
      candidate.firstFix.timeS < this.aboardUntilS ||
      candidate.durationS > MAX_WAVE_DURATION_S ||
      candidate.pathLengthM > MAX_WAVE_DISTANCE_M ||
      candidate.overspeedS > MAX_OVERSPEED_S ||
      computeLength(this.computeTripDisplacementM(candidate)) > MAX_WAVE_DISTANCE_M
    );
  }

  addTransport(candidate: RideCandidate): void {
    this.aboardUntilS = candidate.lastFix.timeS + DISEMBARK_TIMEOUT_S;
    this.slowDisplacementM = ZERO_VECTOR;
    this.tripDisplacementM = ZERO_VECTOR;
  }

  /** Records a ride that is not transport. */
  addRide(candidate: RideCandidate): void {
    this.tripDisplacementM = this.computeTripDisplacementM(candidate);
    this.rideEndS = candidate.lastFix.timeS;
  }

  addBackgroundFix(fix: Fix): void {
    if (fix.timeS >= this.aboardUntilS || fix.speedKmh >= RIDE_START_SPEED_KMH) return;
    this.slowDisplacementM = addVectors(this.slowDisplacementM, fix.stepM);
    if (computeLength(this.slowDisplacementM) >= DISEMBARK_DISTANCE_M)
      this.aboardUntilS = -Infinity;
  }

  private computeTripDisplacementM(candidate: RideCandidate): Vector {
    const decay = Math.exp((this.rideEndS - candidate.firstFix.timeS) / TRIP_TIME_CONSTANT_S);
    return addVectors(scaleVector(this.tripDisplacementM, decay), candidate.farthestDisplacementM);
  }
}
