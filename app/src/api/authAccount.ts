import {
  confirmEmailChangeContract,
  finishPasskeyRegistrationContract,
  requestEmailChangeContract,
  startPasskeyRegistrationContract,
} from '@alun/core';
import { sendEmailVerification } from 'firebase/auth';
import type { PasskeyProvider } from '@/services/passkeys/passkeyProvider';
import { getSignedInUser, runAuthRequest, type AuthServices } from './authRequest';
import { submitCustomToken, type AuthContext } from './signIn';
import { tokenReplacementMutex } from './tokenReplacement';

export function requestEmailVerification(context: AuthContext): Promise<void> {
  context.firebase.auth.languageCode = context.language;
  return runAuthRequest(context, (auth) => sendEmailVerification(getSignedInUser(auth)));
}

/** Reloads the user, since the verification link is opened outside the app. */
export function checkEmailVerified(services: AuthServices): Promise<boolean> {
  return runAuthRequest(services, async (auth) => {
    const user = getSignedInUser(auth);
    await user.reload();
    return user.emailVerified;
  });
}

export async function requestEmailChange(
  { api, language }: AuthContext,
  email: string,
): Promise<void> {
  await api.callOperation(requestEmailChangeContract, { email, language });
}

export async function confirmEmailChange(
  context: AuthContext,
  email: string,
  code: string,
): Promise<void> {
  const { api, language } = context;
  await tokenReplacementMutex.runExclusive(async () => {
    const { customToken } = await api.callOperation(confirmEmailChangeContract, {
      email,
      code,
      language,
    });
    await submitCustomToken(context, customToken);
  });
}

/** Adds nothing when the user cancels the system's prompt. */
export async function addPasskey({ api }: AuthContext, provider: PasskeyProvider): Promise<void> {
  const attestation = await provider.createPasskey(
    await api.callOperation(startPasskeyRegistrationContract, {}),
  );
  if (attestation !== null) await api.callOperation(finishPasskeyRegistrationContract, attestation);
}
