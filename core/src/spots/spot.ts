import { z } from 'zod';
import { idSchema } from '../api';
import { positionSchema } from '../common';
import { spotTimeZoneSchema, type SpotTimeZone } from './localTime';

export const MAX_SPOT_NAME_LENGTH = 120;
const MAX_ALIAS_COUNT = 20;

/** The Bali Strait and the Ombai Strait: the time zone boundaries on the Indian Ocean coast. */
const WITA_WEST_LON = 114.6;
const WIT_WEST_LON = 125.5;

export const bearingSchema = z.int().min(0).max(359);
const nameSchema = z.string().trim().min(1).max(MAX_SPOT_NAME_LENGTH);

function getDefaultTimeZone(lon: number): SpotTimeZone {
  if (lon < WITA_WEST_LON) return 'Asia/Jakarta';
  return lon < WIT_WEST_LON ? 'Asia/Makassar' : 'Asia/Jayapura';
}

/** `aliases` defaults to none, `area` to `region`, and `timeZone` to the zone at `lon`. */
export const spotSchema = positionSchema
  .extend({
    id: idSchema,
    name: nameSchema,
    region: nameSchema,
    /** The seaward bearing of the beach. */
    facingDeg: bearingSchema,
    active: z.boolean(),
    aliases: z.array(nameSchema).max(MAX_ALIAS_COUNT).default([]),
    /** A subdivision of `region`, such as Bukit in Bali. */
    area: nameSchema.optional(),
    timeZone: spotTimeZoneSchema.optional(),
  })
  .transform((spot) => ({
    ...spot,
    area: spot.area ?? spot.region,
    timeZone: spot.timeZone ?? getDefaultTimeZone(spot.lon),
  }));
export type Spot = z.infer<typeof spotSchema>;

/** Every spot in the database, inactive ones included. It replaces the bundled catalogue. */
export const spotCatalogueSchema = z.object({
  version: idSchema,
  spots: z.array(spotSchema),
});
export type SpotCatalogue = z.infer<typeof spotCatalogueSchema>;
