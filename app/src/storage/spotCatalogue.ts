import { BUNDLED_SPOTS, idSchema, spotSchema } from '@alun/core';
import { z } from 'zod';
import { openPersistedStore, type PersistedStore } from './persistedStore';
import type { RecordStore } from './recordStore';

const catalogueSchema = z.object({
  /** The server's version, or null for the bundled catalogue. */
  version: idSchema.nullable(),
  spots: z.array(spotSchema).readonly(),
});

/** `spots` includes inactive spots, which old sessions still refer to. */
export type SpotCatalogue = PersistedStore<z.infer<typeof catalogueSchema>>;

export function openSpotCatalogue(records: RecordStore): Promise<SpotCatalogue> {
  return openPersistedStore(records, 'catalogue', catalogueSchema, {
    version: null,
    spots: BUNDLED_SPOTS,
  });
}
