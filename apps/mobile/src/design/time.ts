import { DateTime } from 'luxon';

/** Timestamps are ISO 8601. Results are in the device's time zone and the app's language. */
function parseTimestamp(timestamp: string): DateTime {
  return DateTime.fromISO(timestamp, { locale: 'en' });
}

function countDaysAgo(time: DateTime, now: DateTime): number {
  return Math.round(now.startOf('day').diff(time.startOf('day'), 'days').days);
}

/** "09:21" or "9:21 AM", following the device's locale. */
export function formatClockTime(timestamp: string): string {
  return DateTime.fromISO(timestamp).toLocaleString(DateTime.TIME_SIMPLE);
}

/** "12 Dec 2026". */
export function formatDate(timestamp: string): string {
  return parseTimestamp(timestamp).toFormat('d LLL yyyy');
}

/** "Today", "Yesterday", "Tuesday", "12 Dec" or "12 Dec 2026". */
export function formatDay(timestamp: string, now: DateTime = DateTime.now()): string {
  const time = parseTimestamp(timestamp);
  const daysAgo = countDaysAgo(time, now);
  if (daysAgo <= 0) {
    return 'Today';
  }
  if (daysAgo === 1) {
    return 'Yesterday';
  }
  if (daysAgo < 7) {
    return time.toFormat('cccc');
  }
  return time.hasSame(now, 'year') ? time.toFormat('d LLL') : formatDate(timestamp);
}

/** "Just now", "2 min ago", "3 h ago", and `formatDay` for earlier days. */
export function formatRelativeTime(timestamp: string, now: DateTime = DateTime.now()): string {
  const time = parseTimestamp(timestamp);
  const minutesAgo = Math.floor(now.diff(time, 'minutes').minutes);
  if (minutesAgo < 1) {
    return 'Just now';
  }
  if (minutesAgo < 60) {
    return `${minutesAgo} min ago`;
  }
  return countDaysAgo(time, now) === 0
    ? `${Math.floor(minutesAgo / 60)} h ago`
    : formatDay(timestamp, now);
}

/** "09:21" for today, and "Yesterday, 09:21" for earlier days. */
export function formatDayAndTime(timestamp: string, now: DateTime = DateTime.now()): string {
  const clockTime = formatClockTime(timestamp);
  return countDaysAgo(parseTimestamp(timestamp), now) <= 0
    ? clockTime
    : `${formatDay(timestamp, now)}, ${clockTime}`;
}
