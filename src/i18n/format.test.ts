import { formatClock, formatLongDate } from './format';
import { i18n } from './index';

test.each([
  [0, '0:00'],
  [75, '1:15'],
  [3675, '1:01:15'],
])('formatClock(%i) is %s', (seconds, expected) => {
  expect(formatClock(seconds)).toBe(expected);
});

test('a calendar date is not shifted by the time zone', () => {
  expect(formatLongDate('2027-02-26')).toBe('February 26, 2027');
});

test.each([
  [1, '1 item'],
  [3110, '3,110 items'],
])('a count of %i is worded without Intl.PluralRules', (count, expected) => {
  expect(i18n.t('common.items', { count })).toBe(expected);
});
