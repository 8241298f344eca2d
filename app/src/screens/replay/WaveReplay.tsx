import { SECOND_MS, type Position, type Session } from '@alun/core';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { createStore } from 'zustand/vanilla';
import { ScreenLayout } from '@/components/ScreenLayout';
import { HighlightTags } from '@/components/sessions/HighlightTags';
import { TrackMap } from '@/components/sessions/TrackMap';
import { TrackMessage } from '@/components/sessions/TrackMessage';
import { UnavailableRidesView } from '@/components/sessions/UnavailableRidesView';
import { useSessionRides } from '@/hooks/sessions/useSessionRides';
import { useFormat } from '@/hooks/useFormat';
import { colors, space } from '@/theme';
import { ReplayControls } from './ReplayControls';

type Props = { session: Session; rideIndex: number; onSelectRide: (rideIndex: number) => void };

/** Holds no playback state, so playing or dragging re-renders ReplayControls alone. */
export function WaveReplay({ session, rideIndex, onSelectRide }: Props): ReactElement {
  const { t } = useTranslation('sessions');
  const { formatDate } = useFormat();
  const rides = useSessionRides(session);
  const ride = rides.status === 'ready' ? rides.details.rides[rideIndex] : undefined;
  const mapRides = useMemo(() => (ride ? [ride] : []), [ride]);
  const [marker] = useState(() => createStore<Position | null>(() => null));
  const spotName = session.spotName ?? t('noSpot');

  if (rides.status !== 'ready' || ride === undefined || ride.points.length === 0) {
    return (
      <ScreenLayout title={spotName}>
        {rides.status === 'ready' ? (
          <TrackMessage reason={ride ? 'erased' : 'missing'} />
        ) : (
          <UnavailableRidesView rides={rides} />
        )}
      </ScreenLayout>
    );
  }

  const { waves, excludedRides } = rides;
  const wave = waves.find((entry) => entry.rideIndex === rideIndex);
  const siblingIndexes = (wave ? waves : excludedRides).map((entry) => entry.rideIndex);
  const siblingIndex = siblingIndexes.indexOf(rideIndex);
  const startedAt = session.startedAt + ride.startS * SECOND_MS;
  return (
    <ScreenLayout
      isScrollable={false}
      title={
        wave
          ? t('replay.title', { number: wave.waveNumber, total: waves.length })
          : t('waves.notCounted')
      }
      subtitle={`${spotName} · ${formatDate(startedAt, session.timeZone, 'time')}`}
    >
      <View style={styles.map}>
        <TrackMap
          isInteractive
          accessibilityLabel={t('replay.mapLabel')}
          rides={mapRides}
          marker={marker}
        />
        <View style={styles.tags}>{wave && <HighlightTags highlights={wave.highlights} />}</View>
      </View>
      <ReplayControls
        ride={ride}
        previousRideIndex={siblingIndexes[siblingIndex - 1]}
        nextRideIndex={siblingIndexes[siblingIndex + 1]}
        onSelectRide={onSelectRide}
        onPositionChange={marker.setState}
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  tags: {
    position: 'absolute',
    top: space.md,
    right: space.md,
    alignItems: 'flex-end',
    gap: space.xs,
    pointerEvents: 'none',
  },
  map: { flex: 1, overflow: 'hidden', backgroundColor: colors.mapWater },
});
