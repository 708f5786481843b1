import { DateTime } from 'luxon';

import type { ChatMessage } from '../api/assistantApi';
import { getErrorMessage, type ApiError } from '../api/errors';
import { formatClockTime } from '../design/time';
import { formatCount } from '../design/unicode';

type ReadCoverage = Pick<ChatMessage, 'readCardCount' | 'unreadCardCount' | 'hasImages'>;

export function getRequestErrorMessage(error: ApiError): string {
  // With quota left, `paywall` means that a request in progress has reserved the last of it.
  if (error.code === 'paywall') {
    return 'Quibble is still on your last request. Try again in a minute.';
  }
  if (error.code !== 'rate_limited' || !error.retryAt) {
    return getErrorMessage(error);
  }
  // The clock shows whole minutes, so the time is rounded up.
  const retryAt = DateTime.fromISO(error.retryAt).plus({ seconds: 59 }).toISO() ?? error.retryAt;
  return `That’s the limit for now. You can ask again at ${formatClockTime(retryAt)}.`;
}

/** Says what the assistant did not read. Empty when it read everything. */
export function formatCoverage({
  readCardCount,
  unreadCardCount,
  hasImages,
}: ReadCoverage): string {
  const totalCount = formatCount(readCardCount + unreadCardCount, 'card');
  return [
    unreadCardCount > 0 && `Read ${readCardCount} of ${totalCount}.`,
    hasImages && 'Sketches and photos can’t be read.',
  ]
    .filter(Boolean)
    .join(' ');
}
