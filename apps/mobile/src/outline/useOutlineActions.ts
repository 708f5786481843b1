import { AccessibilityInfo } from 'react-native';

import type { AddCardOptions } from '../canvas/placement/addCard';
import { useAddCard } from '../canvas/placement/useAddCard';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { buildCardUpdate } from '../records/operations/cardOperations';
import {
  buildSuggestionAccept,
  buildSuggestionDismiss,
} from '../records/operations/suggestionOperations';
import type { Card, CardStatus, Suggestion } from '../records/types';
import { useApplyEdit } from '../sync/useApplyEdit';

export function useOutlineActions(boardId: string) {
  const navigation = useAppNavigation();
  const applyEdit = useApplyEdit(boardId);
  const addCard = useAddCard(boardId);

  function addIdea(options: Omit<AddCardOptions, 'kind'> = {}) {
    const cardId = addCard({ kind: 'idea', ...options });
    if (cardId) {
      navigation.navigate('IdeaCard', { boardId, cardId, isNew: true });
    }
  }

  return {
    addIdea,
    openCard: (cardId: string) => navigation.navigate('IdeaCard', { boardId, cardId }),
    showCard: (cardId: string) => navigation.popTo('Board', { boardId, focusCardId: cardId }),
    choosePerspective: (cardId: string) =>
      navigation.navigate('PerspectivePicker', { boardId, cardId }),
    openSuggestion: (suggestionId: string) =>
      navigation.navigate('Suggestion', { boardId, suggestionId }),
    setStatus: (cardId: string, status: CardStatus) =>
      applyEdit([buildCardUpdate(cardId, { status })]),
    answerQuestion: (cardId: string) => addIdea({ parentCardId: cardId, isAnswer: true }),
    acceptSuggestion(suggestion: Suggestion, anchor: Card) {
      applyEdit([buildSuggestionAccept(suggestion, anchor)]);
      AccessibilityInfo.announceForAccessibility('Suggestion accepted');
    },
    dismissSuggestion(suggestion: Suggestion) {
      applyEdit([buildSuggestionDismiss(suggestion.id)]);
      AccessibilityInfo.announceForAccessibility('Suggestion dismissed');
    },
  };
}

export type OutlineActions = ReturnType<typeof useOutlineActions>;
