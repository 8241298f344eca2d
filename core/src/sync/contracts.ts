import { z } from 'zod';
import {
  consentSchema,
  entitlementSchema,
  favouriteOperationSchema,
  favouriteSchema,
  settingsSchema,
} from '../account';
import { defineContract, idSchema } from '../api';
import { timestampSchema } from '../common';
import {
  erasureCutoffsSchema,
  erasureSchema,
  packedDetailsSchema,
  sessionSchema,
} from '../sessions';

export const MAX_FAVOURITE_OPERATION_COUNT = 100;

const SYNC_OPERATION = { callable: 'sync', access: 'user' } as const;

export const syncedSettingsSchema = settingsSchema.extend({ updatedAt: timestampSchema });
export type SyncedSettings = z.infer<typeof syncedSettingsSchema>;

export const syncCursorSchema = z.object({
  serverUpdatedAt: timestampSchema,
  /** A cursor from the free plan skipped older sessions, so Pro restarts from the beginning. */
  plan: entitlementSchema.shape.plan,
  /** Increments when a consent withdrawal removes the account's copies. */
  backupGeneration: z.int().min(0),
});
export type SyncCursor = z.infer<typeof syncCursorSchema>;

/** Creates or merges a session. `details` is null for an edit of an uploaded session. */
export const uploadSessionContract = defineContract({
  ...SYNC_OPERATION,
  operation: 'uploadSession',
  request: z.object({ session: sessionSchema, details: packedDetailsSchema.nullable() }),
  response: z.object({ status: z.enum(['stored', 'storedWithoutDetails', 'deleted']) }),
});

export const deleteSessionContract = defineContract({
  ...SYNC_OPERATION,
  operation: 'deleteSession',
  request: z.object({ sessionId: idSchema }),
  response: z.object({}),
});

export const downloadSessionDetailsContract = defineContract({
  ...SYNC_OPERATION,
  operation: 'downloadSessionDetails',
  request: z.object({ sessionId: idSchema }),
  response: z.object({ details: packedDetailsSchema.nullable() }),
});

export const downloadChangesContract = defineContract({
  ...SYNC_OPERATION,
  operation: 'downloadChanges',
  request: z.object({ cursor: syncCursorSchema.nullable() }),
  response: z.object({
    entitlement: entitlementSchema,
    consent: consentSchema.nullable(),
    settings: syncedSettingsSchema.nullable(),
    favourites: z.array(favouriteSchema),
    erasureCutoffs: erasureCutoffsSchema,
    sessions: z.array(sessionSchema),
    deletedSessionIds: z.array(idSchema),
    cursor: syncCursorSchema,
    hasMore: z.boolean(),
  }),
});

export const updateFavouritesContract = defineContract({
  ...SYNC_OPERATION,
  operation: 'updateFavourites',
  request: z.object({
    operations: z.array(favouriteOperationSchema).max(MAX_FAVOURITE_OPERATION_COUNT),
  }),
  response: z.object({ favourites: z.array(favouriteSchema), rejectedSpotIds: z.array(idSchema) }),
});

export const updateSettingsContract = defineContract({
  ...SYNC_OPERATION,
  operation: 'updateSettings',
  request: syncedSettingsSchema,
  response: syncedSettingsSchema,
});

/** Erases one page of data. Repeat the request until `isComplete`. */
export const eraseSessionDataContract = defineContract({
  ...SYNC_OPERATION,
  operation: 'eraseSessionData',
  request: erasureSchema,
  response: z.object({ isComplete: z.boolean() }),
});

export const grantConsentContract = defineContract({
  ...SYNC_OPERATION,
  operation: 'grantConsent',
  request: consentSchema.pick({ policyVersion: true }),
  response: consentSchema,
});

/** Removes the account's copies of all sessions. Phones keep theirs. */
export const withdrawConsentContract = defineContract({
  ...SYNC_OPERATION,
  operation: 'withdrawConsent',
  request: z.object({}),
  response: z.object({}),
});
