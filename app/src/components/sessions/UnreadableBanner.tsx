import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnreadableCount } from '@/hooks/sessions/useUnreadableCount';
import { Banner } from '../Banner';

/** Renders nothing while every stored session is readable. */
export function UnreadableBanner(): ReactElement | null {
  const { t } = useTranslation('sessions');
  const count = useUnreadableCount();
  return count === 0 ? null : <Banner tone="warning" message={t('unreadable', { count })} />;
}
