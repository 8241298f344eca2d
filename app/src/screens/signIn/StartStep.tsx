import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BrandMark } from '@/components/BrandMark';
import { Typography } from '@/components/Typography';
import type { CurrentUser } from '@/hooks/signIn/useCurrentUser';
import { usePasskeys } from '@/hooks/signIn/usePasskeys';
import { colors, sizes, space } from '@/theme';
import { LinkRow } from './LinkRow';
import { MethodButtons } from './MethodButtons';
import { PasswordForm } from './PasswordForm';
import type { SignInStep } from './signInStep';

type Props = {
  /** The user to reauthenticate, who is offered their own methods only. Null for a sign-in. */
  user: CurrentUser | null;
  email: string;
  onChangeEmail: (email: string) => void;
  onSelectStep: (step: SignInStep) => void;
};

const ALL_METHODS = ['password', 'google', 'emailCode', 'phoneCode'] as const;

export function StartStep({ user, email, onChangeEmail, onSelectStep }: Props): ReactElement {
  const { t } = useTranslation('signIn');
  const { data: passkeys = [] } = usePasskeys().query;
  const offersPasskey = user === null || passkeys.length > 0;
  const methods = user?.signInMethods ?? ALL_METHODS;
  const links = [
    { label: t('password.forgot'), onPress: () => onSelectStep('reset') },
    { label: t('titles.signUp'), onPress: () => onSelectStep('signUp') },
  ];
  return (
    <>
      <View style={styles.introduction}>
        <BrandMark size={sizes.control} />
        <Typography color="textSecondary" style={styles.description}>
          {t(user === null ? 'introduction' : 'reauthentication')}
        </Typography>
      </View>
      {methods.includes('password') && (
        <>
          <PasswordForm
            action={user === null ? 'signIn' : 'confirm'}
            initialEmail={email}
            onChangeEmail={onChangeEmail}
          />
          {user === null && <LinkRow links={links} />}
          <View style={styles.divider}>
            <View style={styles.line} />
            <Typography variant="caption">{t('or')}</Typography>
            <View style={styles.line} />
          </View>
        </>
      )}
      <MethodButtons
        methods={offersPasskey ? [...methods, 'passkey'] : methods}
        onSelectStep={onSelectStep}
      />
    </>
  );
}

const styles = StyleSheet.create({
  introduction: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    marginBottom: space.xs,
  },
  description: { flex: 1 },
  divider: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  line: { flex: 1, height: sizes.hairline, backgroundColor: colors.border },
});
