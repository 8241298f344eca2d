import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStore } from '@/services/keyValueStore';

const SCHEMA_VERSION = 1;
const QUARANTINE_PREFIX = 'unreadable/';

const envelopeSchema = z.object({ schemaVersion: z.literal(SCHEMA_VERSION), value: z.unknown() });

export class StorageWriteError extends Error {
  override readonly name = 'StorageWriteError';
  readonly reason = 'storageWriteFailed';
}

/** Versioned records under one key prefix. Each has its own key and is validated alone. */
export class RecordStore {
  /** Names of the records that failed validation since launch. Their content is kept. */
  readonly unreadableNames: StoreApi<readonly string[]> = createStore<readonly string[]>(() => []);
  private readonly store: KeyValueStore;
  private readonly prefix: string;
  private readonly names: Set<string>;
  private readonly pendingWrites = new Set<Promise<void>>();
  private isDestroyed = false;

  /** `keys` is the result of `store.getAllKeys()`. */
  constructor(store: KeyValueStore, prefix: string, keys: readonly string[]) {
    this.store = store;
    this.prefix = prefix;
    this.names = new Set(
      keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length)),
    );
  }

  hasRecord(name: string): boolean {
    return this.names.has(name);
  }

  listNames(namePrefix: string = ''): string[] {
    return [...this.names].filter((name) => name.startsWith(namePrefix));
  }

  /** Returns undefined for each record that is missing or unreadable. */
  async readRecords<Value>(
    names: readonly string[],
    schema: z.ZodType<Value>,
  ): Promise<(Value | undefined)[]> {
    const keys = names.filter((name) => this.names.has(name)).map((name) => this.prefix + name);
    const texts = new Map(keys.length === 0 ? [] : await this.store.multiGet(keys));
    return names.map((name) => {
      const text = texts.get(this.prefix + name);
      if (text === undefined || text === null) return undefined;
      try {
        return schema.parse(envelopeSchema.parse(JSON.parse(text)).value);
      } catch {
        this.setUnreadable(name, true);
        return undefined;
      }
    });
  }

  async readRecord<Value>(name: string, schema: z.ZodType<Value>): Promise<Value | undefined> {
    return (await this.readRecords([name], schema))[0];
  }

  /** Returns the stored text without validating it. */
  async readText(name: string): Promise<string | undefined> {
    return (await this.store.multiGet([this.prefix + name]))[0]?.[1] ?? undefined;
  }

  /** Rejects with StorageWriteError. An unreadable record is copied aside, never overwritten. */
  async writeRecords(entries: readonly (readonly [string, unknown])[]): Promise<void> {
    const unreadableNames = this.unreadableNames.getState();
    for (const [name] of entries)
      if (unreadableNames.includes(name)) await this.quarantineRecord(name);
    await this.writeTexts(
      entries.map(([name, value]) => [
        name,
        JSON.stringify({ schemaVersion: SCHEMA_VERSION, value }),
      ]),
    );
  }

  writeRecord(name: string, value: unknown): Promise<void> {
    return this.writeRecords([[name, value]]);
  }

  async removeRecords(names: readonly string[]): Promise<void> {
    const storedNames = names.filter((name) => this.names.has(name));
    if (storedNames.length === 0) return;
    await this.store.multiRemove(storedNames.map((name) => this.prefix + name));
    for (const name of storedNames) {
      this.names.delete(name);
      this.setUnreadable(name, false);
    }
  }

  /** Removes the copies that `writeRecords` set aside, selected by their original name. */
  removeQuarantinedRecords(isSelected: (name: string) => boolean): Promise<void> {
    return this.removeRecords(
      this.listNames(QUARANTINE_PREFIX).filter((copyName) =>
        isSelected(copyName.slice(copyName.indexOf('/', QUARANTINE_PREFIX.length) + 1)),
      ),
    );
  }

  /** Removes every record and refuses later writes, such as those of a late response. */
  async destroyStore(): Promise<void> {
    this.isDestroyed = true;
    await Promise.allSettled(this.pendingWrites);
    const keys = (await this.store.getAllKeys()).filter((key) => key.startsWith(this.prefix));
    if (keys.length > 0) await this.store.multiRemove(keys);
    this.names.clear();
  }

  private async writeTexts(entries: readonly (readonly [string, string])[]): Promise<void> {
    if (entries.length === 0) return;
    if (this.isDestroyed) throw new StorageWriteError('the record store is destroyed');
    const write = this.store.multiSet(entries.map(([name, text]) => [this.prefix + name, text]));
    this.pendingWrites.add(write);
    try {
      await write;
    } catch (cause) {
      throw new StorageWriteError(`failed to write ${entries.length} records`, { cause });
    } finally {
      this.pendingWrites.delete(write);
    }
    for (const [name] of entries) this.names.add(name);
  }

  private async quarantineRecord(name: string): Promise<void> {
    const text = await this.readText(name);
    const copyIndex = this.listNames(QUARANTINE_PREFIX).length;
    if (text) await this.writeTexts([[`${QUARANTINE_PREFIX}${copyIndex}/${name}`, text]]);
    this.setUnreadable(name, false);
  }

  private setUnreadable(name: string, isUnreadable: boolean): void {
    const names = this.unreadableNames.getState();
    if (names.includes(name) === isUnreadable) return;
    this.unreadableNames.setState(
      isUnreadable ? [...names, name] : names.filter((other) => other !== name),
      true,
    );
  }
}
