import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';

type Props = { onOpenSessions?: () => void };

export function SupportedWatches({ onOpenSessions }: Props): ReactElement {
  const { t } = useTranslation('watch');
  return (
    <ListGroup>
      <ListRow
        icon="watch-variant"
        title={t('devices.apple.title')}
        subtitle={t('devices.apple.text')}
      />
      <ListRow
        icon="file-import-outline"
        title={t('devices.other.title')}
        subtitle={t('devices.other.text')}
        onPress={onOpenSessions}
      />
    </ListGroup>
  );
}
