import { buildCardUpdate } from '../../records/operations/cardOperations';
import { selectCard, selectMembers } from '../../records/selectors';
import { savePreference, selectPreference, type Preference } from '../../state/preferences';
import type { AppThunk } from '../../state/store';
import { applyEdit, discardEmptyCard } from '../../sync/edits';
import { flushBoard, reloadBoard } from '../../sync/openBoard';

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

/** A card that the user opens again is in use, and is no longer discarded. */
export function untrackBlankCard(boardId: string, cardId: string): AppThunk {
  return (dispatch, getState) => {
    const preference = getBlankCardsPreference(boardId);
    const blankCards = selectPreference(getState(), preference);
    const otherCards = blankCards.filter(blankCard => blankCard.cardId !== cardId);
    if (otherCards.length < blankCards.length) dispatch(savePreference(preference, otherCards));
  };
}

/** Stops tracking the card, and deletes it if it is still empty. */
export function finishBlankCard(boardId: string, cardId: string): AppThunk {
  return dispatch => {
    dispatch(discardEmptyCard(boardId, cardId));
    dispatch(untrackBlankCard(boardId, cardId));
  };
}

/** After a restart no undo history exists, from which `discardEmptyCard` would revert the question. */
function discardAbandonedCard(boardId: string, { cardId, questionCardId }: BlankCard): AppThunk {
  return (dispatch, getState) => {
    const getCard = (id: string) => selectCard(getState(), boardId, id);
    if (!getCard(cardId)) return;
    dispatch(discardEmptyCard(boardId, cardId));
    if (!getCard(cardId) && questionCardId && getCard(questionCardId)?.status === 'decided') {
      dispatch(applyEdit(boardId, [buildCardUpdate(questionCardId, { status: 'open' })]));
    }
  };
}

/**
 * Deletes the cards that were still empty when the app was killed, and reopens their questions.
 * Keeps them for good if the board is shared, since text that another member is typing does not
 * sync until blur, or if the server's copy of the board cannot be read.
 */
export function discardAbandonedCards(boardId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const listBlankCards = () => selectPreference(getState(), getBlankCardsPreference(boardId));
    const abandonedCards = listBlankCards();
    if (abandonedCards.length === 0) return;
    await dispatch(reloadBoard(boardId));
    const isSynced = await dispatch(flushBoard(boardId));
    const canDiscard = isSynced && selectMembers(getState(), boardId).length === 1;

    for (const blankCard of abandonedCards.filter(card => listBlankCards().includes(card))) {
      if (canDiscard) dispatch(discardAbandonedCard(boardId, blankCard));
      dispatch(untrackBlankCard(boardId, blankCard.cardId));
    }
  };
}
