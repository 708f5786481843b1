export const ERROR_MESSAGES = {
  network: 'Needs a connection. Check yours and try again.',
  timeout: 'That took too long. Nothing was lost, so try again.',
  unknown: 'Something went wrong. Nothing was lost, so try again.',
  unauthorized: 'You’ve been signed out. Sign in again to carry on.',
  forbidden: 'You don’t have permission to do that on this board.',
  not_found: 'That’s no longer here. It may have been deleted.',
  invalid_credentials: 'That code or link is wrong or has expired.',
  rate_limited: 'That’s a lot of tries. Wait a few minutes and try again.',
  paywall: 'You’ve used what the free plan includes.',
};

export type ErrorCode = keyof typeof ERROR_MESSAGES;
