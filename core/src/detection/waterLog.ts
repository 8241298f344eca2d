import { computeMedian, findNearest, roundTo, type Position } from '../common';
import type { Ride } from '../sessions';
import type { Fix } from './fixFilter';

/** Logging at a fixed interval weights the medians by time, whatever the sample rate. */
const LOG_INTERVAL_S = 10;
/** A surfer is in the water for about this long before the first wave. */
const PADDLE_OUT_S = 300;
const MIN_WATER_TEMP_C = -2;
const MAX_WATER_TEMP_C = 40;

/** Logs positions and temperatures, and summarizes those from the time in the water. */
export class WaterLog {
  private readonly fixes: Fix[] = [];
  private readonly readings: { timeS: number; waterTempC: number }[] = [];

  addFix(fix: Fix): void {
    appendAtInterval(this.fixes, fix);
  }

  addTemperature(timeS: number, waterTempC: number): void {
    if (waterTempC >= MIN_WATER_TEMP_C && waterTempC <= MAX_WATER_TEMP_C) {
      appendAtInterval(this.readings, { timeS, waterTempC });
    }
  }

  /** Returns the most central take-off, or the most central fix when `waves` is empty. */
  findPosition(waves: readonly Ride[]): Position | null {
    const candidates: Position[] =
      waves.length > 0 ? waves.flatMap((wave) => wave.points.slice(0, 1)) : this.fixes;
    const lat = computeMedian(candidates.map((candidate) => candidate.lat));
    const lon = computeMedian(candidates.map((candidate) => candidate.lon));
    const nearest = lat === null || lon === null ? null : findNearest({ lat, lon }, candidates);
    return nearest && { lat: nearest.item.lat, lon: nearest.item.lon };
  }

  /** Returns the median from the paddle out to the last wave, or of all readings without any. */
  computeWaterTempC(waves: readonly Ride[]): number | null {
    const startS = Math.min(...waves.map((wave) => wave.startS)) - PADDLE_OUT_S;
    const endS = Math.max(...waves.map((wave) => wave.startS + wave.durationS));
    const inWater = this.readings.filter(({ timeS }) => timeS >= startS && timeS <= endS);
    const readings = inWater.length > 0 ? inWater : this.readings;
    const medianC = computeMedian(readings.map((reading) => reading.waterTempC));
    return medianC === null ? null : roundTo(medianC, 1);
  }
}

function appendAtInterval<Entry extends { timeS: number }>(log: Entry[], entry: Entry): void {
  if (entry.timeS - (log.at(-1)?.timeS ?? -Infinity) >= LOG_INTERVAL_S) log.push(entry);
}
