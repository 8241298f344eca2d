import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { ScreenLayout } from '@/components/ScreenLayout';
import { CodeFlow } from '@/components/signIn/CodeFlow';
import { useAccountActions } from '@/hooks/signIn/useAccountActions';
import { useCloseScreen } from '@/hooks/signIn/useCloseScreen';
import { useCurrentUser } from '@/hooks/signIn/useCurrentUser';
import { useNotices } from '@/hooks/useRuntime';
import { SignedOutView } from './SignedOutView';

export function ChangeEmailScreen(): ReactElement {
  const { t } = useTranslation('signIn');
  const user = useCurrentUser();
  const { requestEmailChange, confirmEmailChange } = useAccountActions();
  const { showMessage } = useNotices();
  const closeScreen = useCloseScreen();
  if (user === null) return <SignedOutView title={t('changeEmail.title')} />;
  return (
    <ScreenLayout title={t(user.email === null ? 'changeEmail.addTitle' : 'changeEmail.title')}>
      {user.email !== null && (
        <ListGroup>
          <ListRow icon="email-outline" title={t('changeEmail.current')} subtitle={user.email} />
        </ListGroup>
      )}
      <CodeFlow
        channel="email"
        description={t('changeEmail.description')}
        initialAddress=""
        label={t('changeEmail.label')}
        onRequestCode={({ address }) => requestEmailChange(address)}
        onSubmitCode={async ({ address }, code) => {
          await confirmEmailChange(address, code);
          showMessage(t('changeEmail.changed', { email: address }));
          closeScreen();
        }}
      />
    </ScreenLayout>
  );
}
