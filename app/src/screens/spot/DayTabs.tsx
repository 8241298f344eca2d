import { HOUR_MS, type ForecastDay } from '@alun/core';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Glyph } from '@/components/Glyph';
import { Touchable } from '@/components/Touchable';
import { Typography } from '@/components/Typography';
import { useFormat } from '@/hooks/useFormat';
import { colors, radii, sizes, space } from '@/theme';
import { forecastSizes, getRatingColor } from '@/theme/forecast';
import { markEstimate } from './estimateMarker';
import type { TimeSelection } from './timeSelection';

type Props = {
  days: readonly ForecastDay[];
  timeZone: string;
  /** Undefined when the locked tab is selected. */
  selectedDay: ForecastDay | undefined;
  /** The first day beyond the plan's horizon; null on Pro. */
  lockedDayStart: number | null;
  selection: TimeSelection;
};

type TabProps = {
  title: string;
  label: string;
  isSelected: boolean;
  onPress: () => void;
  children: ReactNode;
};

const MORNING_OFFSET_MS = 7 * HOUR_MS;

/** Today opens at the current time, and a later day at its best hours. */
function getInitialTime({ dayNumber, bestHours, startTime }: ForecastDay): number | null {
  return dayNumber === 1 ? null : (bestHours?.startTime ?? startTime + MORNING_OFFSET_MS);
}

function DayTab({ title, label, isSelected, onPress, children }: TabProps): ReactElement {
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={label}
      onPress={onPress}
      style={[styles.tab, isSelected && styles.selectedTab]}
    >
      <Typography variant="caption" color={isSelected ? 'accent' : 'textSecondary'}>
        {title}
      </Typography>
      {children}
    </Touchable>
  );
}

export function DayTabs({
  days,
  timeZone,
  selectedDay,
  lockedDayStart,
  selection,
}: Props): ReactElement {
  const { t } = useTranslation('forecast');
  const { formatDate, formatHeight, formatRange } = useFormat();
  const scrollView = useRef<ScrollView>(null);
  const isTodaySelected = selectedDay?.dayNumber === 1;
  // "Back to now" selects today while its tab can be scrolled out of view.
  useEffect(() => {
    if (isTodaySelected) scrollView.current?.scrollTo({ x: 0 });
  }, [isTodaySelected]);
  const formatTitle = (time: number): string =>
    `${formatDate(time, timeZone, 'weekday')} ${formatDate(time, timeZone, 'dayOfMonth')}`;
  return (
    <ScrollView
      ref={scrollView}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroll}
    >
      <View role="tablist" aria-label={t('days.label')} style={styles.tabs}>
        {days.map((day) => {
          const { startTime, waveHeightRangeM, dayPartRatings, hours } = day;
          const heights = markEstimate(
            formatRange(formatHeight(waveHeightRangeM?.min), formatHeight(waveHeightRangeM?.max))
              .text,
            hours.find(({ waveSource }) => waveSource === 'climatology')?.waveSource ?? null,
          );
          const [morning, midday, afternoon] = dayPartRatings.map((rating) =>
            t(`rating.${rating ?? 'unknown'}`),
          );
          const date = formatDate(startTime, timeZone, 'weekdayDate');
          return (
            <DayTab
              key={startTime}
              title={day.dayNumber === 1 ? t('today') : formatTitle(startTime)}
              label={t('days.tab', { date, heights, morning, midday, afternoon })}
              isSelected={day === selectedDay}
              onPress={() => selection.setState(getInitialTime(day))}
            >
              <Typography variant="smallStrong">{heights}</Typography>
              <View style={styles.dots}>
                {dayPartRatings.map((rating, index) => (
                  <View
                    key={index}
                    style={[styles.dot, { backgroundColor: getRatingColor(rating) }]}
                  />
                ))}
              </View>
            </DayTab>
          );
        })}
        {lockedDayStart !== null && (
          <DayTab
            title={formatTitle(lockedDayStart)}
            label={t('days.lockedTab', {
              date: formatDate(lockedDayStart, timeZone, 'weekdayDate'),
            })}
            isSelected={selectedDay === undefined}
            onPress={() => selection.setState(lockedDayStart)}
          >
            <Typography variant="smallStrong">{t('days.pro')}</Typography>
            <Glyph name="lock" size={sizes.iconSmall} />
          </DayTab>
        )}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, flexShrink: 0 },
  tabs: {
    flexDirection: 'row',
    gap: space.sm,
    paddingHorizontal: space.edge,
    paddingBottom: space.sm,
  },
  tab: {
    minWidth: forecastSizes.dayTabWidth,
    alignItems: 'center',
    gap: space.xxs,
    padding: space.sm,
    backgroundColor: colors.panel,
    borderColor: colors.border,
    borderRadius: radii.control,
    borderWidth: sizes.hairline,
  },
  selectedTab: { borderColor: colors.accent },
  dots: { height: sizes.iconSmall, flexDirection: 'row', alignItems: 'center', gap: space.xs },
  dot: { width: forecastSizes.dot, height: forecastSizes.dot, borderRadius: radii.pill },
});
