import type { Readable } from 'node:stream';
import {
  CollectionReference,
  Firestore,
  Query,
  QuerySnapshot,
  Transaction,
  WriteBatch,
} from 'firebase-admin/firestore';

export interface OperationCounts<Result> {
  result: Result;
  readCount: number;
  /** Includes deletes. */
  writeCount: number;
}

type Method = (this: unknown, ...args: unknown[]) => unknown;

/** `DocumentReference.get` delegates to `Firestore.getAll`. */
const READ_METHODS: [object, string][] = [
  [Firestore.prototype, 'getAll'],
  [Query.prototype, 'get'],
  [CollectionReference.prototype, 'listDocuments'],
  [Transaction.prototype, 'get'],
  [Transaction.prototype, 'getAll'],
];
/** References, transactions and the bulk writer all write through a WriteBatch. */
const WRITE_METHOD_NAMES = ['create', 'set', 'update', 'delete'];

function getOwner(value: unknown): unknown {
  if (!(value instanceof Object)) return value;
  if ('query' in value) return getOwner(value.query);
  return 'firestore' in value ? value.firestore : value;
}

/** Firestore bills one read for a missing document, and for a query without results. */
function countBilledReads(result: unknown): number {
  if (result instanceof QuerySnapshot) return Math.max(1, result.size);
  return Array.isArray(result) ? Math.max(1, result.length) : 1;
}

/**
 * Counts the documents read and written through `firestore` in this process while `action` runs.
 * It wraps the SDK's public methods for that time, so calls must not overlap.
 */
export async function countFirestoreOperations<Result>(
  firestore: Firestore,
  action: () => Promise<Result>,
): Promise<OperationCounts<Result>> {
  const counts = { readCount: 0, writeCount: 0 };
  const restoreCallbacks: (() => void)[] = [];
  const observeMethod = (
    prototype: object,
    name: string,
    observeResult: (result: unknown) => unknown,
  ): void => {
    const original: Method = Reflect.get(prototype, name);
    const wrapper: Method = function (...args) {
      const result = original.apply(this, args);
      return [this, args[0]].map(getOwner).includes(firestore) ? observeResult(result) : result;
    };
    Reflect.set(prototype, name, wrapper);
    restoreCallbacks.push(() => Reflect.set(prototype, name, original));
  };

  // firebase-admin does not export the AggregateQuery class.
  const aggregatePrototype: object = Object.getPrototypeOf(firestore.collection('any').count());
  for (const [prototype, name] of [...READ_METHODS, [aggregatePrototype, 'get'] as const]) {
    observeMethod(prototype, name, async (request) => {
      const result = await request;
      counts.readCount += countBilledReads(result);
      return result;
    });
  }
  observeMethod(Query.prototype, 'stream', (stream) =>
    (stream as Readable).map((snapshot) => {
      counts.readCount += 1;
      return snapshot;
    }),
  );
  for (const name of WRITE_METHOD_NAMES) {
    observeMethod(WriteBatch.prototype, name, (batch) => {
      counts.writeCount += 1;
      return batch;
    });
  }

  try {
    const result = await action();
    return { result, ...counts };
  } finally {
    for (const restoreMethod of restoreCallbacks) restoreMethod();
  }
}
