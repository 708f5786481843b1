import { randomUUID } from 'node:crypto';
import { act, screen, waitFor } from '@testing-library/react-native';

import { TestAccount } from '../../../../scripts/testAccount';
import { getSignInMessage } from '../../../../scripts/testInbox';
import { pressButton, renderApp, typeText } from '../support/renderApp';

async function requestSignInEmail(email: string) {
  await typeText('Email address', email);
  await pressButton('Email me a sign-in link');
  await screen.findByText('Check your email');
  return getSignInMessage(email);
}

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
  await typeText('Six-digit code', (await requestSignInEmail(account.email)).code);

  const { api } = await TestAccount.create('Owner', account.email);
  await waitFor(async () => expect((await api.get('/boards')).data.boards).toHaveLength(1));
});
