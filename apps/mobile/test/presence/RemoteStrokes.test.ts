import { RemoteStrokes } from '../../src/canvas/presence/RemoteStrokes';
import type { Presence } from '../../src/sync/presenceChannel';

const stroke = { id: 'stroke', color: 'ink', width: 4, points: [{ x: 0, y: 0, pressure: 0.5 }] };
const idle: Presence = {
  userId: 'editor',
  pointer: null,
  lastPointer: null,
  draggedCards: [],
  stroke: null,
};

let visibleIds: string[];
let remoteStrokes: RemoteStrokes;

beforeEach(() => {
  jest.useFakeTimers();
  remoteStrokes = new RemoteStrokes(strokes => {
    visibleIds = strokes.map(({ id }) => id);
  });
  remoteStrokes.update([{ ...idle, stroke }], () => false);
});

afterEach(() => jest.useRealTimers());

it('shows a stroke for as long as it is being drawn', () => {
  jest.advanceTimersByTime(10_000);

  expect(visibleIds).toEqual(['stroke']);
});

it('keeps a finished stroke until its record arrives', () => {
  remoteStrokes.update([idle], () => false);
  jest.advanceTimersByTime(1_000);
  expect(visibleIds).toEqual(['stroke']);

  remoteStrokes.update([idle], () => true);
  jest.advanceTimersByTime(100);
  expect(visibleIds).toEqual([]);
});

it('removes a stroke whose record never arrives', () => {
  remoteStrokes.update([idle], () => false);
  jest.advanceTimersByTime(1_500);

  expect(visibleIds).toEqual([]);
});
