import { z } from 'zod';
import { LANGUAGES } from '../account';
import { defineContract, idSchema } from '../api';
import { codeRecipientSchema, emailAddressSchema, signInCodeSchema } from './credentials';
import {
  passkeyAssertionSchema,
  passkeyAttestationSchema,
  passkeyCreationOptionsSchema,
  passkeyRequestOptionsSchema,
  passkeySummarySchema,
} from './passkeys';

const emptySchema = z.object({});
const languageSchema = z.enum(LANGUAGES);
const customTokenSchema = z.object({ customToken: z.string() });

export const getSignInOptionsContract = defineContract({
  callable: 'signIn',
  operation: 'getSignInOptions',
  access: 'public',
  request: emptySchema,
  response: z.object({ isPhoneEnabled: z.boolean(), isPasskeyEnabled: z.boolean() }),
});

export const requestSignInCodeContract = defineContract({
  callable: 'signIn',
  operation: 'requestSignInCode',
  access: 'public',
  request: z.object({ recipient: codeRecipientSchema, language: languageSchema }),
  response: emptySchema,
});

/** For a signed-in caller this is a reauthentication: any other account is refused. */
export const verifySignInCodeContract = defineContract({
  callable: 'signIn',
  operation: 'verifySignInCode',
  access: 'public',
  request: z.object({ recipient: codeRecipientSchema, code: signInCodeSchema }),
  response: customTokenSchema.extend({
    /** True when the address was unverified, so its earlier password no longer works. */
    isPasswordRevoked: z.boolean(),
  }),
});

export const requestEmailChangeContract = defineContract({
  callable: 'signIn',
  operation: 'requestEmailChange',
  access: 'recentUser',
  request: z.object({ email: emailAddressSchema, language: languageSchema }),
  response: emptySchema,
});

/** Changing the address revokes every token, so the response signs the caller in again. */
export const confirmEmailChangeContract = defineContract({
  callable: 'signIn',
  operation: 'confirmEmailChange',
  access: 'user',
  request: z.object({
    email: emailAddressSchema,
    code: signInCodeSchema,
    language: languageSchema,
  }),
  response: customTokenSchema,
});

export const signOutEverywhereContract = defineContract({
  callable: 'signIn',
  operation: 'signOutEverywhere',
  access: 'user',
  request: emptySchema,
  response: emptySchema,
});

export const startPasskeyRegistrationContract = defineContract({
  callable: 'signIn',
  operation: 'startPasskeyRegistration',
  access: 'recentUser',
  request: emptySchema,
  response: passkeyCreationOptionsSchema,
});

export const finishPasskeyRegistrationContract = defineContract({
  callable: 'signIn',
  operation: 'finishPasskeyRegistration',
  access: 'user',
  request: passkeyAttestationSchema,
  response: emptySchema,
});

export const startPasskeySignInContract = defineContract({
  callable: 'signIn',
  operation: 'startPasskeySignIn',
  access: 'public',
  request: emptySchema,
  response: passkeyRequestOptionsSchema,
});

/** For a signed-in caller this is a reauthentication: any other account is refused. */
export const finishPasskeySignInContract = defineContract({
  callable: 'signIn',
  operation: 'finishPasskeySignIn',
  access: 'public',
  request: passkeyAssertionSchema,
  response: customTokenSchema,
});

export const listPasskeysContract = defineContract({
  callable: 'signIn',
  operation: 'listPasskeys',
  access: 'user',
  request: emptySchema,
  response: z.object({ passkeys: z.array(passkeySummarySchema) }),
});

export const removePasskeyContract = defineContract({
  callable: 'signIn',
  operation: 'removePasskey',
  access: 'user',
  request: z.object({ passkeyId: idSchema }),
  response: emptySchema,
});
