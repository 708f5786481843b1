import type { Schemas } from './types';

export type ErrorCode =
  Schemas['ErrorCode'] | 'network' | 'offline_photo_copy' | 'timeout' | 'unknown';

/** Shown on or beside a control that cannot work offline. */
export const OFFLINE_NOTICE = 'Needs a connection';

export const ERROR_MESSAGES: Record<ErrorCode, string> = {
  network: 'Needs a connection. Try again once you’re online.',
  offline_photo_copy: 'This board has photos, so duplicating it needs a connection.',
  timeout: 'That took too long. Nothing was lost, so try again.',
  unknown: 'Something went wrong. Nothing was lost, so try again.',
  unauthorized: 'You’ve been signed out. Sign in again to carry on.',
  forbidden: 'You don’t have permission to do that on this board.',
  not_found: 'That’s no longer here. It may have been deleted.',
  invalid_credentials: 'That code or link is wrong or has expired.',
  rate_limited: 'That’s a lot of tries. Wait a few minutes and try again.',
  invalid_request: 'Something in that can’t be saved. Check it and try again.',
  method_not_allowed: 'This version of Holt can’t do that. Update the app and try again.',
  invalid_image: 'That file isn’t a photo that Holt can read.',
  import_refused: 'That can’t be imported.',
  conflict: 'That changed in the meantime. Take another look and try again.',
  limit_exceeded: 'This board has no room for more of those.',
  already_decided: 'Someone has already decided that suggestion.',
  payload_too_large: 'That’s too large to send.',
  internal_error: 'Something went wrong on our side. Nothing was lost, so try again.',
  unavailable: 'Holt can’t be reached just now. Nothing was lost, so try again soon.',
  invalid_receipt: 'The store couldn’t confirm that purchase. Try Restore in a moment.',
  receipt_in_use: 'That subscription belongs to another Holt account.',
  no_content: 'Write something first. Quibble can only read words.',
  assistant_refused: 'Quibble won’t take that one. It didn’t count, so reword it and try again.',
  assistant_failed: 'Quibble couldn’t answer. It didn’t count, so try again.',
  assistant_timeout: 'Quibble took too long. It didn’t count, so try again.',
  paywall: 'You’ve used what the free plan includes.',
};
