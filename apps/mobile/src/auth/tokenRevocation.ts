import { buildAuthorizationHeader } from '../api/client';
import { getErrorCode } from '../api/errors';
import type { TokenStorage } from '../native/tokenStorage';
import type { AppThunk } from '../state/store';
import { TaskQueue } from '../sync/taskQueue';

/** No JWT contains it. */
const TOKEN_SEPARATOR = ' ';

const updateQueue = new TaskQueue();

async function readTokens(storage: TokenStorage): Promise<string[]> {
  return (await storage.readToken())?.split(TOKEN_SEPARATOR) ?? [];
}

function updateTokens(storage: TokenStorage, update: (tokens: string[]) => string[]) {
  return updateQueue.runTask(async () => {
    const value = update(await readTokens(storage)).join(TOKEN_SEPARATOR);
    await (value ? storage.writeToken(value) : storage.deleteToken());
  });
}

/** Stores `token` until `revokeToken` succeeds, so that a sign-out made offline is completed. */
export function addPendingRevocation(token: string): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { services }) =>
    updateTokens(services.revocationStorage, tokens => [...tokens, token]);
}

/** Never rejects: after a failure the revocation stays pending. */
export function revokeToken(token: string): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { services, apiClient }) => {
    const headers = buildAuthorizationHeader(token);
    const isRevoked = await apiClient.post('/auth/sign-out', undefined, { headers }).then(
      () => true,
      (error: unknown) => getErrorCode(error) === 'unauthorized'
    );
    if (isRevoked) {
      await updateTokens(services.revocationStorage, tokens =>
        tokens.filter(pendingToken => pendingToken !== token)
      ).catch(() => undefined);
    }
  };
}

/** Never rejects. */
export function revokePendingTokens(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    for (const token of await readTokens(services.revocationStorage).catch(() => [])) {
      await dispatch(revokeToken(token));
    }
  };
}
