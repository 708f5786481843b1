import { buildCardUpdate } from '../../records/operations/cardOperations';
import { selectCard } from '../../records/selectors';
import { savePreference, selectPreference, type Preference } from '../../state/preferences';
import type { AppThunk } from '../../state/store';
import { applyEdit, discardEmptyCard } from '../../sync/edits';
import { flushBoard } from '../../sync/openBoard';

/** A card that was added without text, and whose sheet has not closed yet. */
export interface BlankCard {
  cardId: string;
  /** The question that adding the card marked as decided. */
  questionCardId?: string;
}

function getBlankCardsPreference(boardId: string): Preference<BlankCard[]> {
  return { key: `blankCards/${boardId}`, defaultValue: [] };
}

/** Stored on the device, so that the card is found again if the app is killed. */
export function trackBlankCard(boardId: string, blankCard: BlankCard): AppThunk {
  return (dispatch, getState) => {
    const preference = getBlankCardsPreference(boardId);
    dispatch(savePreference(preference, [...selectPreference(getState(), preference), blankCard]));
  };
}

/** Stops tracking the card, and deletes it if it is still empty. */
export function finishBlankCard(boardId: string, cardId: string): AppThunk {
  return (dispatch, getState) => {
    dispatch(discardEmptyCard(boardId, cardId));
    const preference = getBlankCardsPreference(boardId);
    const otherCards = selectPreference(getState(), preference).filter(
      blankCard => blankCard.cardId !== cardId
    );
    dispatch(savePreference(preference, otherCards));
  };
}

/** Deletes the cards that were still empty when the app was killed, and reopens their questions. */
export function discardAbandonedCards(boardId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const blankCards = selectPreference(getState(), getBlankCardsPreference(boardId));
    // Another member may have written in a card since, which only a sync can show.
    if (blankCards.length === 0 || !(await dispatch(flushBoard(boardId)))) return;
    const getCard = (cardId: string) => selectCard(getState(), boardId, cardId);

    for (const { cardId, questionCardId } of blankCards) {
      const wasOnBoard = getCard(cardId) !== undefined;
      dispatch(finishBlankCard(boardId, cardId));
      const isDiscarded = wasOnBoard && !getCard(cardId);
      if (isDiscarded && questionCardId && getCard(questionCardId)?.status === 'decided') {
        dispatch(applyEdit(boardId, [buildCardUpdate(questionCardId, { status: 'open' })]));
      }
    }
  };
}
