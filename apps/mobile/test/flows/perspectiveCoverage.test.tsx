import { screen } from '@testing-library/react-native';

import { buildCard, TestAccount } from '../../../../scripts/testAccount';
import { pressButton, renderApp } from '../support/renderApp';

it('asks the perspective that a cluster has not faced', async () => {
  const account = await TestAccount.create();
  const boardId = await account.createBoard('Coffee bike', [
    buildCard({ kind: 'cluster', title: 'Money' }),
  ]);
  await renderApp({ account });
  await pressButton(/^Coffee bike/);
  await pressButton('Board menu');
  await pressButton(/^Blind spots/);

  await pressButton('Ask Investor about Money');
  await pressButton('Agree and continue');

  await screen.findByRole('button', { name: /^Accept suggestion/ });
  expect((await account.getBoard(boardId)).suggestions).toMatchObject([
    { perspectiveName: 'Investor' },
  ]);
});
