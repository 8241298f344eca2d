import { z } from 'zod';
import { idSchema } from '../api';
import { timestampSchema } from '../common';

// These schemas hold the subset of WebAuthn's JSON forms that iOS, Android and browsers all use.

const MAX_FIELD_LENGTH = 16_384;
const binarySchema = z
  .string()
  .max(MAX_FIELD_LENGTH)
  .regex(/^[\w-]+$/, 'expected base64url');
const credentialTypeSchema = z.literal('public-key');

export const passkeyCreationOptionsSchema = z.object({
  challenge: binarySchema,
  rp: z.object({ id: z.string(), name: z.string() }),
  user: z.object({ id: binarySchema, name: z.string(), displayName: z.string() }),
  pubKeyCredParams: z.array(z.object({ alg: z.int(), type: credentialTypeSchema })),
  excludeCredentials: z.array(z.object({ id: binarySchema, type: credentialTypeSchema })),
  authenticatorSelection: z.object({
    residentKey: z.literal('required'),
    requireResidentKey: z.literal(true),
    userVerification: z.literal('required'),
  }),
  attestation: z.literal('none'),
  timeout: z.int(),
});
export type PasskeyCreationOptions = z.infer<typeof passkeyCreationOptionsSchema>;

export const passkeyRequestOptionsSchema = z.object({
  challenge: binarySchema,
  rpId: z.string(),
  userVerification: z.literal('required'),
  timeout: z.int(),
});
export type PasskeyRequestOptions = z.infer<typeof passkeyRequestOptionsSchema>;

export const passkeyAttestationSchema = z.object({
  id: binarySchema,
  response: z.object({ clientDataJSON: binarySchema, attestationObject: binarySchema }),
});
export type PasskeyAttestation = z.infer<typeof passkeyAttestationSchema>;

export const passkeyAssertionSchema = z.object({
  id: binarySchema,
  response: z.object({
    clientDataJSON: binarySchema,
    authenticatorData: binarySchema,
    signature: binarySchema,
    userHandle: binarySchema,
  }),
});
export type PasskeyAssertion = z.infer<typeof passkeyAssertionSchema>;

export const passkeySummarySchema = z.object({
  id: idSchema,
  createdAt: timestampSchema,
  lastUsedAt: timestampSchema.nullable(),
});
export type PasskeySummary = z.infer<typeof passkeySummarySchema>;
