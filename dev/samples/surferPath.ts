import { interpolateLinear, KMH_PER_MPS, RADIANS_PER_DEGREE } from '@alun/core';
import type { SeededRandom } from './seededRandom';

/** An offset from the spot. `alongshoreM` is positive to the right when facing the sea. */
export interface ShoreOffset {
  alongshoreM: number;
  seawardM: number;
}

/** The surfer's true state at the end of one second. */
export interface PathStep extends ShoreOffset {
  activity: 'waiting' | 'paddling' | 'riding';
  speedMps: number;
}

const ENTRY_POINT: ShoreOffset = { alongshoreM: 10, seawardM: 40 };
const TAKE_OFF_POINT: ShoreOffset = { alongshoreM: -55, seawardM: 170 };
const ARRIVAL_RADIUS_M = 4;
const TAKE_OFF_SPEED_KMH = 12;

/** Headings are radians clockwise from seaward. */
class PathBuilder {
  readonly steps: PathStep[] = [];
  private offset: ShoreOffset = ENTRY_POINT;
  private readonly random: SeededRandom;

  constructor(random: SeededRandom) {
    this.random = random;
  }

  addWait(durationS: number): void {
    const driftHeading = this.random.sampleUniform(0, 2 * Math.PI);
    for (let timeS = 0; timeS < durationS; timeS += 1) this.addStep('waiting', 0.08, driftHeading);
  }

  addPaddle(target: ShoreOffset): void {
    const speedMps = this.random.sampleUniform(1, 1.25);
    for (;;) {
      const alongshoreM = target.alongshoreM - this.offset.alongshoreM;
      const seawardM = target.seawardM - this.offset.seawardM;
      if (Math.hypot(alongshoreM, seawardM) <= ARRIVAL_RADIUS_M) return;
      // Weighting seawardM bends the path out through the channel and around the breaking waves.
      const heading = Math.atan2(alongshoreM, 2.5 * seawardM) + this.random.sampleNoise(0.3);
      this.addStep('paddling', speedMps + this.random.sampleNoise(0.15), heading);
    }
  }

  /** A sprint, the drop, turns up and down the face, and the kick-out. */
  addRide(): void {
    const { sampleUniform, sampleNoise } = this.random;
    // Squaring makes short rides the most common.
    const quality = sampleUniform(0, 1) ** 2;
    const durationS = Math.round(interpolateLinear(8, 27, quality));
    const cruiseKmh = interpolateLinear(18, 27, quality) + sampleNoise(3);
    const lineDeg = interpolateLinear(128, 114, quality) + sampleNoise(8);
    const turnAmplitudeDeg = sampleUniform(20, 38);
    const turnPeriodS = sampleUniform(6, 9);

    for (const speedMps of [0.9, 1.3, 1.6, 1.8]) this.addStep('paddling', speedMps, Math.PI);
    for (let timeS = 0; timeS < durationS; timeS += 1) {
      const dropFraction = Math.min(1, timeS / 3);
      const exitFraction = Math.max(0, 1 - (durationS - 1 - timeS) / 3);
      const turn = Math.cos((2 * Math.PI * timeS) / turnPeriodS);
      const faceKmh = interpolateLinear(
        TAKE_OFF_SPEED_KMH,
        cruiseKmh * (1 + 0.2 * turn),
        dropFraction,
      );
      const faceDeg = interpolateLinear(175, lineDeg + turnAmplitudeDeg * turn, dropFraction);
      this.addStep(
        'riding',
        interpolateLinear(faceKmh, 9, exitFraction ** 2) / KMH_PER_MPS,
        interpolateLinear(faceDeg, 60, exitFraction ** 2) * RADIANS_PER_DEGREE,
      );
    }
  }

  private addStep(activity: PathStep['activity'], speedMps: number, heading: number): void {
    this.offset = {
      alongshoreM: this.offset.alongshoreM + speedMps * Math.sin(heading),
      seawardM: this.offset.seawardM + speedMps * Math.cos(heading),
    };
    this.steps.push({ ...this.offset, activity, speedMps });
  }
}

/** Returns one step per second of a surf with `waveCount` rides, all seaward of the spot. */
export function generateSurferPath(random: SeededRandom, waveCount: number): PathStep[] {
  const path = new PathBuilder(random);
  for (let waveIndex = 0; waveIndex < waveCount; waveIndex += 1) {
    path.addPaddle({
      alongshoreM: TAKE_OFF_POINT.alongshoreM + random.sampleNoise(50),
      seawardM: TAKE_OFF_POINT.seawardM + random.sampleNoise(30),
    });
    // The first wave comes early, so the simulator shows one within seconds.
    path.addWait(waveIndex === 0 ? 30 : random.sampleUniform(45, 300));
    path.addRide();
    path.addWait(random.sampleUniform(6, 14));
  }
  path.addPaddle(ENTRY_POINT);
  return path.steps;
}
