import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';

export function SupportedWatches(): ReactElement {
  const { t } = useTranslation('watch');
  return (
    <ListGroup>
      <ListRow icon="watch" title={t('devices.apple.title')} subtitle={t('devices.apple.text')} />
      <ListRow
        icon="file-import-outline"
        title={t('devices.other.title')}
        subtitle={t('devices.other.text')}
      />
    </ListGroup>
  );
}
