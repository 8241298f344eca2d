import { SECOND_MS, type NumberedWave, type RidePartition, type SpeedRange } from '@alun/core';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Glyph } from '@/components/Glyph';
import { Panel } from '@/components/Panel';
import { Readout } from '@/components/Readout';
import { HighlightTags } from '@/components/sessions/HighlightTags';
import { listStyles } from '@/components/sessions/listLayout';
import { Touchable } from '@/components/Touchable';
import { Typography } from '@/components/Typography';
import { useFormat } from '@/hooks/useFormat';
import { colors, sizes, space } from '@/theme';
import { sessionSizes } from '@/theme/sessions';
import { MiniMap } from './MiniMap';

export type RideEntry = NumberedWave | RidePartition['excludedRides'][number];

type Props = {
  entry: RideEntry;
  speedRange: SpeedRange;
  sessionId: string;
  sessionStartedAt: number;
  timeZone: string;
  onCorrect: (rideIndex: number, isWave: boolean) => void;
};

export const RideRow = memo(function RideRow({
  entry,
  speedRange,
  sessionId,
  sessionStartedAt,
  timeZone,
  onCorrect,
}: Props): ReactElement {
  const { t } = useTranslation('sessions');
  const navigation = useNavigation();
  const { formatDate, formatSeconds, formatDistance, formatSpeed } = useFormat();
  const { ride, rideIndex } = entry;
  const isWave = 'waveNumber' in entry;
  const hasTrack = ride.points.length > 0;
  const title = isWave
    ? t('waves.title', { number: entry.waveNumber })
    : t(`waves.exclusionReasons.${entry.exclusionReason}`);
  const time = formatDate(sessionStartedAt + ride.startS * SECOND_MS, timeZone, 'time');
  const measurements = [
    formatSeconds(ride.durationS),
    formatDistance(ride.distanceM),
    formatSpeed(ride.topSpeedKmh, 1),
  ];
  const correctionLabel = t(isWave ? 'waves.exclude' : 'waves.restore');

  return (
    <Panel testID="ride-row" style={[listStyles.row, styles.panel]}>
      <Touchable
        aria-label={[title, time, ...measurements.map(({ text }) => text)].join(', ')}
        accessibilityHint={hasTrack ? t('waves.replayHint') : undefined}
        onPress={() => navigation.navigate('WaveReplay', { sessionId, rideIndex })}
        style={styles.summary}
      >
        <MiniMap ride={ride} speedRange={speedRange} />
        <View style={styles.texts}>
          <View style={styles.titleRow}>
            <Typography variant="bodyStrong" style={styles.title}>
              {title}
            </Typography>
            {hasTrack && <Glyph name="play-circle-outline" color={colors.accent} />}
          </View>
          <View style={styles.measurements}>
            {measurements.map((measurement) => (
              <Readout
                key={measurement.unit}
                size="small"
                color={isWave ? 'text' : 'textSecondary'}
                {...measurement}
                style={styles.measurement}
              />
            ))}
          </View>
        </View>
      </Touchable>
      <View style={styles.footer}>
        <View style={styles.tags}>
          <Typography variant="small" color="textSecondary" isTabular>
            {time}
          </Typography>
          {isWave && <HighlightTags highlights={entry.highlights} />}
        </View>
        <Touchable
          aria-label={`${correctionLabel}: ${title}, ${time}`}
          onPress={() => onCorrect(rideIndex, !isWave)}
          style={styles.correction}
        >
          <Typography variant="smallStrong" color={isWave ? 'textSecondary' : 'accent'}>
            {correctionLabel}
          </Typography>
        </Touchable>
      </View>
    </Panel>
  );
});

const styles = StyleSheet.create({
  panel: { gap: 0, padding: 0 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
  texts: { flex: 1, gap: space.sm },
  titleRow: { flexDirection: 'row', gap: space.sm },
  title: { flex: 1 },
  measurements: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  measurement: { minWidth: sessionSizes.rideColumnWidth },
  footer: {
    flexDirection: 'row',
    paddingLeft: space.md,
    borderTopColor: colors.border,
    borderTopWidth: sizes.hairline,
  },
  tags: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.sm,
  },
  correction: { justifyContent: 'center', paddingHorizontal: space.md },
});
