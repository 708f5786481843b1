import { randomUUID } from 'node:crypto';

import { buildCardCreate } from '../../src/records/operations/cardOperations';
import type { BoardSnapshot, Card } from '../../src/records/types';
import { BoardCache } from '../../src/sync/storage/boardCache';
import { JsonStorage } from '../../src/sync/storage/jsonStorage';
import { FakeKeyValueStorage } from '../fakes/fakeKeyValueStorage';
import { buildChangeSet, buildSnapshot } from '../records/boardFixtures';

async function createCache(cardCount: number) {
  const storage = new FakeKeyValueStorage();
  const openCache = () => new BoardCache(new JsonStorage(storage, 'account/'), 'board/');
  const snapshot = buildSnapshot(
    Array.from({ length: cardCount }, (_, x) =>
      buildCardCreate(randomUUID(), { kind: 'idea', x, y: 0 })
    )
  );
  const cache = openCache();
  await cache.writeSnapshot(snapshot);
  return { storage, cache, openCache, snapshot };
}

function buildCardChange(snapshot: BoardSnapshot, fromRevision: number, fields: Partial<Card>) {
  const cards = [{ ...(snapshot.cards[0] as Card), ...fields }];
  return buildChangeSet(snapshot.boardId, fromRevision, { cards });
}

it('writes only the changed record and the manifest for an edit of a large board', async () => {
  const { storage, cache, snapshot } = await createCache(10_000);
  const setMany = jest.spyOn(storage, 'setMany');

  await cache.appendChanges(buildCardChange(snapshot, 1, { x: -1 }));

  expect(
    setMany.mock.calls.flatMap(([entries]) => Object.values(entries)).join('').length
  ).toBeLessThan(2_000);
});

it('stays bounded and correct through 1,000 edits', async () => {
  const { storage, cache, openCache, snapshot } = await createCache(100);

  for (let revision = 1; revision <= 1000; revision++) {
    await cache.appendChanges(buildCardChange(snapshot, revision, { x: revision }));
  }

  const cachedSnapshot = await openCache().readSnapshot();
  expect(cachedSnapshot?.cards).toEqual([
    { ...snapshot.cards[0], x: 1000 },
    ...snapshot.cards.slice(1),
  ]);
  expect(storage.entries.size).toBeLessThanOrEqual(33);
});

it('drops superseded records when large change sets repeat them', async () => {
  const { storage, cache, snapshot } = await createCache(2_000);

  for (let revision = 1; revision <= 20; revision++) {
    await cache.appendChanges(
      buildChangeSet(snapshot.boardId, revision, { cards: snapshot.cards })
    );
  }

  expect(Array.from(storage.entries.values()).join('').length).toBeLessThan(2_500_000);
});

it.each([
  ['skips a revision', { fromRevision: 2, revision: 3 }],
  ['has another epoch', { epoch: 'second' }],
])('refuses a change set that %s', async (_name, header) => {
  const { cache, snapshot } = await createCache(1);

  expect(await cache.appendChanges({ ...buildCardChange(snapshot, 1, { x: -1 }), ...header })).toBe(
    false
  );
  expect(await cache.readSnapshot()).toEqual(snapshot);
});
