import { randomUUID } from 'node:crypto';
import fc from 'fast-check';

import { buildCard, buildConnection, TestAccount } from '../../../../scripts/testAccount';
import {
  buildCardCreate,
  buildCardUpdate,
  buildQuestionAnswer,
} from '../../src/records/operations/cardOperations';
import { selectCanRedo, selectCanUndo } from '../../src/records/selectors';
import type { Card } from '../../src/records/types';
import { discardEmptyCard, redoEdit, undoEdit } from '../../src/sync/edits';
import { updateTextBuffer } from '../../src/sync/textBuffer';
import { getClientContent } from '../sync/boardContent';
import { buildRandomEdit, randomEditArbitrary } from '../sync/randomEdits';
import {
  createSharedBoard,
  expectConvergence,
  getClientCard,
  getServerTitles,
  openOnDevice,
  stopClients,
} from '../sync/serverFixtures';
import type { SyncClient } from '../sync/syncClient';

const SEED = Number(process.env.TEST_SEED ?? 20270110);
const BOOKKEEPING_FIELDS = ['revision', 'updatedAt', 'updatedBy', 'at'];

function getContent(client: SyncClient, boardId: string): unknown {
  const json = JSON.stringify(getClientContent(client.getRecords(boardId)), (name, value) =>
    BOOKKEEPING_FIELDS.includes(name) ? undefined : value
  );
  return JSON.parse(json);
}

afterEach(stopClients);

it('restores the starting board by undoing everything, and the final one by redoing it', async () => {
  const editsArbitrary = fc.noBias(fc.array(randomEditArbitrary, { minLength: 60, maxLength: 60 }));
  const property = fc.asyncProperty(editsArbitrary, async edits => {
    const account = await TestAccount.create();
    const [firstId, secondId] = [randomUUID(), randomUUID()];
    const boardId = await account.createBoard('Undo', [
      buildCard({ title: 'First' }, firstId),
      buildCard({ title: 'Second', x: 300 }, secondId),
      buildConnection(firstId, secondId),
    ]);
    const client = await openOnDevice(account, boardId);
    const startingContent = getContent(client, boardId);
    edits.forEach((edit, index) => {
      const records = client.getRecords(boardId);
      client.applyEdit(
        boardId,
        ...buildRandomEdit(edit, records, client.account.id, `Edit ${index}`)
      );
    });
    const finalContent = getContent(client, boardId);
    await client.waitUntilIdle();

    while (selectCanUndo(client.getState(), boardId)) {
      client.store.dispatch(undoEdit(boardId));
    }
    expect(getContent(client, boardId)).toEqual(startingContent);
    await expectConvergence(account, boardId, [client]);
    expect(getContent(client, boardId)).toEqual(startingContent);

    while (selectCanRedo(client.getState(), boardId)) {
      client.store.dispatch(redoEdit(boardId));
    }
    await expectConvergence(account, boardId, [client]);
    expect(getContent(client, boardId)).toEqual(finalContent);
    await stopClients();
  });

  await fc.assert(property, { seed: SEED, numRuns: 10, endOnFailure: true });
});

it('undoes a new card together with its first title', async () => {
  const { owner, boardId } = await createSharedBoard();
  const client = await openOnDevice(owner, boardId);
  const cardId = randomUUID();
  client.applyEdit(boardId, buildCardCreate(cardId, { kind: 'idea', x: 0, y: 0 }));
  client.store.dispatch(
    updateTextBuffer(boardId, buildCardUpdate(cardId, { title: 'New' }), { title: '' })
  );

  client.store.dispatch(undoEdit(boardId));
  await client.waitUntilIdle();

  expect(await getServerTitles(owner, boardId)).toEqual(['Permit']);
  expect(selectCanUndo(client.getState(), boardId)).toBe(false);
});

it('discards an empty answer, reopens its question and leaves no undo step', async () => {
  const { owner, boardId, cardId } = await createSharedBoard();
  const client = await openOnDevice(owner, boardId);
  const question = getClientCard(client, boardId, cardId) as Card;
  const answerId = randomUUID();
  client.applyEdit(
    boardId,
    ...buildQuestionAnswer(question, answerId, { kind: 'idea', x: 0, y: 200 })
  );

  client.store.dispatch(discardEmptyCard(boardId, answerId));
  await client.waitUntilIdle();

  expect(await getServerTitles(owner, boardId)).toEqual(['Permit']);
  expect(getClientCard(client, boardId, cardId)?.status).toBe('open');
  expect(selectCanUndo(client.getState(), boardId)).toBe(false);
  expect(selectCanRedo(client.getState(), boardId)).toBe(false);
});
