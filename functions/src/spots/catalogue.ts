import {
  computeSha256,
  spotCatalogueSchema,
  spotSchema,
  type Spot,
  type SpotCatalogue,
} from '@alun/core';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';

const VERSION_LENGTH = 16;

/** A copy of `spots/` in one document, so a phone's catalogue update costs one read. */
export function getCatalogueReference(firestore: Firestore): DocumentReference {
  return firestore.doc('catalogues/current');
}

/** Returns null before the first refresh. An unreadable copy is rebuilt by the next one. */
export async function readCatalogue(firestore: Firestore): Promise<SpotCatalogue | null> {
  const snapshot = await getCatalogueReference(firestore).get();
  return spotCatalogueSchema.safeParse(snapshot.data()).data ?? null;
}

/** A malformed spot (null) keeps its previous entry, so a typo does not remove it from phones. */
export function createCatalogue(
  spotsById: ReadonlyMap<string, Spot | null>,
  previousSpots: readonly Spot[],
): SpotCatalogue {
  const spots = [...spotsById].flatMap(([spotId, spot]) =>
    // Parsing strips the model parameters, which phones do not use.
    spot === null ? previousSpots.filter(({ id }) => id === spotId) : spotSchema.parse(spot),
  );
  const digest = computeSha256(JSON.stringify(spots));
  return { version: digest.slice(0, VERSION_LENGTH), spots };
}
