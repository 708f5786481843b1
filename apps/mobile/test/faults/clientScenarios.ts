import { RawSocket } from '../../../../scripts/deployment/rawSocket';
import { selectSyncStatus } from '../../src/sync/selectors';
import { waitUntil } from '../sync/syncClient';
import type { Scenario } from './scenario';

const FLOOD_MESSAGE_COUNT = 100_000;
const RESTART_COUNT = 8;

function buildLargeCursor(boardId: string) {
  const points = Array.from({ length: 200 }, (_, x) => ({
    x: x + 0.123456,
    y: x + 0.654321,
    pressure: 0.123456,
  }));
  const stroke = { id: boardId, color: 'ink', width: 3, startIndex: 0, points };
  return { boardId, pointer: null, stroke };
}

export const CLIENT_SCENARIOS: Record<string, Scenario> = {
  'client that stops reading': async ({ servers: [server], session: { owner } }) => {
    // A board of its own, so that the devices do not have to parse the traffic that fills it.
    const boardId = await owner.createBoard('Stalled');
    const stalled = await RawSocket.join(server.url, owner.token, boardId);
    const sender = await RawSocket.join(server.url, owner.token, boardId);
    let isDropped = false;
    sender.onEvent = name => (isDropped ||= name === 'presence:leave');
    stalled.webSocket.pause();
    const cursor = buildLargeCursor(boardId);
    await waitUntil('the stalled client is dropped', async () => {
      await Promise.all([1, 2, 3].map(() => sender.callEvent('cursor', cursor)));
      return isDropped;
    });
    [stalled, sender].forEach(socket => socket.webSocket.terminate());
  },

  'client that floods': async ({ servers: [server], session }) => {
    const { owner, boardId } = session;
    const socket = await RawSocket.join(server.url, owner.token, boardId);
    for (let index = 0; index < FLOOD_MESSAGE_COUNT; index++) {
      socket.emitEvent('cursor', { boardId, pointer: { x: index, y: 0 } });
    }
    await session.waitForEdits(60);
    await session.waitUntilSaved();
    socket.webSocket.terminate();
  },

  'device storage full': async ({ session }) => {
    const [device] = session.devices;
    const getState = () => selectSyncStatus(device.getState(), session.boardId).state;
    device.services.keyValueStorage.writeError = new Error('database or disk is full');
    await waitUntil('the failure is shown', () => getState() === 'storageFailed');
    await session.waitForEdits(30);
    device.services.keyValueStorage.writeError = null;
    await waitUntil('storage has recovered', () => getState() !== 'storageFailed');
    await session.restartDevice(device);
  },

  'app killed mid-edit': async ({ session }) => {
    for (let index = 0; index < RESTART_COUNT; index++) {
      // A device has just made an edit, whose request is still in flight.
      await session.waitForEdits(4);
      await Promise.all(session.devices.map(device => session.restartDevice(device)));
    }
  },
};
