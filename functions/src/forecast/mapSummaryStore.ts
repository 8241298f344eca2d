import { idSchema, mapSummarySchema, type MapSummary, type SpotCatalogue } from '@alun/core';
import type { Firestore } from 'firebase-admin/firestore';
import { getCatalogueReference } from '../spots/catalogue';
import { splitIntoChunks } from './collections';

const SUMMARIES_COLLECTION = 'mapSummaries';
/** About 550 KB per document. */
const SHARD_SPOT_COUNT = 500;

const shardSchema = mapSummarySchema.extend({ catalogueVersion: idSchema });

/** One query reads every shard from the same snapshot. Returns null before the first refresh. */
export async function readMapSummary(
  firestore: Firestore,
): Promise<{ summary: MapSummary; catalogueVersion: string } | null> {
  const { docs } = await firestore.collection(SUMMARIES_COLLECTION).get();
  const shards = docs.map((snapshot) => shardSchema.parse(snapshot.data()));
  if (shards[0] === undefined) return null;
  const { catalogueVersion, ...summary } = shards[0];
  const spots = Object.fromEntries(shards.flatMap((shard) => Object.entries(shard.spots)));
  return { summary: { ...summary, spots }, catalogueVersion };
}

/** Replaces every shard and the catalogue in one atomic commit. */
export async function writeMapSummary(
  firestore: Firestore,
  summary: MapSummary,
  catalogue: SpotCatalogue,
): Promise<void> {
  const collection = firestore.collection(SUMMARIES_COLLECTION);
  const chunks = splitIntoChunks(Object.entries(summary.spots), SHARD_SPOT_COUNT);
  // With no active spot, one empty shard still announces the catalogue version.
  const shards = chunks.length === 0 ? [[]] : chunks;
  const batch = firestore.batch();
  for (const { id, ref } of (await collection.select().get()).docs) {
    if (!(id in shards)) batch.delete(ref);
  }
  shards.forEach((entries, index) => {
    batch.set(collection.doc(String(index)), {
      schemaVersion: 1,
      ...summary,
      spots: Object.fromEntries(entries),
      catalogueVersion: catalogue.version,
    });
  });
  batch.set(getCatalogueReference(firestore), { schemaVersion: 1, ...catalogue });
  await batch.commit();
}
