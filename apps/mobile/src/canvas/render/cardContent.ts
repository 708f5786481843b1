import {
  getCardCategory,
  getCardComments,
  getCardReactions,
  getChecklistItems,
} from '../../records/lookups';
import { countReactions, type ReactionCount } from '../../records/reactionCounts';
import { getRecord } from '../../records/recordTable';
import type { BoardRecords, Card, Category, ChecklistItem } from '../../records/types';

/** Everything that a card's picture depends on. */
export interface CardContent {
  card: Card;
  category: Category | undefined;
  checklistItems: readonly ChecklistItem[];
  /** Most frequent first. */
  reactionCounts: readonly Omit<ReactionCount, 'isOwn'>[];
  commentCount: number;
}

const DRAWN_FIELDS = [
  'kind',
  'title',
  'notes',
  'status',
  'shapeType',
  'photoKey',
  'w',
  'h',
] as const;

export function getCardContent(records: BoardRecords, cardId: string): CardContent | undefined {
  const card = getRecord(records.cards, cardId);
  return (
    card && {
      card,
      category: getCardCategory(records, card),
      checklistItems: getChecklistItems(records, cardId),
      reactionCounts: countReactions(getCardReactions(records, cardId)).sort(
        (first, second) => second.count - first.count
      ),
      commentCount: getCardComments(records, cardId).length,
    }
  );
}

function areListsEqual<T>(
  first: readonly T[],
  second: readonly T[],
  isEqual: (firstItem: T, secondItem: T | undefined) => boolean
): boolean {
  return (
    first.length === second.length && first.every((item, index) => isEqual(item, second[index]))
  );
}

/** Ignores the position and the revision, so that a moved card keeps its measurement. */
export function isSameCardContent(first: CardContent, second: CardContent): boolean {
  return (
    DRAWN_FIELDS.every(field => first.card[field] === second.card[field]) &&
    first.category?.name === second.category?.name &&
    first.category?.color === second.category?.color &&
    first.commentCount === second.commentCount &&
    areListsEqual(first.card.tags, second.card.tags, Object.is) &&
    areListsEqual(
      first.checklistItems,
      second.checklistItems,
      (item, other) => item.id === other?.id && item.text === other.text && item.done === other.done
    ) &&
    areListsEqual(
      first.reactionCounts,
      second.reactionCounts,
      (reaction, other) => reaction.emoji === other?.emoji && reaction.count === other.count
    )
  );
}
