import { randomUUID } from 'node:crypto';

import { screen, waitFor } from '@testing-library/react-native';

import { buildCard, buildConnection, TestAccount } from '../../../../scripts/testAccount';
import { pressButton, renderApp } from '../support/renderApp';

it('pulls a card to its cluster, and undoes and redoes that in one step', async () => {
  const account = await TestAccount.create();
  const [clusterId, cardId] = [randomUUID(), randomUUID()];
  const boardId = await account.createBoard('Coffee bike', [
    buildCard({ kind: 'cluster', title: 'Where' }, clusterId),
    buildCard({ title: 'Market', y: 900 }, cardId),
    buildConnection(clusterId, cardId),
  ]);
  async function getSavedState() {
    const { board, cards } = await account.getBoard(boardId);
    const { y } = cards.find((card: { id: string }) => card.id === cardId);
    return { gravityOn: board.gravityOn, isNearCluster: y < 200, isAtStart: y === 900 };
  }
  const settledState = { gravityOn: true, isNearCluster: true, isAtStart: false };
  await renderApp({ account });
  await pressButton(/^Coffee bike/);
  await screen.findByText('Saved');

  await pressButton('Gravity', 'switch');
  await waitFor(async () => expect(await getSavedState()).toEqual(settledState));

  await pressButton('Undo');
  await waitFor(async () =>
    expect(await getSavedState()).toEqual({
      gravityOn: false,
      isNearCluster: false,
      isAtStart: true,
    })
  );

  await pressButton('Redo');
  await waitFor(async () => expect(await getSavedState()).toEqual(settledState));
});
