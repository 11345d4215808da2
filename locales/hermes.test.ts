import { afterEach, expect, test, vi } from 'vitest';
import { formatDate, weekdayName } from './dates';
import { t } from './i18n';

afterEach(() => {
  vi.restoreAllMocks();
  vi.unstubAllGlobals();
});

test('dates are named on an iPhone, whose Intl takes a lone month or weekday for a literal', () => {
  const { formatToParts } = Intl.DateTimeFormat.prototype;
  vi.spyOn(Intl.DateTimeFormat.prototype, 'formatToParts').mockImplementation(function (date) {
    const parts = formatToParts.call(this, date);
    return parts.length > 1 ? parts : [{ ...parts[0], type: 'literal' }];
  });
  expect([
    formatDate('2027-06-15', 'medium'),
    formatDate('2027-06-15', 'long'),
    weekdayName(1, 'long'),
  ]).toEqual(['Tue 15 Jun', 'Tuesday 15 June', 'Monday']);
});

test('plurals need no Intl.PluralRules, which Hermes lacks', () => {
  vi.stubGlobal('Intl', { NumberFormat: Intl.NumberFormat });
  expect([1, 2].map((count) => t('devices.sets', { count }))).toEqual(['1 set', '2 sets']);
});
