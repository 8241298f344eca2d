import { packedForecastSchema, spotTimeZoneSchema } from '@alun/core';
import type { Firestore } from 'firebase-admin/firestore';
import { error as logError } from 'firebase-functions/logger';
import { z } from 'zod';
import { splitIntoChunks } from './collections';

const FORECASTS_COLLECTION = 'forecasts';
/** About 2.3 MB per commit. */
const WRITE_BATCH_SIZE = 200;

/** `timeZone` lets a request cut the horizon without reading the spot. */
const storedForecastSchema = packedForecastSchema.extend({ timeZone: spotTimeZoneSchema });
export type StoredForecast = z.infer<typeof storedForecastSchema>;

/** Reads one document per distinct id. A missing or unreadable forecast is omitted. */
export async function readForecasts(
  firestore: Firestore,
  spotIds: readonly string[],
): Promise<StoredForecast[]> {
  const collection = firestore.collection(FORECASTS_COLLECTION);
  const snapshots = await firestore.getAll(
    ...[...new Set(spotIds)].map((id) => collection.doc(id)),
  );
  return snapshots
    .filter(({ exists }) => exists)
    .flatMap((snapshot) => {
      const { data, error } = storedForecastSchema.safeParse(snapshot.data());
      if (error) logError(`Unreadable ${snapshot.ref.path}: ${z.prettifyError(error)}`);
      return data ?? [];
    });
}

export async function writeForecasts(
  firestore: Firestore,
  forecasts: readonly StoredForecast[],
): Promise<void> {
  const collection = firestore.collection(FORECASTS_COLLECTION);
  for (const chunk of splitIntoChunks(forecasts, WRITE_BATCH_SIZE)) {
    const batch = firestore.batch();
    for (const forecast of chunk) {
      batch.set(collection.doc(forecast.spotId), { schemaVersion: 1, ...forecast });
    }
    await batch.commit();
  }
}

export async function deleteForecasts(
  firestore: Firestore,
  spotIds: readonly string[],
): Promise<void> {
  const collection = firestore.collection(FORECASTS_COLLECTION);
  await Promise.all(spotIds.map((spotId) => collection.doc(spotId).delete()));
}
