import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { useSessionActions } from '@/hooks/sessions/useSessionActions';
import { useAccount } from '@/hooks/useRuntime';

type Props = { sessionId: string; onDeleted: () => void; onClose: () => void };

export function DeleteSessionDialog({ sessionId, onDeleted, onClose }: Props): ReactElement {
  const { t } = useTranslation('sessions');
  const { userId } = useAccount();
  const { deleteSession } = useSessionActions(sessionId);
  return (
    <ConfirmDialog
      isDestructive
      title={t('deletion.title')}
      message={t(userId === null ? 'deletion.guestMessage' : 'deletion.accountMessage')}
      confirmLabel={t('deletion.confirm')}
      onConfirm={() => deleteSession().then(onDeleted)}
      onClose={onClose}
    />
  );
}
