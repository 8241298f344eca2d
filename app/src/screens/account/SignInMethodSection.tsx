import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { SectionHeading } from '@/components/SectionHeading';
import { useAccountActions } from '@/hooks/signIn/useAccountActions';
import type { CurrentUser } from '@/hooks/signIn/useCurrentUser';
import { useNotices } from '@/hooks/useRuntime';

type Props = { user: CurrentUser };

export function SignInMethodSection({
  user: { email, phoneNumber, signInMethods },
}: Props): ReactElement {
  const { t } = useTranslation('signIn');
  const { requestPasswordReset } = useAccountActions();
  const { showMessage } = useNotices();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const passwordAction = signInMethods.includes('password') ? 'change' : 'add';
  return (
    <>
      <SectionHeading title={t('methods.title')} />
      <ListGroup>
        {email !== null && (
          <ListRow
            icon="lock-outline"
            title={t('methods.password')}
            value={t(`password.${passwordAction}.action`)}
            onPress={() => setIsDialogOpen(true)}
          />
        )}
        {signInMethods.includes('google') && (
          <ListRow icon="google" title={t('methods.google')} value={t('methods.connected')} />
        )}
        {email !== null && (
          <ListRow
            icon="email-outline"
            title={t('methods.emailCode')}
            value={t('methods.available')}
          />
        )}
        {phoneNumber !== null && (
          <ListRow
            icon="message-text-outline"
            title={t('methods.phoneCode')}
            subtitle={phoneNumber}
          />
        )}
      </ListGroup>
      {isDialogOpen && email !== null && (
        <ConfirmDialog
          title={t(`password.${passwordAction}.title`)}
          message={t('password.linkDescription', { email })}
          confirmLabel={t('password.sendLink')}
          onConfirm={async () => {
            await requestPasswordReset(email);
            showMessage(t('password.linkSent'));
          }}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
