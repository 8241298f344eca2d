import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '@/hooks/sessions/useSession';
import type { LocalSession } from '@/storage/sessions/readSessions';
import { ErrorBanner } from '../ErrorBanner';
import { MessageView } from '../MessageView';
import { ScreenLayout } from '../ScreenLayout';
import { Spinner } from '../Spinner';

type Props = { sessionId: string; renderScreen: (session: LocalSession) => ReactElement };

/** A whole screen for a session that is still being read, failed to be read, or no longer exists. */
export function SessionLoader({ sessionId, renderScreen }: Props): ReactElement {
  const { t } = useTranslation();
  const { data: session, isPending, error, refetch } = useSession(sessionId);
  if (session) return renderScreen(session);
  return (
    <ScreenLayout>
      <ErrorBanner error={error} onRetry={refetch} />
      {isPending && <Spinner />}
      {session === null && <MessageView icon="surfing" title={t('errors.sessionMissing')} />}
    </ScreenLayout>
  );
}
