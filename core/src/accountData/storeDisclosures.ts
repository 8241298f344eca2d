import { DATA_ITEM_IDS, DATA_ITEMS, type DataItemId } from './items';

/** The suffix of an NSPrivacyCollectedDataType value. */
export type StoreDataType =
  | 'CoarseLocation'
  | 'EmailAddress'
  | 'Fitness'
  | 'OtherDataTypes'
  | 'OtherDiagnosticData'
  | 'OtherUserContent'
  | 'PhoneNumber'
  | 'PreciseLocation'
  | 'PurchaseHistory'
  | 'UserID';

/** Groups the items that reach the server by the data type that the app stores ask about. */
export function listStoreDisclosures(): { storeType: StoreDataType; itemIds: DataItemId[] }[] {
  const storeTypes = new Set(DATA_ITEM_IDS.flatMap((id) => DATA_ITEMS[id].storeType ?? []));
  return [...storeTypes].map((storeType) => ({
    storeType,
    itemIds: DATA_ITEM_IDS.filter((id) => DATA_ITEMS[id].storeType === storeType),
  }));
}
