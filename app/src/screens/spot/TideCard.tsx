import type { ForecastDay, Spot, SpotForecast } from '@alun/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Panel } from '@/components/Panel';
import { Readout } from '@/components/Readout';
import { Typography } from '@/components/Typography';
import { useFormat } from '@/hooks/useFormat';
import { space } from '@/theme';
import { TideScrubber } from './TideScrubber';
import type { TimeSelection } from './timeSelection';

type Props = { spot: Spot; day: ForecastDay; forecast: SpotForecast; selection: TimeSelection };

const METRES_PER_KM = 1000;

export function TideCard({ spot: { timeZone }, day, forecast, selection }: Props): ReactElement {
  const { t } = useTranslation('forecast');
  const { formatDate, formatDistance, formatHeight } = useFormat();
  const { tideStation, tideSamples } = forecast;
  if (tideStation === null) {
    return (
      <Panel>
        <Readout caption={t('tide')} {...formatHeight(null)} />
        <Typography variant="small" color="textSecondary">
          {t('tideCard.noStation')}
        </Typography>
      </Panel>
    );
  }
  // One vertical scale for every day, so neap tides look smaller than spring tides.
  const levelsM = tideSamples.map(({ seaLevelM }) => seaLevelM);
  return (
    <Panel>
      <TideScrubber
        day={day}
        timeZone={timeZone}
        minLevelM={Math.min(...levelsM)}
        maxLevelM={Math.max(...levelsM)}
        selection={selection}
      />
      <View testID="tide-extrema" style={styles.extrema}>
        {day.tideExtrema.map(({ type, time, seaLevelM }) => (
          <View key={time} accessible style={styles.extremum}>
            <Typography variant="caption">{t(`tideCard.${type}`)}</Typography>
            <Typography variant="bodyStrong" isTabular>
              {formatDate(time, timeZone, 'time')}
            </Typography>
            <Typography variant="small" color="textSecondary">
              {formatHeight(seaLevelM).text}
            </Typography>
          </View>
        ))}
      </View>
      <Typography variant="small" color="textSecondary">
        {t('tideCard.station', {
          name: tideStation.name,
          distance: formatDistance(tideStation.distanceKm * METRES_PER_KM).text,
        })}
      </Typography>
    </Panel>
  );
}

const styles = StyleSheet.create({
  extrema: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.sm },
  extremum: { minWidth: '25%' },
});
