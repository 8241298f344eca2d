import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionHeading } from '@/components/SectionHeading';
import { SessionRow } from '@/components/sessions/SessionRow';
import { useSessionList } from '@/hooks/sessions/useSessionList';

export function LatestSession(): ReactElement | null {
  const { t } = useTranslation('home');
  const session = useSessionList(1).data?.sessions[0];
  if (session === undefined) return null;
  return (
    <>
      <SectionHeading title={t('latestSession')} />
      <SessionRow session={session} />
    </>
  );
}
