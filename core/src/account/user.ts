import { z } from 'zod';
import { timestampSchema } from '../common';
import { entitlementSchema } from './plan';

/** The effective date of the privacy policy. Each consent record stores it. */
export const PRIVACY_POLICY_VERSION = '2027-01-07';

export const consentSchema = z.object({
  policyVersion: z.string().min(1).max(32),
  grantedAt: timestampSchema,
});
export type Consent = z.infer<typeof consentSchema>;

/** The `users/{uid}` document. Only the server writes it. */
export const userSchema = entitlementSchema.extend({
  schemaVersion: z.literal(1),
  /** Null for an account that signs in by phone number only. */
  email: z.string().nullable(),
  createdAt: timestampSchema,
  /** Consent to the backup of tracks and fitness data; null when absent or withdrawn. */
  consent: consentSchema.nullable(),
});
export type User = z.infer<typeof userSchema>;
