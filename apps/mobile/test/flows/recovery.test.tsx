import { screen } from '@testing-library/react-native';

import { TestAccount } from '../../../../scripts/testAccount';
import * as profilePanel from '../../src/settings/ProfilePanel';
import { createFakeServices } from '../fakes/fakeServices';
import { pressButton, renderApp } from '../support/renderApp';

beforeEach(() => jest.spyOn(console, 'error').mockImplementation());
afterEach(() => jest.restoreAllMocks());

it('recovers from a render error in one screen', async () => {
  const renderPanel = jest.spyOn(profilePanel, 'ProfilePanel').mockImplementation(() => {
    throw new Error('render failed');
  });
  await renderApp({ account: await TestAccount.create() });
  await pressButton('Settings');
  await screen.findByText('This screen stopped working');

  renderPanel.mockRestore();
  await pressButton('Try again');

  expect(await screen.findByText('Free plan')).toBeOnTheScreen();
});

it('offers a new sign-in when the stored token cannot be read', async () => {
  const services = createFakeServices(process.env.TEST_SERVER_URL);
  jest
    .spyOn(services.tokenStorage, 'readToken')
    .mockRejectedValueOnce(new Error('keystore failed'));
  await renderApp({ services });

  await pressButton('Sign in again');

  expect(await screen.findByLabelText('Email address')).toBeOnTheScreen();
});
