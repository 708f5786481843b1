import { makeMutable, type SharedValue } from 'react-native-reanimated';
import type { Camera, TouchFocus, Viewport } from './camera/camera';
import { EMPTY_RECT, type Point, type Rect } from './geometry';
import { createEventEmitter, type CanvasEvent, type StrokePoint } from './gestures/canvasEvents';
import type { HitTarget } from './gestures/hitTest';
import { createEmptyFrame, type SceneFrame } from './scene/sceneFrame';
import type { Tool } from './tools/editorSlice';

export interface InputSettings {
  tool: Tool;
  canEdit: boolean;
  isStylusOnly: boolean;
  strokeColor: string;
  strokeWidth: number;
}

/** An interaction that follows one finger or the stylus. */
export interface PointerInteraction {
  mode: 'press' | 'hold' | 'drag' | 'resize' | 'connect' | 'lasso' | 'draw' | 'erase';
  sequenceNumber: number;
  touchId: number;
  isStylus: boolean;
  target: HitTarget | null;
  /** Board coordinates. */
  startPoint: Point;
  screenPoint: Point;
  /** The length of the pointer's path so far, in screen points. */
  pathLength: number;
}

export interface NavigationInteraction {
  mode: 'navigate';
  startCamera: Camera;
  startFocus: TouchFocus;
  hasPinched: boolean;
}

/** `blocked` ignores the remaining touches, such as a palm, until all of them have lifted. */
export type Interaction = { mode: 'idle' | 'blocked' } | NavigationInteraction | PointerInteraction;

/** Feedback for the interaction in progress, in board coordinates. */
export type Feedback =
  | { kind: 'press' | 'hold'; rect: Rect }
  | { kind: 'resize'; rect: Rect }
  | { kind: 'lasso'; polygon: Point[] }
  | { kind: 'connect'; from: Rect; to: Rect }
  | { kind: 'eraser'; center: Point; radius: number };

export interface LiveStroke {
  sequenceNumber: number;
  color: string;
  width: number;
  points: StrokePoint[];
}

/** The state that worklets own or read. It is a plain object, so that they can capture it. */
export interface SharedState {
  camera: SharedValue<Camera>;
  isCameraAnimating: SharedValue<boolean>;
  viewport: SharedValue<Viewport>;
  frame: SharedValue<SceneFrame>;
  isRegionRequested: SharedValue<boolean>;
  /** Runs from 0 to 1 for every motion in the frame that is not a drag. */
  transitionProgress: SharedValue<number>;
  settings: SharedValue<InputSettings>;
  interaction: SharedValue<Interaction>;
  sequenceNumber: SharedValue<number>;
  pressure: SharedValue<number>;
  feedback: SharedValue<Feedback | null>;
  dragOffsets: SharedValue<Record<string, Point>>;
  liveStrokes: SharedValue<LiveStroke[]>;
  /** How many points of the stroke in progress presence has been given. */
  reportedPointCount: SharedValue<number>;
  emit: (event: CanvasEvent) => void;
}

export const DEFAULT_PRESSURE = 0.5;

export function createSharedState(listener: (event: CanvasEvent) => void): SharedState {
  return {
    camera: makeMutable({ x: 0, y: 0, zoom: 1 }),
    isCameraAnimating: makeMutable(false),
    viewport: makeMutable({ width: 0, height: 0, contentArea: EMPTY_RECT, fontScale: 1 }),
    frame: makeMutable(createEmptyFrame()),
    isRegionRequested: makeMutable(false),
    transitionProgress: makeMutable(1),
    settings: makeMutable<InputSettings>({
      tool: 'select',
      canEdit: false,
      isStylusOnly: false,
      strokeColor: 'transparent',
      strokeWidth: 0,
    }),
    interaction: makeMutable<Interaction>({ mode: 'idle' }),
    sequenceNumber: makeMutable(0),
    pressure: makeMutable(DEFAULT_PRESSURE),
    feedback: makeMutable<Feedback | null>(null),
    dragOffsets: makeMutable({}),
    liveStrokes: makeMutable<LiveStroke[]>([]),
    reportedPointCount: makeMutable(0),
    emit: createEventEmitter(listener),
  };
}

export function isPointerInteraction(interaction: Interaction): interaction is PointerInteraction {
  'worklet';
  return 'touchId' in interaction;
}
