import { useEffect } from 'react';

import type { CanvasSession } from '../canvas/CanvasSession';
import { startConnection } from '../canvas/tools/connectCards';
import { showToast } from '../design/toast';
import type { RootStackParamList } from '../navigation/routes';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useAppDispatch } from '../state/hooks';

export function focusCard(session: CanvasSession, cardId: string): void {
  if (!session.cameraController.focusCard(cardId)) {
    showToast({ message: 'That card is no longer on the board.' });
  }
}

/** Acts once on the route's optional parameters, and clears them. */
export function useRouteFocus(
  session: CanvasSession | null,
  params: RootStackParamList['Board']
): void {
  const { boardId, focusCardId, focusSuggestionId, connectFromCardId, isNewDraft } = params;
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();

  useEffect(() => {
    if (!session || !(focusCardId ?? focusSuggestionId ?? connectFromCardId ?? isNewDraft)) return;
    if (isNewDraft) session.animateAssembly();
    if (focusCardId) focusCard(session, focusCardId);
    if (focusSuggestionId) session.cameraController.revealSuggestion(focusSuggestionId);
    if (connectFromCardId) dispatch(startConnection(boardId, connectFromCardId));
    navigation.replaceParams({ boardId });
  }, [
    session,
    boardId,
    focusCardId,
    focusSuggestionId,
    connectFromCardId,
    isNewDraft,
    dispatch,
    navigation,
  ]);
}
