import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { UnavailableRides } from '@/hooks/sessions/useSessionRides';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { MessageView } from '../MessageView';
import { PillButton } from '../PillButton';
import { Spinner } from '../Spinner';
import { TrackMessage } from './TrackMessage';

type Props = { rides: UnavailableRides };

export function UnavailableRidesView({ rides }: Props): ReactElement {
  const { t } = useTranslation(['sessions', 'common']);
  const getErrorMessage = useErrorMessage();
  switch (rides.status) {
    case 'reading':
      return <Spinner />;
    case 'downloading':
      return <Spinner message={t('tracks.downloading')} />;
    case 'failed':
      return (
        <MessageView
          icon="cloud-alert-outline"
          title={t('tracks.failed')}
          message={getErrorMessage(rides.error)}
        >
          <PillButton variant="secondary" label={t('common:retry')} onPress={rides.retryLoading} />
        </MessageView>
      );
    default:
      return <TrackMessage reason={rides.status} />;
  }
}
