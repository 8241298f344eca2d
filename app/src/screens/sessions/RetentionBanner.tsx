import { PLAN_LIMITS } from '@alun/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNextPrunedSessions } from '@/hooks/sessions/useNextPrunedSessions';
import { useSessionReferences } from '@/hooks/sessions/useSessionReferences';
import { ProBanner } from './ProBanner';

/** Renders nothing unless the next session would remove one from the phone. */
export function RetentionBanner(): ReactElement | null {
  const { t } = useTranslation('sessions');
  const prunedSessions = useNextPrunedSessions();
  const formatReferences = useSessionReferences();
  if (prunedSessions.length === 0) return null;
  return (
    <ProBanner
      tone="warning"
      message={t('retentionWarning', {
        limit: PLAN_LIMITS.free.sessionCount,
        sessions: formatReferences(prunedSessions),
      })}
    />
  );
}
