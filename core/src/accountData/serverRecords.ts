import type { User } from '../account';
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

export interface FirestoreRecord extends DataRecord {
  /**
   * How the export and the deletion find an account's documents: by `{userId}` in the path, or by
   * their `userId` field. A document with the owner `none` names no account and has a TTL.
   */
  owner: 'path' | 'field' | 'none';
  /** True when the export reads the collection in pages, session by session. */
  isPaged?: true;
}

export const FIRESTORE_RECORDS: readonly FirestoreRecord[] = [
  {
    path: 'users/{userId}',
    owner: 'path',
    fields: {
      ...ENTITLEMENT_FIELDS,
      email: 'email',
      createdAt: 'accountId',
      consent: CONSENT_FIELDS,
    } satisfies FieldRules<Omit<User, 'schemaVersion'>>,
  },
  { path: 'users/{userId}/settings/{id}', owner: 'path', fields: SETTINGS_FIELDS },
  {
    path: 'users/{userId}/favourites/{id}',
    owner: 'path',
    fields: { favourites: FAVOURITE_FIELDS, appliedOperationIds: 'syncRecords' },
  },
  {
    path: 'users/{userId}/sessions/{id}',
    owner: 'path',
    isPaged: true,
    fields: {
      ...SESSION_FIELDS,
      ...assignFields('syncRecords', 'serverUpdatedAt', 'hasDetails', 'deletedAt'),
    },
  },
  {
    path: 'users/{userId}/sessionDetails/{id}',
    owner: 'path',
    isPaged: true,
    fields: { ...DETAILS_FIELDS, tracksCreatedAt: 'syncRecords' },
  },
  {
    path: 'users/{userId}/sync/{id}',
    owner: 'path',
    fields: {
      ...assignFields('syncRecords', 'serverUpdatedAt', 'backupGeneration', 'isRemovalPending'),
      clampedEditKeys: 'syncRecords',
      erasureCutoffs: CUTOFF_FIELDS,
      writeCounter: assignFields('syncRecords', 'count', 'expiresAt'),
    },
  },
  {
    path: 'users/{userId}/passkeys/{id}',
    owner: 'path',
    fields: assignFields(
      'credentials',
      'credentialId',
      'publicKey',
      'signatureCount',
      'createdAt',
      'lastUsedAt',
    ),
  },
  { path: 'users/{userId}/signIn/{id}', owner: 'path', fields: { emailHashes: 'email' } },
  {
    path: 'purchases/{id}',
    owner: 'field',
    fields: { ...PURCHASE_FIELDS, receipt: 'subscriptions', userId: 'accountId' },
  },
  {
    path: 'signInCodes/{id}',
    owner: 'none',
    fields: assignFields('securityRecords', 'codeHash', 'attemptCount', 'expiresAt'),
  },
  { path: 'passkeyChallenges/{id}', owner: 'none', fields: { expiresAt: 'securityRecords' } },
  {
    path: 'rateLimits/{id}',
    owner: 'none',
    fields: assignFields('securityRecords', 'count', 'expiresAt'),
  },
  {
    path: 'accountDeletions/{id}',
    owner: 'none',
    fields: assignFields('deletionMarker', 'pendingUserId', 'expiresAt'),
  },
];

const AUTH_PROFILE_FIELDS = {
  // The app requests neither. They are listed so that the export includes any that Google sends.
  ...assignFields('credentials', 'displayName', 'photoURL'),
  email: 'email',
  phoneNumber: 'phoneNumber',
} as const;

/** The Firebase Auth user. The Firebase SDK caches it on the phone, with its tokens, until sign-out. */
export const AUTH_RECORDS: readonly DataRecord[] = [
  {
    path: 'authUser',
    fields: {
      ...AUTH_PROFILE_FIELDS,
      ...assignFields('accountId', 'uid', 'disabled'),
      ...assignFields('credentials', 'passwordHash', 'passwordSalt', 'tokensValidAfterTime'),
      emailVerified: 'email',
      metadata: assignFields('accountId', 'creationTime', 'lastSignInTime', 'lastRefreshTime'),
      providerData: { ...AUTH_PROFILE_FIELDS, ...assignFields('credentials', 'providerId', 'uid') },
    },
  },
];
