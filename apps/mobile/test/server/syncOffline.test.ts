import { randomUUID } from 'node:crypto';

import { buildCard, TestAccount } from '../../../../scripts/testAccount';
import { buildCardUpdate } from '../../src/records/operations/cardOperations';
import { buildStrokeAppend } from '../../src/records/operations/strokeOperations';
import type { ChangeSet } from '../../src/records/types';
import {
  createBoard,
  deleteBoard,
  duplicateBoard,
  renameBoard,
} from '../../src/sync/boardCommands';
import { selectBoardSummaries, selectSyncStatus } from '../../src/sync/selectors';
import { buildIdea } from '../records/boardFixtures';
import {
  createSharedBoard,
  expectConvergence,
  getClientCard,
  getServerTitles,
  interceptOperations,
  openOnDevice,
  startClient,
  stopClients,
} from '../sync/serverFixtures';

afterEach(stopClients);

it('keeps another person’s notes when a card was moved offline', async () => {
  const { owner, editor, boardId, cardId } = await createSharedBoard();
  const offlineDevice = await openOnDevice(owner, boardId);
  const onlineDevice = await openOnDevice(editor, boardId);

  offlineDevice.setConnected(false);
  onlineDevice.applyEdit(boardId, buildCardUpdate(cardId, { notes: 'Ask the council' }));
  await onlineDevice.waitUntilIdle();
  offlineDevice.applyEdit(boardId, buildCardUpdate(cardId, { x: 300, y: 40 }));
  offlineDevice.setConnected(true);

  const { cards } = await expectConvergence(owner, boardId, [offlineDevice, onlineDevice]);
  expect(cards).toMatchObject([{ x: 300, y: 40, notes: 'Ask the council' }]);
});

it('syncs two boards edited offline after a restart, without opening them', async () => {
  const account = await TestAccount.create();
  const boardIds = [await account.createBoard('First'), await account.createBoard('Second')];
  const client = await startClient(account);
  await client.waitUntilIdle();

  client.setConnected(false);
  for (const boardId of boardIds) {
    const closeBoard = await client.openBoard(boardId);
    client.applyEdit(boardId, buildIdea('Written offline'));
    closeBoard();
  }
  await client.flushWrites();
  await client.restart();
  client.setConnected(true);
  await client.waitUntilIdle();

  for (const boardId of boardIds) {
    expect(await getServerTitles(account, boardId)).toEqual(['Written offline']);
  }
});

it('delivers more than 2 MB of queued strokes whole, in values that Android can read', async () => {
  const account = await TestAccount.create();
  const boardId = await account.createBoard('Sketch');
  const client = await openOnDevice(account, boardId);
  const points = Array.from({ length: 2000 }, (_, index) => ({
    x: index + 0.125,
    y: 1000.25,
    pressure: 0.5,
  }));
  const getStoredLengths = () =>
    Array.from(client.services.keyValueStorage.entries.values(), value => value.length);

  client.setConnected(false);
  for (let index = 0; index < 32; index++) {
    client.applyEdit(boardId, ...buildStrokeAppend({ points, color: 'ink', width: 3 }, randomUUID));
  }
  await client.flushWrites();
  expect(getStoredLengths().reduce((sum, length) => sum + length)).toBeGreaterThan(2_500_000);
  await client.restart();
  client.setConnected(true);
  await client.waitUntilIdle();

  const { strokes }: ChangeSet = await account.getBoard(boardId);
  expect(strokes.map(stroke => stroke.points)).toEqual(Array(32).fill(points));
  expect(Math.max(...getStoredLengths())).toBeLessThan(600_000);
});

it('fetches every board in the background without keeping it in memory', async () => {
  const account = await TestAccount.create();
  const cardId = randomUUID();
  const boardId = await account.createBoard('Never opened', [
    buildCard({ title: 'Cached' }, cardId),
  ]);
  const client = await startClient(account);
  await client.waitUntilIdle();
  expect(client.getState().records).toEqual({});

  client.setConnected(false);
  await client.restart();
  await client.openBoard(boardId);

  expect(selectBoardSummaries(client.getState())).toMatchObject([{ title: 'Never opened' }]);
  expect(getClientCard(client, boardId, cardId)?.title).toBe('Cached');
});

