import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { TestAccount } from '../../../../scripts/testAccount';
import { pressButton, renderApp, typeText } from '../support/renderApp';

async function openBoardOptions(name: RegExp) {
  const tile = await screen.findByRole('button', { name });
  fireEvent(tile, 'accessibilityAction', { nativeEvent: { actionName: 'longpress' } });
}

it('leads a fresh account from the empty state to a blank board', async () => {
  await renderApp({ account: await TestAccount.create() });
  await screen.findByText('Start your first idea');

  await pressButton('New board');
  await pressButton(/^Blank sheet/);

  expect(await screen.findByRole('button', { name: 'Add idea' })).toBeOnTheScreen();
});

it('renames a board through the screen reader action', async () => {
  const account = await TestAccount.create();
  const boardId = await account.createBoard('Coffee bike');
  await renderApp({ account });

  await openBoardOptions(/^Coffee bike/);
  await pressButton('Rename');
  await typeText('Board title', 'Tea cart');
  await pressButton('Save');

  await waitFor(async () => expect((await account.getBoard(boardId)).board.title).toBe('Tea cart'));
});

it('keeps a shared board out of Mine and offers no owner actions on it', async () => {
  const [owner, editor] = [await TestAccount.create(), await TestAccount.create('Editor')];
  await owner.addMember(await owner.createBoard('Coffee bike'), editor, 'editor');
  await renderApp({ account: editor });

  await pressButton('Mine', 'radio');
  await screen.findByText('None of your own yet');
  await pressButton('Shared', 'radio');
  await openBoardOptions(/^Coffee bike/);

  await screen.findByText('Shared by Owner');
  expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
});

it('names the long-press gesture until it has been used', async () => {
  const account = await TestAccount.create();
  await account.createBoard('Coffee bike');
  await renderApp({ account });
  await screen.findByText(/^Touch and hold a board/);

  await openBoardOptions(/^Coffee bike/);

  expect(screen.queryByText(/^Touch and hold a board/)).toBeNull();
});
