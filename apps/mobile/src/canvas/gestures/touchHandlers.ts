import { followTouchFocus, getTouchFocus, toBoardPoint, toScreenPoint } from '../camera/camera';
import { startMomentum, stopCameraAnimation } from '../camera/cameraAnimation';
import { createCenteredRect, getDistance, type Point } from '../geometry';
import {
  DEFAULT_PRESSURE,
  isPointerInteraction,
  type InputSettings,
  type PointerInteraction,
  type SharedState,
} from '../sharedState';
import { startEdgePan } from './edgePan';
import { findHitTarget } from './hitTest';
import { appendStrokePoint, beginStroke } from './liveStroke';
import {
  cancelPointerInteraction,
  commitPointerInteraction,
  getDragKey,
  reportPointer,
  updatePointerInteraction,
} from './pointerInteraction';

/** Screen points that a touch may travel and still be a tap. */
export const TAP_SLOP = 8;
/** Screen points. A second finger that lands before this path length turns the touch into a pinch. */
const MAX_PINCH_LEAD = 80;
/** Screen points. */
const HOLD_FEEDBACK_SIZE = 64;

/** Screen coordinates. */
export interface Touch extends Point {
  id: number;
}

function beginNavigation(state: SharedState, touches: readonly Touch[]): void {
  'worklet';
  const [first, second] = touches;
  if (!first) return;
  const previous = state.interaction.value;
  state.interaction.value = {
    mode: 'navigate',
    startCamera: state.camera.value,
    startFocus: getTouchFocus(first, second ?? first),
    hasPinched: second !== undefined || (previous.mode === 'navigate' && previous.hasPinched),
  };
}

function beginPointerInteraction(state: SharedState, touch: Touch, isStylus: boolean): void {
  'worklet';
  const { tool, canEdit, isStylusOnly } = state.settings.value;
  const isInkTool = canEdit && (tool === 'pen' || tool === 'eraser');
  // A touch that stops the moving camera is not meant for the card that happens to be under it.
  const isNavigation = isInkTool ? isStylusOnly && !isStylus : state.isCameraAnimating.value;
  stopCameraAnimation(state);
  if (isNavigation) {
    beginNavigation(state, [touch]);
    return;
  }

  const camera = state.camera.value;
  const startPoint = toBoardPoint(camera, touch);
  const target = isInkTool
    ? null
    : findHitTarget(state.frame.value.hitTargets, startPoint, camera.zoom);
  const inkMode = tool === 'pen' ? 'draw' : 'erase';
  state.sequenceNumber.value += 1;
  const interaction: PointerInteraction = {
    mode: isInkTool ? inkMode : 'press',
    sequenceNumber: state.sequenceNumber.value,
    touchId: touch.id,
    isStylus,
    target,
    startPoint,
    screenPoint: { x: touch.x, y: touch.y },
    pathLength: 0,
  };
  state.interaction.value = interaction;
  if (!isStylus) state.pressure.value = DEFAULT_PRESSURE;
  if (interaction.mode === 'draw') beginStroke(state);
  if (target && target.kind !== 'selection') {
    state.feedback.value = { kind: 'press', rect: target.rect };
  }
  updatePointerInteraction(state, interaction);
}

/** Returns the mode of a press or hold that has started to move, or null if it pans the camera. */
function getMovementMode(
  { mode, target, isStylus }: PointerInteraction,
  { tool, canEdit }: InputSettings
): PointerInteraction['mode'] | null {
  'worklet';
  if (!canEdit) return null;
  switch (target?.kind) {
    case 'addHandle':
      return 'connect';
    case 'resizeHandle':
      return 'resize';
    case 'card':
      return tool === 'connect' ? 'connect' : 'drag';
    case 'checkbox':
    case 'selection':
      return 'drag';
    default:
      if (mode === 'hold') return 'lasso';
      return isStylus && tool === 'select' ? 'draw' : null;
  }
}

function beginMovement(state: SharedState, interaction: PointerInteraction): void {
  'worklet';
  const { target, sequenceNumber, touchId, startPoint } = interaction;
  const mode = getMovementMode(interaction, state.settings.value);
  state.feedback.value = null;
  if (!mode) {
    beginNavigation(state, [{ id: touchId, ...toScreenPoint(state.camera.value, startPoint) }]);
    return;
  }
  state.interaction.value = { ...interaction, mode };
  if (mode === 'draw') {
    beginStroke(state);
    appendStrokePoint(state, startPoint, interaction.isStylus);
  } else if (mode === 'drag' && target) {
    state.emit({ type: 'dragStart', target, dragKey: getDragKey(sequenceNumber) });
    startEdgePan(state, sequenceNumber);
  }
}

