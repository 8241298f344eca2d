import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { SectionHeading } from '@/components/SectionHeading';
import { SignOutEverywhereRow } from '@/components/signIn/SignOutEverywhereRow';
import { useCurrentUser } from '@/hooks/signIn/useCurrentUser';
import { usePasskeys } from '@/hooks/signIn/usePasskeys';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useFormat } from '@/hooks/useFormat';

export function IdentifiersSection(): ReactElement {
  const { t } = useTranslation(['accountData', 'signIn']);
  const navigation = useNavigation();
  const { formatNumber } = useFormat();
  const getErrorMessage = useErrorMessage();
  const user = useCurrentUser();
  const { data: passkeys, error } = usePasskeys().query;
  if (user === null) return <Banner message={t('identifiers.guest')} />;
  return (
    <>
      <ListGroup>
        <ListRow icon="pound" title={t('items.accountId.title')} subtitle={user.userId} />
        <ListRow
          icon="login"
          title={t('signIn:methods.title')}
          subtitle={user.signInMethods.map((method) => t(`signIn:methods.${method}`)).join(', ')}
        />
        <ListRow
          icon="key-outline"
          title={t('signIn:passkeys.title')}
          subtitle={error ? getErrorMessage(error) : undefined}
          value={formatNumber(passkeys?.length)}
        />
      </ListGroup>
      <SectionHeading title={t('sections.controls')} />
      <ListGroup>
        <ListRow
          icon="account-cog-outline"
          title={t('identifiers.manage')}
          onPress={() => navigation.navigate('Account')}
        />
        <SignOutEverywhereRow />
      </ListGroup>
    </>
  );
}
