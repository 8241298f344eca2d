import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Panel } from '@/components/Panel';
import { TrackMap } from '@/components/sessions/TrackMap';
import { TrackMessage } from '@/components/sessions/TrackMessage';
import { UnavailableRidesView } from '@/components/sessions/UnavailableRidesView';
import type { SessionRides, UnavailableRides } from '@/hooks/sessions/useSessionRides';
import { radii } from '@/theme';
import { sessionSizes } from '@/theme/sessions';

type Props = { rides: SessionRides | UnavailableRides };

function WavesMap({ waves }: Pick<SessionRides, 'waves'>): ReactElement {
  const { t } = useTranslation('sessions');
  const rides = useMemo(() => waves.map(({ ride }) => ride), [waves]);
  if (rides.length === 0) return <TrackMessage reason="noWaves" />;
  if (rides.every(({ points }) => points.length === 0)) return <TrackMessage reason="erased" />;
  return <TrackMap rides={rides} isInteractive={false} accessibilityLabel={t('tracks.mapLabel')} />;
}

export function OverviewMap({ rides }: Props): ReactElement {
  return (
    <Panel style={styles.frame}>
      {rides.status === 'ready' ? (
        <WavesMap waves={rides.waves} />
      ) : (
        <UnavailableRidesView rides={rides} />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  frame: {
    minHeight: sessionSizes.overviewMapHeight,
    padding: 0,
    overflow: 'hidden',
    borderRadius: radii.hero,
  },
});
