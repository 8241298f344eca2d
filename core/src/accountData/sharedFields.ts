import type { Consent, Entitlement, Favourite } from '../account';
import type { Purchase } from '../billing';
import { ERASURE_KINDS, type PackedDetails, type Session } from '../sessions';
import type { SyncedSettings } from '../sync';
import { assignFields, type FieldRule } from './fieldRules';

/** A field that is added to `Value` fails the type check until it is classified. */
export type FieldRules<Value> = Record<keyof Value, FieldRule>;

export const SESSION_FIELDS = {
  ...assignFields('syncRecords', 'id', 'createdAt'),
  ...assignFields('sessions', 'source', 'startedAt', 'endedAt', 'waveCount', 'longestRideS'),
  ...assignFields('sessions', 'topSpeedKmh', 'distanceM', 'paddleStrokes', 'measuredWaterTempC'),
  ...assignFields('sessionSpots', 'spotId', 'spotName', 'timeZone'),
  conditionsSnapshot: { '*': 'sessionSpots' },
  ...assignFields('reviews', 'rating', 'note', 'updatedAt', 'correctionsUpdatedAt'),
  corrections: assignFields('reviews', 'rideIndex', 'isWave'),
} satisfies FieldRules<Session>;

export const DETAILS_FIELDS = {
  rides: {
    ...assignFields('sessions', 'startS', 'durationS', 'distanceM', 'topSpeedKmh'),
    exclusionReason: 'sessions',
    pointCount: 'tracks',
  },
  track: 'tracks',
  strokes: 'sessions',
  paddlingS: 'sessions',
} satisfies FieldRules<PackedDetails>;

export const SETTINGS_FIELDS = {
  ...assignFields('preferences', 'heightUnit', 'speedUnit', 'tempUnit', 'lastWaveSeconds'),
  ...assignFields('preferences', 'healthSync', 'updatedAt'),
} satisfies FieldRules<SyncedSettings>;

export const PURCHASE_FIELDS: FieldRules<Purchase> = assignFields(
  'subscriptions',
  'planId',
  'purchasedAt',
  'expiresAt',
  'isTrial',
  'willRenew',
);
export const ENTITLEMENT_FIELDS: FieldRules<Entitlement> = assignFields(
  'subscriptions',
  'plan',
  'planExpiresAt',
);
export const CONSENT_FIELDS: FieldRules<Consent> = assignFields(
  'consent',
  'policyVersion',
  'grantedAt',
);
export const FAVOURITE_FIELDS: FieldRules<Favourite> = assignFields(
  'preferences',
  'spotId',
  'createdAt',
);
export const CUTOFF_FIELDS = assignFields('syncRecords', ...ERASURE_KINDS);
