import { z } from 'zod';
import { MINUTE_MS } from '../common';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_TTL_MS = 10 * MINUTE_MS;
export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 4096;
const MAX_EMAIL_LENGTH = 254;
const MAX_PHONE_INPUT_LENGTH = 40;

// Each schema's error message is a `reason`, which a form translates like that of an ApiError.

export const emailAddressSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH, 'invalidEmail')
  .pipe(z.email('invalidEmail'));

/** A mobile number without an international prefix is taken to be Indonesian. */
function normalizePhoneNumber(text: string): string {
  return (
    text
      // Contacts apps add no-break hyphens and bidirectional marks to a copied number.
      .replace(/[\s().\-\u2010-\u2015\u202A-\u202E]/g, '')
      .replace(/^00/, '+')
      .replace(/^(\+?620?|0)8/, '+628')
  );
}

/** Outputs E.164. */
export const phoneNumberSchema = z
  .string()
  .max(MAX_PHONE_INPUT_LENGTH, 'invalidPhoneNumber')
  .overwrite(normalizePhoneNumber)
  .regex(/^\+[1-9]\d{7,14}$/, 'invalidPhoneNumber');

export const signInCodeSchema = z
  .string()
  .overwrite((text) => text.replace(/\s/g, ''))
  .regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), 'invalidCodeFormat');

export const currentPasswordSchema = z
  .string()
  .min(1, 'passwordRequired')
  .max(MAX_PASSWORD_LENGTH, 'passwordTooLong');

export const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, 'passwordTooShort')
  .max(MAX_PASSWORD_LENGTH, 'passwordTooLong');

/** Where a one-time code is sent. */
export const codeRecipientSchema = z.discriminatedUnion('channel', [
  z.object({ channel: z.literal('email'), address: emailAddressSchema }),
  z.object({ channel: z.literal('phone'), address: phoneNumberSchema }),
]);
export type CodeRecipient = z.infer<typeof codeRecipientSchema>;
export type CodeChannel = CodeRecipient['channel'];
