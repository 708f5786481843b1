import { randomUUID } from 'node:crypto';

import { keepRecoveryWithPhotos } from '../../src/photos/keepRecoveryWithPhotos';
import { getConflictingValues } from '../../src/records/lookups';
import {
  buildCardCreate,
  buildCardDelete,
  buildCardUpdate,
} from '../../src/records/operations/cardOperations';
import { buildCommentAdd } from '../../src/records/operations/commentOperations';
import { refreshBoardList, restoreCards } from '../../src/sync/boardCommands';
import { discardRecovery } from '../../src/sync/recoveries';
import { undoEdit } from '../../src/sync/edits';
import {
  selectBoardStatus,
  selectHasRecentChanges,
  selectRecentCardChanges,
} from '../../src/sync/selectors';
import { commitTextBuffer, updateTextBuffer } from '../../src/sync/textBuffer';
import {
  createSharedBoard,
  expectConvergence,
  getClientCard,
  getServerTitles,
  openOnDevice,
  startClient,
  stopClients,
} from '../sync/serverFixtures';
import { waitUntil } from '../sync/syncClient';

const DAY_MS = 24 * 60 * 60 * 1000;

async function openOnTwoDevices() {
  const board = await createSharedBoard();
  const ownerDevice = await openOnDevice(board.owner, board.boardId);
  const editorDevice = await openOnDevice(board.editor, board.boardId);
  const converge = () => expectConvergence(board.owner, board.boardId, [ownerDevice, editorDevice]);
  return { ...board, ownerDevice, editorDevice, converge };
}

afterEach(stopClients);

it('keeps a deleted card deleted after a stale edit, and offers its author Restore', async () => {
  const { boardId, cardId, ownerDevice, editorDevice, converge } = await openOnTwoDevices();

  editorDevice.setConnected(false);
  ownerDevice.applyEdit(boardId, buildCardDelete(cardId));
  await ownerDevice.waitUntilIdle();
  editorDevice.applyEdit(boardId, buildCardUpdate(cardId, { notes: 'Written offline' }));
  editorDevice.setConnected(true);
  await converge();

  expect(getClientCard(editorDevice, boardId, cardId)).toBeUndefined();
  expect(ownerDevice.getState().sync.notices).toEqual([]);
  expect(editorDevice.getState().sync.notices).toEqual([
    { kind: 'deletedCardEdited', boardId, cardIds: [cardId], title: 'Permit' },
  ]);
  await editorDevice.store.dispatch(restoreCards(boardId, [cardId]));
  await converge();
  expect(getClientCard(ownerDevice, boardId, cardId)?.notes).toBe('Written offline');
});

it.each([
  ['seen', true],
  ['not yet received', false],
])('spares a collaborator’s %s edits through ten undos', async (_name, isConnected) => {
  const { owner, boardId, cardId, ownerDevice, editorDevice, converge } = await openOnTwoDevices();
  const [sharedCardId, ownCardId] = [randomUUID(), randomUUID()];
  ownerDevice.applyEdit(
    boardId,
    buildCardCreate(sharedCardId, { kind: 'idea', x: 0, y: 0, title: 'Shared' })
  );
  ownerDevice.applyEdit(
    boardId,
    buildCardCreate(ownCardId, { kind: 'idea', x: 0, y: 0, title: 'Own' })
  );
  ownerDevice.applyEdit(boardId, buildCardUpdate(cardId, { title: 'Licence' }));
  for (let x = 1; x <= 7; x++) {
    ownerDevice.applyEdit(boardId, buildCardUpdate(cardId, { x, y: 0 }));
  }
  await converge();
  ownerDevice.setConnected(isConnected);
  editorDevice.applyEdit(boardId, buildCardUpdate(cardId, { title: 'Street licence' }));
  editorDevice.applyEdit(boardId, buildCardUpdate(sharedCardId, { notes: 'By the editor' }));
  await (isConnected ? converge() : editorDevice.waitUntilIdle());

  for (let count = 0; count < 10; count++) {
    ownerDevice.store.dispatch(undoEdit(boardId));
  }
  ownerDevice.setConnected(true);
  await converge();

  expect(await getServerTitles(owner, boardId)).toEqual(['Shared', 'Street licence']);
  expect(getClientCard(ownerDevice, boardId, cardId)?.x).toBe(0);
  expect(getClientCard(ownerDevice, boardId, sharedCardId)?.notes).toBe('By the editor');
});

