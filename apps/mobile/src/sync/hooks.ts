import { useCallback, useEffect, useMemo } from 'react';
import { shallowEqual } from 'react-redux';

import { useAppDispatch, useAppSelector } from '../state/hooks';
import type { AppThunk } from '../state/store';
import { openBoard, reloadBoard } from './openBoard';
import { PresenceChannel } from './presenceChannel';
import {
  selectBoardStatus,
  selectIsOnline,
  selectSyncStatus,
  type BoardStatus,
  type SyncStatus,
} from './selectors';

/** Loads the board and keeps it live while the caller is mounted. Several callers may overlap. */
export function useOpenBoard(boardId: string): { status: BoardStatus; retry(): void } {
  const dispatch = useAppDispatch();
  useEffect(() => dispatch(openBoard(boardId)), [dispatch, boardId]);
  const status = useAppSelector(state => selectBoardStatus(state, boardId));
  const retry = useCallback(() => void dispatch(reloadBoard(boardId)), [dispatch, boardId]);
  return { status, retry };
}

export function useSyncStatus(boardId: string): SyncStatus {
  return useAppSelector(state => selectSyncStatus(state, boardId), shallowEqual);
}

export function useIsOnline(): boolean {
  return useAppSelector(selectIsOnline);
}

function getPresenceChannel(): AppThunk<PresenceChannel> {
  return (_dispatch, _getState, { sync }) => sync.session?.presence ?? new PresenceChannel();
}

/** The channel of the open board. It keeps its identity and causes no render. */
export function usePresenceChannel(): PresenceChannel {
  const dispatch = useAppDispatch();
  return useMemo(() => dispatch(getPresenceChannel()), [dispatch]);
}
