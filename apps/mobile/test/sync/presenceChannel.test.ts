import { PresenceChannel } from '../../src/sync/presenceChannel';

function connectChannels() {
  const [sender, receiver] = [new PresenceChannel(), new PresenceChannel()];
  const sendMessage = jest.fn(message =>
    receiver.receiveCursors([{ ...message, boardId: 'board', userId: 'sender' }])
  );
  sender.open(sendMessage);
  return { sender, receiver, sendMessage };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('sends only the latest pointer of each interval', () => {
  const { sender, receiver, sendMessage } = connectChannels();

  [1, 2, 3].forEach(x => sender.setPointer({ x, y: 0 }));
  jest.advanceTimersByTime(100);

  expect(sendMessage).toHaveBeenCalledTimes(2);
  expect(receiver.getPresences()).toMatchObject([{ userId: 'sender', pointer: { x: 3, y: 0 } }]);
});

it('delivers every point of a stroke in progress, across several messages', () => {
  const { sender, receiver } = connectChannels();
  const points = Array.from({ length: 450 }, (_, x) => ({ x, y: 0, pressure: 0.5 }));

  sender.appendStrokePoints({ id: 'stroke', color: 'ink', width: 3 }, points);
  jest.advanceTimersByTime(200);

  expect(receiver.getPresences()[0]?.stroke?.points).toEqual(points);
});

it('keeps a person who is idle', () => {
  const { receiver } = connectChannels();

  jest.advanceTimersByTime(60_000);

  expect(receiver.getPresences()).toHaveLength(1);
});

it('drops a person who has gone silent', () => {
  const { sender, receiver } = connectChannels();

  sender.close();
  jest.advanceTimersByTime(12_000);

  expect(receiver.getPresences()).toEqual([]);
});
