import { CameraController } from '../../src/canvas/camera/CameraController';
import type { Camera, Viewport } from '../../src/canvas/camera/camera';
import type { Size } from '../../src/canvas/geometry';
import type { RenderContext } from '../../src/canvas/render/renderContext';
import { BoardLayout } from '../../src/canvas/scene/BoardLayout';
import { createSharedState } from '../../src/canvas/sharedState';
import { createCard, createRecords, loadRenderContext } from '../render/renderSupport';

const mockScheduleOnUI = jest.fn();

jest.mock('react-native-worklets', () =>
  Object.create(jest.requireActual('react-native-worklets'), {
    scheduleOnUI: { value: (...parameters: unknown[]) => mockScheduleOnUI(...parameters) },
  })
);

let context: RenderContext;

beforeAll(async () => {
  context = await loadRenderContext();
});

function createViewport(width: number, fontScale = 1): Viewport {
  return { width, height: 600, contentArea: { x: 0, y: 0, width, height: 600 }, fontScale };
}

/** `contentSize` includes the margin of 20 that a fit leaves on each side. */
function createController(contentSize: Size, viewport: Viewport, camera: Camera | null = null) {
  const card = createCard({ kind: 'shape', w: contentSize.width - 40, h: contentSize.height - 40 });
  const layout = new BoardLayout(createRecords({ cards: [card] }), context);
  const state = createSharedState(jest.fn());
  return new CameraController(state, layout, viewport, camera, jest.fn());
}

function getFlightTarget(): Camera {
  return mockScheduleOnUI.mock.lastCall.at(-1);
}

it.each([
  { width: 300, height: 300, expectedZoom: 1 },
  { width: 1000, height: 1000, expectedZoom: 0.4 },
  { width: 1000, height: 3000, expectedZoom: 0.4 },
  { width: 1500, height: 900, expectedZoom: 0.45 },
])(
  'opens a $width by $height board at zoom $expectedZoom on a phone',
  ({ expectedZoom, ...size }) => {
    expect(createController(size, createViewport(400)).camera.zoom).toBe(expectedZoom);
  }
);

it.each([
  { width: 100, height: 100, expectedZoom: 2 },
  { width: 250, height: 250, expectedZoom: 1.6 },
  { width: 1000, height: 1000, expectedZoom: 0.58 },
])(
  'opens a $width by $height board at zoom $expectedZoom with 200% text',
  ({ expectedZoom, ...size }) => {
    expect(createController(size, createViewport(400, 2)).camera.zoom).toBe(expectedZoom);
  }
);

it('opens a board that is a little too tall at its top edge', () => {
  const { camera } = createController({ width: 1000, height: 2000 }, createViewport(400));

  expect(camera.y).toBe(-20);
});

it('opens a board that is much too tall at its centre', () => {
  const { camera } = createController({ width: 1000, height: 4000 }, createViewport(400));

  expect(camera.y).toBe(1230);
});

it('fits a fitted board again when the viewport narrows', () => {
  createController({ width: 1600, height: 600 }, createViewport(1200)).setViewport(
    createViewport(800)
  );

  expect(getFlightTarget().zoom).toBe(0.5);
});

it('keeps the centre and zoom that the user chose when the viewport narrows', () => {
  const controller = createController({ width: 1600, height: 600 }, createViewport(1200), {
    x: 0,
    y: 0,
    zoom: 2,
  });

  controller.setViewport(createViewport(800));

  expect(getFlightTarget()).toEqual({ x: 100, y: 0, zoom: 2 });
});
