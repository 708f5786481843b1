import { screen } from '@testing-library/react-native';

import { TestAccount } from '../../../../scripts/testAccount';
import { getMessages } from '../../../../scripts/testInbox';
import { pressButton, renderApp } from '../support/renderApp';

it('sends a report on a board to the operator', async () => {
  const account = await TestAccount.create();
  const boardId = await account.createBoard('Coffee bike');
  await renderApp({ account });
  await pressButton(/^Coffee bike/);

  await pressButton('Board menu');
  await pressButton('Report board');
  await pressButton('Spam or a scam', 'radio');
  await pressButton('Send report');

  await screen.findByText('Report sent. Thank you.');
  const report = (await getMessages()).find(({ text }) => text.includes(boardId));
  expect(report?.text).toContain('Spam or a scam');
});
