import { isAxiosError, HttpStatusCode } from 'axios';

import { CodedError, getErrorCode } from '../api/errors';
import type { SyncSession } from './syncSession';
import { syncStateChanged } from './syncSlice';

export function setOnline(session: SyncSession, isOnline: boolean): void {
  if (session.getState().sync.isOnline !== isOnline) {
    session.dispatch(syncStateChanged({ isOnline }));
  }
}

function isUnreachable(error: unknown): boolean {
  const status = isAxiosError(error) ? (error.status ?? 0) : 0;
  return (
    status >= HttpStatusCode.BadGateway || ['network', 'timeout'].includes(getErrorCode(error))
  );
}

export function assertConnected(session: SyncSession): void {
  if (session.isStopped || !session.isNetworkConnected) {
    throw new CodedError('network', 'the session is stopped or offline');
  }
}

/** Every request goes through here, so a stopped session never sends with another account's token. */
export async function sendRequest<Response>(
  session: SyncSession,
  request: () => Promise<Response>
): Promise<Response> {
  assertConnected(session);
  try {
    const response = await request();
    setOnline(session, session.isNetworkConnected);
    return response;
  } catch (error) {
    if (isUnreachable(error)) {
      setOnline(session, false);
    }
    throw error;
  }
}
