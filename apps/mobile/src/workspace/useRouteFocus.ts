import { useEffect } from 'react';

import type { CanvasSession } from '../canvas/CanvasSession';
import { startConnection } from '../canvas/tools/connectCards';
import { showToast } from '../design/toast';
import type { RootStackParamList } from '../navigation/routes';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useAppDispatch } from '../state/hooks';

/** Returns whether the card is on the board. */
export function focusCard(session: CanvasSession, cardId: string): boolean {
  const isFound = session.cameraController.focusCard(cardId);
  if (!isFound) showToast({ message: 'That card is no longer on the board.' });
  return isFound;
}

/** Acts once on the route's optional parameters, and clears them. */
export function useRouteFocus(
  session: CanvasSession | null,
  params: RootStackParamList['Board']
): void {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();

  useEffect(() => {
    const { boardId, ...requests } = params;
    if (!session || !Object.values(requests).some(Boolean)) return;
    const { focusCardId, openCardId, focusSuggestionId, connectFromCardId, isNewDraft } = requests;
    if (isNewDraft) session.animateAssembly();
    if (focusCardId) focusCard(session, focusCardId);
    if (focusSuggestionId) session.cameraController.revealSuggestion(focusSuggestionId);
    if (connectFromCardId) dispatch(startConnection(boardId, connectFromCardId));
    navigation.replaceParams({ boardId });
    if (openCardId && focusCard(session, openCardId)) {
      navigation.navigate('IdeaCard', { boardId, cardId: openCardId });
    }
  }, [session, params, dispatch, navigation]);
}
