import {
  ApiError,
  finishPasskeySignInContract,
  getErrorReason,
  requestSignInCodeContract,
  startPasskeySignInContract,
  verifySignInCodeContract,
  type CodeRecipient,
  type Language,
} from '@alun/core';
import {
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  GoogleAuthProvider,
  reauthenticateWithCredential,
  sendPasswordResetEmail,
  signInWithCredential,
  signInWithCustomToken,
  type AuthCredential,
} from 'firebase/auth';
import type { GoogleCredentialProvider } from '@/services/google/googleCredentialProvider';
import type { PasskeyProvider } from '@/services/passkeys/passkeyProvider';
import type { ApiClient } from './apiClient';
import { runAuthRequest, type AuthServices } from './authRequest';

export interface AuthContext extends AuthServices {
  api: ApiClient;
  /** The language of mail and text messages. */
  language: Language;
}

export interface PasswordCredentials {
  email: string;
  password: string;
}

export interface SignInResult {
  userId: string;
  isPasswordRevoked?: boolean;
}

// While a user is signed in, every signInWith… function reauthenticates and refuses other accounts.
// One that resolves with null was cancelled by the user.

async function submitCredential(
  context: AuthContext,
  credential: AuthCredential,
): Promise<SignInResult> {
  const { user } = await runAuthRequest(context, (auth) =>
    auth.currentUser === null
      ? signInWithCredential(auth, credential)
      : reauthenticateWithCredential(auth.currentUser, credential),
  );
  return { userId: user.uid };
}

export async function submitCustomToken(
  context: AuthContext,
  customToken: string,
): Promise<SignInResult> {
  const { user } = await runAuthRequest(context, (auth) =>
    signInWithCustomToken(auth, customToken),
  );
  return { userId: user.uid };
}

export function signInWithPassword(
  context: AuthContext,
  { email, password }: PasswordCredentials,
): Promise<SignInResult> {
  return submitCredential(context, EmailAuthProvider.credential(email, password));
}

export async function signUpWithPassword(
  context: AuthContext,
  { email, password }: PasswordCredentials,
): Promise<SignInResult> {
  const { user } = await runAuthRequest(context, (auth) =>
    createUserWithEmailAndPassword(auth, email, password),
  );
  return { userId: user.uid };
}

/** Resolves alike whether or not `email` has an account. */
export async function requestPasswordReset(context: AuthContext, email: string): Promise<void> {
  context.firebase.auth.languageCode = context.language;
  try {
    await runAuthRequest(context, (auth) => sendPasswordResetEmail(auth, email));
  } catch (error) {
    if (getErrorReason(error) !== 'invalidCredentials') throw error;
  }
}

export async function signInWithGoogle(
  context: AuthContext,
  provider: GoogleCredentialProvider,
): Promise<SignInResult | null> {
  const credential = await runAuthRequest(context, () => provider.requestCredential());
  if (credential === null) return null;
  // The SDK compares the users only after the backend has processed the credential.
  const linkedProviders = context.firebase.auth.currentUser?.providerData;
  if (linkedProviders?.every(({ uid }) => uid !== credential.googleUserId))
    throw new ApiError('permission-denied', 'userMismatch', 'googleUserId is not linked');
  return submitCredential(context, GoogleAuthProvider.credential(credential.idToken));
}

export async function requestSignInCode(
  { api, language }: AuthContext,
  recipient: CodeRecipient,
): Promise<void> {
  await api.callOperation(requestSignInCodeContract, { recipient, language });
}

export async function signInWithCode(
  context: AuthContext,
  input: { recipient: CodeRecipient; code: string },
): Promise<SignInResult> {
  const { customToken, isPasswordRevoked } = await context.api.callOperation(
    verifySignInCodeContract,
    input,
  );
  return { ...(await submitCustomToken(context, customToken)), isPasswordRevoked };
}

export async function signInWithPasskey(
  context: AuthContext,
  provider: PasskeyProvider,
): Promise<SignInResult | null> {
  const { api } = context;
  const assertion = await provider.requestAssertion(
    await api.callOperation(startPasskeySignInContract, {}),
  );
  if (assertion === null) return null;
  const { customToken } = await api.callOperation(finishPasskeySignInContract, assertion);
  return submitCustomToken(context, customToken);
}
