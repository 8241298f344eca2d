import type { DocumentSnapshot, Firestore } from 'firebase-admin/firestore';
import { warn } from 'firebase-functions/logger';
import { z } from 'zod';
import { listBundledModelSpots, parseModelSpot, type ModelSpot } from './modelSpot';

const SPOTS_COLLECTION = 'spots';

/** Maps each existing document's id to its spot, or to null, with a log entry, when malformed. */
function parseSpotDocuments(snapshots: readonly DocumentSnapshot[]): Map<string, ModelSpot | null> {
  const spots = new Map<string, ModelSpot | null>();
  for (const snapshot of snapshots.filter(({ exists }) => exists)) {
    try {
      spots.set(snapshot.id, parseModelSpot({ ...snapshot.data(), id: snapshot.id }));
    } catch (error) {
      if (!(error instanceof z.ZodError)) throw error;
      warn(`Skipped malformed ${snapshot.ref.path}: ${z.prettifyError(error)}`);
      spots.set(snapshot.id, null);
    }
  }
  return spots;
}

export async function readAllSpots(firestore: Firestore): Promise<Map<string, ModelSpot | null>> {
  return parseSpotDocuments((await firestore.collection(SPOTS_COLLECTION).get()).docs);
}

export async function readSpots(
  firestore: Firestore,
  spotIds: readonly string[],
): Promise<Map<string, ModelSpot | null>> {
  const collection = firestore.collection(SPOTS_COLLECTION);
  const references = [...new Set(spotIds)].map((spotId) => collection.doc(spotId));
  return parseSpotDocuments(await firestore.getAll(...references));
}

/** Creates the bundled spots that have no document, and returns their count. */
export async function seedSpots(firestore: Firestore): Promise<number> {
  const collection = firestore.collection(SPOTS_COLLECTION);
  const existingIds = new Set((await collection.select().get()).docs.map(({ id }) => id));
  const missingSpots = listBundledModelSpots().filter(({ id }) => !existingIds.has(id));
  const batch = firestore.batch();
  for (const { id, ...fields } of missingSpots) {
    // create() fails, where set() would overwrite, if an operator has added the spot meanwhile.
    batch.create(collection.doc(id), { schemaVersion: 1, ...fields });
  }
  await batch.commit();
  return missingSpots.length;
}
