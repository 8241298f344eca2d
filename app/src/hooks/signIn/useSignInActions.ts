import type { CodeRecipient } from '@alun/core';
import { useTranslation } from 'react-i18next';
import { requestEmailVerification } from '@/api/authAccount';
import {
  requestPasswordReset,
  requestSignInCode,
  signInWithCode,
  signInWithGoogle,
  signInWithPasskey,
  signInWithPassword,
  signUpWithPassword,
  type PasswordCredentials,
  type SignInResult,
} from '@/api/signIn';
import type { GoogleCredentialProvider } from '@/services/google/googleCredentialProvider';
import type { PasskeyProvider } from '@/services/passkeys/passkeyProvider';
import { useRuntime } from '../useRuntime';
import { useAuthContext } from './useAuthContext';
import { useCloseScreen } from './useCloseScreen';

interface SignInActions {
  signInWithPassword(credentials: PasswordCredentials): Promise<void>;
  signUpWithPassword(credentials: PasswordCredentials): Promise<void>;
  requestPasswordReset(email: string): Promise<void>;
  requestCode(recipient: CodeRecipient): Promise<void>;
  signInWithCode(recipient: CodeRecipient, code: string): Promise<void>;
  signInWithGoogle(provider: GoogleCredentialProvider): Promise<void>;
  signInWithPasskey(provider: PasskeyProvider): Promise<void>;
}

/** For the SignIn screen, which a successful sign-in closes. */
export function useSignInActions(): SignInActions {
  const context = useAuthContext();
  const { activateAccount, notices } = useRuntime();
  const closeScreen = useCloseScreen();
  const { t } = useTranslation('signIn');

  async function completeSignIn(result: SignInResult | null): Promise<void> {
    if (result === null) return;
    await activateAccount(result.userId).catch(notices.showError);
    if (result.isPasswordRevoked) notices.showMessage(t('password.revoked'));
    closeScreen();
  }

  return {
    signInWithPassword: (credentials) =>
      signInWithPassword(context, credentials).then(completeSignIn),
    async signUpWithPassword(credentials) {
      await completeSignIn(await signUpWithPassword(context, credentials));
      await requestEmailVerification(context).then(
        () => notices.showMessage(t('verification.sent', { email: credentials.email })),
        () => notices.showMessage(t('verification.notSent')),
      );
    },
    requestPasswordReset: (email) => requestPasswordReset(context, email),
    requestCode: (recipient) => requestSignInCode(context, recipient),
    signInWithCode: (recipient, code) =>
      signInWithCode(context, { recipient, code }).then(completeSignIn),
    signInWithGoogle: (provider) => signInWithGoogle(context, provider).then(completeSignIn),
    signInWithPasskey: (provider) => signInWithPasskey(context, provider).then(completeSignIn),
  };
}
