import {
  DAY_MS,
  getForecastEndTime,
  HOUR_MS,
  packedForecastSchema,
  timestampSchema,
  type PackedForecast,
} from '@alun/core';
import { Mutex } from 'async-mutex';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AccountStorage } from './accountStorage';

export const FORECAST_CACHE_TTL_MS = 3 * HOUR_MS;
const NAME_PREFIX = 'forecast/';

const cacheEntrySchema = z.object({ forecast: packedForecastSchema, receivedAt: timestampSchema });
type CacheEntry = z.infer<typeof cacheEntrySchema>;

function getRecordName(spotId: string): string {
  return NAME_PREFIX + spotId;
}

/** One account's forecasts: a record per spot, read into memory on first use. */
class ForecastCache {
  readonly entries: StoreApi<ReadonlyMap<string, CacheEntry>> = createStore<
    ReadonlyMap<string, CacheEntry>
  >(() => new Map());
  private readonly storage: AccountStorage;
  private readonly mutex = new Mutex();

  constructor(storage: AccountStorage) {
    this.storage = storage;
  }

  /** Reads the spots' records into `entries`. An unreadable one is removed, to be downloaded again. */
  loadForecasts(spotIds: readonly string[]): Promise<void> {
    return this.mutex.runExclusive(() => this.readEntries(spotIds));
  }

  /** Call `loadForecasts` first. */
  getForecast(spotId: string): PackedForecast | undefined {
    return this.entries.getState().get(spotId)?.forecast;
  }

  /** True when the forecast is within FORECAST_CACHE_TTL_MS and reaches day `dayCount`. */
  isFresh(spotId: string, dayCount: number): boolean {
    const entry = this.entries.getState().get(spotId);
    if (entry === undefined) return false;
    const now = this.storage.clock.getTime();
    return (
      // The age is negative after the clock is set back.
      Math.abs(now - entry.receivedAt) < FORECAST_CACHE_TTL_MS &&
      getForecastEndTime(entry.forecast) > now + (dayCount - 1) * DAY_MS
    );
  }

  /** Marks the forecasts as stale. They stay readable. */
  invalidateForecasts(spotIds: readonly string[]): void {
    const forecasts = spotIds.flatMap((spotId) => this.getForecast(spotId) ?? []);
    this.publishEntries(forecasts.map((forecast) => ({ forecast, receivedAt: 0 })));
  }

  /** After a StorageWriteError the forecasts are in memory and stale, so the next refresh retries. */
  async storeForecasts(forecasts: readonly PackedForecast[]): Promise<void> {
    const receivedAt = this.storage.clock.getTime();
    const entries = forecasts.map((forecast) => ({ forecast, receivedAt }));
    this.publishEntries(entries);
    try {
      await this.mutex.runExclusive(async () => {
        // fetchedAt is server time, so a wrong phone clock cannot evict a usable forecast.
        await this.removeExpiredRecords(Math.max(...forecasts.map(({ fetchedAt }) => fetchedAt)));
        await this.storage.records.writeRecords(
          entries.map((entry) => [getRecordName(entry.forecast.spotId), entry]),
        );
      });
    } catch (error) {
      this.invalidateForecasts(forecasts.map(({ spotId }) => spotId));
      throw error;
    }
  }

  private async readEntries(spotIds: readonly string[]): Promise<void> {
    const { records } = this.storage;
    const isUnloaded = (spotId: string): boolean => !this.entries.getState().has(spotId);
    const names = spotIds.filter(isUnloaded).map(getRecordName);
    const entries = await records.readRecords(names, cacheEntrySchema);
    // A download that finished during the read is newer than the record.
    this.publishEntries(
      entries.flatMap((entry) => (entry && isUnloaded(entry.forecast.spotId) ? entry : [])),
    );
    await records.removeRecords(names.filter((_name, index) => entries[index] === undefined));
  }

  private async removeExpiredRecords(now: number): Promise<void> {
    const { records } = this.storage;
    const spotIds = records.listNames(NAME_PREFIX).map((name) => name.slice(NAME_PREFIX.length));
    await this.readEntries(spotIds);
    const expiredSpotIds = spotIds.filter((spotId) => {
      const forecast = this.getForecast(spotId);
      return forecast !== undefined && getForecastEndTime(forecast) <= now;
    });
    await records.removeRecords(expiredSpotIds.map(getRecordName));
  }

  private publishEntries(changedEntries: readonly CacheEntry[]): void {
    if (changedEntries.length === 0) return;
    const entries = new Map(this.entries.getState());
    for (const entry of changedEntries) entries.set(entry.forecast.spotId, entry);
    this.entries.setState(entries, true);
  }
}

const caches = new WeakMap<AccountStorage, ForecastCache>();

export function getForecastCache(storage: AccountStorage): ForecastCache {
  const cache = caches.get(storage) ?? new ForecastCache(storage);
  caches.set(storage, cache);
  return cache;
}
