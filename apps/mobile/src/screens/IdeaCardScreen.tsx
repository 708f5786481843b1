import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { finishBlankCard, untrackBlankCard } from '../canvas/placement/blankCards';
import { CardSheet } from '../cards/CardSheet';
import { Button } from '../design/Button';
import { RouteSheet } from '../design/RouteSheet';
import { Text } from '../design/Text';
import type { ScreenProps } from '../navigation/routes';
import { useCloseRoute } from '../navigation/useCloseRoute';
import { buildCardRestore } from '../records/operations/cardOperations';
import { selectBoardRecords, selectCanEdit, selectCard } from '../records/selectors';
import { useAppDispatch, useAppSelector } from '../state/hooks';
import { applyEdit } from '../sync/edits';
import { markCardSeen } from '../sync/openBoard';
import { selectRecentCardChanges } from '../sync/selectors';

export function IdeaCardScreen({ route }: ScreenProps<'IdeaCard'>) {
  const { boardId, cardId, isNew = false } = route.params;
  const dispatch = useAppDispatch();
  const closeRoute = useCloseRoute();
  const records = useAppSelector(state => selectBoardRecords(state, boardId));
  const card = useAppSelector(state => selectCard(state, boardId, cardId));
  const canEdit = useAppSelector(state => selectCanEdit(state, boardId));
  const isUnseen = useAppSelector(state => cardId in selectRecentCardChanges(state, boardId));

  useEffect(() => {
    if (isUnseen) {
      dispatch(markCardSeen(boardId, cardId));
    }
  }, [dispatch, boardId, cardId, isUnseen]);

  useEffect(() => {
    if (!isNew) {
      dispatch(untrackBlankCard(boardId, cardId));
      return;
    }
    // Deferred, because React runs this cleanup before the inputs commit their text in theirs.
    return () => void Promise.resolve().then(() => dispatch(finishBlankCard(boardId, cardId)));
  }, [dispatch, boardId, cardId, isNew]);

  // The screen below explains a missing board. iOS cannot remove a modal that another one covers.
  const shouldClose = useIsFocused() && !records;
  const closeOnBoardRemoval = useEffectEvent(closeRoute);
  useEffect(() => {
    if (shouldClose) {
      closeOnBoardRemoval();
    }
  }, [shouldClose]);

  if (!records) {
    return null;
  }
  if (card) {
    return (
      <CardSheet key={cardId} records={records} card={card} isNew={isNew} onClose={closeRoute} />
    );
  }

  return (
    <RouteSheet
      title="This card is gone"
      placement="center"
      footer={
        canEdit && (
          <Button
            label="Restore card"
            icon="restore"
            onPress={() => dispatch(applyEdit(boardId, [buildCardRestore(cardId)]))}
          />
        )
      }
      onClose={closeRoute}
    >
      <Text color="textMuted">Someone deleted it from the board.</Text>
    </RouteSheet>
  );
}
