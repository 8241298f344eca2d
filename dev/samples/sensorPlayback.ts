import {
  clampValue,
  MAX_SESSION_DURATION_S,
  packDetails,
  SECOND_MS,
  SessionAnalyzer,
  type MotionSample,
  type Recording,
  type Ride,
  type TrackSample,
} from '@alun/core';

export type SensorSample = TrackSample | MotionSample;

/** Feeds samples to a SessionAnalyzer as session time advances, as a watch's sensors do. */
export class SensorPlayback {
  readonly analyzer = new SessionAnalyzer();
  /** The time of the last sample. `elapsedS` can exceed it. */
  readonly durationS: number;
  elapsedS = 0;
  private readonly samples: readonly SensorSample[];
  private nextIndex = 0;

  /** `samples` are in time order. */
  constructor(samples: readonly SensorSample[]) {
    this.samples = samples;
    this.durationS = samples.at(-1)?.timeS ?? 0;
  }

  hasReachedLimit(): boolean {
    return this.elapsedS >= MAX_SESSION_DURATION_S || this.analyzer.hasReachedLimit();
  }

  /** Advances to `timeS`. It stops early at a session limit, or at a wave, which it returns. */
  advanceToWave(timeS: number): Ride | null {
    const endS = clampValue(timeS, this.elapsedS, MAX_SESSION_DURATION_S);
    while (!this.analyzer.hasReachedLimit()) {
      const sample = this.samples[this.nextIndex];
      if (sample === undefined || sample.timeS > endS) {
        this.elapsedS = endS;
        break;
      }
      this.nextIndex += 1;
      this.elapsedS = sample.timeS;
      if ('xMps2' in sample) {
        this.analyzer.addMotionSample(sample);
      } else {
        const ride = this.analyzer.addTrackSample(sample);
        if (ride?.exclusionReason === null) return ride;
      }
    }
    return null;
  }

  /** Advances to `endS`. Only a session limit stops it early. */
  advanceToEnd(endS: number = this.durationS): void {
    while (this.advanceToWave(endS) !== null);
  }

  /** `startedAt` is derived from `endedAt`, so fast playback never yields a time in the future. */
  createRecording({
    id,
    spotId,
    endedAt,
  }: Pick<Recording, 'id' | 'spotId' | 'endedAt'>): Recording {
    const { details, position, measuredWaterTempC } = this.analyzer.finish();
    const startedAt = endedAt - Math.round(this.elapsedS * SECOND_MS);
    return {
      id,
      spotId,
      startedAt,
      endedAt,
      measuredWaterTempC,
      position,
      details: packDetails(details),
    };
  }
}
