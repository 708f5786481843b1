import type { ChangeSet } from '../records/types';

/** Bounds what one board keeps in storage. */
const MAX_CARD_COUNT = 500;

export interface RecentCardChange {
  cardId: string;
  userId: string;
  kind: 'edit' | 'comment';
  revision: number;
}

/** What other people did on one board since the user's last visit. */
export interface RecentChanges {
  /** The latest change of each card, by card id. Empty when only ink or connections changed. */
  cards: Record<string, RecentCardChange>;
}

function listCardChanges(changes: ChangeSet, ownUserId: string): RecentCardChange[] {
  const candidates = [
    ...changes.cards.map(card => [card, card.id, card.updatedBy, 'edit'] as const),
    ...changes.checklistItems.map(item => [item, item.cardId, item.updatedBy, 'edit'] as const),
    ...changes.comments.map(
      comment => [comment, comment.cardId, comment.userId, 'comment'] as const
    ),
  ];
  return candidates.flatMap(([{ revision, deletedAt }, cardId, userId, kind]) =>
    userId === null || userId === ownUserId || deletedAt ? [] : { cardId, userId, kind, revision }
  );
}

function hasOtherChanges({ cards, connections, strokes }: ChangeSet, ownUserId: string): boolean {
  const userIds = [
    ...cards.map(card => card.updatedBy),
    ...connections.map(connection => connection.updatedBy),
    // A deleted stroke does not say who erased it.
    ...strokes.map(stroke => (stroke.deletedAt ? null : stroke.createdBy)),
  ];
  return userIds.some(userId => userId !== null && userId !== ownUserId);
}

/** Returns `previous` when no other person's work is in `changes`. */
export function mergeRecentChanges(
  previous: RecentChanges | undefined,
  changes: ChangeSet,
  ownUserId: string
): RecentChanges | undefined {
  const cardChanges = listCardChanges(changes, ownUserId);
  if (cardChanges.length === 0 && !hasOtherChanges(changes, ownUserId)) {
    return previous;
  }
  const latestChanges = [...Object.values(previous?.cards ?? {}), ...cardChanges]
    .sort((first, second) => first.revision - second.revision)
    .slice(-MAX_CARD_COUNT);
  return { cards: Object.fromEntries(latestChanges.map(change => [change.cardId, change])) };
}
