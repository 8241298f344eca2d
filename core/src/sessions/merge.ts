import type { Session } from './session';

/**
 * Merges two copies of a session. The review and the corrections each follow their own
 * last-write-wins timestamp, and `stored` wins a tie.
 */
export function mergeSessions(stored: Session, incoming: Session): Session {
  const { rating, note, updatedAt } = incoming.updatedAt > stored.updatedAt ? incoming : stored;
  const corrected = incoming.correctionsUpdatedAt > stored.correctionsUpdatedAt ? incoming : stored;
  const { corrections, correctionsUpdatedAt, spotId, spotName, timeZone } = corrected;
  const { waveCount, longestRideS, topSpeedKmh, distanceM } = corrected;
  const snapshots = [stored.conditionsSnapshot, incoming.conditionsSnapshot];
  return {
    ...stored,
    ...{ rating, note, updatedAt },
    ...{ corrections, correctionsUpdatedAt, spotId, spotName, timeZone },
    ...{ waveCount, longestRideS, topSpeedKmh, distanceM },
    conditionsSnapshot: snapshots.find((snapshot) => snapshot?.spotId === spotId) ?? null,
  };
}
