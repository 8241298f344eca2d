import type { PredictionInterval } from '@alun/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Formatter, Measurement } from '@/i18n/formatter';
import { useFormat } from '../useFormat';

export interface ForecastFormatter extends Formatter {
  /** The nearest of 16 compass points, such as "SSW". */
  formatCompassPoint(bearingDeg: number | null): string;
  /** For example "Likely 1.2–2.4 m". Null without an interval. */
  formatInterval(
    interval: PredictionInterval | null,
    formatValue: (value: number) => Measurement,
  ): string | null;
  /** To a tenth of a degree. */
  formatWaterTemp(waterTempC: number | null | undefined): Measurement;
  /** `monthIndex` is 0 for January. */
  formatMonth(monthIndex: number, pattern: 'month' | 'monthInitial'): string;
}

export function useForecastFormat(): ForecastFormatter {
  const { t } = useTranslation('forecast');
  const format = useFormat();
  return useMemo(() => {
    const points = t('compassPoints').split(' ');
    return {
      ...format,
      formatWaterTemp: (waterTempC) => format.formatTemperature(waterTempC, 1),
      formatMonth: (monthIndex, pattern) =>
        format.formatDate(Date.UTC(2000, monthIndex), 'UTC', pattern),
      formatCompassPoint: (bearingDeg) =>
        points[Math.round(((bearingDeg ?? NaN) / 360) * points.length) % points.length] ??
        format.formatNumber(null),
      formatInterval: (interval, formatValue) =>
        interval &&
        t('predictionInterval', {
          range: format.formatRange(formatValue(interval.low), formatValue(interval.high)).text,
        }),
    };
  }, [t, format]);
}
