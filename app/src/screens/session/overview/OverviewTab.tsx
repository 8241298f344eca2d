import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Panel } from '@/components/Panel';
import { SectionHeading } from '@/components/SectionHeading';
import { TotalsGrid } from '@/components/sessions/TotalsGrid';
import type { NoteDraft } from '@/hooks/sessions/useNoteDraft';
import type { SessionRides, UnavailableRides } from '@/hooks/sessions/useSessionRides';
import type { LocalSession } from '@/storage/sessions/readSessions';
import { TabScrollView } from '../TabScrollView';
import { BackupRow } from './BackupRow';
import { ConditionsPanel } from './ConditionsPanel';
import { NoteField } from './NoteField';
import { OverviewMap } from './OverviewMap';
import { SpotPicker } from './SpotPicker';
import { StarRating } from './StarRating';

type Props = {
  session: LocalSession;
  rides: SessionRides | UnavailableRides;
  noteDraft: NoteDraft;
};

export function OverviewTab({ session, rides, noteDraft }: Props): ReactElement {
  const { t } = useTranslation('sessions');
  const [isPickingSpot, setIsPickingSpot] = useState(false);
  return (
    <>
      <TabScrollView>
        <OverviewMap sessionId={session.id} rides={rides} />
        <TotalsGrid totals={session} />
        <SectionHeading title={t('conditions.title')} />
        <ConditionsPanel session={session} />
        <SectionHeading title={t('rating.title')} />
        <Panel>
          <StarRating session={session} />
          <NoteField noteDraft={noteDraft} />
        </Panel>
        <SectionHeading title={t('detailsTitle')} />
        <ListGroup>
          <ListRow
            icon="map-marker-outline"
            title={session.spotName ?? t('noSpot')}
            subtitle={t('spot.change')}
            onPress={() => setIsPickingSpot(true)}
          />
          <BackupRow session={session} />
        </ListGroup>
      </TabScrollView>
      {/* Outside the scroll view, which must not contain a virtualized list. */}
      {isPickingSpot && <SpotPicker session={session} onClose={() => setIsPickingSpot(false)} />}
    </>
  );
}
