import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Panel } from '@/components/Panel';
import { PillButton } from '@/components/PillButton';
import { StatusTag } from '@/components/StatusTag';
import { Typography } from '@/components/Typography';
import type { CurrentUser } from '@/hooks/signIn/useCurrentUser';
import { colors, space } from '@/theme';
import { VerificationPanel } from './VerificationPanel';

type Props = { user: CurrentUser };

export function IdentityPanel({
  user: { email, phoneNumber, isEmailVerified },
}: Props): ReactElement {
  const { t } = useTranslation('signIn');
  const navigation = useNavigation();
  const isUnverified = email !== null && !isEmailVerified;
  return (
    <>
      <Panel>
        <View style={styles.header}>
          <Typography variant="caption">{t('account.signedInAs')}</Typography>
          <StatusTag
            label={t(isUnverified ? 'verification.unverified' : 'verification.verified')}
            color={isUnverified ? colors.warning : colors.success}
          />
        </View>
        <Typography variant="bodyStrong" selectable>
          {email ?? phoneNumber}
        </Typography>
        <PillButton
          label={t(email === null ? 'changeEmail.addTitle' : 'changeEmail.title')}
          variant="secondary"
          onPress={() => navigation.navigate('ChangeEmail')}
        />
      </Panel>
      {isUnverified && <VerificationPanel email={email} />}
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
});
