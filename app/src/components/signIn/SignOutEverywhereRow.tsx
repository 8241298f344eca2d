import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccountActions } from '@/hooks/signIn/useAccountActions';
import { ConfirmDialog } from '../ConfirmDialog';
import { ListRow } from '../ListRow';

export function SignOutEverywhereRow(): ReactElement {
  const { t } = useTranslation('signIn');
  const { signOutEverywhere } = useAccountActions();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="logout"
        title={t('signOutEverywhere.action')}
        isDestructive
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <ConfirmDialog
          title={t('signOutEverywhere.title')}
          message={t('signOutEverywhere.message')}
          confirmLabel={t('signOutEverywhere.confirm')}
          isDestructive
          onConfirm={signOutEverywhere}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
