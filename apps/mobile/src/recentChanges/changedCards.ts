import { getCardTitle } from '../records/labels';
import { getCardComments } from '../records/lookups';
import { getRecord } from '../records/recordTable';
import type { BoardRecords } from '../records/types';
import type { RecentCardChange } from '../sync/recentChanges';

export interface ChangedCard {
  cardId: string;
  title: string;
  userId: string;
  userName: string;
  /** For example, "Editor commented: Check the permit". */
  description: string;
}

/** The changes whose cards are still on the board, newest first. */
export function listChangedCards(
  records: BoardRecords,
  changes: Readonly<Record<string, RecentCardChange>>
): ChangedCard[] {
  return Object.values(changes)
    .sort((first, second) => second.revision - first.revision)
    .flatMap(({ cardId, userId, kind }) => {
      const card = getRecord(records.cards, cardId);
      if (!card) {
        return [];
      }
      const userName = getRecord(records.members, userId)?.displayName ?? 'Someone';
      const comment = getCardComments(records, cardId)
        .filter(item => kind === 'comment' && item.userId === userId)
        .at(-1);
      const description = comment
        ? `${userName} commented: ${comment.text}`
        : `${userName} changed this`;
      return { cardId, title: getCardTitle(card), userId, userName, description };
    });
}
