import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGuestData } from '@/hooks/signIn/useGuestData';
import { usePlan } from '@/hooks/usePlan';
import { useNotices } from '@/hooks/useRuntime';
import { ConfirmDialog } from '../ConfirmDialog';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { Typography } from '../Typography';

type Props = { onClose: () => void };

export function GuestDataDialog({ onClose }: Props): ReactElement {
  const { t } = useTranslation('signIn');
  const { sessionCount, favouriteCount, moveData } = useGuestData();
  const { plan, limits } = usePlan();
  const { showMessage } = useNotices();

  async function moveAndReport(): Promise<void> {
    const remainingCounts = await moveData();
    if (remainingCounts.sessionCount > 0) showMessage(t('guestData.sessionsRemain'));
    else if (remainingCounts.favouriteCount > 0) showMessage(t('guestData.favouritesRemain'));
    else showMessage(t('guestData.moved'));
  }

  return (
    <ConfirmDialog
      title={t('guestData.title')}
      message={t('guestData.message')}
      confirmLabel={t('guestData.move')}
      cancelLabel={t('guestData.decline')}
      onConfirm={moveAndReport}
      onClose={onClose}
    >
      <ListGroup>
        {sessionCount > 0 && (
          <ListRow icon="surfing" title={t('guestData.sessions', { count: sessionCount })} />
        )}
        {favouriteCount > 0 && (
          <ListRow
            icon="heart-outline"
            title={t('guestData.favourites', { count: favouriteCount })}
          />
        )}
      </ListGroup>
      {plan === 'free' && sessionCount > 0 && (
        <Typography variant="small" color="textSecondary">
          {t('guestData.retention', { sessionCount: limits.sessionCount })}
        </Typography>
      )}
    </ConfirmDialog>
  );
}
