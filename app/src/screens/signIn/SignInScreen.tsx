import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { ScreenLayout } from '@/components/ScreenLayout';
import { AddressForm } from '@/components/signIn/AddressForm';
import { CodeFlow } from '@/components/signIn/CodeFlow';
import { Typography } from '@/components/Typography';
import { useCloseScreen } from '@/hooks/signIn/useCloseScreen';
import { useCurrentUser } from '@/hooks/signIn/useCurrentUser';
import { useSignInActions } from '@/hooks/signIn/useSignInActions';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { ScreenProps } from '@/navigation/routes';
import { LegalLinks } from './LegalLinks';
import { PasswordForm } from './PasswordForm';
import type { SignInStep } from './signInStep';
import { StartStep } from './StartStep';

export function SignInScreen({ route }: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation('signIn');
  const isReauthentication = route.params?.isReauthentication ?? false;
  const currentUser = useCurrentUser();
  const isOnline = useIsOnline();
  const closeScreen = useCloseScreen();
  const { requestPasswordReset, requestCode, signInWithCode } = useSignInActions();
  const [step, setStep] = useState<SignInStep>('start');
  const [typedEmail, setTypedEmail] = useState('');
  const [resetEmail, setResetEmail] = useState<string | null>(null);
  const user = isReauthentication ? currentUser : null;
  const email = user?.email ?? typedEmail;

  // A revoked sign-in must not turn a reauthentication into a sign-in to any account.
  const isUserMissing = isReauthentication && user === null;
  useEffect(() => {
    if (isUserMissing) closeScreen();
  }, [isUserMissing, closeScreen]);

  async function sendResetLink(address: string): Promise<void> {
    await requestPasswordReset(address);
    setTypedEmail(address);
    setResetEmail(address);
    setStep('start');
  }

  return (
    <ScreenLayout
      title={t(`titles.${isReauthentication ? 'reauthentication' : step}`)}
      onBack={step === 'start' ? undefined : () => setStep('start')}
    >
      {!isOnline && <Banner tone="warning" icon="wifi-off" message={t('offline')} />}
      {step === 'start' && resetEmail !== null && (
        <Banner tone="success" message={t('password.resetSent', { email: resetEmail })} />
      )}
      {step === 'start' && (
        <StartStep user={user} email={email} onChangeEmail={setTypedEmail} onSelectStep={setStep} />
      )}
      {step === 'signUp' && (
        <>
          <Typography color="textSecondary">{t('password.signUpDescription')}</Typography>
          <PasswordForm action="signUp" initialEmail={email} onChangeEmail={setTypedEmail} />
        </>
      )}
      {step === 'reset' && (
        <AddressForm
          channel="email"
          description={t('password.resetDescription')}
          initialAddress={email}
          submitLabel={t('password.sendLink')}
          onSubmit={sendResetLink}
        />
      )}
      {(step === 'email' || step === 'phone') && (
        <CodeFlow
          channel={step}
          description={t(isReauthentication ? 'code.reauthentication' : `code.${step}.description`)}
          initialAddress={step === 'email' ? email : (user?.phoneNumber ?? '')}
          isReadOnly={isReauthentication}
          onRequestCode={requestCode}
          onSubmitCode={signInWithCode}
        />
      )}
      {!isReauthentication && step !== 'reset' && <LegalLinks />}
    </ScreenLayout>
  );
}
