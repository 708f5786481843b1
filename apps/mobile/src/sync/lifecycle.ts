import { getAccountPrefix } from '../state/accountStorage';
import type { AppThunk } from '../state/store';
import { checkRevisions, syncAccount } from './accountSync';
import { setOnline } from './connectivity';
import { persistOutbox, publishUnsentCount } from './persistence';
import { PresenceChannel } from './presenceChannel';
import { handleSocketEvent, joinOpenBoard, resetRoom } from './realtime';
import { RetryTimer, type RetryDelays } from './retryTimer';
import { JsonStorage } from './storage/jsonStorage';
import { Outbox } from './storage/outbox';
import { StoredCollection } from './storage/storedCollection';
import type { SyncSession } from './syncSession';
import { syncStateChanged } from './syncSlice';
import { createSyncTransport, type SyncTransport } from './syncTransport';

export interface SyncTiming extends RetryDelays {
  revisionCheckIntervalMs: number;
}

export interface SyncOptions {
  transport?: SyncTransport;
  timing?: SyncTiming;
}

const DEFAULT_TIMING: SyncTiming = {
  minRetryDelayMs: 500,
  maxRetryDelayMs: 15_000,
  revisionCheckIntervalMs: 30_000,
};

function handleConnect(session: SyncSession): void {
  session.isSocketConnected = true;
  void joinOpenBoard(session);
  void checkRevisions(session, !session.getState().sync.isOnline);
}

function handleDisconnect(session: SyncSession): void {
  session.isSocketConnected = false;
  resetRoom(session);
  if (session.isNetworkConnected) {
    // The retry's request decides whether the server is unreachable or only the socket is.
    session.isBoardListStale = true;
    session.retryTimer.scheduleRetry();
  }
}

function handleNetworkChange(session: SyncSession, isConnected: boolean): void {
  session.isNetworkConnected = isConnected;
  if (isConnected) {
    session.retryTimer.cancelRetry();
    void checkRevisions(session, true);
  } else {
    setOnline(session, false);
    session.socket.disconnect();
    void syncAccount(session);
  }
}

async function loadStoredData(session: SyncSession): Promise<void> {
  const { collections, outbox } = session;
  const summaries = await collections.summaries.load();
  const recoveries = await collections.recoveries.load();
  const recentChanges = await collections.recentChanges.load();
  await outbox.load();
  const boardListStatus = Object.keys(summaries).length > 0 ? 'ready' : 'loading';
  session.dispatch(syncStateChanged({ summaries, recoveries, recentChanges, boardListStatus }));
  outbox.getBoardIds().forEach(boardId => publishUnsentCount(session, boardId));
}

function createSession(
  userId: string,
  transport: SyncTransport,
  timing: SyncTiming
): AppThunk<SyncSession> {
  return (dispatch, getState, extra) => {
    const storage = new JsonStorage(extra.services.keyValueStorage, getAccountPrefix(userId));
    const session: SyncSession = {
      userId,
      clock: extra.clock,
      transport,
      socket: transport.createSocket({
        onConnect: () => handleConnect(session),
        onDisconnect: () => handleDisconnect(session),
        onEvent: (name, payload) => handleSocketEvent(session, name, payload),
      }),
      storage,
      outbox: new Outbox(storage),
      collections: {
        summaries: new StoredCollection(storage, 'summaries/'),
        recoveries: new StoredCollection(storage, 'recoveries/'),
        recentChanges: new StoredCollection(storage, 'recentChanges/'),
      },
      presence: new PresenceChannel(),
      retryTimer: new RetryTimer(timing, () => void syncAccount(session)),
      boards: new Map(),
      openBoardIds: [],
      failedStorageScopes: new Set(),
      recentBoardIds: [],
      joinedBoardId: null,
      activeSync: null,
      isResyncRequested: false,
      isBoardListStale: true,
      isNetworkConnected: true,
      isSocketConnected: false,
      isStopped: false,
      dispatch: action => void (session.isStopped || dispatch(action)),
      getState,
      generateId: () => extra.generateId(),
    };
    return session;
  };
}

/**
 * Resolves once the outbox and the cached board list are in the store; needs no server. Rejects
 * when storage cannot be read, since going on could overwrite unsent changes.
 */
export function startSync(userId: string, options: SyncOptions = {}): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { sync, services, apiClient, credentials }) => {
    await sync.stopSession?.();
    const {
      transport = createSyncTransport(services.serverUrl, apiClient, credentials),
      timing = DEFAULT_TIMING,
    } = options;
    const session = dispatch(createSession(userId, transport, timing));
    await loadStoredData(session);

    sync.session = session;
    const unsubscribe = services.network.subscribe(isConnected =>
      handleNetworkChange(session, isConnected)
    );
    const revisionTimer = setInterval(
      () => void checkRevisions(session, session.openBoardIds.length === 0),
      timing.revisionCheckIntervalMs
    );
    async function closeSession(): Promise<void> {
      sync.session = null;
      session.isStopped = true;
      unsubscribe();
      clearInterval(revisionTimer);
      session.retryTimer.stop();
      session.socket.disconnect();
      session.presence.close();
      await persistOutbox(session);
      await session.storage.close();
    }
    // A second caller waits for the first one's writes, since it may go on to erase the account.
    let closing: Promise<void> | undefined;
    sync.stopSession = () => (closing ??= closeSession());
    void persistOutbox(session);
  };
}

/** Stores what is unsent. After it resolves, nothing more is written for the account. */
export function stopSync(): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { sync }) => sync.stopSession?.();
}

/** For the app's return to the foreground, when its socket may have died unnoticed. */
export function resumeSync(): AppThunk {
  return (_dispatch, _getState, { sync: { session } }) => {
    if (session) {
      session.retryTimer.cancelRetry();
      void checkRevisions(session, true);
    }
  };
}
