import { once } from 'node:events';
import WebSocket from 'ws';

const PING = '2';
const PONG = '3';
const EVENT = '42';
const ACKNOWLEDGEMENT = '43';

/**
 * Socket.IO on a bare WebSocket. Unlike socket.io-client it can skip parsing broadcasts, so one
 * process can play hundreds of people, and it can stop reading.
 */
export class RawSocket {
  onEvent: ((name: string, payload: unknown) => void) | null = null;
  private nextAcknowledgementId = 0;
  private readonly callbacks = new Map<number, (reply: never) => void>();

  private constructor(readonly webSocket: WebSocket) {
    webSocket.on('message', (data: Buffer) => this.handlePacket(data));
    // A fault or the end of a run resets the connection; callers watch for "close".
    webSocket.on('error', () => webSocket.terminate());
  }

  static async join(serverUrl: string, token: string, boardId: string): Promise<RawSocket> {
    const webSocket = new WebSocket(`${serverUrl}/socket.io/?EIO=4&transport=websocket`, {
      skipUTF8Validation: true,
    });
    await once(webSocket, 'message');
    webSocket.send(`40${JSON.stringify({ token })}`);
    await once(webSocket, 'message');
    const socket = new RawSocket(webSocket);
    const reply = await socket.callEvent<{ code?: string }>('join', { boardId });
    if (reply.code) throw new Error(`join of board ${boardId} was refused: ${reply.code}`);
    return socket;
  }

  emitEvent(name: string, payload: unknown): void {
    this.webSocket.send(EVENT + JSON.stringify([name, payload]));
  }

  callEvent<Reply>(name: string, payload: unknown): Promise<Reply> {
    const id = this.nextAcknowledgementId++;
    this.webSocket.send(EVENT + id + JSON.stringify([name, payload]));
    return new Promise(resolve => this.callbacks.set(id, resolve));
  }

  private handlePacket(data: Buffer): void {
    const type = data.toString('latin1', 0, 2);
    if (type === PING) {
      this.webSocket.send(PONG);
    } else if (type === ACKNOWLEDGEMENT) {
      const start = data.indexOf('[');
      const id = Number(data.toString('latin1', 2, start));
      this.callbacks.get(id)?.(JSON.parse(data.toString('utf8', start))[0] as never);
      this.callbacks.delete(id);
    } else if (type === EVENT && this.onEvent) {
      const event = JSON.parse(data.toString('utf8', 2));
      for (const [name, payload] of event[0] === 'batch' ? event[1] : [event]) {
        this.onEvent(name, payload);
      }
    }
  }
}
