import { useEffect } from 'react';

import { UnavailableBoardState } from '../boards/UnavailableBoardState';
import { Screen } from '../design/Screen';
import type { ScreenProps } from '../navigation/routes';
import { MembershipView } from '../sharing/MembershipView';
import { SharingManager } from '../sharing/SharingManager';
import { useAppDispatch, useAppSelector } from '../state/hooks';
import { refreshBoardList } from '../sync/boardCommands';
import { selectBoardSummary } from '../sync/selectors';

export function ShareScreen({ route }: ScreenProps<'Share'>) {
  const dispatch = useAppDispatch();
  const board = useAppSelector(state => selectBoardSummary(state, route.params.boardId));
  const isOwner = board?.role === 'owner';

  useEffect(() => void dispatch(refreshBoardList()), [dispatch]);

  return (
    <Screen title="Share" isScrollable={false}>
      {board === undefined && <UnavailableBoardState />}
      {board && (isOwner ? <SharingManager board={board} /> : <MembershipView board={board} />)}
    </Screen>
  );
}
