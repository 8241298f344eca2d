import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MessageView } from '@/components/MessageView';
import { PillButton } from '@/components/PillButton';
import { ScreenLayout } from '@/components/ScreenLayout';

type Props = { title: string };

export function SignedOutView({ title }: Props): ReactElement {
  const { t } = useTranslation('signIn');
  const navigation = useNavigation();
  return (
    <ScreenLayout title={title}>
      <MessageView
        icon="account-outline"
        title={t('account.signedOut')}
        message={t('introduction')}
      >
        <PillButton label={t('signIn')} onPress={() => navigation.navigate('SignIn')} />
      </MessageView>
    </ScreenLayout>
  );
}
