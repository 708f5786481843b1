import { act, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import { TestAccount } from '../../../../scripts/testAccount';
import { pressButton, renderApp } from '../support/renderApp';
import { signOut } from '../support/session';

it('shows what is left of the free quota', async () => {
  await renderApp({ account: await TestAccount.create() });

  await pressButton('Settings');

  expect(await screen.findByText('10 of 10 left')).toBeOnTheScreen();
});

it('warns about unsent changes, then erases the device on sign-out', async () => {
  const services = await renderApp({ account: await TestAccount.create() });
  await screen.findByText('Start your first idea');
  act(() => services.network.setConnected(false));
  await pressButton('New board');
  await pressButton(/^Blank sheet/);
  await screen.findByText(/1 unsent/);
  await pressButton('Back');
  await pressButton('Settings');

  await pressButton('Sign out');
  await screen.findByText('1 unsent change');
  await pressButton('Delete and sign out');

  await screen.findByLabelText('Email address');
  expect(services.tokenStorage.token).toBeNull();
  expect(await services.keyValueStorage.getAllKeys()).toEqual([]);
});

it('deletes the account and its cache', async () => {
  const account = await TestAccount.create();
  await account.createBoard('Coffee bike');
  const services = await renderApp({ account });
  await screen.findByText('Coffee bike');
  await pressButton('Settings');

  await pressButton('Delete account');
  await pressButton('Delete my account');

  await screen.findByText('Your account has been deleted.');
  expect(await services.keyValueStorage.getAllKeys()).toEqual([]);
});

it('erases the device and revokes the token even when the keychain fails', async () => {
  const account = await TestAccount.create();
  await account.createBoard('Coffee bike');
  const services = await renderApp({ account });
  await screen.findByText('Coffee bike');
  jest.spyOn(services.tokenStorage, 'deleteToken').mockRejectedValue(new Error('keystore failed'));
  const warn = jest.spyOn(console, 'warn').mockImplementation();

  await signOut();

  warn.mockRestore();
  expect(await services.keyValueStorage.getAllKeys()).toEqual([]);
  await waitFor(() => expect(account.api.get('/account')).rejects.toMatchObject({ status: 401 }));
});

it('upgrades to the paid plan', async () => {
  await renderApp({ account: await TestAccount.create() });

  await pressButton('Settings');
  await pressButton('Upgrade');
  await pressButton(/^Subscribe for/);

  expect(await screen.findByText(/^Paid until/)).toBeOnTheScreen();
});

it('restores a subscription', async () => {
  const { billing } = await renderApp({ account: await TestAccount.create() });
  await pressButton('Settings');
  await pressButton('Restore');
  await screen.findByText('No subscription to restore.');

  billing.receipt = `sandbox:yearly:${randomUUID()}`;
  await pressButton('Restore');

  expect(await screen.findByText(/^Paid until/)).toBeOnTheScreen();
});
