import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SignInMethod } from '@/api/authIdentity';
import { ErrorBanner } from '@/components/ErrorBanner';
import type { GlyphName } from '@/components/Glyph';
import { PillButton } from '@/components/PillButton';
import { useSignInActions } from '@/hooks/signIn/useSignInActions';
import { useSignInOptions } from '@/hooks/signIn/useSignInOptions';
import type { SignInStep } from './signInStep';

type Props = {
  /** Of these, the methods that the phone and the server support are shown. */
  methods: readonly (SignInMethod | 'passkey')[];
  onSelectStep: (step: SignInStep) => void;
};

type ProviderButtonProps = { label: string; icon: GlyphName; onSignIn: () => Promise<void> };

function ProviderButton({ label, icon, onSignIn }: ProviderButtonProps): ReactElement {
  const { mutate, isPending, error } = useMutation({ mutationFn: onSignIn });
  return (
    <>
      <ErrorBanner error={error} />
      <PillButton
        label={label}
        icon={icon}
        variant="secondary"
        isLoading={isPending}
        onPress={mutate}
      />
    </>
  );
}

/** The ways to sign in without a password. */
export function MethodButtons({ methods, onSelectStep }: Props): ReactElement {
  const { t } = useTranslation('signIn');
  const { google, passkeys, isPhoneEnabled } = useSignInOptions();
  const { signInWithGoogle, signInWithPasskey } = useSignInActions();
  return (
    <>
      {google !== null && methods.includes('google') && (
        <ProviderButton
          label={t('continueWithGoogle')}
          icon="google"
          onSignIn={() => signInWithGoogle(google)}
        />
      )}
      {passkeys !== null && methods.includes('passkey') && (
        <ProviderButton
          label={t('passkeys.use')}
          icon="account-key-outline"
          onSignIn={() => signInWithPasskey(passkeys)}
        />
      )}
      {methods.includes('emailCode') && (
        <PillButton
          label={t('code.email.action')}
          icon="email-outline"
          variant="secondary"
          onPress={() => onSelectStep('email')}
        />
      )}
      {isPhoneEnabled && methods.includes('phoneCode') && (
        <PillButton
          label={t('code.phone.action')}
          icon="message-text-outline"
          variant="secondary"
          onPress={() => onSelectStep('phone')}
        />
      )}
    </>
  );
}
