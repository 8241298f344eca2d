import { HOUR_MS, isDaylightHour, type ForecastDay, type Spot } from '@alun/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SectionHeading } from '@/components/SectionHeading';
import { Typography } from '@/components/Typography';
import { useNow } from '@/hooks/useClock';
import { colors, sizes, space } from '@/theme';
import { forecastSizes } from '@/theme/forecast';
import { markEstimate } from './estimateMarker';
import { HourRow, HourTableHeader } from './HourRow';
import { useSelectedTime, type TimeSelection } from './timeSelection';

type Props = { spot: Spot; day: ForecastDay; selection: TimeSelection };

export function HourlyTable({ spot, day, selection }: Props): ReactElement {
  const { t } = useTranslation('forecast');
  const { fontScale } = useWindowDimensions();
  const currentHourStart = useNow(HOUR_MS);
  const selectedHourStart = useSelectedTime(selection, day, HOUR_MS);
  const sources = new Set(
    day.hours.flatMap(({ waveSource, windSource }) => [waveSource, windSource]),
  );
  const sourceNames = [...sources].flatMap((source) =>
    source === null ? [] : markEstimate(t(`dataSource.${source}`), source),
  );
  return (
    <>
      <SectionHeading title={t('table.title')} />
      {/* With large text the table scrolls sideways, so no value is broken across lines. */}
      <ScrollView
        horizontal
        bounces={false}
        style={styles.table}
        contentContainerStyle={[styles.content, { width: forecastSizes.minTableWidth * fontScale }]}
      >
        <HourTableHeader />
        <View role="radiogroup" aria-label={t('table.title')}>
          {day.hours.map((hour, index) => (
            // The index as key lets another day reuse the mounted rows.
            <HourRow
              key={index}
              hour={hour}
              spot={spot}
              isCurrent={hour.time === currentHourStart}
              isSelected={hour.time === selectedHourStart}
              isDaylight={day.sunTimes !== null && isDaylightHour(hour.time, day.sunTimes)}
              onSelect={selection.setState}
            />
          ))}
        </View>
      </ScrollView>
      <Typography variant="small" color="textSecondary">
        {sourceNames.length > 0 && t('table.sources', { sources: sourceNames.join(', ') })}
      </Typography>
    </>
  );
}

const styles = StyleSheet.create({
  // Edge to edge, so the five columns fit a 320-point screen.
  table: {
    flexGrow: 0,
    marginHorizontal: -space.edge,
    backgroundColor: colors.panel,
    borderColor: colors.border,
    borderBottomWidth: sizes.hairline,
  },
  content: { flexGrow: 1, flexDirection: 'column' },
});
