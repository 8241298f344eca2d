import type { Recording } from '../sessions';
import type { WatchContext } from '../watch';
import { assignFields } from './fieldRules';
import type { DataRecord } from './records';
import {
  CONSENT_FIELDS,
  CUTOFF_FIELDS,
  DETAILS_FIELDS,
  ENTITLEMENT_FIELDS,
  FAVOURITE_FIELDS,
  PURCHASE_FIELDS,
  SESSION_FIELDS,
  SETTINGS_FIELDS,
  type FieldRules,
} from './sharedFields';

const QUEUE_ENTRY_FIELDS = assignFields('syncRecords', 'failureCount', 'failureReason');
const WORKOUT_FIELDS = assignFields('workouts', 'sessionId', 'startedAt', 'endedAt', 'distanceM');

/** The phone's records of one account, or of the guest. */
export const PHONE_RECORDS: readonly DataRecord[] = [
  {
    path: 'profile',
    fields: { entitlement: ENTITLEMENT_FIELDS, consent: CONSENT_FIELDS, isDownloaded: null },
  },
  {
    path: 'identity',
    fields: {
      ...assignFields('email', 'email', 'isEmailVerified'),
      phoneNumber: 'phoneNumber',
      signInMethods: 'credentials',
    },
  },
  {
    path: 'billing',
    fields: {
      purchases: PURCHASE_FIELDS,
      ...assignFields('subscriptions', 'pendingReceipts', 'isPurchaseInProgress'),
    },
  },
  { path: 'settings', fields: { settings: SETTINGS_FIELDS, isUploadPending: null } },
  {
    path: 'favourites',
    fields: {
      confirmed: FAVOURITE_FIELDS,
      pendingOperations: {
        ...FAVOURITE_FIELDS,
        ...assignFields('preferences', 'id', 'type', 'spotIds'),
      },
      rejectedSpotIds: 'preferences',
    },
  },
  {
    path: 'sync',
    fields: {
      ...assignFields('syncRecords', 'hasFullHistory', 'hasUnqueuedSessions', 'minTimestamp'),
      cursor: assignFields('syncRecords', 'serverUpdatedAt', 'plan', 'backupGeneration'),
      pendingErasures: assignFields('syncRecords', 'kind', 'cutoff', 'isAppliedLocally'),
      appliedErasureCutoffs: CUTOFF_FIELDS,
    },
  },
  {
    path: 'session/{sortKey}',
    fields: { session: SESSION_FIELDS, isUploaded: 'syncRecords', healthRecordId: 'workouts' },
  },
  { path: 'sessionDetails/{sessionId}', fields: DETAILS_FIELDS },
  ...['pendingUpload', 'pendingConditions', 'pendingDeletion', 'deletedSession'].map((kind) => ({
    path: `${kind}/{sessionId}`,
    fields: QUEUE_ENTRY_FIELDS,
  })),
  { path: 'pendingWorkout/{sessionId}', fields: WORKOUT_FIELDS },
  { path: 'forecast/{spotId}', fields: { forecast: null, receivedAt: 'viewedSpots' } },
  { path: 'consentPrompt', fields: { answeredAt: 'consent' } },
  { path: 'accountDeletion', fields: { requestedAt: 'deletionMarker' } },
  { path: 'moveOfferAnswered', fields: {} },
  { path: 'unreadable/{name*}', fields: 'unreadableRecords' },
];

/** The phone's records that all of its accounts share. */
export const DEVICE_RECORDS: readonly DataRecord[] = [
  { path: 'preferences', fields: { language: 'preferences', hasCompletedOnboarding: null } },
  { path: 'accounts', fields: { activeUserId: 'accountId', deletedUserHashes: 'deletionMarker' } },
  {
    path: 'watchTransfers',
    fields: {
      ...assignFields('syncRecords', 'erasureCutoff', 'deletedAccountCount'),
      sessions: assignFields('syncRecords', 'id', 'isDeleted'),
    },
  },
  { path: 'catalogue', fields: { version: null, spots: null } },
  { path: 'mapSummary', fields: { summary: null, receivedAt: null } },
];

export const WATCH_RECORDS: readonly DataRecord[] = [
  {
    path: 'sessionFile',
    fields: {
      format: null,
      userId: 'accountId',
      recording: {
        ...assignFields('sessions', 'startedAt', 'endedAt', 'measuredWaterTempC'),
        id: 'syncRecords',
        spotId: 'sessionSpots',
        position: assignFields('tracks', 'lat', 'lon'),
        details: DETAILS_FIELDS,
      } satisfies FieldRules<Recording>,
    },
  },
  {
    path: 'context',
    fields: {
      ...assignFields('preferences', 'heightUnit', 'speedUnit', 'tempUnit', 'lastWaveSeconds'),
      ...assignFields('syncRecords', 'sentAt', 'erasureCutoff', 'deletedSessionIds'),
      userId: 'accountId',
      language: 'preferences',
      favourites: assignFields('preferences', 'spotId', 'name', 'lat', 'lon', 'waterTempC'),
    } satisfies FieldRules<Omit<WatchContext, 'schemaVersion'>>,
  },
];

export const HEALTH_RECORDS: readonly DataRecord[] = [{ path: 'workout', fields: WORKOUT_FIELDS }];
