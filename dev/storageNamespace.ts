/**
 * Prefixes everything that a dev build stores, so it belongs to one set of emulator data. It is
 * also the Firebase `apiKey`, under which the SDK stores the signed-in user.
 */
export const STORAGE_NAMESPACE = `alun-${process.env.EXPO_PUBLIC_DATASET_ID ?? 'test'}`;
