import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HealthSwitchRow } from '@/components/HealthSwitchRow';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { SectionHeading } from '@/components/SectionHeading';
import { usePhoneCounts } from '@/hooks/accountData/useDataCounts';
import { useDataErasure } from '@/hooks/accountData/useDataErasure';
import { useHealthAccess } from '@/hooks/useHealthAccess';
import { ErasureRow } from '../ErasureRow';
import { AccountCountRow } from './AccountCountRow';
import { CountPanel } from './CountPanel';

export function HealthSection(): ReactElement {
  const { t } = useTranslation('accountData');
  const query = usePhoneCounts();
  const { openSettings } = useHealthAccess();
  const { removeWorkouts } = useDataErasure();
  return (
    <>
      <CountPanel
        query={query}
        names={['sessionCount', 'waveCount', 'strokeCount', 'workoutCount']}
      />
      <AccountCountRow name="sessionCount" />
      <SectionHeading title={t('sections.controls')} />
      <ListGroup>
        <HealthSwitchRow />
        {removeWorkouts === null ? (
          <ListRow
            icon="open-in-new"
            title={t('erasure.workouts.action')}
            subtitle={t('erasure.workouts.instructions')}
            onPress={openSettings}
          />
        ) : (
          <ErasureRow target="workouts" onErase={removeWorkouts} />
        )}
      </ListGroup>
    </>
  );
}
