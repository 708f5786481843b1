import { selectCard } from '../records/selectors';
import { useAppSelector } from '../state/hooks';
import { selectRecentCardChanges } from '../sync/selectors';

/** Counts the changed cards that the user has not looked at and that are still on the board. */
export function useChangedCardCount(boardId: string): number {
  return useAppSelector(
    state =>
      Object.keys(selectRecentCardChanges(state, boardId)).filter(cardId =>
        selectCard(state, boardId, cardId)
      ).length
  );
}
