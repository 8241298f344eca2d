import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { Panel } from '@/components/Panel';
import { TrackMap } from '@/components/sessions/TrackMap';
import { TrackMessage } from '@/components/sessions/TrackMessage';
import { UnavailableRidesView } from '@/components/sessions/UnavailableRidesView';
import type { SessionRides, UnavailableRides } from '@/hooks/sessions/useSessionRides';
import { colors, radii, space } from '@/theme';
import { sessionSizes } from '@/theme/sessions';

type Props = { sessionId: string; rides: SessionRides | UnavailableRides };

type WavesMapProps = Pick<Props, 'sessionId'> & Pick<SessionRides, 'waves'>;

function WavesMap({ sessionId, waves }: WavesMapProps): ReactElement {
  const { t } = useTranslation('sessions');
  const navigation = useNavigation();
  const rides = useMemo(() => waves.map(({ ride }) => ride), [waves]);
  const longestWave = waves.find(({ highlights }) => highlights.includes('longest'));
  if (longestWave === undefined) return <TrackMessage reason="noWaves" />;
  const { ride, rideIndex } = longestWave;
  if (ride.points.length === 0) return <TrackMessage reason="erased" />;
  return (
    <>
      <TrackMap rides={rides} isInteractive={false} accessibilityLabel={t('tracks.mapLabel')} />
      <View style={styles.replayButton}>
        <IconButton
          icon="play"
          label={t('tracks.replayLongest')}
          color={colors.onAccent}
          backgroundColor={colors.accent}
          onPress={() => navigation.navigate('WaveReplay', { sessionId, rideIndex })}
        />
      </View>
    </>
  );
}

export function OverviewMap({ sessionId, rides }: Props): ReactElement {
  return (
    <Panel style={styles.frame}>
      {rides.status === 'ready' ? (
        <WavesMap sessionId={sessionId} waves={rides.waves} />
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
  replayButton: { position: 'absolute', top: space.sm, right: space.sm },
});
