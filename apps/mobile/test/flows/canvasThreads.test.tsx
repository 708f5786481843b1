import { render, screen, waitFor } from '@testing-library/react-native';
import { Profiler } from 'react';

import { buildCard, TestAccount } from '../../../../scripts/testAccount';
import { App } from '../../src/App';
import { toScreenPoint } from '../../src/canvas/camera/camera';
import { getCenter } from '../../src/canvas/geometry';
import {
  handleGestureEnd,
  handleTouchesDown,
  handleTouchesMove,
  handleTouchesUp,
  type Touch,
} from '../../src/canvas/gestures/touchHandlers';
import { openCanvases, type OpenCanvas } from '../../src/canvas/openCanvases';
import { createFakeServices } from '../fakes/fakeServices';
import { pressButton } from '../support/renderApp';
import { findUnsafeCaptures } from '../support/workletClosures';

const FRAME_COUNT = 40;
/** A gesture renders once as it starts; a render per frame would come to FRAME_COUNT. */
const MAX_RENDER_COUNT = 5;

/** Everything that the app has handed to the UI thread, by the name of the receiving function. */
const mockUiArguments: [string, unknown[]][] = [];

function mockRecordCalls(moduleName: string, functionNames: string[]) {
  const actual = jest.requireActual(moduleName);
  const wrappers = functionNames.map(name => [
    name,
    (...parameters: unknown[]) => {
      if (new Error().stack?.split('\n')[2]?.includes('apps/mobile/src/')) {
        mockUiArguments.push([name, parameters]);
      }
      return actual[name](...parameters);
    },
  ]);
  return Object.create(actual, Object.getOwnPropertyDescriptors(Object.fromEntries(wrappers)));
}

jest.mock('react-native-reanimated', () =>
  mockRecordCalls('react-native-reanimated', [
    'useDerivedValue',
    'useAnimatedReaction',
    'useAnimatedStyle',
  ])
);
jest.mock('react-native-worklets', () =>
  mockRecordCalls('react-native-worklets', ['scheduleOnUI'])
);
jest.mock('react-native-gesture-handler', () =>
  mockRecordCalls('react-native-gesture-handler', ['usePanGesture', 'useLongPressGesture'])
);

function buildUnit(index: number) {
  const [x, y] = [(index % 45) * 260, Math.floor(index / 45) * 200];
  const points = [0, 60, 120].map(offset => ({ x: x + offset, y: y + 150, pressure: 0.5 }));
  return [
    buildCard({ title: `Idea ${index}`, x, y }),
    { type: 'stroke:append', fields: { points, color: 'ink', width: 5 } },
  ];
}

async function openBoard(unitCount: number, onRender = () => {}): Promise<OpenCanvas> {
  const account = await TestAccount.create();
  const operations = Array.from({ length: unitCount }, (_, index) => buildUnit(index)).flat();
  const boardId = await account.createBoard('Large board', operations);
  const services = createFakeServices(process.env.TEST_SERVER_URL);
  await services.tokenStorage.writeToken(account.token);
  render(
    <Profiler id="app" onRender={onRender}>
      <App services={services} />
    </Profiler>
  );
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  await pressButton(/^Large board/);
  await screen.findByText('Saved');
  const canvas = openCanvases.get(boardId) as OpenCanvas;
  await waitFor(() => expect(canvas.state.frame.value.hitTargets).not.toEqual([]));
  return canvas;
}

it('hands the UI thread only what a phone can run there', async () => {
  const { cameraController, layout } = await openBoard(2);
  cameraController.centerOn({ x: 40, y: 40 });

  expect(layout.records.cards.size).toBe(2);
  expect(mockUiArguments.map(([name]) => name)).toEqual(
    expect.arrayContaining([
      'useDerivedValue',
      'useAnimatedReaction',
      'scheduleOnUI',
      'usePanGesture',
    ])
  );
  expect(mockUiArguments.flatMap(([name, values]) => findUnsafeCaptures(values, name))).toEqual([]);
});

it('renders nothing per frame while panning, pinching, dragging and drawing', async () => {
  const onRender = jest.fn();
  const { state } = await openBoard(2000, onRender);

  async function countRenders(getTouches: (frameIndex: number) => Touch[]) {
    onRender.mockClear();
    handleTouchesDown(state, getTouches(0), false);
    for (let frameIndex = 1; frameIndex <= FRAME_COUNT; frameIndex++) {
      handleTouchesMove(state, getTouches(frameIndex));
      await new Promise(requestAnimationFrame);
    }
    const result = { mode: state.interaction.value.mode, renderCount: onRender.mock.calls.length };
    handleTouchesUp(state, []);
    handleGestureEnd(state);
    await screen.findByText('Saved');
    return result;
  }

  const pinch = await countRenders(index => [
    { id: 0, x: 100 - index, y: 300 },
    { id: 1, x: 150 + index, y: 300 },
  ]);
  const pan = await countRenders(index =>
    [0, 1].map(id => ({ id, x: id * 50 + index * 12, y: 300 }))
  );
  const card = state.frame.value.hitTargets.find(({ kind }) => kind === 'card');
  const start = toScreenPoint(
    state.camera.value,
    getCenter(card?.rect ?? state.frame.value.region)
  );
  const drag = await countRenders(index => [{ id: 0, x: start.x + index * 2, y: start.y }]);
  await pressButton('Pen');
  await screen.findByLabelText('Pen palette');
  const draw = await countRenders(index => [{ id: 0, x: 50 + index * 4, y: 300 }]);

  const results = [pinch, pan, drag, draw];
  expect(results.map(({ mode }) => mode)).toEqual(['navigate', 'navigate', 'drag', 'draw']);
  expect(Math.max(...results.map(({ renderCount }) => renderCount))).toBeLessThan(MAX_RENDER_COUNT);
});
