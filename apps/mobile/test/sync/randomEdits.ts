import { randomUUID } from 'node:crypto';
import fc from 'fast-check';

import { findConnection } from '../../src/records/lookups';
import { buildBoardUpdate } from '../../src/records/operations/boardOperations';
import {
  buildCardCreate,
  buildCardDelete,
  buildCardUpdate,
  buildConnectedCardCreate,
} from '../../src/records/operations/cardOperations';
import {
  buildCategoryCreate,
  buildCategoryDelete,
} from '../../src/records/operations/categoryOperations';
import {
  buildChecklistItemCreate,
  buildChecklistItemDelete,
  buildChecklistItemUpdate,
} from '../../src/records/operations/checklistOperations';
import { buildCommentAdd, buildReactionSet } from '../../src/records/operations/commentOperations';
import {
  buildConnectionCreate,
  buildConnectionDelete,
  buildConnectionLabel,
} from '../../src/records/operations/connectionOperations';
import { buildStrokeAppend, buildStrokeMove } from '../../src/records/operations/strokeOperations';
import { listRecords, type RecordTable } from '../../src/records/recordTable';
import type { BoardRecords, Card, OperationDraft } from '../../src/records/types';

interface EditContext {
  records: BoardRecords;
  userId: string;
  card: Card;
  /** Unique within one run, so that a text identifies the edit that wrote it. */
  text: string;
  number: number;
  /** Builds an edit from one record of `table`; no edit when the table is empty. */
  withRecord<T extends { id: string }>(
    table: RecordTable<T>,
    build: (record: T) => OperationDraft[]
  ): OperationDraft[];
}

const EDIT_BUILDERS = {
  createConnectedCard: ({ card, text, number }) =>
    buildConnectedCardCreate(card, randomUUID(), { kind: 'idea', x: number, y: 0, title: text }),
  moveCard: ({ card, number }) => [buildCardUpdate(card.id, { x: number, y: number % 7 })],
  setTitle: ({ card, text }) => [buildCardUpdate(card.id, { title: text })],
  setNotes: ({ card, text }) => [buildCardUpdate(card.id, { notes: text })],
  setTags: ({ card, text }) => [buildCardUpdate(card.id, { tags: [text] })],
  deleteCard: ({ card }) => [buildCardDelete(card.id)],
  connectCards: ({ records, card, withRecord }) =>
    withRecord(records.cards, other =>
      other.id === card.id || findConnection(records, card.id, other.id)
        ? []
        : [buildConnectionCreate(card.id, other.id)]
    ),
  labelConnection: ({ records, text, withRecord }) =>
    withRecord(records.connections, ({ id }) => [buildConnectionLabel(id, text)]),
  deleteConnection: ({ records, withRecord }) =>
    withRecord(records.connections, ({ id }) => [buildConnectionDelete(id)]),
  categorizeCard: ({ card, text, number }) => {
    const categoryId = randomUUID();
    return [
      buildCategoryCreate(categoryId, { name: text, color: '#3F9463', order: number }),
      buildCardUpdate(card.id, { categoryId }),
    ];
  },
  deleteCategory: ({ records, withRecord }) =>
    withRecord(records.categories, ({ id }) => [buildCategoryDelete(id)]),
  addChecklistItem: ({ card, text, number }) => [
    buildChecklistItemCreate(randomUUID(), card.id, { text, order: number }),
  ],
  toggleChecklistItem: ({ records, withRecord }) =>
    withRecord(records.checklistItems, ({ id, done }) => [
      buildChecklistItemUpdate(id, { done: !done }),
    ]),
  deleteChecklistItem: ({ records, withRecord }) =>
    withRecord(records.checklistItems, ({ id }) => [buildChecklistItemDelete(id)]),
  drawStroke: ({ number }) =>
    buildStrokeAppend(
      { points: [{ x: number, y: 1, pressure: 0.5 }], color: 'ink', width: 3 },
      randomUUID
    ),
  moveStroke: ({ records, withRecord }) =>
    withRecord(records.strokes, stroke => buildStrokeMove(stroke, randomUUID(), { x: 5, y: 5 })),
  addComment: ({ card, text }) => [buildCommentAdd(randomUUID(), card.id, text)],
  setReaction: ({ card, userId, number }) => [
    buildReactionSet(card.id, userId, '🔥', number % 3 > 0),
  ],
  renameBoard: ({ records, text }) => [buildBoardUpdate(records.board.id, { title: text })],
} satisfies Record<string, (context: EditContext) => OperationDraft[]>;

type EditKind = keyof typeof EDIT_BUILDERS;

export interface RandomEdit {
  kind: EditKind;
  cardIndex: number;
  number: number;
}

export const randomEditArbitrary: fc.Arbitrary<RandomEdit> = fc.record({
  kind: fc.oneof(
    fc.constantFrom(...(Object.keys(EDIT_BUILDERS) as EditKind[])),
    // Text is where concurrent edits can lose work, so it is half of all edits.
    fc.constantFrom<EditKind>('setTitle', 'setNotes')
  ),
  cardIndex: fc.nat(3),
  number: fc.nat(1000),
});

export function buildRandomEdit(
  { kind, cardIndex, number }: RandomEdit,
  records: BoardRecords,
  userId: string,
  text: string
): OperationDraft[] {
  const cards = listRecords(records.cards).sort((first, second) => first.x - second.x);
  const card = cards[cardIndex % cards.length];
  if (!card) {
    return [buildCardCreate(randomUUID(), { kind: 'idea', x: number, y: 0, title: text })];
  }
  const withRecord: EditContext['withRecord'] = (table, build) => {
    const record = listRecords(table)[number % table.size];
    return record ? build(record) : [];
  };
  return EDIT_BUILDERS[kind]({ records, userId, card, text, number, withRecord });
}
