import { screen, waitFor } from '@testing-library/react-native';

import { buildCard, TestAccount } from '../../../../scripts/testAccount';
import { activateCanvasElement } from '../support/canvas';
import { pressButton, renderApp } from '../support/renderApp';

async function dismissFirstHint() {
  const account = await TestAccount.create();
  await account.createBoard('Coffee bike', [buildCard({ title: 'Permit' })]);
  await renderApp({ account });
  await pressButton(/^Coffee bike/);
  await screen.findByText('Tap + on a card to add a connected idea.');
  await pressButton('Dismiss hint');
}

it('shows no second hint straight after the first', async () => {
  await dismissFirstHint();

  await waitFor(() => expect(screen.queryByRole('button', { name: 'Dismiss hint' })).toBeNull());
});

it('shows the next hint on returning to the canvas', async () => {
  await dismissFirstHint();

  await activateCanvasElement(/^Idea: Permit/);
  await pressButton('Close');

  expect(await screen.findByText('Open a card and let me challenge it.')).toBeOnTheScreen();
});
