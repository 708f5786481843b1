import { getErrorCode } from '../api/errors';
import type { Schemas } from '../api/types';
import type { ChangeSet } from '../records/types';
import { refreshBoard } from './boardSync';
import { applyToLoadedBoard } from './incomingChanges';
import { getBoardRuntime, getLoadedBoard, type SyncSession } from './syncSession';

export function resetRoom(session: SyncSession): void {
  if (session.joinedBoardId !== null) {
    getBoardRuntime(session, session.joinedBoardId).isLive = false;
  }
  session.joinedBoardId = null;
  session.presence.close();
}

/** Moves the socket to the room of the board opened last, or out of every room. */
export async function joinOpenBoard(session: SyncSession): Promise<void> {
  const { socket, joinedBoardId } = session;
  const boardId = session.openBoardIds.at(-1) ?? null;
  if (boardId === joinedBoardId) {
    return;
  }
  if (joinedBoardId !== null) {
    socket.emitEvent('leave', { boardId: joinedBoardId });
    resetRoom(session);
  }
  if (boardId === null || !session.isSocketConnected) {
    return;
  }
  try {
    const room = await socket.sendRequest<Schemas['JoinResponse']>('join', { boardId });
    if (session.openBoardIds.at(-1) !== boardId) {
      socket.emitEvent('leave', { boardId });
      return;
    }
    session.joinedBoardId = boardId;
    session.presence.open(message => socket.emitEvent('cursor', { boardId, ...message }));
    const state = getLoadedBoard(session, boardId);
    if (state?.epoch === room.epoch && state.revision >= room.revision) {
      getBoardRuntime(session, boardId).isLive = true;
    } else {
      await refreshBoard(session, boardId);
    }
  } catch (error) {
    const isUnavailable = getErrorCode(error) === 'not_found' && !getLoadedBoard(session, boardId);
    if (!isUnavailable) {
      // Also the case of a new board whose creation is still on its way.
      session.retryTimer.scheduleRetry();
    }
  }
}

/** Applies a change set that was not asked for: a broadcast, or part of another feature's reply. */
export function receiveChanges(session: SyncSession, changes: ChangeSet): void {
  const state = getLoadedBoard(session, changes.boardId);
  if (state?.epoch === changes.epoch && changes.fromRevision <= state.revision) {
    void applyToLoadedBoard(session, state, changes, []);
  } else {
    void refreshBoard(session, changes.boardId);
  }
}

function receiveCursors(session: SyncSession, events: Schemas['CursorEvent'][]): void {
  const remoteEvents = events.filter(
    ({ boardId, userId }) => boardId === session.joinedBoardId && userId !== session.userId
  );
  if (remoteEvents.length > 0) {
    session.presence.receiveCursors(remoteEvents);
  }
}

function receiveAccessChange(session: SyncSession, event: Schemas['AccessChangedEvent']): void {
  if (event.role === null && event.boardId === session.joinedBoardId) {
    resetRoom(session);
  }
  void refreshBoard(session, event.boardId);
}

function receiveEvent(session: SyncSession, name: string, payload: unknown): void {
  switch (name) {
    case 'presence:leave':
      return session.presence.removePresence((payload as Schemas['PresenceLeaveEvent']).userId);
    case 'access:changed':
      return receiveAccessChange(session, payload as Schemas['AccessChangedEvent']);
    default:
      // Change sets are named after their operation. A newer server may send other events too.
      if (typeof payload === 'object' && payload !== null && 'fromRevision' in payload) {
        receiveChanges(session, payload as ChangeSet);
      }
  }
}

/** Consecutive cursors apply together. They keep their order with other events, which end drags. */
export function handleSocketEvent(session: SyncSession, name: string, payload: unknown): void {
  const events = (name === 'batch' ? payload : [[name, payload]]) as [string, unknown][];
  const cursors: Schemas['CursorEvent'][] = [];
  for (const [eventName, eventPayload] of events) {
    if (eventName === 'cursor') {
      cursors.push(eventPayload as Schemas['CursorEvent']);
    } else {
      receiveCursors(session, cursors.splice(0));
      receiveEvent(session, eventName, eventPayload);
    }
  }
  receiveCursors(session, cursors);
}
