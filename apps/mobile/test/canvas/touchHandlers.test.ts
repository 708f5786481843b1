import type { CanvasEvent } from '../../src/canvas/gestures/canvasEvents';
import { updatePressure } from '../../src/canvas/gestures/liveStroke';
import {
  handleGestureEnd,
  handleRelease,
  handleTouchesDown,
  handleTouchesMove,
  handleTouchesUp,
} from '../../src/canvas/gestures/touchHandlers';
import { createSharedState, type InputSettings } from '../../src/canvas/sharedState';

const CARD_RECT = { x: 100, y: 100, width: 200, height: 100 };

function setUp(settings: Partial<InputSettings>) {
  const events: CanvasEvent[] = [];
  const emit = (event: CanvasEvent) => event.type !== 'pointerMove' && events.push(event);
  const state = { ...createSharedState(() => {}), emit };
  const card = { kind: 'card' as const, id: 'card', rect: CARD_RECT, ownerRect: CARD_RECT };
  state.settings.value = { ...state.settings.value, canEdit: true, ...settings };
  state.frame.value = { ...state.frame.value, hitTargets: [card] };
  return { state, events };
}

const touchAt = (x: number, y: number, id = 0) => ({ id, x, y });

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('pans instead of dragging a card for a viewer', () => {
  const { state, events } = setUp({ canEdit: false });

  handleTouchesDown(state, [touchAt(150, 150)], false);
  handleTouchesMove(state, [touchAt(190, 150)]);
  handleTouchesUp(state, []);

  expect(state.camera.value).toEqual({ x: -40, y: 0, zoom: 1 });
  expect(events).toEqual([]);
});

it('draws with a stylus on the paper while no tool is active', () => {
  const { state, events } = setUp({ tool: 'select' });

  handleTouchesDown(state, [touchAt(10, 10)], true);
  handleTouchesMove(state, [touchAt(50, 10)]);
  handleTouchesUp(state, []);

  expect(events).toMatchObject([{ type: 'strokeEnd', points: [{ x: 10 }, { x: 50 }] }]);
});

it('drags a card with a stylus while no tool is active', () => {
  const { state, events } = setUp({ tool: 'select' });

  handleTouchesDown(state, [touchAt(150, 150)], true);
  handleTouchesMove(state, [touchAt(190, 150)]);
  handleTouchesUp(state, []);

  expect(events.map(({ type }) => type)).toEqual(['dragStart', 'dragEnd']);
});

it('continues a fast pan after the finger lifts', () => {
  const { state } = setUp({});
  handleTouchesDown(state, [touchAt(0, 0)], false);
  handleTouchesMove(state, [touchAt(50, 0)]);
  handleTouchesUp(state, []);

  handleRelease(state, { x: 1000, y: 0 });
  handleGestureEnd(state);
  jest.advanceTimersByTime(1000);

  expect(state.camera.value.x).toBeCloseTo(-300);
  expect(state.isCameraAnimating.value).toBe(false);
});

it('does not jump when one finger of a pinch lifts', () => {
  const { state } = setUp({});
  handleTouchesDown(state, [touchAt(0, 0), touchAt(100, 0, 1)], false);
  handleTouchesMove(state, [touchAt(0, 0), touchAt(200, 0, 1)]);

  handleTouchesUp(state, [touchAt(200, 0, 1)]);
  handleTouchesMove(state, [touchAt(220, 0, 1)]);

  expect(state.camera.value).toEqual({ x: -10, y: 0, zoom: 2 });
});

it('reverts a drag that the system interrupts', () => {
  const { state, events } = setUp({});
  handleTouchesDown(state, [touchAt(150, 150)], false);
  handleTouchesMove(state, [touchAt(190, 150)]);

  handleGestureEnd(state);

  expect(events.map(({ type }) => type)).toEqual(['dragStart', 'cancel']);
});

it('reports the last of several moves within one frame', () => {
  const emit = jest.fn();
  const state = { ...setUp({}).state, emit };
  handleTouchesDown(state, [touchAt(150, 150)], false);

  handleTouchesMove(state, [touchAt(190, 150)]);
  handleTouchesMove(state, [touchAt(210, 150)]);

  expect(emit.mock.lastCall).toMatchObject([{ type: 'pointerMove', dragOffset: { x: 60, y: 0 } }]);
});

it('keeps a stroke that the system interrupts', () => {
  const { state, events } = setUp({ tool: 'pen' });
  handleTouchesDown(state, [touchAt(0, 0)], false);
  handleTouchesMove(state, [touchAt(40, 0)]);

  handleGestureEnd(state);

  expect(events).toMatchObject([{ type: 'strokeEnd', points: [{ x: 0 }, { x: 40 }] }]);
});

it('keeps a long finger stroke when a second touch lands', () => {
  const { state, events } = setUp({ tool: 'pen' });
  handleTouchesDown(state, [touchAt(0, 0)], false);
  handleTouchesMove(state, [touchAt(200, 0)]);

  handleTouchesDown(state, [touchAt(200, 0), touchAt(300, 300, 1)], false);
  handleTouchesUp(state, [touchAt(300, 300, 1)]);

  expect(events.map(({ type }) => type)).toEqual(['strokeEnd']);
});

it('splits a stroke at 2,000 points without a gap', () => {
  const { state, events } = setUp({ tool: 'pen' });
  handleTouchesDown(state, [touchAt(0, 0)], true);

  for (let index = 1; index <= 2000; index++) handleTouchesMove(state, [touchAt(index * 2, 0)]);
  handleTouchesUp(state, []);

  const ranges = events.map(
    event =>
      event.type === 'strokeEnd' && [
        event.points.length,
        event.points[0]?.x,
        event.points.at(-1)?.x,
      ]
  );
  expect(ranges).toEqual([
    [2000, 0, 3998],
    [2, 3998, 4000],
  ]);
});

it('keeps the default pressure when a stylus reports NaN', () => {
  const { state, events } = setUp({ tool: 'pen' });
  handleTouchesDown(state, [touchAt(0, 0)], true);

  updatePressure(state, NaN);
  handleTouchesUp(state, []);

  expect(events).toMatchObject([{ points: [{ pressure: 0.5 }] }]);
});
