import { DateTime } from 'luxon';

import { formatRelativeTime } from '../../src/design/time';

const now = DateTime.fromISO('2027-03-12T15:00:00');

it.each([
  ['2027-03-12T15:05:00', 'Just now'],
  ['2027-03-12T14:58:00', '2 min ago'],
  ['2027-03-12T09:30:00', '5 h ago'],
  ['2027-03-11T23:59:00', 'Yesterday'],
  ['2027-03-09T08:00:00', 'Tuesday'],
  ['2027-01-03T08:00:00', '3 Jan'],
  ['2026-12-12T08:00:00', '12 Dec 2026'],
])('formats %s as "%s"', (timestamp, expectedText) => {
  expect(formatRelativeTime(timestamp, now)).toBe(expectedText);
});
