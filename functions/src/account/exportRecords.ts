import {
  countAccountDataContract,
  DATA_RECORDS,
  exportRecordsContract,
  type AccountRecord,
} from '@alun/core';
import { Timestamp, type DocumentSnapshot, type Query } from 'firebase-admin/firestore';
import { defineOperation } from '../common/operation';
import { getSyncReferences } from '../sync/documents';
import { queryOwnedDocuments } from './ownedDocuments';

const SECRET_FIELD_NAMES = ['passwordHash', 'passwordSalt'];

function convertToJson(value: unknown): unknown {
  return JSON.parse(
    JSON.stringify(value, (name, field: unknown) => {
      if (SECRET_FIELD_NAMES.includes(name)) return undefined;
      return field instanceof Timestamp ? field.toMillis() : field;
    }),
  );
}

export function convertDocument(snapshot: DocumentSnapshot): AccountRecord {
  return { store: 'firestore', path: snapshot.ref.path, value: convertToJson(snapshot.data()) };
}

async function countDocuments(query: Query): Promise<number> {
  return (await query.count().get()).data().count;
}

export const countAccountData = defineOperation(
  countAccountDataContract,
  async ({ firestore }, { caller }) => {
    const { sessions, sessionDetails } = getSyncReferences(firestore, caller.userId);
    const [sessionCount, trackCount] = await Promise.all([
      countDocuments(sessions.orderBy('startedAt')),
      countDocuments(sessionDetails.where('tracksCreatedAt', '>=', 0)),
    ]);
    return { sessionCount, trackCount };
  },
);

export const exportRecords = defineOperation(
  exportRecordsContract,
  async ({ auth, firestore }, { caller: { userId } }) => {
    const [user, ...results] = await Promise.all([
      auth.getUser(userId),
      ...DATA_RECORDS.firestore.records
        .filter(({ owner, isPaged }) => owner !== 'none' && !isPaged)
        .map((record) => queryOwnedDocuments(firestore, record, userId).get()),
    ]);
    const authRecord: AccountRecord = {
      store: 'auth',
      path: 'authUser',
      value: convertToJson(user),
    };
    return { records: [authRecord, ...results.flatMap(({ docs }) => docs.map(convertDocument))] };
  },
);
