import { Settings } from 'luxon';

import { formatCoverage, getRequestErrorMessage } from '../../src/assistant/messages';

it('rounds the time of the next allowed request up to a whole minute', () => {
  Settings.defaultZone = 'utc';
  Settings.defaultLocale = 'en-GB';
  const error = { code: 'rate_limited', message: '', retryAt: '2027-01-10T10:03:20Z' } as const;

  expect(getRequestErrorMessage(error)).toBe(
    'That’s the limit for now. You can ask again at 10:04.'
  );
});

it('says how many cards were read, and that images were not', () => {
  expect(formatCoverage({ readCardCount: 40, unreadCardCount: 60, hasImages: true })).toBe(
    'Read 40 of 100 cards. Sketches and photos can’t be read.'
  );
});
