import { randomUUID } from 'node:crypto';

import { buildCard, TestAccount } from '../../../../scripts/testAccount';
import { getRecord } from '../../src/records/recordTable';
import type { Card, ChangeSet, Operation } from '../../src/records/types';
import type { OperationsResponse, SyncTransport } from '../../src/sync/syncTransport';
import type { FakeServices } from '../fakes/fakeServices';
import { getClientContent, getServerContent } from './boardContent';
import { SyncClient, waitUntil, type SyncClientOptions } from './syncClient';

const clients: SyncClient[] = [];

export async function stopClients(): Promise<void> {
  await Promise.all(clients.splice(0).map(client => client.stop()));
}

/** Pair with `afterEach(stopClients)`. */
export async function startClient(
  account: TestAccount,
  options: Partial<SyncClientOptions> = {},
  services?: FakeServices
): Promise<SyncClient> {
  const serverUrl = process.env.TEST_SERVER_URL!;
  const client = await SyncClient.start({ serverUrl, token: account.token, ...options }, services);
  clients.push(client);
  return client;
}

export async function addEditor(owner: TestAccount, boardId: string): Promise<TestAccount> {
  const editor = await TestAccount.create('Editor');
  await owner.addMember(boardId, editor, 'editor');
  return editor;
}

/** A board with one card, titled "Permit", and two people who can edit it. */
export async function createSharedBoard() {
  const owner = await TestAccount.create();
  const cardId = randomUUID();
  const boardId = await owner.createBoard('Coffee bike', [buildCard({ title: 'Permit' }, cardId)]);
  return { owner, editor: await addEditor(owner, boardId), boardId, cardId };
}

/** Starts a device with the board open, cached and live. */
export async function openOnDevice(
  account: TestAccount,
  boardId: string,
  options: Partial<SyncClientOptions> = {}
): Promise<SyncClient> {
  const client = await startClient(account, options);
  await client.openBoard(boardId);
  await client.waitUntilJoined(boardId);
  await client.waitUntilIdle();
  return client;
}

export function getClientCard(
  client: SyncClient,
  boardId: string,
  cardId: string
): Card | undefined {
  return getRecord(client.getRecords(boardId).cards, cardId);
}

export async function getServerTitles(account: TestAccount, boardId: string): Promise<string[]> {
  const { cards }: ChangeSet = await account.getBoard(boardId);
  return cards
    .filter(card => !card.deletedAt)
    .map(card => card.title)
    .sort();
}

/** Waits until every device has sent and received everything, then compares it with the server. */
export async function expectConvergence(
  account: TestAccount,
  boardId: string,
  devices: readonly SyncClient[]
): Promise<ChangeSet> {
  await Promise.all(devices.map(device => device.waitUntilIdle()));
  const snapshot: ChangeSet = await account.getBoard(boardId);
  for (const device of devices) {
    await waitUntil(
      `a device has revision ${snapshot.revision}`,
      () => device.getState().records[boardId]?.state.revision === snapshot.revision
    );
    expect(getClientContent(device.getRecords(boardId))).toEqual(getServerContent(snapshot));
  }
  return snapshot;
}

type Interceptor = (
  operations: readonly Operation[],
  send: () => Promise<OperationsResponse>,
  channel: 'rest' | 'socket'
) => Promise<OperationsResponse>;

/** Passes every request that carries operations through `interceptor`. */
export function interceptOperations(
  transport: SyncTransport,
  interceptor: Interceptor
): SyncTransport {
  return {
    ...transport,
    postOperations: (boardId, request) =>
      interceptor(request.operations, () => transport.postOperations(boardId, request), 'rest'),
    createSocket(listener) {
      const socket = transport.createSocket(listener);
      return {
        ...socket,
        sendRequest<Response extends object>(name: string, payload: object) {
          if (!('operations' in payload)) {
            return socket.sendRequest<Response>(name, payload);
          }
          const send = () => socket.sendRequest<OperationsResponse>(name, payload);
          return interceptor(
            payload.operations as Operation[],
            send,
            'socket'
          ) as Promise<Response>;
        },
      };
    },
  };
}
