import { createRideSampler, type Position, type Ride } from '@alun/core';
import { useEffect, useMemo, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Readout } from '@/components/Readout';
import { usePlayback } from '@/hooks/sessions/usePlayback';
import { useFormat } from '@/hooks/useFormat';
import { space } from '@/theme';
import { PlaybackButtons } from './PlaybackButtons';
import { ReplaySlider } from './ReplaySlider';

type Props = Omit<ComponentProps<typeof PlaybackButtons>, 'isPlaying' | 'onToggle'> & {
  ride: Ride;
  onPositionChange: (position: Position) => void;
};

export function ReplayControls({ ride, onPositionChange, ...buttonProps }: Props): ReactElement {
  const { t } = useTranslation('sessions');
  const { formatSpeed, formatDistance, formatSeconds } = useFormat();
  const { fraction, isPlaying, seekTo, togglePlayback } = usePlayback(ride);
  const sampleRide = useMemo(() => createRideSampler(ride), [ride]);
  const timeS = fraction * ride.durationS;
  const { lat, lon, speedKmh, distanceM } = sampleRide(timeS);
  useEffect(() => {
    onPositionChange({ lat, lon });
  }, [onPositionChange, lat, lon]);

  const readouts = [
    { name: 'speed', ...formatSpeed(speedKmh, 1) },
    { name: 'distance', ...formatDistance(distanceM) },
    { name: 'time', ...formatSeconds(timeS, 1) },
  ] as const;
  return (
    <View style={styles.controls}>
      <View style={styles.readouts}>
        {readouts.map(({ name, value, unit }) => (
          <Readout
            key={name}
            isTabular
            caption={t(`replay.${name}`)}
            value={value}
            unit={unit}
            size={name === 'speed' ? 'medium' : 'small'}
            testID={`replay-${name}`}
            style={name === 'speed' ? styles.primaryReadout : styles.readout}
          />
        ))}
      </View>
      <ReplaySlider
        ride={ride}
        fraction={fraction}
        valueText={readouts.map(({ text }) => text).join(', ')}
        onChange={seekTo}
      />
      <PlaybackButtons {...buttonProps} isPlaying={isPlaying} onToggle={togglePlayback} />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: space.xs, paddingHorizontal: space.edge, paddingVertical: space.lg },
  readouts: { flexDirection: 'row', gap: space.xs },
  primaryReadout: { flex: 3 },
  readout: { flex: 2, justifyContent: 'space-between', paddingBottom: space.xxs },
});
