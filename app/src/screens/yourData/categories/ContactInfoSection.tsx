import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { useCurrentUser } from '@/hooks/signIn/useCurrentUser';

export function ContactInfoSection(): ReactElement {
  const { t } = useTranslation(['accountData', 'signIn']);
  const navigation = useNavigation();
  const user = useCurrentUser();
  if (user === null) return <Banner message={t('contactInfo.guest')} />;
  const { email, phoneNumber } = user;
  return (
    <ListGroup>
      <ListRow
        icon="email-outline"
        title={t('items.email.title')}
        subtitle={email ?? t('summary.none')}
      />
      <ListRow
        icon="message-text-outline"
        title={t('items.phoneNumber.title')}
        subtitle={phoneNumber ?? t('summary.none')}
      />
      <ListRow
        icon="pencil-outline"
        title={t(email === null ? 'signIn:changeEmail.addTitle' : 'signIn:changeEmail.title')}
        onPress={() => navigation.navigate('ChangeEmail')}
      />
    </ListGroup>
  );
}
