import type { StoreDataType } from './storeDisclosures';

export const DATA_CATEGORIES = [
  'health',
  'purchases',
  'location',
  'contactInfo',
  'userContent',
  'identifiers',
] as const;
export type DataCategory = (typeof DATA_CATEGORIES)[number];

export const STORAGE_LOCATIONS = ['watch', 'phone', 'account', 'healthStore'] as const;
export type StorageLocation = (typeof STORAGE_LOCATIONS)[number];

/** Long enough for the account's other phones to learn of the deletion and erase their copies. */
export const DELETION_MARKER_DAY_COUNT = 30;

type DataPurpose = 'appFunctionality' | 'accountManagement' | 'security';

type Retention =
  | 'deletionMarkerTtl'
  | 'inMemory'
  | 'logRetention'
  | 'planLimit'
  | 'shortTtl'
  | 'untilAccountDeletion'
  | 'untilChanged'
  | 'untilForecastEnd'
  | 'untilNextContext'
  | 'untilRemovedByUser'
  | 'untilUninstall'
  | 'untilWithdrawal'
  | 'watchLimit';

type LocalRetention = Partial<Record<Exclude<StorageLocation, 'account'>, Retention>>;

/** An item that reaches the server is "collected" to the app stores, so it needs a `storeType`. */
type DataItem = { category: DataCategory; purpose: DataPurpose } & (
  | { retention: LocalRetention & { account: Retention }; storeType: StoreDataType }
  | { retention: LocalRetention & { account?: never }; storeType?: never }
);

const SESSION_EDIT_RETENTION = { phone: 'planLimit', account: 'untilWithdrawal' } as const;
const RECORDING_RETENTION = { watch: 'watchLimit', ...SESSION_EDIT_RETENTION } as const;
const ACCOUNT_RETENTION = {
  phone: 'untilAccountDeletion',
  account: 'untilAccountDeletion',
} as const;
const EDITABLE_RETENTION = { phone: 'untilChanged', account: 'untilChanged' } as const;
const PREFERENCE_RETENTION = { watch: 'untilNextContext', ...EDITABLE_RETENTION } as const;

const ITEMS = {
  sessions: {
    category: 'health',
    purpose: 'appFunctionality',
    retention: RECORDING_RETENTION,
    storeType: 'Fitness',
  },
  workouts: {
    category: 'health',
    purpose: 'appFunctionality',
    retention: { phone: 'planLimit', healthStore: 'untilRemovedByUser' },
  },
  subscriptions: {
    category: 'purchases',
    purpose: 'appFunctionality',
    retention: ACCOUNT_RETENTION,
    storeType: 'PurchaseHistory',
  },
  tracks: {
    category: 'location',
    purpose: 'appFunctionality',
    retention: RECORDING_RETENTION,
    storeType: 'PreciseLocation',
  },
  sessionSpots: {
    category: 'location',
    purpose: 'appFunctionality',
    retention: RECORDING_RETENTION,
    storeType: 'CoarseLocation',
  },
  viewedSpots: {
    category: 'location',
    purpose: 'appFunctionality',
    retention: { phone: 'untilForecastEnd' },
  },
  phonePosition: {
    category: 'location',
    purpose: 'appFunctionality',
    retention: { phone: 'inMemory' },
  },
  email: {
    category: 'contactInfo',
    purpose: 'accountManagement',
    retention: EDITABLE_RETENTION,
    storeType: 'EmailAddress',
  },
  phoneNumber: {
    category: 'contactInfo',
    purpose: 'accountManagement',
    retention: ACCOUNT_RETENTION,
    storeType: 'PhoneNumber',
  },
  reviews: {
    category: 'userContent',
    purpose: 'appFunctionality',
    retention: SESSION_EDIT_RETENTION,
    storeType: 'OtherUserContent',
  },
  preferences: {
    category: 'userContent',
    purpose: 'appFunctionality',
    retention: PREFERENCE_RETENTION,
    storeType: 'OtherUserContent',
  },
  unreadableRecords: {
    category: 'userContent',
    purpose: 'appFunctionality',
    retention: { phone: 'untilAccountDeletion' },
  },
  accountId: {
    category: 'identifiers',
    purpose: 'accountManagement',
    retention: { watch: 'watchLimit', ...ACCOUNT_RETENTION },
    storeType: 'UserID',
  },
  credentials: {
    category: 'identifiers',
    purpose: 'accountManagement',
    retention: EDITABLE_RETENTION,
    storeType: 'UserID',
  },
  consent: {
    category: 'identifiers',
    purpose: 'security',
    retention: EDITABLE_RETENTION,
    storeType: 'OtherDataTypes',
  },
  syncRecords: {
    category: 'identifiers',
    purpose: 'appFunctionality',
    retention: { watch: 'watchLimit', phone: 'untilUninstall', account: 'untilAccountDeletion' },
    storeType: 'OtherDataTypes',
  },
  securityRecords: {
    category: 'identifiers',
    purpose: 'security',
    retention: { account: 'shortTtl' },
    storeType: 'OtherDataTypes',
  },
  requestLogs: {
    category: 'identifiers',
    purpose: 'security',
    retention: { account: 'logRetention' },
    storeType: 'OtherDiagnosticData',
  },
  deletionMarker: {
    category: 'identifiers',
    purpose: 'security',
    retention: { phone: 'untilUninstall', account: 'deletionMarkerTtl' },
    storeType: 'UserID',
  },
} satisfies Record<string, DataItem>;

export type DataItemId = keyof typeof ITEMS;

/** The kinds of user data. DATA_RECORDS assigns every stored field to one of them. */
export const DATA_ITEMS: Record<DataItemId, DataItem> = ITEMS;
export const DATA_ITEM_IDS = Object.keys(ITEMS) as DataItemId[];

export function listCategoryItems(category: DataCategory): DataItemId[] {
  return DATA_ITEM_IDS.filter((itemId) => DATA_ITEMS[itemId].category === category);
}
