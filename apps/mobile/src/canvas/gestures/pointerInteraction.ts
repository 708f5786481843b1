import { toBoardPoint } from '../camera/camera';
import { clamp, getDistance, subtractPoints, type Point, type Rect } from '../geometry';
import type { PointerInteraction, SharedState } from '../sharedState';
import { findCardTarget } from './hitTest';
import { appendStrokePoint, discardStroke, finishStroke, getCurrentStroke } from './liveStroke';

/** Screen points. */
const ERASER_RADIUS = 12;
const MIN_LASSO_STEP = 4;
/** Board units. */
const MIN_CARD_SIZE = 48;
const MAX_CARD_SIZE = 2000;

export function getDragKey(sequenceNumber: number): string {
  'worklet';
  return `local:${sequenceNumber}`;
}

export function setDragOffset(state: SharedState, dragKey: string, offset: Point): void {
  'worklet';
  state.dragOffsets.value = { ...state.dragOffsets.value, [dragKey]: offset };
}

function getResizedRect(rect: Rect, offset: Point): Rect {
  'worklet';
  return {
    ...rect,
    width: Math.round(clamp(rect.width + offset.x, MIN_CARD_SIZE, MAX_CARD_SIZE)),
    height: Math.round(clamp(rect.height + offset.y, MIN_CARD_SIZE, MAX_CARD_SIZE)),
  };
}

/** Reports every move, so that the last one is never dropped. `PresenceChannel` limits the rate. */
export function reportPointer(state: SharedState, point: Point, dragOffset: Point | null): void {
  'worklet';
  const isDrawing = state.interaction.value.mode === 'draw';
  const points = isDrawing ? (getCurrentStroke(state)?.points ?? []) : [];
  const strokePoints = points.slice(state.reportedPointCount.value);
  state.reportedPointCount.value = points.length;
  state.emit({ type: 'pointerMove', point, dragOffset, strokePoints });
}

function extendLasso(state: SharedState, startPoint: Point, point: Point): void {
  'worklet';
  const feedback = state.feedback.value;
  const polygon = feedback?.kind === 'lasso' ? feedback.polygon : [startPoint];
  const step = getDistance(polygon[polygon.length - 1] ?? startPoint, point);
  if (step * state.camera.value.zoom < MIN_LASSO_STEP) return;
  state.feedback.value = { kind: 'lasso', polygon: [...polygon, point] };
}

function moveEraser(state: SharedState, point: Point, isStylus: boolean): void {
  'worklet';
  const feedback = state.feedback.value;
  const start = feedback?.kind === 'eraser' ? feedback.center : point;
  const radius = ERASER_RADIUS / state.camera.value.zoom;
  state.feedback.value = { kind: 'eraser', center: point, radius };
  state.emit({ type: 'erase', start, end: point, radius, isStylus });
}

/** Applies the pointer's current position. Call it when either the pointer or the camera moves. */
export function updatePointerInteraction(
  state: SharedState,
  interaction: PointerInteraction
): void {
  'worklet';
  const { mode, target, startPoint, isStylus } = interaction;
  const point = toBoardPoint(state.camera.value, interaction.screenPoint);
  const offset = subtractPoints(point, startPoint);

  if (mode === 'drag') {
    setDragOffset(state, getDragKey(interaction.sequenceNumber), offset);
  } else if (mode === 'draw') {
    appendStrokePoint(state, point, isStylus);
  } else if (mode === 'erase') {
    moveEraser(state, point, isStylus);
  } else if (mode === 'lasso') {
    extendLasso(state, startPoint, point);
  } else if (mode === 'resize' && target) {
    state.feedback.value = { kind: 'resize', rect: getResizedRect(target.ownerRect, offset) };
  } else if (mode === 'connect' && target) {
    const cardTarget = findCardTarget(state.frame.value.hitTargets, point);
    const to =
      cardTarget && cardTarget.id !== target.id
        ? cardTarget.rect
        : { x: point.x, y: point.y, width: 1, height: 1 };
    state.feedback.value = { kind: 'connect', from: target.ownerRect, to };
  }
  reportPointer(state, point, mode === 'drag' ? offset : null);
}

export function commitPointerInteraction(
  state: SharedState,
  interaction: PointerInteraction
): void {
  'worklet';
  const { mode, target, startPoint } = interaction;
  const point = toBoardPoint(state.camera.value, interaction.screenPoint);
  const feedback = state.feedback.value;
  state.feedback.value = null;

  if (mode === 'press') {
    state.emit({ type: 'tap', target, point: startPoint });
  } else if (mode === 'drag') {
    state.emit({ type: 'dragEnd', offset: subtractPoints(point, startPoint) });
  } else if (mode === 'draw') {
    finishStroke(state, interaction.isStylus);
  } else if (mode === 'erase') {
    state.emit({ type: 'eraseEnd' });
  } else if (feedback?.kind === 'lasso') {
    state.emit({ type: 'lassoEnd', polygon: feedback.polygon });
  } else if (feedback?.kind === 'resize' && target) {
    const { width, height } = feedback.rect;
    state.emit({ type: 'resizeEnd', cardId: target.id, size: { width, height } });
  } else if (mode === 'connect' && target) {
    const toCardId = findCardTarget(state.frame.value.hitTargets, point)?.id ?? null;
    state.emit({ type: 'connectEnd', source: target, toCardId, point });
  }
}

export function cancelPointerInteraction(state: SharedState, { mode }: PointerInteraction): void {
  'worklet';
  state.feedback.value = null;
  if (mode === 'draw') discardStroke(state);
  if (mode === 'draw' || mode === 'drag' || mode === 'erase') state.emit({ type: 'cancel' });
}
