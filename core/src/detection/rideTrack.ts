import { clampValue, computeCumulativeDistancesM, roundTo } from '../common';
import type { Ride } from '../sessions';
import { computeElapsedS, computeSpeedKmh, convertToKmh, type Fix } from './fixFilter';
import { MAX_RIDE_POINT_COUNT, MAX_WAVE_SPEED_KMH, TOP_SPEED_HOLD_S } from './parameters';
import { computeDisplacementM } from './vector';

export type RideTrack = Omit<Ride, 'exclusionReason'>;

/** Builds the track of a ride on the water, without position jumps and speed spikes. */
export function buildSurfTrack(fixes: readonly Fix[], isSignalClean: boolean): RideTrack {
  const steps = fixes.slice(1).filter((fix) => !fix.isOverspeed);
  const trustedSpeedsKmh = steps
    .filter((fix) => isSignalClean || fix.hasDeviceSpeed)
    .map((fix) => fix.speedKmh);
  return buildTrack(removeJumps(fixes), Math.max(computeHeldSpeedKmh(steps), ...trustedSpeedsKmh));
}

/** Builds the track of a vehicle, downsampled to at most MAX_RIDE_POINT_COUNT points. */
export function buildTransportTrack(fixes: readonly Fix[]): RideTrack {
  const lastIndex = fixes.length - 1;
  const stride = Math.ceil(lastIndex / (MAX_RIDE_POINT_COUNT - 1));
  const downsampled = fixes.filter((_, index) => index % stride === 0 || index === lastIndex);
  return buildTrack(downsampled, computeHeldSpeedKmh(fixes.slice(1)));
}

function buildTrack(fixes: readonly Fix[], trustedSpeedKmh: number): RideTrack {
  const startS = fixes[0]?.timeS ?? 0;
  const durationS = roundTo((fixes.at(-1)?.timeS ?? 0) - startS, 3);
  const distanceM = computeCumulativeDistancesM(fixes).at(-1) ?? 0;
  // Uneven steps can hold less than the ride's mean speed, which the surfer must have reached.
  const meanSpeedKmh = durationS > 0 ? convertToKmh(distanceM / durationS) : 0;
  const maxSpeedKmh = Math.max(trustedSpeedKmh, meanSpeedKmh);
  const points = fixes.map(({ timeS, lat, lon, speedKmh }) => ({
    t: roundTo(timeS - startS, 3),
    lat,
    lon,
    speedKmh: Math.min(speedKmh, maxSpeedKmh),
  }));
  return {
    startS,
    durationS,
    distanceM,
    topSpeedKmh: Math.max(...points.map((point) => point.speedKmh)),
    points,
  };
}

/**
 * Returns the highest speed held over at least two consecutive `steps` that span TOP_SPEED_HOLD_S,
 * or over all of them when they span less.
 */
function computeHeldSpeedKmh(steps: readonly Fix[]): number {
  let heldSpeedKmh = 0;
  steps.forEach((first, startIndex) => {
    let minSpeedKmh = first.speedKmh;
    let isHeld = false;
    for (let index = startIndex + 1; !isHeld; index += 1) {
      const step = steps[index];
      if (step === undefined) break;
      minSpeedKmh = Math.min(minSpeedKmh, step.speedKmh);
      isHeld = first.intervalS + computeElapsedS(first, step) >= TOP_SPEED_HOLD_S;
    }
    if (isHeld || startIndex === 0) heldSpeedKmh = Math.max(heldSpeedKmh, minSpeedKmh);
  });
  return heldSpeedKmh;
}

/**
 * Drops each jump. While the positions after it are out of reach, their steps continue the track
 * from where it was, so that the jump adds no distance.
 */
function removeJumps(fixes: readonly Fix[]): Fix[] {
  const track: Fix[] = [];
  fixes.forEach((fix, index) => {
    const last = track.at(-1);
    const previous = fixes[index - 1];
    if (last === undefined || previous === undefined || isReachable(last, fix)) {
      track.push(fix);
    } else if (!fix.isOverspeed) {
      const lat = roundTo(clampValue(last.lat + fix.lat - previous.lat, -90, 90), 7);
      const lon = roundTo(clampValue(last.lon + fix.lon - previous.lon, -180, 180), 7);
      track.push({ ...fix, lat, lon });
    }
  });
  return track;
}

function isReachable(from: Fix, to: Fix): boolean {
  return (
    computeSpeedKmh(computeDisplacementM(from, to), computeElapsedS(from, to)) <= MAX_WAVE_SPEED_KMH
  );
}
