import { expect, jest, test } from '@jest/globals';
import { t, tPlural } from '../../src/i18n';
import { formatDate, formatRelativeTime } from '../../src/i18n/dates';

test.each(['Tom & <Jerry>', '{{username}}', '$t(Back)', '$& $1'])(
  'the placeholder value %s is inserted literally',
  title => {
    expect(
      t('{{title}}: by {{username}}.', { title, username: 'yarnfox' }),
    ).toBe(`${title}: by yarnfox.`);
  },
);

test.each([
  [0, '0 skeins'],
  [1, '1 skein'],
  [1.5, '1.5 skeins'],
  [1240, '1,240 skeins'],
])('a count of %d reads "%s"', (count, expected) => {
  expect(tPlural(count, '{{count}} skein', '{{count}} skeins')).toBe(expected);
});

test.each([
  ['2027-03-10T12:05', 'Just now'],
  ['2027-03-10T11:01', '59 min ago'],
  ['2027-03-09T12:01', '23 h ago'],
  ['2027-03-09T12:00', '1 day ago'],
  ['2027-03-03T12:00', 'Mar 3'],
  ['2026-12-31T12:00', 'Dec 31, 2026'],
])('at noon on 2027-03-10, %s reads "%s"', (isoDate, expected) => {
  jest.setSystemTime(new Date('2027-03-10T12:00'));
  expect(formatRelativeTime(isoDate)).toBe(expected);
});

test('a calendar day is formatted without a time zone shift', () => {
  expect(formatDate('2020-01-01')).toBe('Jan 1, 2020');
});