/** `isStylus` describes the gesture's first touch; the platforms report no type for later ones. */
export function handleTouchesDown(
  state: SharedState,
  touches: readonly Touch[],
  isStylus: boolean
): void {
  'worklet';
  const interaction = state.interaction.value;
  const [first, second] = touches;
  if (!first || interaction.mode === 'blocked') return;
  if (interaction.mode === 'idle' && !second) {
    beginPointerInteraction(state, first, isStylus);
    return;
  }
  if (isPointerInteraction(interaction)) {
    if (interaction.isStylus || interaction.pathLength > MAX_PINCH_LEAD) return;
    cancelPointerInteraction(state, interaction);
  }
  stopCameraAnimation(state);
  beginNavigation(state, touches);
}

export function handleTouchesMove(state: SharedState, touches: readonly Touch[]): void {
  'worklet';
  const previous = state.interaction.value;
  if (isPointerInteraction(previous)) {
    const touch = touches.find(({ id }) => id === previous.touchId);
    const step = touch ? getDistance(previous.screenPoint, touch) : 0;
    if (!touch || step === 0) return;
    const screenPoint = { x: touch.x, y: touch.y };
    const moved = { ...previous, screenPoint, pathLength: previous.pathLength + step };
    state.interaction.value = moved;
    const startScreenPoint = toScreenPoint(state.camera.value, moved.startPoint);
    const isStationary = moved.mode === 'press' || moved.mode === 'hold';
    if (isStationary && getDistance(startScreenPoint, touch) > TAP_SLOP) {
      beginMovement(state, moved);
    }
  }

  const interaction = state.interaction.value;
  const [first, second] = touches;
  if (isPointerInteraction(interaction)) {
    updatePointerInteraction(state, interaction);
  } else if (interaction.mode === 'navigate' && first) {
    const focus = getTouchFocus(first, second ?? first);
    state.camera.value = followTouchFocus(interaction.startCamera, interaction.startFocus, focus);
    reportPointer(state, toBoardPoint(state.camera.value, focus), null);
  }
}

export function handleTouchesUp(state: SharedState, remainingTouches: readonly Touch[]): void {
  'worklet';
  const interaction = state.interaction.value;
  if (interaction.mode === 'navigate') {
    beginNavigation(state, remainingTouches);
  } else if (
    isPointerInteraction(interaction) &&
    !remainingTouches.some(({ id }) => id === interaction.touchId)
  ) {
    state.interaction.value = { mode: remainingTouches.length > 0 ? 'blocked' : 'idle' };
    commitPointerInteraction(state, interaction);
  }
}

export function handleLongPress(state: SharedState): void {
  'worklet';
  const interaction = state.interaction.value;
  const { tool, canEdit } = state.settings.value;
  if (interaction.mode !== 'press' || !canEdit || tool !== 'select') return;
  const { target, startPoint } = interaction;
  if (target && target.kind !== 'card' && target.kind !== 'checkbox') return;

  state.interaction.value = { ...interaction, mode: 'hold' };
  if (!target) {
    const size = HOLD_FEEDBACK_SIZE / state.camera.value.zoom;
    const rect = createCenteredRect(startPoint, { width: size, height: size });
    state.feedback.value = { kind: 'hold', rect };
  }
  state.emit({ type: 'longPress', target, point: startPoint });
}

/** `velocity` is in screen points per second. */
export function handleRelease(state: SharedState, velocity: Point): void {
  'worklet';
  const interaction = state.interaction.value;
  if (interaction.mode === 'navigate' && !interaction.hasPinched) startMomentum(state, velocity);
}

/** An interaction that is still open here was interrupted by the system. */
export function handleGestureEnd(state: SharedState): void {
  'worklet';
  const interaction = state.interaction.value;
  state.interaction.value = { mode: 'idle' };
  if (!isPointerInteraction(interaction)) return;
  // Ink that is already visible is kept; every other interrupted edit is reverted.
  if (interaction.mode === 'draw' && interaction.pathLength > TAP_SLOP) {
    commitPointerInteraction(state, interaction);
  } else {
    cancelPointerInteraction(state, interaction);
  }
}
