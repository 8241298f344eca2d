import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { Banner } from './Banner';

type Props = { error: unknown; onRetry?: () => void };

/** Renders nothing when there is no error. */
export function ErrorBanner({ error, onRetry }: Props): ReactElement | null {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  if (error === null || error === undefined) return null;
  return (
    <Banner
      tone="danger"
      message={getErrorMessage(error)}
      action={onRetry && { label: t('retry'), onPress: onRetry }}
    />
  );
}
