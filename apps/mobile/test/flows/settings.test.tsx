import { act, screen } from '@testing-library/react-native';

import { TestAccount } from '../../../../scripts/testAccount';
import { pressButton, renderApp } from '../support/renderApp';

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
