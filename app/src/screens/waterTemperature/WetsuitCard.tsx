import { recommendWetsuit, WETSUIT_TABLE, WIND_CHILL_TABLE } from '@alun/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Panel } from '@/components/Panel';
import { Readout } from '@/components/Readout';
import { Typography } from '@/components/Typography';
import { useForecastFormat } from '@/hooks/forecast/useForecastFormat';
import { colors, createTint, radii, space } from '@/theme';

type Props = { waterTempC: number; windSpeedKmh: number | null };

const [STRONG_WIND, MODERATE_WIND] = WIND_CHILL_TABLE;

export function WetsuitCard({ waterTempC, windSpeedKmh }: Props): ReactElement {
  const { t } = useTranslation('waterTemperature');
  const { formatSpeed, formatTemperatureDifference, formatWaterTemp } = useForecastFormat();
  const recommendation = recommendWetsuit(waterTempC, windSpeedKmh);
  return (
    <Panel testID="wetsuit-card">
      <Readout
        caption={t('wear.title')}
        value={t(`wetsuit.${recommendation.wetsuit}`)}
        size="small"
        testID="wetsuit"
      />
      {recommendation.isWindAdjusted && (
        <Typography variant="small">
          {t('wear.windAdjusted', { speed: formatSpeed(windSpeedKmh).text })}
        </Typography>
      )}
      <View>
        {WETSUIT_TABLE.map(({ wetsuit, minTempC }, index) => {
          const isRecommended = wetsuit === recommendation.wetsuit;
          const color = isRecommended ? 'accent' : 'textSecondary';
          return (
            <View
              key={wetsuit}
              accessible
              style={[styles.row, isRecommended && styles.recommended]}
            >
              <Typography variant="smallStrong" color={color} style={styles.name}>
                {t(`wetsuit.${wetsuit}`)}
              </Typography>
              <Typography variant="small" color={color} isTabular>
                {Number.isFinite(minTempC)
                  ? t('wear.from', { temperature: formatWaterTemp(minTempC).text })
                  : t('wear.below', {
                      temperature: formatWaterTemp(WETSUIT_TABLE[index - 1]?.minTempC).text,
                    })}
              </Typography>
            </View>
          );
        })}
      </View>
      <Typography variant="small" color="textSecondary">
        {t('wear.windChill', {
          moderateSpeed: formatSpeed(MODERATE_WIND.minSpeedKmh).text,
          moderateChill: formatTemperatureDifference(MODERATE_WIND.chillC).text,
          strongSpeed: formatSpeed(STRONG_WIND.minSpeedKmh).text,
          strongChill: formatTemperatureDifference(STRONG_WIND.chillC).text,
        })}
      </Typography>
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm, marginHorizontal: -space.sm, padding: space.sm },
  recommended: { backgroundColor: createTint(colors.accent), borderRadius: radii.control },
  name: { flex: 1 },
});
