import { clamp, getCenter, getDistance, type Point, type Rect, type Size } from '../geometry';

export const MIN_ZOOM = 0.25;
export const MAX_ZOOM = 3;

/** `x` and `y` are the board coordinates at the viewport's top-left corner. */
export interface Camera extends Point {
  zoom: number;
}

export interface Viewport extends Size {
  /** The part of the viewport that header and toolbar leave uncovered, in screen coordinates. */
  contentArea: Rect;
  /** The system's text size. All members share a card's size, so the zoom follows it instead. */
  fontScale: number;
}

export function toBoardPoint(camera: Camera, screenPoint: Point): Point {
  'worklet';
  return { x: camera.x + screenPoint.x / camera.zoom, y: camera.y + screenPoint.y / camera.zoom };
}

export function toScreenPoint(camera: Camera, boardPoint: Point): Point {
  'worklet';
  return { x: (boardPoint.x - camera.x) * camera.zoom, y: (boardPoint.y - camera.y) * camera.zoom };
}

export function toBoardRect(camera: Camera, screenRect: Rect): Rect {
  'worklet';
  return {
    ...toBoardPoint(camera, screenRect),
    width: screenRect.width / camera.zoom,
    height: screenRect.height / camera.zoom,
  };
}

export function toScreenRect(camera: Camera, boardRect: Rect): Rect {
  return {
    ...toScreenPoint(camera, boardRect),
    width: boardRect.width * camera.zoom,
    height: boardRect.height * camera.zoom,
  };
}

/** `margin` is in screen points. */
export function getVisibleRect(camera: Camera, viewportSize: Size, margin: number): Rect {
  'worklet';
  return toBoardRect(camera, {
    x: -margin,
    y: -margin,
    width: viewportSize.width + margin * 2,
    height: viewportSize.height + margin * 2,
  });
}

/** Returns the camera that shows `boardPoint` at `screenPoint`, with `zoom` clamped to its range. */
export function alignCamera(boardPoint: Point, screenPoint: Point, zoom: number): Camera {
  'worklet';
  const clampedZoom = clamp(zoom, MIN_ZOOM, MAX_ZOOM);
  return {
    x: boardPoint.x - screenPoint.x / clampedZoom,
    y: boardPoint.y - screenPoint.y / clampedZoom,
    zoom: clampedZoom,
  };
}

export function panCamera(camera: Camera, screenOffset: Point): Camera {
  'worklet';
  return { ...toBoardPoint(camera, screenOffset), zoom: camera.zoom };
}

/** The midpoint of two touches and the distance between them. One touch has a span of 0. */
export interface TouchFocus extends Point {
  span: number;
}

export function getTouchFocus(first: Point, second: Point): TouchFocus {
  'worklet';
  return {
    x: (first.x + second.x) / 2,
    y: (first.y + second.y) / 2,
    span: getDistance(first, second),
  };
}

/** Keeps the board point that was under `startFocus` under `focus`, scaled by their spans. */
export function followTouchFocus(
  startCamera: Camera,
  startFocus: TouchFocus,
  focus: TouchFocus
): Camera {
  'worklet';
  const scale = startFocus.span > 0 ? focus.span / startFocus.span : 1;
  return alignCamera(toBoardPoint(startCamera, startFocus), focus, startCamera.zoom * scale);
}

export function getFittingZoom(bounds: Size, area: Size): number {
  return Math.min(area.width / bounds.width, area.height / bounds.height);
}

/** Centres `bounds` in the screen rectangle `area`, magnified no further than `maxZoom`. */
export function fitCamera(bounds: Rect, area: Rect, maxZoom: number): Camera {
  const zoom = Math.min(maxZoom, getFittingZoom(bounds, area));
  return alignCamera(getCenter(bounds), getCenter(area), zoom);
}

/** Returns the smallest camera change that shows `bounds` in `area` at `minZoom` or more. */
export function revealBounds(camera: Camera, bounds: Rect, area: Rect, minZoom: number): Camera {
  const zoom = Math.max(minZoom, Math.min(camera.zoom, getFittingZoom(bounds, area)));
  if (zoom !== camera.zoom) return alignCamera(getCenter(bounds), getCenter(area), zoom);

  const rect = toScreenRect(camera, bounds);
  return panCamera(camera, {
    x: Math.min(rect.x - area.x, Math.max(0, rect.x + rect.width - area.x - area.width)),
    y: Math.min(rect.y - area.y, Math.max(0, rect.y + rect.height - area.y - area.height)),
  });
}
