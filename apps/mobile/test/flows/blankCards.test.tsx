import { randomUUID } from 'node:crypto';

import { act, screen, waitFor } from '@testing-library/react-native';

import { buildCard, TestAccount } from '../../../../scripts/testAccount';
import { createFakeServices } from '../fakes/fakeServices';
import { activateCanvasElement } from '../support/canvas';
import { pressButton, renderApp } from '../support/renderApp';

/** Starts to answer a question, and kills the app before anything is typed. */
async function killAppWithBlankAnswer() {
  const account = await TestAccount.create();
  const questionId = randomUUID();
  const boardId = await account.createBoard('Coffee bike', [
    buildCard({ kind: 'sticky', title: 'Who pays?' }, questionId),
  ]);
  const listCards = async () => (await account.getBoard(boardId)).cards;
  const services = await renderApp({ account });
  await pressButton(/^Coffee bike/);
  await activateCanvasElement(/^Sticky note: Who pays/);
  await pressButton('Answer');
  await waitFor(async () => expect(await listCards()).toHaveLength(2));

  // Unmounting runs cleanups that a killed app does not, so their effects are cut off.
  const restartedServices = createFakeServices(process.env.TEST_SERVER_URL);
  await restartedServices.keyValueStorage.setMany(
    Object.fromEntries(services.keyValueStorage.entries)
  );
  services.network.setConnected(false);
  screen.unmount();

  async function reopenBoard({ isOnline = true } = {}) {
    await renderApp({ account, services: restartedServices });
    act(() => restartedServices.network.setConnected(isOnline));
    await pressButton(/^Coffee bike/);
  }
  /** Resolves once the app has decided what happens to the card, and has synced the result. */
  async function waitForCleanup(syncStatus = 'Saved') {
    const { entries } = restartedServices.keyValueStorage;
    const getTrackedCards = () => [...entries].find(([key]) => key.includes('blankCards/'))?.[1];
    await waitFor(() => expect(getTrackedCards()).toBe('[]'));
    await screen.findByText(syncStatus);
  }
  const answerId: string = (await listCards()).find(
    ({ id }: { id: string }) => id !== questionId
  ).id;
  return { account, boardId, questionId, answerId, listCards, reopenBoard, waitForCleanup };
}

it('discards a card that was empty when the app was killed, and reopens its question', async () => {
  const { questionId, answerId, listCards, reopenBoard } = await killAppWithBlankAnswer();

  await reopenBoard();

  await waitFor(async () =>
    expect(await listCards()).toEqual(
      expect.arrayContaining([
        expect.objectContaining({ id: answerId, deletedAt: expect.any(String) }),
        expect.objectContaining({ id: questionId, status: 'open' }),
      ])
    )
  );
});

it('keeps such a card if someone has written in it since', async () => {
  const { account, boardId, answerId, listCards, reopenBoard, waitForCleanup } =
    await killAppWithBlankAnswer();
  await account.applyOperations(boardId, [
    { type: 'card:upsert', recordId: answerId, fields: { title: 'The council' } },
  ]);

  await reopenBoard();
  await screen.findByLabelText(/^Idea: The council/);
  await waitForCleanup();

  expect(await listCards()).toContainEqual(
    expect.objectContaining({ id: answerId, deletedAt: null })
  );
});

it('keeps such a card on a shared board, where another member may be typing in it', async () => {
  const { account, boardId, answerId, listCards, reopenBoard, waitForCleanup } =
    await killAppWithBlankAnswer();
  await account.addMember(boardId, await TestAccount.create(), 'editor');

  await reopenBoard();
  await waitForCleanup();

  expect(await listCards()).toContainEqual(
    expect.objectContaining({ id: answerId, deletedAt: null })
  );
});

it('keeps such a card on a board that opens offline', async () => {
  const { reopenBoard, waitForCleanup } = await killAppWithBlankAnswer();

  await reopenBoard({ isOnline: false });
  await waitForCleanup('Offline');

  expect(await screen.findByLabelText(/^Idea: /)).toBeOnTheScreen();
});
