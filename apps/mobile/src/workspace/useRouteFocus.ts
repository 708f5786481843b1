import { useEffect } from 'react';

import { getFittingZoom, MIN_ZOOM } from '../canvas/camera/camera';
import type { CanvasSession } from '../canvas/CanvasSession';
import { uniteRects } from '../canvas/geometry';
import { startConnection } from '../canvas/tools/connectCards';
import { showToast } from '../design/toast';
import type { RootStackParamList } from '../navigation/routes';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useAppDispatch } from '../state/hooks';

/** Bounds the text layout that measuring takes; no more cards than this fit on a screen. */
const MAX_REVEALED_CARD_COUNT = 100;

/** Returns whether the card is on the board. */
export function focusCard(session: CanvasSession, cardId: string): boolean {
  const isFound = session.cameraController.focusCard(cardId);
  if (!isFound) showToast({ message: 'That card is no longer on the board.' });
  return isFound;
}

/** Shows all the cards if they fit on screen, or else the first. */
function revealCards({ layout, cameraController }: CanvasSession, cardIds: string[]): void {
  const [firstCard, ...otherCards] = layout.getCards(cardIds.slice(0, MAX_REVEALED_CARD_COUNT));
  if (!firstCard) return;
  const bounds = otherCards.map(({ rect }) => rect).reduce(uniteRects, firstCard.rect);
  if (getFittingZoom(bounds, cameraController.viewport.contentArea) >= MIN_ZOOM) {
    cameraController.revealRect(bounds);
  } else {
    cameraController.focusCard(firstCard.card.id);
  }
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
    if (requests.revealCardIds) revealCards(session, requests.revealCardIds);
    if (focusSuggestionId) session.cameraController.revealSuggestion(focusSuggestionId);
    if (connectFromCardId) dispatch(startConnection(boardId, connectFromCardId));
    navigation.replaceParams({ boardId });
    if (openCardId && focusCard(session, openCardId)) {
      navigation.navigate('IdeaCard', { boardId, cardId: openCardId });
    }
  }, [session, params, dispatch, navigation]);
}
