import { formatUtcOffset, HOUR_MS } from '@alun/core';
import { describe, expect, it, vi } from 'vitest';
import { createI18n, translateErrorReason } from '.';
import { createFormatter } from './formatter';
import * as messages from './messages';

const metric = createFormatter('en', { heightUnit: 'm', speedUnit: 'kmh', tempUnit: 'c' });
const imperial = createFormatter('id', { heightUnit: 'ft', speedUnit: 'kn', tempUnit: 'f' });

describe('formatter', () => {
  it.each([
    [imperial.formatHeight(3.048).text, '10,0 ft'],
    [imperial.formatSpeed(18.52).text, '10 kn'],
    [imperial.formatTemperature(25).text, '77 °F'],
    [imperial.formatTemperatureDifference(1).text, '1,8 °F'],
    [imperial.formatDistance(16_093.44).text, '10,0 mil'],
    [metric.formatDistance(9999).text, '9,999 m'],
    [metric.formatHeight(-0.01).text, '0.0 m'],
    [metric.formatTemperature(null).text, '–'],
    [metric.formatRange(metric.formatHeight(1), metric.formatHeight(1.5)).text, '1.0–1.5 m'],
    [metric.formatDuration(59.6), '1 min'],
    [metric.formatDate(0, formatUtcOffset(-3.5 * HOUR_MS), 'dateTime'), '31 Dec 1969, 20:30'],
    [metric.formatDuration(7190), '2 h'],
    [metric.formatDuration(5100), '1 h 25 min'],
    [
      metric.formatDate(Date.UTC(2027, 0, 6, 16, 30), 'Asia/Makassar', 'dateTime'),
      '7 Jan 2027, 00:30',
    ],
    [imperial.formatDate(Date.UTC(2027, 0, 6, 16, 30), 'Asia/Jakarta', 'weekdayDate'), 'Rab 6 Jan'],
  ])('formats %s', (actual, expected) => {
    expect(actual.replaceAll('\u00A0', ' ')).toBe(expected);
  });
});

function listPlaceholders(tree) {
  if (typeof tree === 'string')
    return [...new Set(tree.match(/{{\w+}}/g))].filter((name) => name !== '{{count}}').sort();
  return Object.fromEntries(
    Object.entries(tree).map(([key, value]) => [key, listPlaceholders(value)]),
  );
}

it.each(Object.keys(messages))(
  'has the same keys and placeholders in both languages of %s',
  (namespace) => {
    expect(listPlaceholders(messages[namespace].id)).toEqual(
      listPlaceholders(messages[namespace].en),
    );
  },
);

it('translates each error reason in one namespace only', () => {
  const reasons = Object.values(messages).flatMap(({ en }) => Object.keys(en.errors ?? {}));
  expect(reasons.filter((reason, index) => reasons.indexOf(reason) !== index)).toEqual([]);
});

it('never shows an unknown reason to the user', () => {
  expect(translateErrorReason(createI18n('en'), 'auth/unexpected')).toBe(
    'Something went wrong. Please try again.',
  );
});

it('selects plural forms without Intl.PluralRules, which Hermes lacks', () => {
  vi.stubGlobal('Intl', { getCanonicalLocales: Intl.getCanonicalLocales });
  const { t } = createI18n('en');
  const texts = [1, 2].map((count) => t('profile:account.pending', { count }));
  vi.unstubAllGlobals();
  expect(texts).toEqual(['1 session waiting for backup', '2 sessions waiting for backup']);
});