it('creates, renames, duplicates and deletes boards offline', async () => {
  const account = await TestAccount.create();
  const obsoleteBoardId = await account.createBoard('Obsolete');
  const client = await startClient(account);
  await client.waitUntilIdle();
  const getTitles = (boards: { title: string }[]) => boards.map(board => board.title).sort();

  client.setConnected(false);
  const boardId = client.store.dispatch(createBoard('Untitled', [buildIdea('First idea')]));
  await client.store.dispatch(renameBoard(boardId, 'Novel'));
  const copyId = await client.store.dispatch(duplicateBoard(boardId, 'Novel copy'));
  await client.store.dispatch(deleteBoard(obsoleteBoardId));
  await client.restart();
  expect(getTitles(selectBoardSummaries(client.getState()))).toEqual(['Novel', 'Novel copy']);
  client.setConnected(true);
  await client.waitUntilIdle();

  expect(getTitles((await account.api.get('/boards')).data.boards)).toEqual([
    'Novel',
    'Novel copy',
  ]);
  expect(await getServerTitles(account, copyId)).toEqual(['First idea']);
});

it('reports saving, saved, and offline with the number of waiting changes', async () => {
  const { owner, boardId } = await createSharedBoard();
  const client = await openOnDevice(owner, boardId);
  const getStatus = () => selectSyncStatus(client.getState(), boardId);

  client.applyEdit(boardId, buildIdea('Online'));
  expect(getStatus()).toEqual({ state: 'saving', unsentCount: 1 });
  await client.waitUntilIdle();
  expect(getStatus()).toEqual({ state: 'saved', unsentCount: 0 });
  client.setConnected(false);
  client.applyEdit(boardId, buildIdea('First'));
  client.applyEdit(boardId, buildIdea('Second'));
  expect(getStatus()).toEqual({ state: 'offline', unsentCount: 2 });
});

it('sends a lone operation by socket, and its retry and larger edits by REST', async () => {
  const { owner, boardId } = await createSharedBoard();
  const channels: string[] = [];
  const client = await openOnDevice(owner, boardId, {
    wrapTransport: transport =>
      interceptOperations(transport, (_operations, send, channel) =>
        channels.push(channel) === 1 ? Promise.reject(new Error('timeout')) : send()
      ),
  });

  client.applyEdit(boardId, buildIdea('Lone'));
  await client.waitUntilIdle();
  client.applyEdit(boardId, buildIdea('First'), buildIdea('Second'));
  await client.waitUntilIdle();

  expect(channels).toEqual(['socket', 'rest', 'rest']);
});

it('neither shows nor sends another account’s data on the same device', async () => {
  const { owner, editor, boardId } = await createSharedBoard();
  await owner.createBoard('Private');
  const firstSession = await openOnDevice(owner, boardId);
  firstSession.setConnected(false);
  firstSession.applyEdit(boardId, buildIdea('Unsent'));
  await firstSession.stop();

  const secondSession = await startClient(editor, {}, firstSession.services);
  expect(selectBoardSummaries(secondSession.getState())).toEqual([]);
  secondSession.setConnected(true);
  await secondSession.waitUntilIdle();

  expect(await getServerTitles(owner, boardId)).toEqual(['Permit']);
});

it('sends later edits after one whose text the server refuses', async () => {
  const { owner, boardId } = await createSharedBoard();
  const client = await openOnDevice(owner, boardId);

  client.applyEdit(boardId, buildIdea('Lone \ud83d surrogate'), buildIdea('Valid'));
  await client.waitUntilIdle();

  expect(await getServerTitles(owner, boardId)).toEqual(['Permit', 'Valid']);
});
