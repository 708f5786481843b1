import fc from 'fast-check';

import {
  fitCamera,
  followTouchFocus,
  MAX_ZOOM,
  MIN_ZOOM,
  revealBounds,
  toBoardPoint,
  toScreenPoint,
  toScreenRect,
} from '../../src/canvas/camera/camera';
import { containsRect, getDistance, inflateRect } from '../../src/canvas/geometry';

const SEED = { seed: 3 };
const TOLERANCE = 1e-6;
const AREA = { x: 0, y: 80, width: 390, height: 620 };

const number = (min: number, max: number) => fc.double({ min, max, noNaN: true });
const coordinate = number(-100_000, 100_000);
const cameras = fc.record({ x: coordinate, y: coordinate, zoom: number(MIN_ZOOM, MAX_ZOOM) });
const focuses = fc.record({ x: number(0, 1200), y: number(0, 1200), span: number(1, 900) });
const createRects = (maxSize: number) =>
  fc.record({
    x: coordinate,
    y: coordinate,
    width: number(1, maxSize),
    height: number(1, maxSize),
  });

it('converts a screen point to the board and back', () => {
  const property = fc.property(cameras, focuses, (camera, point) => {
    const result = toScreenPoint(camera, toBoardPoint(camera, point));
    expect(getDistance(result, point)).toBeLessThan(TOLERANCE);
  });
  fc.assert(property, SEED);
});

it('keeps the pinched board point under the fingers', () => {
  const property = fc.property(cameras, focuses, focuses, (camera, startFocus, focus) => {
    const point = toBoardPoint(followTouchFocus(camera, startFocus, focus), focus);
    expect(getDistance(point, toBoardPoint(camera, startFocus))).toBeLessThan(TOLERANCE);
  });
  fc.assert(property, SEED);
});

it('keeps the zoom between 0.25 and 3', () => {
  const property = fc.property(cameras, focuses, focuses, (camera, startFocus, focus) => {
    const { zoom } = followTouchFocus(camera, startFocus, focus);
    return zoom >= 0.25 && zoom <= 3;
  });
  fc.assert(property, SEED);
});

it('pans without zooming under one finger', () => {
  const camera = { x: 100, y: 50, zoom: 2 };

  const result = followTouchFocus(camera, { x: 10, y: 10, span: 0 }, { x: 50, y: 0, span: 0 });

  expect(result).toEqual({ x: 80, y: 55, zoom: 2 });
});

it('fits bounds inside the area', () => {
  const property = fc.property(createRects(1500), bounds =>
    containsRect(inflateRect(AREA, TOLERANCE), toScreenRect(fitCamera(bounds, AREA, 1), bounds))
  );
  fc.assert(property, SEED);
});

it('reveals bounds from any camera', () => {
  const property = fc.property(cameras, createRects(500), (camera, bounds) => {
    const result = revealBounds(camera, bounds, AREA, 0.75);
    return containsRect(inflateRect(AREA, TOLERANCE), toScreenRect(result, bounds));
  });
  fc.assert(property, SEED);
});

it('does not move to reveal bounds that are already visible', () => {
  const camera = { x: 0, y: 0, zoom: 1 };

  expect(revealBounds(camera, { x: 20, y: 200, width: 200, height: 90 }, AREA, 0.75)).toEqual(
    camera
  );
});
