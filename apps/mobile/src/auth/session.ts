import { accountApi, type Account } from '../api/accountApi';
import { baseApi } from '../api/baseApi';
import { getErrorCode } from '../api/errors';
import type { Schemas } from '../api/types';
import { deleteAccountStorage } from '../state/accountStorage';
import { loadPreferences } from '../state/preferences';
import type { AppThunk } from '../state/store';
import { startSync, stopSync } from '../sync/lifecycle';
import { deleteCachedAccount, readCachedAccount, writeCachedAccount } from './accountCache';
import { sessionEnded, sessionStarted, type SessionEndReason } from './sessionSlice';
import { addPendingRevocation, revokeToken } from './tokenRevocation';

interface SignInRequests {
  'email/code': Schemas['CodeSignInRequest'];
  'email/link': Schemas['LinkSignInRequest'];
  apple: Schemas['AppleSignInRequest'];
  google: Schemas['GoogleSignInRequest'];
}

function startSession(account: Account): AppThunk<Promise<void>> {
  return async dispatch => {
    await dispatch(loadPreferences(account.id));
    await dispatch(startSync(account.id));
    dispatch(sessionStarted(account));
  };
}

/** Keeps the account's cache and outbox for its next sign-in, unless `erasedUserId` names it. */
export function endSession(
  reason: SessionEndReason,
  erasedUserId: string | null = null
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services, credentials }) => {
    credentials.setToken(null);
    await dispatch(stopSync());
    // One failure must not leave the token, reminders or boards on the device with it.
    const results = await Promise.allSettled([
      services.tokenStorage.deleteToken(),
      services.notifications.cancelNotifications(),
      services.shareSheet.deleteSharedFiles(),
      deleteCachedAccount(services.keyValueStorage),
      erasedUserId !== null && deleteAccountStorage(services, erasedUserId),
    ]);
    for (const result of results) {
      if (result.status === 'rejected') {
        console.warn('session data was not deleted', result.reason);
      }
    }
    dispatch(sessionEnded(reason));
    dispatch(baseApi.util.resetApiState());
  };
}

/** Needs the server only when a token is stored without its account, as after a reinstall. */
export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services, credentials, apiClient }) => {
    const token = await services.tokenStorage.readToken();
    if (token === null) {
      dispatch(sessionEnded('signedOut'));
      return;
    }
    credentials.setToken(token);
    try {
      const account =
        (await readCachedAccount(services.keyValueStorage)) ??
        (await apiClient.get<Account>('/account')).data;
      await dispatch(startSession(account));
    } catch (error) {
      // The client has already reported a refused token, which ends the session.
      if (getErrorCode(error) !== 'unauthorized') {
        throw error;
      }
    }
  };
}

export function signIn<Method extends keyof SignInRequests>(
  method: Method,
  body: SignInRequests[Method]
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services, credentials, apiClient }) => {
    const { data } = await apiClient.post<Schemas['SignInResult']>(`/auth/${method}`, body);
    // The account is stored first, so that a stored token never meets another account's cache.
    await writeCachedAccount(services.keyValueStorage, data.account);
    await services.tokenStorage.writeToken(data.token);
    credentials.setToken(data.token);
    await dispatch(startSession(data.account));
  };
}

/** A failure is ignored: the current token stays valid, and the next visit tries again. */
export function renewToken(): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { services, credentials, apiClient }) => {
    const previousToken = credentials.getToken();
    const response = await apiClient
      .post<Schemas['SessionToken']>('/auth/refresh')
      .catch(() => null);
    if (response !== null && credentials.getToken() === previousToken) {
      credentials.setToken(response.data.token);
      await services.tokenStorage.writeToken(response.data.token);
    }
  };
}

export function refreshAccount(): AppThunk<Promise<void>> {
  return async dispatch => {
    const options = { forceRefetch: true, subscribe: false };
    await dispatch(accountApi.endpoints.getAccount.initiate(undefined, options));
  };
}

/** Works offline too; the token is then revoked once there is a connection. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { credentials }) => {
    const token = credentials.getToken();
    const { userId } = getState().session;
    if (token !== null) {
      await dispatch(addPendingRevocation(token)).catch((error: unknown) =>
        console.warn('the pending revocation was not stored', error)
      );
    }
    // Ending the session first keeps the revocation from being handled as a refused token.
    await dispatch(endSession('signedOut', userId));
    if (token !== null) {
      await dispatch(revokeToken(token));
    }
  };
}

export function deleteAccount(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { apiClient }) => {
    // Read first: the server closes the socket before it replies, which can end the session early.
    const { userId } = getState().session;
    await apiClient.delete('/account');
    await dispatch(endSession('accountDeleted', userId));
  };
}
