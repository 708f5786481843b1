import { randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';

import type { Account } from '../../src/api/accountApi';
import { createApiClient } from '../../src/api/client';
import { createCredentials } from '../../src/api/credentials';
import { sessionStarted } from '../../src/auth/sessionSlice';
import { selectBoardRecords } from '../../src/records/selectors';
import type { BoardRecords, OperationDraft } from '../../src/records/types';
import { createStore, type AppStore, type RootState } from '../../src/state/store';
import { applyEdit } from '../../src/sync/edits';
import { startSync, stopSync, type SyncTiming } from '../../src/sync/lifecycle';
import { openBoard } from '../../src/sync/openBoard';
import { selectBoardStatus } from '../../src/sync/selectors';
import type { SyncHandle } from '../../src/sync/syncSession';
import { createSyncTransport, type SyncTransport } from '../../src/sync/syncTransport';
import { FakeKeyValueStorage } from '../fakes/fakeKeyValueStorage';
import { createFakeServices, type FakeServices } from '../fakes/fakeServices';

const WAIT_TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 10;

const TEST_TIMING: SyncTiming = {
  minRetryDelayMs: 20,
  maxRetryDelayMs: 200,
  revisionCheckIntervalMs: 2_000,
};

export interface SyncClientOptions {
  serverUrl: string;
  token: string;
  clockOffsetMs?: number;
  /** Inserts faults or observers between the sync code and the server. */
  wrapTransport?: (transport: SyncTransport) => SyncTransport;
}

export async function waitUntil(
  description: string,
  condition: () => unknown | Promise<unknown>
): Promise<void> {
  const deadline = Date.now() + WAIT_TIMEOUT_MS;
  while (!(await condition())) {
    if (Date.now() > deadline) {
      throw new Error(`timed out after ${WAIT_TIMEOUT_MS} ms waiting until ${description}`);
    }
    await delay(POLL_INTERVAL_MS);
  }
}

/** One device without screens: the app's store and sync code on fake storage and network. */
export class SyncClient {
  private sync: SyncHandle = { session: null, stopSession: null };
  store: AppStore;

  private constructor(
    private readonly options: SyncClientOptions,
    readonly account: Account,
    public services: FakeServices
  ) {
    this.store = this.createStore().store;
  }

  static async start(
    options: SyncClientOptions,
    services = createFakeServices(options.serverUrl)
  ): Promise<SyncClient> {
    const headers = { Authorization: `Bearer ${options.token}` };
    const response = await fetch(`${options.serverUrl}/api/v1/account`, { headers });
    const client = new SyncClient(options, (await response.json()) as Account, services);
    await client.launch();
    return client;
  }

  getState(): RootState {
    return this.store.getState();
  }

  getRecords(boardId: string): BoardRecords {
    const records = selectBoardRecords(this.getState(), boardId);
    if (!records) {
      throw new Error(`board ${boardId} is not in memory`);
    }
    return records;
  }

  /** Resolves, once the board is shown, to the function that closes it. */
  async openBoard(boardId: string): Promise<() => void> {
    const closeBoard = this.store.dispatch(openBoard(boardId));
    await waitUntil(
      `board ${boardId} is ready`,
      () => selectBoardStatus(this.getState(), boardId) === 'ready'
    );
    return closeBoard;
  }

  applyEdit(boardId: string, ...drafts: OperationDraft[]): void {
    if (!this.store.dispatch(applyEdit(boardId, drafts))) {
      throw new Error(`the edit of board ${boardId} was refused on the device`);
    }
  }

  setConnected(isConnected: boolean): void {
    this.services.network.setConnected(isConnected);
  }

  waitUntilJoined(boardId: string): Promise<void> {
    return waitUntil(
      `board ${boardId} is live`,
      () => this.sync.session?.boards.get(boardId)?.isLive
    );
  }

  /** Waits until the outbox is empty and no request, background fetch or write is outstanding. */
  waitUntilIdle(): Promise<void> {
    return waitUntil('sync is idle', () => {
      const { session } = this.sync;
      return (
        session?.activeSync === null &&
        !session.isBoardListStale &&
        session.outbox.getBoardIds().length === 0 &&
        Array.from(session.boards.values()).every(board => !board.activeSync && !board.needsFetch)
      );
    });
  }

  /** Lets writes that have been started reach the fake storage, which settles in microtasks. */
  async flushWrites(): Promise<void> {
    await delay(0);
  }

  /** Kills the app and starts it again: only what storage holds at this moment survives. */
  async restart(): Promise<void> {
    const keyValueStorage = new FakeKeyValueStorage();
    this.services.keyValueStorage.entries.forEach((value, key) =>
      keyValueStorage.entries.set(key, value)
    );
    await this.stop();
    this.services = { ...this.services, keyValueStorage };
    await this.launch();
  }

  stop(): Promise<void> {
    return this.store.dispatch(stopSync());
  }

  private createStore(): { store: AppStore; transport: SyncTransport } {
    const { serverUrl, token, clockOffsetMs = 0, wrapTransport } = this.options;
    const credentials = createCredentials(() => void this.stop());
    credentials.setToken(token);
    const apiClient = createApiClient(serverUrl, credentials);
    const transport = createSyncTransport(serverUrl, apiClient, credentials);
    this.sync = { session: null, stopSession: null };
    const store = createStore({
      services: this.services,
      apiClient,
      credentials,
      sync: this.sync,
      clock: { now: () => Date.now() + clockOffsetMs },
      generateId: randomUUID,
    });
    return { store, transport: wrapTransport?.(transport) ?? transport };
  }

  private async launch(): Promise<void> {
    const { store, transport } = this.createStore();
    this.store = store;
    await store.dispatch(startSync(this.account.id, { transport, timing: TEST_TIMING }));
    store.dispatch(sessionStarted(this.account));
  }
}
