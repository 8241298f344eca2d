import { convertSpeed, type NumberedWave } from '@alun/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Glyph } from '@/components/Glyph';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { BarChart, type Bar } from '@/components/sessions/BarChart';
import { HighlightTags } from '@/components/sessions/HighlightTags';
import { Typography } from '@/components/Typography';
import { useFormat } from '@/hooks/useFormat';
import { useSettings } from '@/hooks/useSettings';
import { colors, space } from '@/theme';
import { highlightColors, sessionColors } from '@/theme/sessions';

type Props = { sessionId: string; waves: readonly NumberedWave[] };

export function WaveSpeedPanel({ sessionId, waves }: Props): ReactElement {
  const { t } = useTranslation(['sessions', 'common']);
  const navigation = useNavigation();
  const { speedUnit } = useSettings();
  const { formatSeconds, formatSpeed } = useFormat();
  const title = t('insights.speedChart', { unit: t(`common:units.${speedUnit}`) });
  const bars = waves.map(({ ride, waveNumber, highlights }): Bar => {
    const markerColors = highlights.map((highlight) => highlightColors[highlight]);
    return {
      value: convertSpeed(ride.topSpeedKmh, speedUnit),
      label: String(waveNumber),
      color: markerColors[0] ?? sessionColors.bar,
      markerColors,
    };
  });

  return (
    <ListGroup>
      <View style={styles.chart}>
        <Typography variant="caption">{title}</Typography>
        {bars.length === 0 ? (
          <Typography color="textSecondary">{t('insights.noWaves')}</Typography>
        ) : (
          <BarChart bars={bars} accessibilityLabel={title} />
        )}
      </View>
      {waves.flatMap(({ ride, rideIndex, waveNumber, highlights }) =>
        highlights.map((highlight) => (
          <ListRow
            key={highlight}
            title={t('waves.title', { number: waveNumber })}
            subtitle={`${formatSeconds(ride.durationS).text} · ${formatSpeed(ride.topSpeedKmh, 1).text}`}
            onPress={() => navigation.navigate('WaveReplay', { sessionId, rideIndex })}
            accessory={
              <>
                <HighlightTags highlights={[highlight]} />
                <Glyph name="chevron-right" color={colors.textMuted} />
              </>
            }
          />
        )),
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({ chart: { gap: space.xs, padding: space.lg } });
