import { currentPasswordSchema, emailAddressSchema, newPasswordSchema } from '@alun/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ErrorBanner } from '@/components/ErrorBanner';
import { PillButton } from '@/components/PillButton';
import { CredentialField } from '@/components/signIn/CredentialField';
import { useSignInActions } from '@/hooks/signIn/useSignInActions';
import { useSubmitForm } from '@/hooks/signIn/useSubmitForm';

type Props = {
  /** 'confirm' reauthenticates, so its email address is read-only. */
  action: 'signIn' | 'signUp' | 'confirm';
  initialEmail: string;
  onChangeEmail?: (email: string) => void;
};

const SIGN_IN_SCHEMA = z.object({ email: emailAddressSchema, password: currentPasswordSchema });
const SIGN_UP_SCHEMA = SIGN_IN_SCHEMA.extend({ password: newPasswordSchema });

export function PasswordForm({ action, initialEmail, onChangeEmail }: Props): ReactElement {
  const { t } = useTranslation('signIn');
  const { signInWithPassword, signUpWithPassword } = useSignInActions();
  const isSignUp = action === 'signUp';
  const { control, setFocus, submitForm, isSubmitting, submitError } = useSubmitForm(
    isSignUp ? SIGN_UP_SCHEMA : SIGN_IN_SCHEMA,
    { email: initialEmail, password: '' },
    isSignUp ? signUpWithPassword : signInWithPassword,
  );
  return (
    <>
      <CredentialField
        control={control}
        name="email"
        kind="email"
        textContentType="username"
        readOnly={action === 'confirm'}
        enterKeyHint="next"
        submitBehavior="submit"
        onChangeText={onChangeEmail}
        onSubmitEditing={() => setFocus('password')}
      />
      <CredentialField
        control={control}
        name="password"
        kind={isSignUp ? 'newPassword' : 'currentPassword'}
        hint={isSignUp ? t('errors.passwordTooShort') : undefined}
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <ErrorBanner error={submitError} />
      <PillButton label={t(action)} isLoading={isSubmitting} onPress={submitForm} />
    </>
  );
}
