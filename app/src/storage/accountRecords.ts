import {
  consentSchema,
  entitlementSchema,
  erasureCutoffsSchema,
  erasureSchema,
  favouriteOperationSchema,
  favouriteSchema,
  FREE_ENTITLEMENT,
  purchaseSchema,
  syncCursorSchema,
  syncedSettingsSchema,
  timestampSchema,
} from '@alun/core';
import { z } from 'zod';

/** The server's last answer about the account. */
export const profileRecordSchema = z.object({
  /** `plan` stays 'pro' past `planExpiresAt` until the server confirms the expiry. */
  entitlement: entitlementSchema,
  consent: consentSchema.nullable(),
  /** False until the first download, when the plan and the consent are still unknown. */
  isDownloaded: z.boolean(),
});
export type ProfileRecord = z.infer<typeof profileRecordSchema>;
export const INITIAL_PROFILE: ProfileRecord = {
  entitlement: FREE_ENTITLEMENT,
  consent: null,
  isDownloaded: false,
};

export const settingsRecordSchema = z.object({
  settings: syncedSettingsSchema,
  isUploadPending: z.boolean(),
});
export type SettingsRecord = z.infer<typeof settingsRecordSchema>;

export const favouritesRecordSchema = z.object({
  /** The server's list, or the whole list for a guest. */
  confirmed: z.array(favouriteSchema),
  pendingOperations: z.array(favouriteOperationSchema),
  /** Additions that the server refused, until the user has been told. */
  rejectedSpotIds: z.array(z.string()),
});
export type FavouritesRecord = z.infer<typeof favouritesRecordSchema>;
export const INITIAL_FAVOURITES: FavouritesRecord = {
  confirmed: [],
  pendingOperations: [],
  rejectedSpotIds: [],
};

export const syncRecordSchema = z.object({
  cursor: syncCursorSchema.nullable(),
  /** True when the phone holds a summary of every session in the account. */
  hasFullHistory: z.boolean(),
  /** True when a session was saved without queueing its upload; an upgrade then queues it. */
  hasUnqueuedSessions: z.boolean(),
  /** Erasures requested on this phone that are not finished on both the phone and the server. */
  pendingErasures: z.array(erasureSchema.extend({ isAppliedLocally: z.boolean() })),
  appliedErasureCutoffs: erasureCutoffsSchema,
  /** Exceeds every erasure cutoff. Later changes use at least this timestamp, whatever the clock. */
  minTimestamp: timestampSchema,
});
export type SyncRecord = z.infer<typeof syncRecordSchema>;
export const INITIAL_SYNC_RECORD: SyncRecord = {
  cursor: null,
  hasFullHistory: false,
  hasUnqueuedSessions: false,
  pendingErasures: [],
  appliedErasureCutoffs: { tracks: 0, reviews: 0 },
  minTimestamp: 0,
};

export const billingRecordSchema = z.object({
  /** The server's purchase history, newest first. */
  purchases: z.array(purchaseSchema),
  /** Receipts that the server has not recorded yet. */
  pendingReceipts: z.array(z.string()),
  /** Still true at launch when the app was killed while the store's sheet was open. */
  isPurchaseInProgress: z.boolean(),
});
export type BillingRecord = z.infer<typeof billingRecordSchema>;
export const INITIAL_BILLING_RECORD: BillingRecord = {
  purchases: [],
  pendingReceipts: [],
  isPurchaseInProgress: false,
};
