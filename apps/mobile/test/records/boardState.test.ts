import { randomUUID } from 'node:crypto';

import { applyChangeSet, type BoardState } from '../../src/records/boardState';
import { findExceededLimit } from '../../src/records/editLimits';
import { getCardComments, getCardConnections, getChecklistItems } from '../../src/records/lookups';
import {
  buildCardCreate,
  buildCardDelete,
  buildCardRestore,
  buildCardUpdate,
} from '../../src/records/operations/cardOperations';
import { buildChecklistItemCreate } from '../../src/records/operations/checklistOperations';
import { buildCommentAdd } from '../../src/records/operations/commentOperations';
import { buildConnectionCreate } from '../../src/records/operations/connectionOperations';
import { buildStrokeAppend } from '../../src/records/operations/strokeOperations';
import { buildSuggestionAccept } from '../../src/records/operations/suggestionOperations';
import { getConnectionId } from '../../src/records/recordIds';
import { getRecord, listRecords } from '../../src/records/recordTable';
import type { Card, ChangeSet, StrokePoint, Suggestion } from '../../src/records/types';
import { applyDrafts, buildBoardState, buildChangeSet } from './boardFixtures';

const [CARD_ID, OTHER_CARD_ID] = [randomUUID(), randomUUID()];

const initialState = buildBoardState([
  buildCardCreate(CARD_ID, { kind: 'idea', x: 10, y: 20, title: 'Permit' }),
  buildCardCreate(OTHER_CARD_ID, { kind: 'idea', x: 300, y: 0 }),
  buildConnectionCreate(CARD_ID, OTHER_CARD_ID),
  buildChecklistItemCreate(randomUUID(), CARD_ID, { text: 'Insurance', order: 0 }),
  buildCommentAdd(randomUUID(), CARD_ID, 'Which council?'),
]);

function getCard(state: BoardState, cardId: string = CARD_ID): Card {
  return getRecord(state.visible.records.cards, cardId) as Card;
}

function receiveChanges(state: BoardState, lists: Partial<ChangeSet>, settledIds: string[] = []) {
  return applyChangeSet(
    state,
    buildChangeSet(state.confirmed.board.id, state.revision, lists),
    settledIds
  );
}

function countDependents({ visible: { records } }: BoardState): number[] {
  return [
    getCardConnections(records, OTHER_CARD_ID).length,
    getChecklistItems(records, CARD_ID).length,
    getCardComments(records, CARD_ID).length,
  ];
}

it('hides connections, checklist and comments with their card, and restores them with it', () => {
  const { state: deletedState } = applyDrafts(initialState, buildCardDelete(CARD_ID));
  const { state: restoredState } = applyDrafts(deletedState, buildCardRestore(CARD_ID));

  expect(countDependents(deletedState)).toEqual([0, 0, 0]);
  expect(deletedState.visible.records.connections.size).toBe(0);
  expect(countDependents(restoredState)).toEqual([1, 1, 1]);
});

it('shows a connection only once both of its deleted cards are restored', () => {
  const drafts = [
    buildCardDelete(CARD_ID),
    buildCardDelete(OTHER_CARD_ID),
    buildCardRestore(CARD_ID),
    buildCardRestore(OTHER_CARD_ID),
  ];
  let state = initialState;

  const connectionCounts = drafts.map(draft => {
    state = applyDrafts(state, draft).state;
    return getCardConnections(state.visible.records, CARD_ID).length;
  });

  expect(connectionCounts).toEqual([0, 0, 0, 1]);
});

it('replays a pending move over a remote edit of the same card', () => {
  const { state } = applyDrafts(initialState, buildCardUpdate(CARD_ID, { x: 99, y: 20 }));

  const nextState = receiveChanges(state, {
    cards: [{ ...getCard(initialState), notes: 'Remote' }],
  });

  expect(getCard(nextState)).toMatchObject({ x: 99, notes: 'Remote' });
});

it('shows the confirmed value once an operation is settled without effect', () => {
  const { state, operations } = applyDrafts(
    initialState,
    buildCardUpdate(CARD_ID, { title: 'Refused' })
  );

  const nextState = receiveChanges(
    state,
    {},
    operations.map(({ id }) => id)
  );

  expect(getCard(nextState).title).toBe('Permit');
  expect(nextState.pending.records.size).toBe(0);
});

