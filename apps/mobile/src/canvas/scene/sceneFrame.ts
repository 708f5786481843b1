import { Skia, type SkCanvas, type SkPicture } from '@shopify/react-native-skia';
import { EMPTY_RECT, type Point, type Rect } from '../geometry';
import type { HitTarget } from '../gestures/hitTest';
import type { DetailLevel } from '../render/detailLevel';

/** How the UI thread moves an item away from its stored position. */
export type Motion =
  | { kind: 'drag'; dragKey: string }
  | { kind: 'move' | 'assemble'; startOffset: Point }
  | { kind: 'appear' | 'fadeOut' };

export interface MovingLayer {
  picture: SkPicture;
  bounds: Rect;
  motion: Motion;
}

export interface LinkEnd {
  rect: Rect;
  motion: Motion | null;
}

/** A connection or suggestion link with a moving end; the UI thread redraws it on each frame. */
export interface MovingLink {
  from: LinkEnd;
  to: LinkEnd;
  color: string;
  isDashed: boolean;
  /** Centred on the origin. */
  label?: SkPicture;
}

/** What the JS thread publishes to the UI thread. Its pictures are never disposed explicitly. */
export interface SceneFrame {
  /** The part of the board that the pictures cover. */
  region: Rect;
  detailLevel: DetailLevel;
  /** From `getBandZoom`. */
  bandZoom: number;
  /** Cluster backgrounds and connections. */
  background: SkPicture;
  /** Cards, suggestions and strokes. */
  foreground: SkPicture;
  movingLayers: MovingLayer[];
  movingLinks: MovingLink[];
  hitTargets: HitTarget[];
  /** Live strokes up to this sequence number are part of `foreground`. */
  strokeSequenceNumber: number;
}

/** Skia skips a picture whose `bounds` lie outside the clip, so they must cover the drawing. */
export function recordPicture(bounds: Rect, draw: (canvas: SkCanvas) => void): SkPicture {
  'worklet';
  const recorder = Skia.PictureRecorder();
  draw(recorder.beginRecording(bounds));
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}

export function createEmptyFrame(): SceneFrame {
  const picture = recordPicture(EMPTY_RECT, () => {});
  return {
    region: EMPTY_RECT,
    detailLevel: 'full',
    bandZoom: 1,
    background: picture,
    foreground: picture,
    movingLayers: [],
    movingLinks: [],
    hitTargets: [],
    strokeSequenceNumber: 0,
  };
}
