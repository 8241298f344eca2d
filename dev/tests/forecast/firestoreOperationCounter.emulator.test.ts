import { beforeEach, expect, it } from 'vitest';
import { countFirestoreOperations } from '../../firestoreOperationCounter';
import { createIsolatedContext } from '../support/testAccounts';

const { firestore } = createIsolatedContext();
const collection = firestore.collection('rows');
const [first, second, third] = ['a', 'b', 'c'].map((id) => collection.doc(id));

beforeEach(() =>
  Promise.all([first, second, third].map((reference) => reference.set({ value: 1 }))),
);

it.each([
  ['a document read', 1, 0, () => first.get()],
  ['a batched read', 2, 0, () => firestore.getAll(first, collection.doc('missing'))],
  ['a query', 3, 0, () => collection.get()],
  ['an empty query', 1, 0, () => collection.where('value', '==', 2).get()],
  ['an aggregation', 1, 0, () => collection.count().get()],
  ['a batch', 0, 2, () => firestore.batch().update(first, { value: 2 }).delete(second).commit()],
  [
    'a transaction',
    6,
    1,
    () =>
      firestore.runTransaction(async (transaction) => {
        await transaction.get(first);
        await transaction.getAll(second, third);
        await transaction.get(collection);
        transaction.set(first, { value: 2 });
      }),
  ],
  ['a recursive delete', 3, 3, () => firestore.recursiveDelete(collection)],
  ['another client’s write', 0, 0, () => createIsolatedContext().firestore.doc('rows/a').set({})],
])('counts %s as %i reads and %i writes', async (_name, readCount, writeCount, action) => {
  const counts = await countFirestoreOperations(firestore, action);
  expect([counts.readCount, counts.writeCount]).toEqual([readCount, writeCount]);
});
