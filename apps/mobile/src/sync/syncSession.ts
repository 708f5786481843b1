import type { UnknownAction } from '@reduxjs/toolkit';

import type { BoardState } from '../records/boardState';
import { selectBoardState } from '../records/selectors';
import type { Clock, RootState } from '../state/store';
import type { PresenceChannel } from './presenceChannel';
import type { RetryTimer } from './retryTimer';
import { BoardCache } from './storage/boardCache';
import type { JsonStorage } from './storage/jsonStorage';
import type { Outbox, OutboxEntry } from './storage/outbox';
import type { StoredCollection } from './storage/storedCollection';
import type { StoredSyncState } from './syncSlice';
import type { SyncSocket, SyncTransport } from './syncTransport';
import { TaskQueue } from './taskQueue';

/** What sync tracks for one board, whether or not its records are in memory. */
export interface BoardRuntime {
  cache: BoardCache;
  /** Orders every use of `cache`. Requests never run on it, so a slow server delays no load. */
  cacheQueue: TaskQueue;
  /** The state that `cache` holds, while the board is in memory. */
  persistedState: BoardState | null;
  /** Acknowledged entries whose keys stay in storage until `cache` holds their effect. */
  settledEntries: OutboxEntry[];
  /** The number of screens and tasks that need the records in memory. */
  retainCount: number;
  /** The running exchange with the server; it resolves to whether it succeeded. */
  activeSync: Promise<boolean> | null;
  needsFetch: boolean;
  hasFailed: boolean;
  /** Open, in its room and caught up, so the user sees other people's changes as they happen. */
  isLive: boolean;
}

/** The sync of one signed-in account. Once stopped, it cannot reach store, storage or server. */
export interface SyncSession {
  readonly userId: string;
  readonly clock: Clock;
  readonly transport: SyncTransport;
  readonly socket: SyncSocket;
  readonly storage: JsonStorage;
  readonly outbox: Outbox;
  readonly collections: {
    [Name in keyof StoredSyncState]: StoredCollection<StoredSyncState[Name][string]>;
  };
  readonly presence: PresenceChannel;
  readonly retryTimer: RetryTimer;
  readonly boards: Map<string, BoardRuntime>;
  /** One item per open screen; the last one decides the socket's room. */
  readonly openBoardIds: string[];
  /** What the device failed to store, and has not stored since. */
  readonly failedStorageScopes: Set<string>;
  /** The boards used last, which stay in memory with their undo history. */
  recentBoardIds: string[];
  joinedBoardId: string | null;
  activeSync: Promise<void> | null;
  isResyncRequested: boolean;
  isBoardListStale: boolean;
  isNetworkConnected: boolean;
  isSocketConnected: boolean;
  isStopped: boolean;
  dispatch(action: UnknownAction): void;
  getState(): RootState;
  generateId(): string;
}

/** Held by the store's thunk argument. `session` is set once its stored data has been read. */
export interface SyncHandle {
  session: SyncSession | null;
  stopSession: (() => Promise<void>) | null;
}

export function getBoardRuntime(session: SyncSession, boardId: string): BoardRuntime {
  const runtime = session.boards.get(boardId) ?? {
    cache: new BoardCache(session.storage, `boards/${boardId}/`),
    cacheQueue: new TaskQueue(),
    persistedState: null,
    settledEntries: [],
    retainCount: 0,
    activeSync: null,
    needsFetch: false,
    hasFailed: false,
    isLive: false,
  };
  session.boards.set(boardId, runtime);
  return runtime;
}

export function getLoadedBoard(session: SyncSession, boardId: string): BoardState | undefined {
  return session.isStopped ? undefined : selectBoardState(session.getState(), boardId);
}

export function getTimestamp({ clock }: SyncSession): string {
  return new Date(clock.now()).toISOString();
}

export function requireSession({ session }: SyncHandle): SyncSession {
  if (!session) {
    throw new Error('sync has not been started');
  }
  return session;
}
