import { scheduleOnRN } from 'react-native-worklets';
import type { Stroke } from '../../records/types';
import type { Camera } from '../camera/camera';
import type { Point, Size } from '../geometry';
import type { HitTarget } from './hitTest';

export type StrokePoint = Stroke['points'][number];

/** A recognised input. All positions are in board coordinates. */
export type InputEvent =
  | { type: 'tap'; target: HitTarget | null; point: Point }
  | { type: 'longPress'; target: HitTarget | null; point: Point }
  | { type: 'dragStart'; target: HitTarget; dragKey: string }
  | { type: 'dragEnd'; offset: Point }
  | { type: 'resizeEnd'; cardId: string; size: Size }
  | { type: 'connectEnd'; source: HitTarget; toCardId: string | null; point: Point }
  | { type: 'lassoEnd'; polygon: Point[] }
  | { type: 'strokeEnd'; sequenceNumber: number; points: StrokePoint[]; isStylus: boolean }
  | { type: 'erase'; start: Point; end: Point; radius: number; isStylus: boolean }
  | { type: 'eraseEnd' }
  | { type: 'cancel' };

export interface PointerMoveEvent {
  type: 'pointerMove';
  point: Point;
  dragOffset: Point | null;
  /** The points added to the stroke in progress since the previous event. */
  strokePoints: StrokePoint[];
}

/** Everything that the UI thread tells the JS thread. */
export type CanvasEvent =
  | InputEvent
  | PointerMoveEvent
  | { type: 'regionExit'; camera: Camera }
  | { type: 'motionStart' }
  | { type: 'motionEnd'; camera: Camera };

/** Returns a worklet that delivers events to `listener` on the JS thread. */
export function createEventEmitter(listener: (event: CanvasEvent) => void) {
  return (event: CanvasEvent) => {
    'worklet';
    scheduleOnRN(listener, event);
  };
}
