import { screen, waitFor } from '@testing-library/react-native';

import { buildCard, TestAccount } from '../../../../scripts/testAccount';
import { pressButton, renderApp, typeText } from '../support/renderApp';

async function openBoard() {
  const account = await TestAccount.create();
  const boardId = await account.createBoard('Coffee bike', [
    buildCard({ title: 'Station exit' }),
    buildCard({ title: 'Market', notes: 'Beside the café', y: 9000 }),
  ]);
  const services = await renderApp({ account });
  await pressButton(/^Coffee bike/);
  return { services, getSavedBoard: () => account.getBoard(boardId) };
}

it('sets a status from the outline', async () => {
  const { getSavedBoard } = await openBoard();

  await pressButton('Board menu');
  await pressButton('Outline');
  await pressButton('Actions for Market');
  await pressButton('Mark as exploring');

  await waitFor(async () =>
    expect((await getSavedBoard()).decisions).toMatchObject([
      { action: 'explored', summary: 'Market' },
    ])
  );
});

it('flies to a search result while offline', async () => {
  const { services } = await openBoard();
  await screen.findByLabelText(/^Idea: Station exit/);
  services.network.setConnected(false);

  await pressButton('Search');
  await typeText('Search this board', 'CAFE');
  await pressButton('Market, Beside the café');

  expect(await screen.findByLabelText(/^Idea: Market/)).toBeOnTheScreen();
});
