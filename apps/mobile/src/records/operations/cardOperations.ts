import { getCardConnections, getChecklistItems } from '../lookups';
import { getRecord } from '../recordTable';
import type { BoardRecords, Card, ConflictingValue, OperationDraft } from '../types';
import { buildChecklistItemCreate } from './checklistOperations';
import { buildConnectionCreate } from './connectionOperations';

export const CARD_FIELD_NAMES = [
  'kind',
  'title',
  'notes',
  'categoryId',
  'tags',
  'status',
  'x',
  'y',
  'w',
  'h',
  'photoKey',
  'shapeType',
  'isPinned',
] as const;

export type CardFields = Pick<Card, (typeof CARD_FIELD_NAMES)[number]>;
export type NewCardFields = Pick<CardFields, 'kind' | 'x' | 'y'> & Partial<CardFields>;

/** In board units. For kinds that size to their content, `h` is an estimate for server layout. */
export const DEFAULT_CARD_SIZES: Record<Card['kind'], Pick<Card, 'w' | 'h'>> = {
  idea: { w: 200, h: 96 },
  checklist: { w: 200, h: 120 },
  sticky: { w: 150, h: 130 },
  photo: { w: 220, h: 165 },
  shape: { w: 180, h: 120 },
  cluster: { w: 160, h: 52 },
};

export function buildCardCreate(cardId: string, fields: NewCardFields): OperationDraft {
  const initialFields: CardFields = {
    title: '',
    notes: '',
    categoryId: null,
    tags: [],
    status: 'open',
    photoKey: null,
    shapeType: null,
    isPinned: false,
    ...DEFAULT_CARD_SIZES[fields.kind],
    ...fields,
  };
  return { type: 'card:upsert', recordId: cardId, fields: initialFields };
}

/** Moves, resizes, retitles, categorises, pins, or changes the status or kind of a card. */
export function buildCardUpdate(cardId: string, fields: Partial<CardFields>): OperationDraft {
  return { type: 'card:upsert', recordId: cardId, fields };
}

export function buildCardDelete(cardId: string): OperationDraft {
  return { type: 'card:delete', recordId: cardId, fields: {} };
}

export function buildCardRestore(cardId: string): OperationDraft {
  return { type: 'card:restore', recordId: cardId, fields: {} };
}

/** The new card takes its parent's category unless `fields` names one. */
export function buildConnectedCardCreate(
  parent: Card,
  cardId: string,
  fields: NewCardFields
): OperationDraft[] {
  return [
    buildCardCreate(cardId, { categoryId: parent.categoryId, ...fields }),
    buildConnectionCreate(parent.id, cardId),
  ];
}

export function buildQuestionAnswer(
  question: Card,
  cardId: string,
  fields: NewCardFields
): OperationDraft[] {
  return [
    ...buildConnectedCardCreate(question, cardId, fields),
    buildCardUpdate(question.id, { status: 'decided' }),
  ];
}

function getCardFields(card: Card): CardFields {
  return Object.fromEntries(CARD_FIELD_NAMES.map(name => [name, card[name]])) as CardFields;
}

/**
 * Copies cards with their checklists and the connections among them.
 * `copyIds` maps the id of each source card to the id of its copy.
 */
export function buildCardCopies(
  records: BoardRecords,
  copyIds: ReadonlyMap<string, string>,
  getChangedFields: (card: Card) => Partial<CardFields>,
  generateId: () => string
): OperationDraft[] {
  const cards: OperationDraft[] = [];
  const dependents: OperationDraft[] = [];
  copyIds.forEach((copyId, cardId) => {
    const card = getRecord(records.cards, cardId);
    if (!card) {
      return;
    }
    cards.push(buildCardCreate(copyId, { ...getCardFields(card), ...getChangedFields(card) }));
    for (const { text, done, order } of getChecklistItems(records, cardId)) {
      dependents.push(buildChecklistItemCreate(generateId(), copyId, { text, done, order }));
    }
    for (const { fromCardId, toCardId, label } of getCardConnections(records, cardId)) {
      const targetId = copyIds.get(toCardId);
      if (fromCardId === cardId && targetId) {
        dependents.push(buildConnectionCreate(copyId, targetId, label));
      }
    }
  });
  return [...cards, ...dependents];
}

export function buildConflictingValueDelete(conflictingValueId: string): OperationDraft {
  return { type: 'conflictingValue:delete', recordId: conflictingValueId, fields: {} };
}

/** Replaces the card's text with the other version; undo brings the replaced text back. */
export function buildConflictingValueAccept(conflictingValue: ConflictingValue): OperationDraft[] {
  return [
    buildCardUpdate(conflictingValue.cardId, { [conflictingValue.field]: conflictingValue.value }),
    buildConflictingValueDelete(conflictingValue.id),
  ];
}
