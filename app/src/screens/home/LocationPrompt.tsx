import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { usePermission } from '@/hooks/usePermission';

/** Shown until the system prompt has been answered, and never after a refusal. */
export function LocationPrompt(): ReactElement | null {
  const { t } = useTranslation('home');
  const { status, requestPermission } = usePermission('location');
  if (status !== 'undetermined') return null;
  return (
    <ListGroup>
      <ListRow
        icon="crosshairs-gps"
        title={t('locationPrompt.title')}
        subtitle={t('locationPrompt.message')}
        onPress={requestPermission}
      />
    </ListGroup>
  );
}
