import type { CameraController } from './camera/CameraController';
import type { BoardLayout } from './scene/BoardLayout';
import type { SharedState } from './sharedState';

/** What code outside the board screen can use of a mounted canvas. */
export interface OpenCanvas {
  state: SharedState;
  layout: BoardLayout;
  cameraController: CameraController;
}

/** Keyed by board id. */
export const openCanvases = new Map<string, OpenCanvas>();
