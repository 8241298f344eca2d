import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { SectionHeading } from '@/components/SectionHeading';
import { useTrackCounts } from '@/hooks/accountData/useDataCounts';
import { usePermission } from '@/hooks/usePermission';
import { AccountCountRow } from './AccountCountRow';
import { CountPanel } from './CountPanel';
import { SessionErasureRow } from './SessionErasureRow';

export function LocationSection(): ReactElement {
  const { t } = useTranslation('accountData');
  const query = useTrackCounts();
  const { status, requestPermission, openSettings } = usePermission('location');
  return (
    <>
      <CountPanel query={query} names={['trackCount', 'pointCount']} />
      <AccountCountRow name="trackCount" />
      <SectionHeading title={t('sections.controls')} />
      <ListGroup>
        <ListRow
          icon="crosshairs-gps"
          title={t('locationAccess.title')}
          subtitle={status && t(`locationAccess.${status}`)}
          onPress={status === 'undetermined' ? requestPermission : openSettings}
        />
        <SessionErasureRow kind="tracks" />
      </ListGroup>
    </>
  );
}
