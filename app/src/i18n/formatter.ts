import {
  convertLength,
  convertSpeed,
  convertTemperature,
  convertTemperatureDifference,
  roundTo,
  type Language,
  type Settings,
} from '@alun/core';
import { formatDate, type DatePattern } from './formatDate';
import { common } from './messages/common';

/** A missing quantity has a dash as its `value` and an empty `unit`. */
export interface Measurement {
  value: string;
  unit: string;
  /** `value` and `unit`, joined by a no-break space. */
  text: string;
}

type Quantity = number | null | undefined;
type UnitName = keyof typeof common.en.units;

export interface Formatter {
  formatNumber(value: Quantity, decimalCount?: number): string;
  /** Wave and tide heights. */
  formatHeight(heightM: Quantity, decimalCount?: number): Measurement;
  /** Metres or feet; kilometres or miles from 10,000 of those. */
  formatDistance(distanceM: Quantity, decimalCount?: number): Measurement;
  /** Kilometres or miles. */
  formatLongDistance(distanceM: Quantity): Measurement;
  formatSpeed(speedKmh: Quantity, decimalCount?: number): Measurement;
  formatTemperature(temperatureC: Quantity, decimalCount?: number): Measurement;
  formatTemperatureDifference(differenceC: Quantity, decimalCount?: number): Measurement;
  formatSeconds(durationS: Quantity, decimalCount?: number): Measurement;
  /** For example "1 h 25 min", "25 min" or "40 s". */
  formatDuration(durationS: number): string;
  formatRange(low: Measurement, high: Measurement): Measurement;
  formatDate(time: number, timeZone: string, pattern: DatePattern): string;
}

const MISSING_VALUE = '–';
const LONG_DISTANCE_THRESHOLD = 10_000;
const LONG_DISTANCE_UNITS = {
  m: { unit: 'km', length: 1000 },
  ft: { unit: 'mi', length: 5280 },
} as const;

const numberFormats = new Map<string, Intl.NumberFormat>();

/** Cached, because constructing an Intl.NumberFormat is slow on Hermes. */
function getNumberFormat(language: Language, decimalCount: number): Intl.NumberFormat {
  const key = `${language}/${decimalCount}`;
  const numberFormat =
    numberFormats.get(key) ??
    new Intl.NumberFormat(language, {
      minimumFractionDigits: decimalCount,
      maximumFractionDigits: decimalCount,
    });
  numberFormats.set(key, numberFormat);
  return numberFormat;
}

function joinMeasurement(value: string, unit: string): Measurement {
  return value === MISSING_VALUE
    ? { value, unit: '', text: value }
    : { value, unit, text: `${value}\u00A0${unit}` };
}

export function createFormatter(
  language: Language,
  { heightUnit, speedUnit, tempUnit }: Pick<Settings, 'heightUnit' | 'speedUnit' | 'tempUnit'>,
): Formatter {
  const formatNumber = (value: Quantity, decimalCount: number = 0): string =>
    typeof value === 'number' && Number.isFinite(value)
      ? getNumberFormat(language, decimalCount).format(roundTo(value, decimalCount))
      : MISSING_VALUE;
  const formatQuantity = (value: Quantity, unit: UnitName, decimalCount: number): Measurement =>
    joinMeasurement(formatNumber(value, decimalCount), common[language].units[unit]);
  const formatLongDistance = (distanceM: Quantity): Measurement => {
    const { unit, length } = LONG_DISTANCE_UNITS[heightUnit];
    const distance = convertLength(distanceM ?? NaN, heightUnit) / length;
    return formatQuantity(distance, unit, distance < 100 ? 1 : 0);
  };

  return {
    formatNumber,
    formatHeight: (heightM, decimalCount = 1) =>
      formatQuantity(convertLength(heightM ?? NaN, heightUnit), heightUnit, decimalCount),
    formatDistance(distanceM, decimalCount = 0) {
      const distance = convertLength(distanceM ?? NaN, heightUnit);
      return distance >= LONG_DISTANCE_THRESHOLD
        ? formatLongDistance(distanceM)
        : formatQuantity(distance, heightUnit, decimalCount);
    },
    formatLongDistance,
    formatSpeed: (speedKmh, decimalCount = 0) =>
      formatQuantity(convertSpeed(speedKmh ?? NaN, speedUnit), speedUnit, decimalCount),
    formatTemperature: (temperatureC, decimalCount = 0) =>
      formatQuantity(convertTemperature(temperatureC ?? NaN, tempUnit), tempUnit, decimalCount),
    formatTemperatureDifference: (differenceC, decimalCount = 1) =>
      formatQuantity(
        convertTemperatureDifference(differenceC ?? NaN, tempUnit),
        tempUnit,
        decimalCount,
      ),
    formatSeconds: (durationS, decimalCount = 0) => formatQuantity(durationS, 's', decimalCount),
    formatDuration(durationS) {
      if (Math.round(durationS) < 60) return formatQuantity(durationS, 's', 0).text;
      const minuteCount = Math.round(durationS / 60);
      const minutes = formatQuantity(minuteCount % 60, 'min', 0).text;
      if (minuteCount < 60) return minutes;
      const hours = formatQuantity(Math.floor(minuteCount / 60), 'h', 0).text;
      return minuteCount % 60 === 0 ? hours : `${hours} ${minutes}`;
    },
    formatRange(low, high) {
      if (low.unit === '' || high.unit === '') return joinMeasurement(MISSING_VALUE, '');
      return low.value === high.value
        ? high
        : joinMeasurement(`${low.value}–${high.value}`, high.unit);
    },
    formatDate: (time, timeZone, pattern) => formatDate(time, timeZone, pattern, language),
  };
}
