import assert from 'node:assert/strict';

import { POSTGRES_CRASH_SIGNAL } from '../../../../scripts/deployment/deployment';
import { RawSocket } from '../../../../scripts/deployment/rawSocket';
import { TestAccount } from '../../../../scripts/testAccount';
import type { Schemas } from '../../src/api/types';
import { waitUntil } from '../sync/syncClient';
import type { Scenario, ScenarioContext } from './scenario';

async function waitUntilRoomsAreShared({ servers, session }: ScenarioContext): Promise<void> {
  const { owner, boardId } = session;
  const sockets = await Promise.all(
    servers.map(({ url }) => RawSocket.join(url, owner.token, boardId))
  );
  const receivers = new Set<number>();
  sockets.forEach((socket, index) => {
    socket.onEvent = (name, payload) => {
      if (name === 'cursor' && (payload as Schemas['CursorEvent']).pointer?.x === 1 - index) {
        receivers.add(index);
      }
    };
  });
  await waitUntil('cursors cross between processes in both directions', async () => {
    await Promise.all(
      sockets.map((socket, x) => socket.callEvent('cursor', { boardId, pointer: { x, y: 0 } }))
    );
    return receivers.size === sockets.length;
  });
  sockets.forEach(socket => socket.webSocket.terminate());
}

async function verifyRemovalWithoutRedis({ servers, session }: ScenarioContext): Promise<void> {
  const { owner, boardId } = session;
  const editor = await TestAccount.create('Editor');
  await owner.addMember(boardId, editor, 'editor');
  const socket = await RawSocket.join(servers[0].url, editor.token, boardId);
  let isRemoved = false;
  socket.onEvent = name => (isRemoved ||= name === 'access:changed');
  await editor.api.post(`${servers[1].url}/api/v1/boards/${boardId}/leave`);
  await waitUntil('the other process applies the removal', () => isRemoved);
  socket.webSocket.terminate();
}

export const PROCESS_SCENARIOS: Record<string, Scenario> = {
  'server killed mid-write': async ({ servers: [server], session }) => {
    const { owner, boardId } = session;
    const socket = await RawSocket.join(server.url, owner.token, boardId);
    // A broadcast leaves as its acknowledgement does, and while other edits are in flight.
    await new Promise(resolve => (socket.onEvent = resolve));
    await server.process.stop('SIGKILL');
    await session.waitForEdits(30);
    await server.process.start();
  },

  'PostgreSQL crashed and restarted': async ({ database, servers: [server], session }) => {
    await database.process.stop(POSTGRES_CRASH_SIGNAL);
    await session.waitForEdits(30);
    const { status } = await fetch(`${server.url}/health/ready`);
    await database.process.start();
    assert.equal(status, 503);
    await waitUntil('the server that the checks use has reconnected', () =>
      session.owner.getBoard(session.boardId).catch(() => false)
    );
  },

  'Redis stopped': async context => {
    await context.redis.process.stop();
    await context.session.waitForEdits(30);
    await context.session.waitUntilSaved();
    await context.redis.process.start();
    await waitUntilRoomsAreShared(context);
  },

  'Redis frozen': async context => {
    context.redis.process.sendSignal('SIGSTOP');
    try {
      await context.session.waitForEdits(30);
      await context.session.waitUntilSaved();
      await verifyRemovalWithoutRedis(context);
    } finally {
      context.redis.process.sendSignal('SIGCONT');
    }
    await waitUntilRoomsAreShared(context);
  },
};
