import { randomUUID } from 'node:crypto';
import { act, screen, waitFor } from '@testing-library/react-native';

import { TestAccount } from '../../../../scripts/testAccount';
import { createFakeServices } from '../fakes/fakeServices';
import { pressButton, renderApp, typeText } from '../support/renderApp';
import { requestSignInEmail, signInWithCode } from '../support/session';

it('signs a new user in with the code and asks for a name', async () => {
  await renderApp();
  const { code } = await requestSignInEmail(`${randomUUID()}@example.com`);

  await typeText('Six-digit code', code);
  await typeText('Your name', 'Owner');
  await pressButton('Continue');

  expect(await screen.findByText('Start your first idea')).toBeOnTheScreen();
});

it('signs in with a link that opens the running app', async () => {
  const { email } = await TestAccount.create();
  const services = await renderApp();
  const { path } = await requestSignInEmail(email);

  act(() => services.links.openLink(path));

  expect(await screen.findByText('Start your first idea')).toBeOnTheScreen();
});

it('renews the stored token on launch', async () => {
  const account = await TestAccount.create();
  const { tokenStorage } = await renderApp({ account });
  const writeToken = jest.spyOn(tokenStorage, 'writeToken');

  await waitFor(() => expect(writeToken).toHaveBeenCalledTimes(1));
});

it('sends unsent changes after a refused token and a new sign-in', async () => {
  const account = await TestAccount.create();
  const services = await renderApp({ account });
  await screen.findByText('Start your first idea');
  act(() => services.network.setConnected(false));
  await pressButton('New board');
  await pressButton(/^Blank sheet/);
  await screen.findByText(/1 unsent/);

  await account.api.post('/auth/sign-out');
  act(() => services.network.setConnected(true));
  await screen.findByText(/You were signed out/);
  await signInWithCode(account.email);

  const { api } = await TestAccount.create('Owner', account.email);
  await waitFor(async () => expect((await api.get('/boards')).data.boards).toHaveLength(1));
});

it('opens a join link after a restart, a first sign-in and the name question', async () => {
  const owner = await TestAccount.create();
  const boardId = await owner.createBoard('Coffee bike');
  const { data } = await owner.api.put(`/boards/${boardId}/sharing/link`, { linkAccess: 'view' });
  const services = createFakeServices();
  services.links.openLink(new URL(data.linkUrl).pathname);
  await renderApp({ services });
  await waitFor(() => expect(services.keyValueStorage.entries.size).toBe(1));
  screen.unmount();

  await renderApp({ services });
  await signInWithCode(`${randomUUID()}@example.com`);
  await typeText('Your name', 'Viewer');
  await pressButton('Continue');

  expect(await screen.findByText(/^View only/)).toBeOnTheScreen();
});

it('revokes the token of an offline sign-out once there is a connection', async () => {
  const account = await TestAccount.create();
  const services = createFakeServices();
  services.revocationStorage.token = account.token;
  services.network.setConnected(false);
  await renderApp({ services });
  await screen.findByLabelText('Email address');

  services.network.setConnected(true);

  await waitFor(() => expect(account.api.get('/account')).rejects.toMatchObject({ status: 401 }));
});
