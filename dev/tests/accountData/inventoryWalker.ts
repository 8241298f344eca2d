import { findDataRecord } from '@alun/core';

/** These hold the same data for every user. Tests also check that none names an account. */
export const PUBLIC_COLLECTIONS = /^(catalogues|forecastOverrides|forecasts|mapSummaries|spots)\//;

function listUnclassifiedFields(rule, value, path) {
  if (rule === null) return [];
  if (rule === undefined) return [path];
  if (value === null || value === undefined) return [];
  if (Array.isArray(value))
    return value.flatMap((element) => listUnclassifiedFields(rule, element, path));
  const isPrimitive = typeof value !== 'object' || 'toMillis' in value;
  if (isPrimitive || typeof rule === 'string')
    return isPrimitive && typeof rule === 'string' ? [] : [path];
  return Object.entries(value).flatMap(([name, field]) =>
    name === 'schemaVersion' || field === undefined || '*' in rule
      ? []
      : listUnclassifiedFields(rule[name], field, `${path}.${name}`),
  );
}

/** Returns each record and field of `records` that the inventory does not classify. */
export function findInventoryGaps(records) {
  const gaps = records.flatMap(({ store, path, value }) =>
    listUnclassifiedFields(findDataRecord(store, path)?.fields, value, `${store}:${path}`),
  );
  return [...new Set(gaps)];
}

/** `entries` are the keys and texts of a KeyValueStore. An unknown key becomes an unlisted path. */
export function parsePhoneEntries(entries) {
  return [...entries].map(([key, text]) => {
    const path = key.replace(/^alun\/(device|guest|user\/[^/]+)\//, '');
    const value = path.startsWith('unreadable/') ? text : JSON.parse(text).value;
    return { store: key.startsWith('alun/device/') ? 'device' : 'phone', path, value };
  });
}

/** Reads every document below `parent`, including those under a missing document. */
export async function readAllDocuments(parent) {
  const collections = await parent.listCollections();
  const references = (
    await Promise.all(collections.map((collection) => collection.listDocuments()))
  ).flat();
  const records = references.map(async (reference) => {
    const [snapshot, descendants] = await Promise.all([
      reference.get(),
      readAllDocuments(reference),
    ]);
    const record = { store: 'firestore', path: reference.path, value: snapshot.data() };
    return snapshot.exists ? [record, ...descendants] : descendants;
  });
  return (await Promise.all(records)).flat();
}

/** Reads a whole emulator project: every Firestore document and every Auth user. */
export async function readServerRecords({ firestore, auth }) {
  const { users } = await auth.listUsers();
  return [
    ...(await readAllDocuments(firestore)),
    ...users.map((user) => ({ store: 'auth', path: 'authUser', value: user.toJSON() })),
  ];
}
