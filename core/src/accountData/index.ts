export * from './contracts';
export * from './fieldRules';
export * from './gpx';
export * from './items';
export * from './records';
export type { FirestoreRecord } from './serverRecords';
export { DETAILS_FIELDS, SESSION_FIELDS } from './sharedFields';
export * from './storeDisclosures';
