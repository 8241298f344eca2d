import { DEVICE_RECORDS, HEALTH_RECORDS, PHONE_RECORDS, WATCH_RECORDS } from './deviceRecords';
import type { FieldRule } from './fieldRules';
import type { StorageLocation } from './items';
import { AUTH_RECORDS, FIRESTORE_RECORDS } from './serverRecords';

export interface DataRecord {
  /** `{name}` matches one path segment, and `{name*}` matches the rest of the path. */
  path: string;
  fields: FieldRule;
}

/** Every record that the product stores, by the store that holds it. */
export const DATA_RECORDS = {
  firestore: { location: 'account', records: FIRESTORE_RECORDS },
  auth: { location: 'account', records: AUTH_RECORDS },
  phone: { location: 'phone', records: PHONE_RECORDS },
  device: { location: 'phone', records: DEVICE_RECORDS },
  watch: { location: 'watch', records: WATCH_RECORDS },
  health: { location: 'healthStore', records: HEALTH_RECORDS },
} as const satisfies Record<string, { location: StorageLocation; records: readonly DataRecord[] }>;
export type DataStore = keyof typeof DATA_RECORDS;

export function findDataRecord(store: DataStore, path: string): DataRecord | undefined {
  return DATA_RECORDS[store].records.find((record) => {
    const pattern = record.path.replace(/\{\w+\*\}/, '.+').replace(/\{\w+\}/g, '[^/]+');
    return new RegExp(`^${pattern}$`).test(path);
  });
}
