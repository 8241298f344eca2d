import { PLAN_LIMITS } from '@alun/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { HistoryBanner } from '@/components/sessions/HistoryBanner';
import { useNextPrunedSessions } from '@/hooks/sessions/useNextPrunedSessions';
import { useSessionReferences } from '@/hooks/sessions/useSessionReferences';
import { useUnreadableCount } from '@/hooks/sessions/useUnreadableCount';
import { ProBanner } from './ProBanner';

export function SessionListBanners(): ReactElement {
  const { t } = useTranslation('sessions');
  const unreadableCount = useUnreadableCount();
  const prunedSessions = useNextPrunedSessions();
  const formatReferences = useSessionReferences();
  return (
    <>
      <HistoryBanner />
      {unreadableCount > 0 && (
        <Banner tone="warning" message={t('unreadable', { count: unreadableCount })} />
      )}
      {prunedSessions.length > 0 && (
        <ProBanner
          tone="warning"
          message={t('retentionWarning', {
            limit: PLAN_LIMITS.free.sessionCount,
            sessions: formatReferences(prunedSessions),
          })}
        />
      )}
    </>
  );
}
