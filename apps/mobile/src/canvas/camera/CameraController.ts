import { scheduleOnUI } from 'react-native-worklets';

import { getCenter, inflateRect, ORIGIN, uniteRects, type Point, type Rect } from '../geometry';
import type { BoardLayout } from '../scene/BoardLayout';
import { findNearestContent, getContentBounds, hasContentIn } from '../scene/sceneQueries';
import type { SharedState } from '../sharedState';
import {
  alignCamera,
  fitCamera,
  getFittingZoom,
  MIN_ZOOM,
  revealBounds,
  toBoardRect,
  type Camera,
  type Viewport,
} from './camera';
import { startCameraFlight } from './cameraAnimation';

/** A board that is too large to fit at any zoom opens at this one, where titles are readable. */
const LARGE_BOARD_ZOOM = 0.45;
/** A revealed suggestion is large enough to show its notes and buttons. */
const MIN_SUGGESTION_ZOOM = 0.75;
/** Board units left around a revealed item; they include its "+" handle. */
const REVEAL_MARGIN = 20;

/** The JS thread's view of the camera, and the flights that it starts. */
export class CameraController {
  /** The latest position that the UI thread has reported. */
  camera: Camera;
  isMoving = false;

  constructor(
    private readonly state: SharedState,
    private readonly layout: BoardLayout,
    public viewport: Viewport,
    savedCamera: Camera | null,
    private readonly onFlightStart: () => void
  ) {
    this.camera = savedCamera ?? this.getContentCamera(LARGE_BOARD_ZOOM);
    state.viewport.value = viewport;
    state.camera.value = this.camera;
  }

  /** The part of the board between the header and the toolbar. */
  getContentRect(): Rect {
    return toBoardRect(this.camera, this.viewport.contentArea);
  }

  fitContent(): void {
    this.flyTo(this.getContentCamera(MIN_ZOOM));
  }

  centerOn(point: Point): void {
    this.flyTo(alignCamera(point, getCenter(this.viewport.contentArea), this.camera.zoom));
  }

  /** Returns false if the card does not exist. */
  focusCard(cardId: string): boolean {
    const rect = this.layout.getCard(cardId)?.rect;
    if (!rect) return false;
    const maxZoom = Math.max(1, this.camera.zoom);
    this.flyTo(fitCamera(inflateRect(rect, REVEAL_MARGIN), this.viewport.contentArea, maxZoom));
    return true;
  }

  revealRect(rect: Rect): void {
    this.reveal(inflateRect(rect, REVEAL_MARGIN), MIN_ZOOM);
  }

  /** Shows the anchor too if both fit. */
  revealSuggestion(suggestionId: string): void {
    const item = this.layout.getSuggestion(suggestionId);
    if (!item) return;
    const pair = inflateRect(uniteRects(item.rect, item.anchor.rect), REVEAL_MARGIN);
    const isPairFitting = getFittingZoom(pair, this.viewport.contentArea) >= MIN_SUGGESTION_ZOOM;
    this.reveal(isPairFitting ? pair : inflateRect(item.rect, REVEAL_MARGIN), MIN_SUGGESTION_ZOOM);
  }

  private reveal(bounds: Rect, minZoom: number): void {
    this.flyTo(revealBounds(this.camera, bounds, this.viewport.contentArea, minZoom));
  }

  private flyTo(target: Camera): void {
    const { x, y, zoom } = this.camera;
    if (!this.isMoving && target.x === x && target.y === y && target.zoom === zoom) return;
    this.onFlightStart();
    scheduleOnUI(startCameraFlight, this.state, target);
  }

  /** `fallbackZoom` applies when the content does not fit at MIN_ZOOM. */
  private getContentCamera(fallbackZoom: number): Camera {
    const area = this.viewport.contentArea;
    const screenCenter = getCenter(area);
    const bounds = getContentBounds(this.layout);
    if (!bounds) return alignCamera(ORIGIN, screenCenter, 1);

    const fittingZoom = getFittingZoom(inflateRect(bounds, REVEAL_MARGIN), area);
    const zoom = fittingZoom < MIN_ZOOM ? fallbackZoom : Math.min(1, fittingZoom);
    const camera = alignCamera(getCenter(bounds), screenCenter, zoom);
    if (hasContentIn(this.layout, toBoardRect(camera, area))) return camera;
    // The content is too far apart to fit, and its centre is empty.
    const nearestRect = findNearestContent(this.layout, getCenter(bounds)) ?? bounds;
    return alignCamera(getCenter(nearestRect), screenCenter, zoom);
  }
}
