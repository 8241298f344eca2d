import { mapSummarySchema, timestampSchema, type MapSummary } from '@alun/core';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { FORECAST_CACHE_TTL_MS } from './forecastCache';
import type { RecordStore } from './recordStore';

const RECORD_NAME = 'mapSummary';

const recordSchema = z.object({ summary: mapSummarySchema, receivedAt: timestampSchema });

/** The conditions of every spot. They are the same for all accounts, and are not read at launch. */
class MapSummaryCache {
  readonly summary: StoreApi<MapSummary | null> = createStore<MapSummary | null>(() => null);
  private readonly records: RecordStore;
  private receivedAt = 0;

  constructor(records: RecordStore) {
    this.records = records;
  }

  /** Reads the record into `summary`. An unreadable one is removed, to be downloaded again. */
  async loadSummary(): Promise<void> {
    if (this.summary.getState() !== null) return;
    const record = await this.records.readRecord(RECORD_NAME, recordSchema);
    // A download that finished during the read is newer than the record.
    if (this.summary.getState() !== null) return;
    if (record === undefined) return this.records.removeRecords([RECORD_NAME]);
    this.receivedAt = record.receivedAt;
    this.summary.setState(record.summary, true);
  }

  isFresh(now: number): boolean {
    // The age is negative after the clock is set back.
    return Math.abs(now - this.receivedAt) < FORECAST_CACHE_TTL_MS;
  }

  /** After a StorageWriteError the summary is in memory and stale, so the next refresh retries. */
  async storeSummary(summary: MapSummary, receivedAt: number): Promise<void> {
    this.summary.setState(summary, true);
    await this.records.writeRecord(RECORD_NAME, { summary, receivedAt });
    this.receivedAt = receivedAt;
  }
}

const caches = new WeakMap<RecordStore, MapSummaryCache>();

/** `records` is the device's record store. */
export function getMapSummaryCache(records: RecordStore): MapSummaryCache {
  const cache = caches.get(records) ?? new MapSummaryCache(records);
  caches.set(records, cache);
  return cache;
}
