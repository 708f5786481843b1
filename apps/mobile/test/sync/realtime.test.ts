import { PresenceChannel } from '../../src/sync/presenceChannel';
import { handleSocketEvent } from '../../src/sync/realtime';
import type { SyncSession } from '../../src/sync/syncSession';

function createSession() {
  return { joinedBoardId: 'board', userId: 'self', presence: new PresenceChannel() } as SyncSession;
}

function buildCursor(userId: string) {
  return ['cursor', { boardId: 'board', userId, pointer: { x: 1, y: 2 } }];
}

function getUserIds(session: SyncSession) {
  return session.presence.getPresences().map(({ userId }) => userId);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('notifies once for all the cursors of a batch', () => {
  const session = createSession();
  const listener = jest.fn();
  session.presence.subscribe(listener);

  handleSocketEvent(session, 'batch', ['first', 'second', 'third'].map(buildCursor));

  expect(listener).toHaveBeenCalledTimes(1);
});

it("ignores the user's own cursor in a batch", () => {
  const session = createSession();

  handleSocketEvent(session, 'batch', ['first', 'self', 'second'].map(buildCursor));

  expect(getUserIds(session)).toEqual(['first', 'second']);
});

it('applies a cursor before the departure that follows it in a batch', () => {
  const session = createSession();

  handleSocketEvent(session, 'batch', [
    buildCursor('first'),
    ['presence:leave', { boardId: 'board', userId: 'first' }],
    buildCursor('second'),
  ]);

  expect(getUserIds(session)).toEqual(['second']);
});
