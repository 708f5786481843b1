import { act, screen, waitFor } from '@testing-library/react-native';

import { buildCard, TestAccount } from '../../../../scripts/testAccount';
import { pressButton, renderApp, typeText } from '../support/renderApp';

async function renderWithBoard() {
  const account = await TestAccount.create();
  const boardId = await account.createBoard('Coffee bike', [buildCard({ title: 'Permit' })]);
  const services = await renderApp({ account });
  await screen.findByText('Coffee bike');
  return { boardId, services };
}

async function fillField(label: string, text: string) {
  await typeText(label, text);
  await screen.findByDisplayValue(text);
}

it.each([
  ['an import', ['New board', /^Import/], 'Text to import', 'Back'],
  ['a perspective', ['Settings', /^Your perspectives/, 'New perspective'], 'Name', 'Close'],
  ['a report', [/^Coffee bike/, 'Board menu', 'Report board'], 'Details', 'Close'],
])('asks before discarding the text of %s', async (_form, buttonNames, label, closeLabel) => {
  await renderWithBoard();
  for (const name of buttonNames) {
    await pressButton(name);
  }
  await fillField(label, 'Market');

  await pressButton(closeLabel);
  await pressButton('Discard');

  await waitFor(() => expect(screen.queryByLabelText(label)).toBeNull());
});

it('asks before a link replaces the interview, and stays on its question', async () => {
  const { boardId, services } = await renderWithBoard();
  await pressButton('New board');
  await pressButton(/^Start with the assistant/);
  await fillField('Your idea', 'A tea cart for commuters.');
  await pressButton('Next');
  await pressButton('Agree and continue');
  await fillField('Your answer', 'There is no queue.');

  act(() => services.links.openLink(`/boards/${boardId}`));
  await pressButton('Keep writing');

  expect(await screen.findByLabelText('Your answer')).toHaveDisplayValue('There is no queue.');
});

it('keeps an unsent question when the chat is closed', async () => {
  await renderWithBoard();
  await pressButton(/^Coffee bike/);
  await pressButton('Ask');
  await fillField('Ask about this board', 'Who pays?');

  await pressButton('Back');
  await pressButton('Ask');

  expect(await screen.findByDisplayValue('Who pays?')).toBeOnTheScreen();
});
