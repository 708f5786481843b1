import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import type { TestAccount } from '../../../../scripts/testAccount';
import { activateCanvasElement } from '../support/canvas';
import { pressButton, renderApp, typeText } from '../support/renderApp';
import { createSharedBoard, getServerTitles } from '../sync/serverFixtures';

async function openBoard(account: TestAccount) {
  const services = await renderApp({ account });
  await pressButton(/^Coffee bike/);
  await screen.findByLabelText(/^Idea: Permit/);
  return services;
}

async function editTitle(title: string) {
  await activateCanvasElement(/^Idea: Permit/);
  await typeText('Title', title);
}

function waitForServerTitles(account: TestAccount, boardId: string, titles: string[]) {
  return waitFor(async () => expect(await getServerTitles(account, boardId)).toEqual(titles));
}

it('keeps a card added offline across a restart, and sends it on reconnecting', async () => {
  const { owner, boardId } = await createSharedBoard();
  const services = await openBoard(owner);

  services.network.setConnected(false);
  await screen.findByRole('button', { name: 'Needs a connection' });
  await pressButton('Add idea');
  await typeText('Title', 'Rain cover');
  await pressButton('Close');
  await screen.findByText('Offline · 2 unsent');
  screen.unmount();
  await renderApp({ services });
  await pressButton(/^Coffee bike/);
  expect(await screen.findByLabelText(/^Idea: Rain cover/)).toBeOnTheScreen();
  services.network.setConnected(true);

  expect(await screen.findByText('Saved')).toBeOnTheScreen();
  expect(await getServerTitles(owner, boardId)).toEqual(['Permit', 'Rain cover']);
});

it('leaves typed text alone during a remote edit, and saves it on backgrounding', async () => {
  const { owner, editor, boardId, cardId } = await createSharedBoard();
  await openBoard(owner);
  await editTitle('Permit for the');

  await editor.applyOperations(boardId, [
    { type: 'card:upsert', recordId: cardId, fields: { title: 'Licence', notes: 'Remote notes' } },
  ]);
  await screen.findByDisplayValue('Remote notes');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Permit for the');
  await typeText('Title', 'Permit for the square');
  jest
    .mocked(AppState.addEventListener)
    .mock.calls.forEach(([, listener]) => listener('background'));

  await waitForServerTitles(owner, boardId, ['Permit for the square']);
});

it('offers Restore for a card that was deleted while it was edited offline', async () => {
  const { owner, editor, boardId, cardId } = await createSharedBoard();
  const { network } = await openBoard(editor);
  network.setConnected(false);
  await editTitle('Street permit');
  await pressButton('Close');
  await screen.findByRole('button', { name: 'Add idea' });
  await owner.applyOperations(boardId, [{ type: 'card:delete', recordId: cardId }]);

  network.setConnected(true);
  await pressButton('Restore');

  await waitForServerTitles(owner, boardId, ['Street permit']);
});

it('keeps refused edits as a new board', async () => {
  const { owner, editor, boardId } = await createSharedBoard();
  const { network } = await openBoard(editor);
  network.setConnected(false);
  await editTitle('My permit');
  fireEvent(screen.getByLabelText('Title'), 'blur');
  await owner.api.delete(`/boards/${boardId}`);

  network.setConnected(true);
  await pressButton('Keep my version as a new board');

  expect(await screen.findByLabelText(/^Idea: My permit/)).toBeOnTheScreen();
  await screen.findByText('Saved');
  expect((await editor.api.get('/boards')).data.boards).toMatchObject([
    { title: 'Coffee bike (my version)', role: 'owner' },
  ]);
});

it('tells the user when the device cannot store an edit', async () => {
  const { owner } = await createSharedBoard();
  const { network, keyValueStorage } = await openBoard(owner);
  network.setConnected(false);
  keyValueStorage.writeError = new Error('database or disk is full');

  await editTitle('Street permit');

  expect(
    await screen.findByText(/couldn’t save to this device/, { hidden: true })
  ).toBeOnTheScreen();
});

it('steps through the changes since the last visit', async () => {
  const { owner, editor, boardId, cardId } = await createSharedBoard();
  const { network } = await openBoard(owner);
  network.setConnected(false);
  await editor.applyOperations(boardId, [
    { type: 'comment:add', fields: { cardId, text: 'Which council?' } },
  ]);

  network.setConnected(true);
  await pressButton('1 change since your last visit');
  await pressButton('Step through them');

  expect(await screen.findByText('1 of 1')).toBeOnTheScreen();
  expect(screen.getByText('Editor commented: Which council?')).toBeOnTheScreen();
});
