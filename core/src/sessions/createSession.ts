import { computeDistanceM, findNearest } from '../common';
import { getHourStart, type Spot } from '../spots';
import { countPackedStrokes } from './packedDetails';
import type { Recording, Session, SessionSource } from './session';
import { computeSessionTotals } from './totals';

const MAX_SPOT_DISTANCE_M = 5000;

/** The chosen spot, unless the track is over 5 km from it; then the nearest within 5 km. */
export function resolveSessionSpot(
  { spotId, position }: Pick<Recording, 'spotId' | 'position'>,
  spots: readonly Spot[],
): Spot | null {
  const chosenSpot = spots.find((spot) => spot.id === spotId) ?? null;
  if (position === null) return chosenSpot;
  if (chosenSpot !== null && computeDistanceM(position, chosenSpot) <= MAX_SPOT_DISTANCE_M)
    return chosenSpot;
  const activeSpots = spots.filter((spot) => spot.active);
  return findNearest(position, activeSpots, MAX_SPOT_DISTANCE_M)?.item ?? null;
}

export interface SessionOrigin {
  source: SessionSource;
  spots: readonly Spot[];
  /** Used when no spot is resolved. */
  deviceTimeZone: string;
}

export function createSession(
  recording: Recording,
  { source, spots, deviceTimeZone }: SessionOrigin,
  createdAt: number,
): Session {
  const { id, startedAt, endedAt, measuredWaterTempC, details } = recording;
  const spot = resolveSessionSpot(recording, spots);
  return {
    id,
    source,
    createdAt,
    startedAt,
    endedAt,
    spotId: spot?.id ?? null,
    spotName: spot?.name ?? null,
    timeZone: spot?.timeZone ?? deviceTimeZone,
    ...computeSessionTotals(details.rides),
    paddleStrokes: countPackedStrokes(details),
    measuredWaterTempC,
    conditionsSnapshot: null,
    rating: null,
    note: null,
    updatedAt: 0,
    corrections: [],
    correctionsUpdatedAt: 0,
  };
}

/** The hour that contains the session's midpoint: the `time` of its conditionsSnapshot. */
export function getConditionsTime({
  startedAt,
  endedAt,
}: Pick<Session, 'startedAt' | 'endedAt'>): number {
  return getHourStart((startedAt + endedAt) / 2);
}
