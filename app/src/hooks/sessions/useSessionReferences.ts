import type { Session } from '@alun/core';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../useFormat';

/** Names a single session by spot and date within a sentence, and several by their count. */
export function useSessionReferences(): (sessions: readonly Session[]) => string {
  const { t } = useTranslation('sessions');
  const { formatDate } = useFormat();
  return (sessions) => {
    const [session] = sessions;
    if (session === undefined || sessions.length > 1)
      return t('olderSessions', { count: sessions.length });
    return t('sessionReference', {
      spot: session.spotName ?? t('noSpot'),
      date: formatDate(session.startedAt, session.timeZone, 'date').replace(/ /g, '\u00A0'),
    });
  };
}
