import { screen, waitFor } from '@testing-library/react-native';

import { buildCard, TestAccount } from '../../../../scripts/testAccount';
import * as tagEditor from '../../src/cards/TagEditor';
import * as profilePanel from '../../src/settings/ProfilePanel';
import { createFakeServices } from '../fakes/fakeServices';
import { activateCanvasElement } from '../support/canvas';
import { pressButton, renderApp, typeText } from '../support/renderApp';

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
  const services = createFakeServices();
  jest
    .spyOn(services.tokenStorage, 'readToken')
    .mockRejectedValueOnce(new Error('keystore failed'));
  await renderApp({ services });

  await pressButton('Sign in again');

  expect(await screen.findByLabelText('Email address')).toBeOnTheScreen();
});

it('saves the text that was being typed when its screen crashes', async () => {
  const account = await TestAccount.create();
  const card = buildCard({ kind: 'checklist', title: 'Permit' });
  const boardId = await account.createBoard('Coffee bike', [card]);
  await renderApp({ account });
  await pressButton(/^Coffee bike/);
  await activateCanvasElement(/^Checklist: Permit/);
  await typeText('Add an item', 'Insurance');
  await typeText('Notes', 'Ask');
  await screen.findByDisplayValue('Ask');

  jest.spyOn(tagEditor, 'TagEditor').mockImplementation(() => {
    throw new Error('render failed');
  });
  await typeText('Notes', 'Ask the council');

  await screen.findByText('This screen stopped working');
  await waitFor(async () =>
    expect(await account.getBoard(boardId)).toMatchObject({
      cards: [{ notes: 'Ask the council' }],
      checklistItems: [{ text: 'Insurance' }],
    })
  );
});
