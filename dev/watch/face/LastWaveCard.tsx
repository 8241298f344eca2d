import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '@/components/Touchable';
import { Typography } from '@/components/Typography';
import type { Formatter } from '@/i18n/formatter';
import type { LastWave } from '../recorder';
import { FaceReadout } from './FaceReadout';

type Props = { title: string; wave: LastWave; format: Formatter; onDismiss: () => void };

export function LastWaveCard({ title, wave, format, onDismiss }: Props): ReactElement {
  const measurements = [
    format.formatSpeed(wave.topSpeedKmh),
    format.formatDistance(wave.distanceM),
  ];
  return (
    <Touchable testID="last-wave-card" onPress={onDismiss} style={styles.card}>
      <Typography variant="numeralSmall" color="accent" isCentered>
        {title}
      </Typography>
      <FaceReadout {...format.formatSeconds(wave.durationS)} />
      <View style={styles.measurements}>
        {measurements.map(({ value, unit }) => (
          <View key={unit}>
            <Typography variant="numeral" isCentered>
              {value}
            </Typography>
            <Typography variant="smallStrong" color="textSecondary" isCentered>
              {unit}
            </Typography>
          </View>
        ))}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, justifyContent: 'space-between' },
  measurements: { flexDirection: 'row', justifyContent: 'space-around' },
});
