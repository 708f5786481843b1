import { shallowEqual } from 'react-redux';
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
  toBoardPoint,
  toBoardRect,
  type Camera,
  type Viewport,
} from './camera';
import { startCameraFlight } from './cameraAnimation';

/** Below this zoom, a zoomed-out title is smaller than 7.5 pt. */
const MIN_READABLE_ZOOM = 0.3;
/** A board that fits only below MIN_READABLE_ZOOM opens in part, at this zoom. */
const LARGE_BOARD_ZOOM = 0.45;
/** Large text raises both up to this zoom, the highest at which cards show an enlarged title. */
const MAX_OVERVIEW_ZOOM = 0.58;
/** A revealed suggestion is large enough to show its notes and buttons. */
const MIN_SUGGESTION_ZOOM = 0.68;
/** Board units left around a revealed item; they include its "+" handle. */
const REVEAL_MARGIN = 20;

/** The JS thread's view of the camera, and the flights that it starts. */
export class CameraController {
  /** The latest position that the UI thread has reported. */
  camera: Camera;
  isMoving = false;
  /** The last position that was fitted to the content, and not chosen by the user. */
  private fittedCamera: Camera | null = null;

  constructor(
    private readonly state: SharedState,
    private readonly layout: BoardLayout,
    public viewport: Viewport,
    savedCamera: Camera | null,
    private readonly onFlightStart: () => void
  ) {
    this.camera = savedCamera ?? this.fitReadableCamera();
    state.viewport.value = viewport;
    state.camera.value = this.camera;
  }

  /** The part of the board between the header and the toolbar. */
  getContentRect(): Rect {
    return toBoardRect(this.camera, this.viewport.contentArea);
  }

  /** After a rotation or a side panel, a fitted board fits again; any other keeps its centre. */
  setViewport(viewport: Viewport): void {
    const { width, contentArea } = this.viewport;
    this.viewport = viewport;
    this.state.viewport.value = viewport;
    if (viewport.width === width) return;
    if (shallowEqual(this.camera, this.fittedCamera)) {
      this.flyTo(this.fitReadableCamera());
    } else {
      this.centerOn(toBoardPoint(this.camera, getCenter(contentArea)));
    }
  }

  fitContent(): void {
    this.fittedCamera = this.getContentCamera(zoom => Math.max(zoom, MIN_ZOOM));
    this.flyTo(this.fittedCamera);
  }

  centerOn(point: Point): void {
    this.flyTo(alignCamera(point, getCenter(this.viewport.contentArea), this.camera.zoom));
  }

  /** Returns false if the card does not exist. */
  focusCard(cardId: string): boolean {
    const rect = this.layout.getCard(cardId)?.rect;
    if (!rect) return false;
    const maxZoom = Math.max(this.viewport.fontScale, this.camera.zoom);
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
    const { contentArea, fontScale } = this.viewport;
    const readableZoom = MIN_SUGGESTION_ZOOM * fontScale;
    const pair = inflateRect(uniteRects(item.rect, item.anchor.rect), REVEAL_MARGIN);
    const isPairFitting = getFittingZoom(pair, contentArea) >= readableZoom;
    const bounds = isPairFitting ? pair : inflateRect(item.rect, REVEAL_MARGIN);
    if (this.camera.zoom < readableZoom) {
      this.flyTo(fitCamera(bounds, contentArea, fontScale));
    } else {
      this.reveal(bounds, MIN_SUGGESTION_ZOOM);
    }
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

  private fitReadableCamera(): Camera {
    const { contentArea, fontScale } = this.viewport;
    const readableZoom = Math.min(MIN_READABLE_ZOOM * fontScale, MAX_OVERVIEW_ZOOM);
    const largeBoardZoom = Math.min(LARGE_BOARD_ZOOM * fontScale, MAX_OVERVIEW_ZOOM);
    this.fittedCamera = this.getContentCamera((zoom, bounds) => {
      if (zoom >= readableZoom) return zoom;
      // A board that is only too tall keeps both sides in view.
      const widthZoom = contentArea.width / bounds.width;
      return widthZoom >= readableZoom ? Math.min(widthZoom, largeBoardZoom) : largeBoardZoom;
    });
    return this.fittedCamera;
  }

  private getContentCamera(chooseZoom: (fittingZoom: number, bounds: Rect) => number): Camera {
    const { contentArea: area, fontScale } = this.viewport;
    const screenCenter = getCenter(area);
    const bounds = getContentBounds(this.layout);
    if (!bounds) return alignCamera(ORIGIN, screenCenter, fontScale);

    const paddedBounds = inflateRect(bounds, REVEAL_MARGIN);
    const zoom = Math.min(fontScale, chooseZoom(getFittingZoom(paddedBounds, area), paddedBounds));
    // A board that is a little too tall starts below the header, so that only its end is covered.
    const overflow = paddedBounds.height * zoom - area.height;
    const offsetY = overflow > 0 && overflow < area.height / 2 ? overflow / 2 : 0;
    const screenPoint = { x: screenCenter.x, y: screenCenter.y + offsetY };
    const camera = alignCamera(getCenter(bounds), screenPoint, zoom);
    if (hasContentIn(this.layout, toBoardRect(camera, area))) return camera;
    // The content is too far apart to fit, and its centre is empty.
    const nearestRect = findNearestContent(this.layout, getCenter(bounds)) ?? bounds;
    return alignCamera(getCenter(nearestRect), screenCenter, zoom);
  }
}
