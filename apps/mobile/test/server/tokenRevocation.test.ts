import { AxiosError } from 'axios';

import { TestAccount } from '../../../../scripts/testAccount';
import { signOut } from '../../src/auth/session';
import { addPendingRevocation, revokePendingTokens } from '../../src/auth/tokenRevocation';
import { startClient, stopClients } from '../sync/serverFixtures';

afterEach(stopClients);

async function signOutOffline() {
  const account = await TestAccount.create();
  const client = await startClient(account);
  client.store.dispatch((_dispatch, _getState, { apiClient }) =>
    apiClient.interceptors.request.use(() => Promise.reject(new AxiosError('Network Error')))
  );
  await client.store.dispatch(signOut());
  return { account, client };
}

it('keeps the token for revocation when the sign-out does not reach the server', async () => {
  const { account, client } = await signOutOffline();

  expect(client.services.revocationStorage.token).toBe(account.token);
});

it('keeps no token after a sign-out that reaches the server', async () => {
  const client = await startClient(await TestAccount.create());

  await client.store.dispatch(signOut());

  expect(client.services.revocationStorage.token).toBeNull();
});

it('revokes pending tokens and leaves the current session alone', async () => {
  const { account, client } = await signOutOffline();
  const nextAccount = await TestAccount.create();
  const nextClient = await startClient(nextAccount, {}, client.services);
  await nextClient.store.dispatch(addPendingRevocation('expired.token'));

  await nextClient.store.dispatch(revokePendingTokens());

  await expect(account.api.get('/account')).rejects.toMatchObject({ status: 401 });
  await expect(nextAccount.api.get('/account')).resolves.toMatchObject({ status: 200 });
  expect(client.services.revocationStorage.token).toBeNull();
});
