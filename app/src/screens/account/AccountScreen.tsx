import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { ScreenLayout } from '@/components/ScreenLayout';
import { SectionHeading } from '@/components/SectionHeading';
import { GuestDataDialog } from '@/components/signIn/GuestDataDialog';
import { SignOutEverywhereRow } from '@/components/signIn/SignOutEverywhereRow';
import { useCurrentUser } from '@/hooks/signIn/useCurrentUser';
import { useGuestData } from '@/hooks/signIn/useGuestData';
import { IdentityPanel } from './IdentityPanel';
import { PasskeySection } from './PasskeySection';
import { SignedOutView } from './SignedOutView';
import { SignInMethodSection } from './SignInMethodSection';

export function AccountScreen(): ReactElement {
  const { t } = useTranslation('signIn');
  const user = useCurrentUser();
  const { isMovable } = useGuestData();
  const [isMoveDialogOpen, setIsMoveDialogOpen] = useState(false);
  if (user === null) return <SignedOutView title={t('account.title')} />;
  return (
    <ScreenLayout title={t('account.title')}>
      {user.signInMethods.length > 0 && (
        <>
          <IdentityPanel user={user} />
          <SignInMethodSection user={user} />
        </>
      )}
      <PasskeySection />
      <SectionHeading title={t('account.devices')} />
      <ListGroup>
        {isMovable && (
          <ListRow
            icon="cellphone-arrow-down"
            title={t('guestData.action')}
            onPress={() => setIsMoveDialogOpen(true)}
          />
        )}
        <SignOutEverywhereRow />
      </ListGroup>
      {isMoveDialogOpen && <GuestDataDialog onClose={() => setIsMoveDialogOpen(false)} />}
    </ScreenLayout>
  );
}