it('ignores the records of a reply that a later broadcast has overtaken', () => {
  const buildTitleChange = (title: string) => ({ cards: [{ ...getCard(initialState), title }] });
  const state = receiveChanges(receiveChanges(initialState, {}), buildTitleChange('Newer'));

  const staleReply = buildChangeSet(state.confirmed.board.id, 1, buildTitleChange('Older'));

  expect(getCard(applyChangeSet(state, staleReply, [randomUUID()])).title).toBe('Newer');
});

it('keeps the identity of everything that an edit does not change', () => {
  const { state } = applyDrafts(initialState, buildCardUpdate(CARD_ID, { x: 99, y: 20 }));

  expect(getCard(state, OTHER_CARD_ID)).toBe(getCard(initialState, OTHER_CARD_ID));
  expect(state.visible.records.cardRelations).toBe(initialState.visible.records.cardRelations);
  expect(state.visible.records.board).toBe(initialState.visible.records.board);
});

it('sends the changed fields with their previous values, and a position whole', () => {
  const draft = buildCardUpdate(CARD_ID, { x: 99, y: 20, title: 'Permit' });

  const [operation] = applyDrafts(initialState, draft).operations;

  expect([operation?.fields, operation?.previousFields]).toEqual([
    { x: 99, y: 20 },
    { x: 10, y: 20 },
  ]);
});

it('shows the card, connection and decision of a suggestion accepted offline', () => {
  const suggestion: Suggestion = {
    id: randomUUID(),
    revision: 2,
    deletedAt: null,
    anchorCardId: CARD_ID,
    perspectiveId: randomUUID(),
    perspectiveName: 'Sceptic',
    title: 'Who buys when it rains?',
    notes: '',
    state: 'pending',
    offsetX: 0,
    offsetY: 150,
    createdAt: '2027-01-10T09:00:00Z',
  };
  const pendingState = receiveChanges(initialState, { suggestions: [suggestion] });

  const { state } = applyDrafts(
    pendingState,
    buildSuggestionAccept(suggestion, getCard(pendingState))
  );

  const { records } = state.visible;
  expect(getCard(state, suggestion.id)).toMatchObject({
    title: 'Who buys when it rains?',
    x: 10,
    y: 170,
  });
  expect(getCardConnections(records, suggestion.id)).toMatchObject([{ fromCardId: CARD_ID }]);
  expect(listRecords(records.decisions)).toMatchObject([{ action: 'accepted' }]);
});

it('derives a connection id as the server does', () => {
  expect(
    getConnectionId('6ba7b810-9dad-41d1-80b4-00c04fd430c8', '7c9e6679-7425-40de-944b-e07fc1f90ae7')
  ).toBe('e58ca186-b541-5868-aef8-20bf858fa6e4');
});

it('splits a stroke of 2,001 points into two that share a point', () => {
  const points = Array.from({ length: 2001 }, (_, x) => ({ x, y: 0, pressure: 1 }));

  const drafts = buildStrokeAppend({ points, color: 'ink', width: 2 }, randomUUID);

  const ranges = drafts
    .map(({ fields }) => fields.points as StrokePoint[])
    .map(part => [part[0]?.x, part.at(-1)?.x]);
  expect(ranges).toEqual([
    [0, 1999],
    [1999, 2000],
  ]);
});

it.each([
  ['idea', 9_999, null],
  ['idea', 10_000, 'cards'],
  ['photo', 200, 'photos'],
] as const)('checks one more %s on a board with %i', (kind, cardCount, limitName) => {
  const buildCard = () => buildCardCreate(randomUUID(), { kind, x: 0, y: 0 });
  const state = buildBoardState(Array.from({ length: cardCount }, buildCard));

  const { operations } = applyDrafts(state, buildCard());

  expect(findExceededLimit(state, operations)).toBe(limitName);
});

it('counts a restored photo towards the photo limit', () => {
  const buildPhoto = (id: string) => buildCardCreate(id, { kind: 'photo', x: 0, y: 0 });
  const otherPhotos = Array.from({ length: 200 }, () => buildPhoto(randomUUID()));
  const { state } = applyDrafts(
    buildBoardState([buildPhoto(CARD_ID), ...otherPhotos]),
    buildCardDelete(CARD_ID)
  );

  const { operations } = applyDrafts(state, buildCardRestore(CARD_ID));

  expect(findExceededLimit(state, operations)).toBe('photos');
});
