import { randomUUID } from 'node:crypto';

import { TestAccount } from '../../../../scripts/testAccount';
import { buildCardCreate, buildCardUpdate } from '../../src/records/operations/cardOperations';
import { buildCategoryCreate } from '../../src/records/operations/categoryOperations';
import { createBoard } from '../../src/sync/boardCommands';
import { selectSyncStatus } from '../../src/sync/selectors';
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

const DISK_FULL_ERROR = new Error('database or disk is full');

afterEach(stopClients);

it('shows a failed write, and stores the edit once there is room', async () => {
  const { owner, boardId, cardId } = await createSharedBoard();
  const client = await openOnDevice(owner, boardId);
  const getState = () => selectSyncStatus(client.getState(), boardId).state;

  client.setConnected(false);
  client.services.keyValueStorage.writeError = DISK_FULL_ERROR;
  client.applyEdit(boardId, buildCardUpdate(cardId, { title: 'Licence' }));
  await waitUntil('the failure is shown', () => getState() === 'storageFailed');
  client.services.keyValueStorage.writeError = null;
  await waitUntil('the write is retried', () => getState() === 'offline');
  await client.restart();
  await client.openBoard(boardId);

  expect(getClientCard(client, boardId, cardId)?.title).toBe('Licence');
});

it('sends edits while storage is full, and repairs the cache afterwards', async () => {
  const { owner, boardId, cardId } = await createSharedBoard();
  const client = await openOnDevice(owner, boardId);

  client.services.keyValueStorage.writeError = DISK_FULL_ERROR;
  client.applyEdit(boardId, buildCardUpdate(cardId, { title: 'Licence' }));
  await client.waitUntilIdle();
  expect(await getServerTitles(owner, boardId)).toEqual(['Licence']);
  expect(client.getState().sync.hasStorageFailure).toBe(true);
  client.services.keyValueStorage.writeError = null;
  await waitUntil('the write is retried', () => !client.getState().sync.hasStorageFailure);
  client.setConnected(false);
  await client.restart();
  await client.openBoard(boardId);

  expect(getClientCard(client, boardId, cardId)?.title).toBe('Licence');
});

// One typed edit makes six writes: text buffer, entry, buffer removal, chunk, manifest, key removal.
it.each([1, 2, 3, 4, 5, 6])('loses no typed text when killed after write %i', async writeCount => {
  const { owner, boardId, cardId } = await createSharedBoard();
  const client = await openOnDevice(owner, boardId);
  const storage = client.services.keyValueStorage;
  let remainingCount = writeCount;
  const failAfterLimit =
    <Argument>(write: (argument: Argument) => Promise<void>) =>
    (argument: Argument) =>
      remainingCount-- > 0 ? write(argument) : Promise.reject(new Error('the app was killed'));
  storage.setMany = failAfterLimit(storage.setMany.bind(storage));
  storage.removeMany = failAfterLimit(storage.removeMany.bind(storage));

  client.store.dispatch(
    updateTextBuffer(boardId, buildCardUpdate(cardId, { notes: 'Typed' }), { notes: '' })
  );
  await client.flushWrites();
  client.store.dispatch(commitTextBuffer());
  await waitUntil('the last write has been made', () => remainingCount <= 0);
  client.setConnected(false);
  await client.restart();
  await client.openBoard(boardId);
  expect(getClientCard(client, boardId, cardId)?.notes).toBe('Typed');
  client.setConnected(true);

  const { cards, conflictingValues } = await expectConvergence(owner, boardId, [client]);
  expect(cards).toMatchObject([{ notes: 'Typed' }]);
  expect(conflictingValues).toEqual([]);
});

it('fetches a board again when a chunk is unreadable, and keeps its unsent edits', async () => {
  const { owner, boardId } = await createSharedBoard();
  const client = await openOnDevice(owner, boardId);
  client.setConnected(false);
  client.applyEdit(
    boardId,
    buildCardCreate(randomUUID(), { kind: 'idea', x: 0, y: 0, title: 'Unsent' })
  );
  await client.flushWrites();
  const { entries } = client.services.keyValueStorage;
  const chunkKeys = Array.from(entries.keys()).filter(key => key.includes('/chunks/'));
  expect(chunkKeys).toHaveLength(1);
  chunkKeys.forEach(key => entries.set(key, '{"cards":[{"id"'));

  await client.restart();
  client.setConnected(true);
  await client.openBoard(boardId);

  await expectConvergence(owner, boardId, [client]);
  expect(await getServerTitles(owner, boardId)).toEqual(['Permit', 'Unsent']);
});

it('does not replay an older keystroke over the committed text after a restart', async () => {
  const { owner, boardId, cardId } = await createSharedBoard();
  const client = await openOnDevice(owner, boardId);
  const typeNotes = (notes: string) =>
    client.store.dispatch(
      updateTextBuffer(boardId, buildCardUpdate(cardId, { notes }), { notes: '' })
    );
  client.setConnected(false);
  typeNotes('Typ');
  await client.flushWrites();
  jest.spyOn(client.services.keyValueStorage, 'removeMany').mockRejectedValue(DISK_FULL_ERROR);

  typeNotes('Typed');
  client.store.dispatch(commitTextBuffer());
  await client.flushWrites();
  await client.restart();

  await client.openBoard(boardId);
  expect(getClientCard(client, boardId, cardId)?.notes).toBe('Typed');
});

it('keeps the content of a new board that exceeds a limit', async () => {
  const client = await startClient(await TestAccount.create());
  client.setConnected(false);
  const categories = Array.from({ length: 201 }, (_, order) =>
    buildCategoryCreate(randomUUID(), { name: 'Money', color: '#3E8FB8', order })
  );

  const boardId = client.store.dispatch(createBoard('My version', categories));

  expect(client.getRecords(boardId).categories.size).toBe(201);
});
