import { useCallback } from 'react';

import { Chat } from '../assistant/chat/Chat';
import { UnavailableBoardState } from '../boards/UnavailableBoardState';
import { Screen } from '../design/Screen';
import type { ScreenProps } from '../navigation/routes';
import { selectBoard } from '../records/selectors';
import { useAppSelector } from '../state/hooks';

export function AskBoardScreen({ route, navigation }: ScreenProps<'AskBoard'>) {
  const { boardId } = route.params;
  const hasBoard = useAppSelector(state => selectBoard(state, boardId) !== undefined);
  const showCard = useCallback(
    (focusCardId: string) => navigation.popTo('Board', { boardId, focusCardId }),
    [navigation, boardId]
  );
  return (
    <Screen title="Ask board" isScrollable={false}>
      {hasBoard ? <Chat boardId={boardId} onSelectCard={showCard} /> : <UnavailableBoardState />}
    </Screen>
  );
}
