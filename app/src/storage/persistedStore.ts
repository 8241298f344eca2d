import { Mutex } from 'async-mutex';
import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { RecordStore } from './recordStore';

/** A zustand store backed by one record. Read it in React with `useStore`. */
export interface PersistedStore<Value> extends Omit<StoreApi<Value>, 'setState'> {
  /**
   * Writes the record and only then publishes it, so a failed write changes nothing. Updates run
   * in call order; one that changes nothing writes nothing.
   */
  updateState(update: (current: Value) => Value): Promise<void>;
}

export async function openPersistedStore<Value>(
  records: RecordStore,
  name: string,
  schema: z.ZodType<Value>,
  initialValue: NoInfer<Value>,
): Promise<PersistedStore<Value>> {
  const storedValue = await records.readRecord(name, schema);
  const { setState, ...store } = createStore<Value>(() => storedValue ?? initialValue);
  const mutex = new Mutex();
  return {
    ...store,
    updateState: (update) =>
      mutex.runExclusive(async () => {
        const value = update(store.getState());
        if (JSON.stringify(value) === JSON.stringify(store.getState())) return;
        await records.writeRecord(name, schema.parse(value));
        setState(value, true);
      }),
  };
}
