import { useCallback } from 'react';

import { UnavailableBoardState } from '../boards/UnavailableBoardState';
import { DecisionLog } from '../decisions/DecisionLog';
import { Screen } from '../design/Screen';
import type { ScreenProps } from '../navigation/routes';
import { selectBoardRecords } from '../records/selectors';
import { useAppSelector } from '../state/hooks';

export function DecisionLogScreen({ route, navigation }: ScreenProps<'DecisionLog'>) {
  const { boardId, cardId } = route.params;
  const records = useAppSelector(state => selectBoardRecords(state, boardId));
  const showCard = useCallback(
    (focusCardId: string) => navigation.popTo('Board', { boardId, focusCardId }),
    [navigation, boardId]
  );
  return (
    <Screen title={cardId ? 'Card history' : 'Decision log'} isScrollable={false}>
      {records ? (
        <DecisionLog records={records} cardId={cardId} onSelectCard={showCard} />
      ) : (
        <UnavailableBoardState />
      )}
    </Screen>
  );
}
