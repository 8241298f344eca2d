import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { ScreenLayout } from '@/components/ScreenLayout';
import { SegmentedControl } from '@/components/SegmentedControl';
import { UnavailableRidesView } from '@/components/sessions/UnavailableRidesView';
import { useNoteDraft } from '@/hooks/sessions/useNoteDraft';
import { useSessionRides } from '@/hooks/sessions/useSessionRides';
import { useFormat } from '@/hooks/useFormat';
import type { LocalSession } from '@/storage/sessions/readSessions';
import { space } from '@/theme';
import { InsightsTab } from './insights/InsightsTab';
import { OverviewTab } from './overview/OverviewTab';
import { UnsavedNoteGuard } from './UnsavedNoteGuard';
import { WavesTab } from './waves/WavesTab';

type Props = { session: LocalSession; onDelete: () => void };

const TABS = ['overview', 'waves', 'insights'] as const;

export function SessionTabs({ session, onDelete }: Props): ReactElement {
  const { t } = useTranslation('sessions');
  const { formatDate } = useFormat();
  const [tab, setTab] = useState<(typeof TABS)[number]>('overview');
  const rides = useSessionRides(session);
  // Held here, so the text outlives the Overview tab.
  const noteDraft = useNoteDraft(session);
  const { startedAt, endedAt, timeZone } = session;
  const times = [startedAt, endedAt].map((time) => formatDate(time, timeZone, 'time'));

  function renderTab(): ReactElement {
    if (tab === 'overview')
      return <OverviewTab session={session} rides={rides} noteDraft={noteDraft} />;
    if (rides.status !== 'ready') return <UnavailableRidesView rides={rides} />;
    if (tab === 'waves') return <WavesTab session={session} rides={rides} />;
    return <InsightsTab session={session} rides={rides} />;
  }

  return (
    <ScreenLayout
      isScrollable={false}
      title={session.spotName ?? t('noSpot')}
      subtitle={`${formatDate(startedAt, timeZone, 'date')} · ${times.join('–\u2060')}`}
      actions={
        <IconButton icon="trash-can-outline" label={t('deletion.action')} onPress={onDelete} />
      }
    >
      <View style={styles.tabs}>
        <SegmentedControl
          kind="tabs"
          label={t('tabs.label')}
          options={TABS.map((value) => ({ value, label: t(`tabs.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
      </View>
      {renderTab()}
      <UnsavedNoteGuard noteDraft={noteDraft} onKeepEditing={() => setTab('overview')} />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: space.edge, paddingBottom: space.xs },
});
