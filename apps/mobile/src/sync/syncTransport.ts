import type { AxiosInstance } from 'axios';
import { io } from 'socket.io-client';

import type { Credentials } from '../api/credentials';
import { CodedError, getErrorCode } from '../api/errors';
import type { Schemas } from '../api/types';
import type { ChangeSet, Operation } from '../records/types';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 10_000;

export type OperationsRequest = Omit<Schemas['OperationsRequest'], 'operations'> & {
  operations: Operation[];
};
export type OperationsResponse = Schemas['OperationsResponse'];

export interface SocketListener {
  onConnect(): void;
  /** Also called when an attempt to connect fails. The socket never reconnects by itself. */
  onDisconnect(): void;
  onEvent(name: string, payload: unknown): void;
}

export interface SyncSocket {
  connect(): void;
  disconnect(): void;
  emitEvent(name: string, payload: object): void;
  /** Rejects on a timeout, a disconnect, or an acknowledgement that holds an error. */
  sendRequest<Response extends object>(name: string, payload: object): Promise<Response>;
}

/** Everything that sync sends to the server. A rejection has a code for `getErrorCode`. */
export interface SyncTransport {
  listBoards(): Promise<Schemas['BoardList']>;
  createBoard(boardId: string, title: string): Promise<void>;
  duplicateBoard(boardId: string, copyId: string, title: string): Promise<void>;
  deleteBoard(boardId: string): Promise<void>;
  getChanges(boardId: string, sinceRevision: number): Promise<ChangeSet>;
  postOperations(boardId: string, request: OperationsRequest): Promise<OperationsResponse>;
  createSocket(listener: SocketListener): SyncSocket;
}

function createSocket(
  serverUrl: string,
  credentials: Credentials,
  listener: SocketListener
): SyncSocket {
  let sentToken: string | null = null;
  const socket = io(serverUrl, {
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
    // The library does not retry after a refusal or a disconnect by the server; the caller does.
    reconnection: false,
    auth: sendAuth => {
      sentToken = credentials.getToken();
      sendAuth({ token: sentToken });
    },
  });
  socket.on('connect', () => listener.onConnect());
  socket.on('disconnect', () => listener.onDisconnect());
  socket.on('connect_error', (error: Error & { data?: unknown }) => {
    if (sentToken !== null && getErrorCode(error.data) === 'unauthorized') {
      credentials.reportRefusal(sentToken);
    }
    listener.onDisconnect();
  });
  socket.onAny((name: string, payload: unknown) => listener.onEvent(name, payload));

  return {
    connect: () => socket.connect(),
    disconnect: () => socket.disconnect(),
    emitEvent(name, payload) {
      // The library would buffer it, and deliver it stale after a reconnect.
      if (socket.connected) {
        socket.emit(name, payload);
      }
    },
    async sendRequest<Response extends object>(name: string, payload: object) {
      const response = (await socket
        .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
        .emitWithAck(name, payload)
        .catch((error: unknown) => {
          // A silent connection would otherwise delay every edit until its ping times out.
          socket.disconnect();
          throw error;
        })) as Response | Schemas['ErrorResponse'];
      if ('code' in response) {
        throw new CodedError(response.code, response.message);
      }
      return response;
    },
  };
}

export function createSyncTransport(
  serverUrl: string,
  apiClient: AxiosInstance,
  credentials: Credentials
): SyncTransport {
  return {
    async listBoards() {
      return (await apiClient.get<Schemas['BoardList']>('/boards')).data;
    },
    async createBoard(id, title) {
      await apiClient.post('/boards', { id, title } satisfies Schemas['CreateBoardRequest']);
    },
    async duplicateBoard(boardId, id, title) {
      await apiClient.post(`/boards/${boardId}/duplicate`, { id, title });
    },
    async deleteBoard(boardId) {
      await apiClient.delete(`/boards/${boardId}`);
    },
    async getChanges(boardId, sinceRevision) {
      const params = { sinceRevision };
      return (await apiClient.get<ChangeSet>(`/boards/${boardId}/changes`, { params })).data;
    },
    async postOperations(boardId, request) {
      const url = `/boards/${boardId}/operations`;
      return (await apiClient.post<OperationsResponse>(url, request)).data;
    },
    createSocket: listener => createSocket(serverUrl, credentials, listener),
  };
}
