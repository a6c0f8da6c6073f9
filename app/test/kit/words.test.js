import * as rules from '@admissions/rules';
import { formatAgo, formatDateTime, formatDay } from '../../src/locales/dates';
import { vocabulary } from '../../src/locales/en/index';

const now = new Date(2027, 0, 12, 0, 30);

test.each([
  ['role', rules.ROLES],
  ['accountStatus', rules.ACCOUNT_STATUSES],
  ['organisationType', rules.ORGANISATION_TYPES],
  ['status', rules.LEAD_STATUSES],
  ['sort', rules.LEAD_SORTS],
  ['level', rules.LEVELS],
  ['stage', rules.STAGES],
  ['taskGroup', rules.TASK_GROUPS],
  ['channel', rules.CHANNELS],
  ['direction', rules.DIRECTIONS],
  ['documentKind', rules.DOCUMENT_KINDS],
  ['documentStatus', rules.DOCUMENT_STATUSES],
  ['notificationKind', rules.NOTIFICATION_KINDS],
])('every %s has its word', (group, values) => {
  expect(Object.keys(vocabulary[group]).sort()).toEqual([...values].sort());
});

test.each([
  [new Date(2027, 0, 11, 23, 59), 'Yesterday'],
  ['2027-01-12', 'Today'],
  [new Date(2027, 0, 13, 0, 0), 'Tomorrow'],
  ['2027-03-01', 'Mon 1 Mar'],
  ['2028-03-01', '1 Mar 2028'],
])('a day is named by the local calendar, not by hours apart: %s', (value, words) => {
  expect(formatDay(value, now)).toBe(words);
});

test('a time follows its day', () => {
  expect(formatDateTime(new Date(2027, 0, 13, 9, 5), now)).toBe('Tomorrow, 09:05');
});

test.each([
  [-2, 'Just now'],
  [59, '59 min ago'],
  [60, '1 hour ago'],
  [3 * 24 * 60, '3 days ago'],
  [31 * 24 * 60, '12 Dec 2026'],
])('%i minutes back reads "%s"', (minutes, words) => {
  expect(formatAgo(new Date(now - minutes * 60000), now)).toBe(words);
});