it('keeps both texts when a remote edit arrives during typing', async () => {
  const { boardId, cardId, ownerDevice, editorDevice, converge } = await openOnTwoDevices();
  const typeTitle = (title: string, displayedTitle: string) =>
    ownerDevice.store.dispatch(
      updateTextBuffer(boardId, buildCardUpdate(cardId, { title }), { title: displayedTitle })
    );

  typeTitle('Permit A', 'Permit');
  editorDevice.applyEdit(boardId, buildCardUpdate(cardId, { title: 'Remote' }));
  await converge();
  typeTitle('Permit AB', 'Permit A');
  ownerDevice.store.dispatch(commitTextBuffer());
  await converge();

  expect(getClientCard(editorDevice, boardId, cardId)?.title).toBe('Permit AB');
  expect(getConflictingValues(editorDevice.getRecords(boardId), cardId)).toMatchObject([
    { field: 'title', value: 'Remote' },
  ]);
});

it('orders concurrent edits by real time when a clock is a day ahead', async () => {
  const { owner, editor, boardId, cardId } = await createSharedBoard();
  const aheadDevice = await openOnDevice(owner, boardId, { clockOffsetMs: DAY_MS });
  aheadDevice.applyEdit(boardId, buildCardUpdate(cardId, { x: 1, y: 1 }));
  await aheadDevice.waitUntilIdle();

  await editor.applyOperations(boardId, [
    { type: 'card:upsert', recordId: cardId, fields: { x: 2, y: 2 } },
  ]);

  const { cards } = await expectConvergence(owner, boardId, [aheadDevice]);
  expect(cards).toMatchObject([{ x: 2, y: 2 }]);
});

it.each([
  ['forbidden', 'view', 'ready'],
  ['boardUnavailable', 'off', 'unavailable'],
])('keeps a version refused as %s across a restart', async (reason, linkAccess, status) => {
  const { owner, editor, boardId, cardId, editorDevice } = await openOnTwoDevices();
  editorDevice.setConnected(false);
  editorDevice.applyEdit(boardId, buildCardUpdate(cardId, { title: 'My permit' }));
  await owner.api.put(`/boards/${boardId}/sharing/link`, { linkAccess });

  editorDevice.setConnected(true);
  await editorDevice.waitUntilIdle();
  expect(selectBoardStatus(editorDevice.getState(), boardId)).toBe(status);
  await editorDevice.restart();
  const recoveries = Object.values(editorDevice.getState().sync.recoveries);
  expect(recoveries).toMatchObject([{ boardId, reason }]);
  const recoveryId = recoveries[0]?.id ?? '';
  const copyId = await editorDevice.store.dispatch(
    keepRecoveryWithPhotos(recoveryId, 'My version')
  );
  await editorDevice.store.dispatch(discardRecovery(recoveryId));
  await editorDevice.waitUntilIdle();

  expect(await getServerTitles(editor, copyId)).toEqual(['My permit']);
  expect(await getServerTitles(owner, boardId)).toEqual(['Permit']);
});

it('erases a board from the device when access ends with nothing unsent', async () => {
  const { owner, boardId, editorDevice } = await openOnTwoDevices();

  await owner.api.delete(`/boards/${boardId}`);
  await waitUntil(
    'the board is unavailable',
    () => selectBoardStatus(editorDevice.getState(), boardId) === 'unavailable'
  );
  await editorDevice.waitUntilIdle();

  expect(await editorDevice.services.keyValueStorage.getAllKeys()).toEqual([]);
});

it('marks what others changed since the last visit, until the next visit ends', async () => {
  const { owner, editor, boardId, cardId } = await createSharedBoard();
  const ownerDevice = await startClient(owner);
  await ownerDevice.waitUntilIdle();
  const editorDevice = await openOnDevice(editor, boardId);

  editorDevice.applyEdit(boardId, buildCommentAdd(randomUUID(), cardId, 'Which council?'));
  await editorDevice.waitUntilIdle();
  await ownerDevice.store.dispatch(refreshBoardList());
  await ownerDevice.waitUntilIdle();
  await ownerDevice.restart();
  const closeBoard = await ownerDevice.openBoard(boardId);

  expect(selectHasRecentChanges(editorDevice.getState(), boardId)).toBe(false);
  expect(selectRecentCardChanges(ownerDevice.getState(), boardId)).toMatchObject({
    [cardId]: { kind: 'comment', userId: editorDevice.account.id },
  });
  closeBoard();
  expect(selectHasRecentChanges(ownerDevice.getState(), boardId)).toBe(false);
});
