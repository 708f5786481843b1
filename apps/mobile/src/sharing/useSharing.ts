import { useCallback, useEffect } from 'react';

import { sharingApi } from '../api/sharingApi';
import { selectMembers } from '../records/selectors';
import { useAppDispatch, useAppSelector } from '../state/hooks';
import { useIsOnline } from '../sync/hooks';
import { flushBoard } from '../sync/openBoard';

/** The owner's view of sharing. It reloads when someone joins or leaves the open board. */
export function useSharing(boardId: string) {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const members = useAppSelector(state => selectMembers(state, boardId));
  const [fetchSharing, { error }] = sharingApi.useLazyGetSharingQuery();
  const { data: sharing } = sharingApi.endpoints.getSharing.useQueryState(boardId);

  const reload = useCallback(async () => {
    // A board made moments ago, or offline, may not have reached the server yet.
    await dispatch(flushBoard(boardId));
    await fetchSharing(boardId);
  }, [boardId, dispatch, fetchSharing]);

  useEffect(() => {
    if (isOnline) {
      void reload();
    }
  }, [isOnline, members, reload]);

  return { sharing, error, reload };
}
