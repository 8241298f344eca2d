import { bearingSchema, BUNDLED_SPOTS, findNearest, spotSchema, type Spot } from '@alun/core';
import { z } from 'zod';
import { findTideStation, TIDE_STATIONS } from '../forecast/model/tideModel';
import bundledParameters from './data/spotModelParameters.json';

const MAX_NEIGHBOUR_DISTANCE_M = 50_000;
const MAX_TIDE_STATION_DISTANCE_M = 450_000;

/** The bearings clockwise from `startDeg` to `endDeg`. */
const swellWindowSchema = z.object({ startDeg: bearingSchema, endDeg: bearingSchema });
export type SwellWindow = z.infer<typeof swellWindowSchema>;

const UNOBSTRUCTED_WINDOW: SwellWindow = { startDeg: 0, endDeg: 359 };

/** A spot with the parameters that only the forecast model uses. */
export interface ModelSpot extends Spot {
  tideStationId: string | null;
  /** The bearings that are open to the ocean from 2 km off the spot. */
  swellWindow: SwellWindow;
  /** The bearings that are open from the spot itself; null when land blocks them all. */
  directSwellWindow: SwellWindow | null;
}

const modelParametersSchema = z.object({
  tideStationId: z
    .string()
    .refine((id) => findTideStation(id) !== null, 'unknown tide station')
    .nullish(),
  swellWindow: swellWindowSchema.default(UNOBSTRUCTED_WINDOW),
  directSwellWindow: swellWindowSchema.nullish(),
});

const parametersBySpotId = new Map(bundledParameters.map((entry) => [entry.id, entry]));

/** A neighbour's gauge comes first, because the nearest gauge can lie in another tidal regime. */
function findDefaultTideStationId(spot: Spot): string | null {
  const neighbour = findNearest(spot, BUNDLED_SPOTS, MAX_NEIGHBOUR_DISTANCE_M);
  return (
    (neighbour && parametersBySpotId.get(neighbour.item.id)?.tideStationId) ??
    findNearest(spot, TIDE_STATIONS, MAX_TIDE_STATION_DISTANCE_M)?.item.id ??
    null
  );
}

/** Applies the defaults of the absent fields. Throws a ZodError for a malformed spot. */
export function parseModelSpot(data: unknown): ModelSpot {
  const spot = spotSchema.parse(data);
  const {
    tideStationId = findDefaultTideStationId(spot),
    swellWindow,
    directSwellWindow = swellWindow,
  } = modelParametersSchema.parse(data);
  return { ...spot, tideStationId, swellWindow, directSwellWindow };
}

export function listBundledModelSpots(): ModelSpot[] {
  return BUNDLED_SPOTS.map((spot) =>
    parseModelSpot({ ...spot, ...parametersBySpotId.get(spot.id) }),
  );
}
