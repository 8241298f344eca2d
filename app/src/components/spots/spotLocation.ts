import { computeDistanceM, type Position, type Spot } from '@alun/core';

/** For example "Bukit, Bali". */
export function formatSpotLocation({ area, region }: Spot): string {
  return area.includes(region) ? area : `${area}, ${region}`;
}

export function sortByDistance(spots: readonly Spot[], origin: Position): Spot[] {
  return spots
    .map((spot) => ({ spot, distanceM: computeDistanceM(origin, spot) }))
    .sort((left, right) => left.distanceM - right.distanceM)
    .map(({ spot }) => spot);
}
