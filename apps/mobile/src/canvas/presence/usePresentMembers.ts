import { useMemo, useSyncExternalStore } from 'react';

import { selectMembers, selectUserId } from '../../records/selectors';
import type { Member } from '../../records/types';
import { useAppSelector } from '../../state/hooks';
import { usePresenceChannel } from '../../sync/hooks';

/** The other people on the open board. Renders again only when someone arrives or leaves. */
export function usePresentMembers(boardId: string): Member[] {
  const channel = usePresenceChannel();
  const ownUserId = useAppSelector(selectUserId);
  const members = useAppSelector(state => selectMembers(state, boardId));
  const joinedUserIds = useSyncExternalStore(channel.subscribe, () =>
    channel
      .getPresences()
      .map(presence => presence.userId)
      .join()
  );
  return useMemo(
    () =>
      joinedUserIds
        .split(',')
        .flatMap(userId => members.filter(({ id }) => id === userId && id !== ownUserId)),
    [joinedUserIds, members, ownUserId]
  );
}
