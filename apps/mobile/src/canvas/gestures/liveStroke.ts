import { LIMITS } from '../../api/generated/limits';
import { getDistance, type Point } from '../geometry';
import type { LiveStroke, SharedState } from '../sharedState';

/** Screen points. Closer samples add data and no visible detail. */
const MIN_POINT_DISTANCE = 1;
const MAX_POINT_COUNT = LIMITS.maxPointsPerStroke;

function roundToHundredths(value: number): number {
  'worklet';
  return Math.round(value * 100) / 100;
}

export function getCurrentStroke(state: SharedState): LiveStroke | undefined {
  'worklet';
  const strokes = state.liveStrokes.value;
  return strokes[strokes.length - 1];
}

/** Earlier strokes stay live until the JS thread has published their finished pictures. */
export function beginStroke(state: SharedState): void {
  'worklet';
  const { strokeColor, strokeWidth } = state.settings.value;
  const publishedNumber = state.frame.value.strokeSequenceNumber;
  const sequenceNumber = state.sequenceNumber.value + 1;
  state.sequenceNumber.value = sequenceNumber;
  state.reportedPointCount.value = 0;
  state.liveStrokes.value = [
    ...state.liveStrokes.value.filter(stroke => stroke.sequenceNumber > publishedNumber),
    { sequenceNumber, color: strokeColor, width: strokeWidth, points: [] },
  ];
}

export function finishStroke(state: SharedState, isStylus: boolean): void {
  'worklet';
  const stroke = getCurrentStroke(state);
  if (!stroke) return;
  const { sequenceNumber, points } = stroke;
  state.emit({ type: 'strokeEnd', sequenceNumber, points, isStylus });
}

export function discardStroke(state: SharedState): void {
  'worklet';
  state.liveStrokes.value = state.liveStrokes.value.slice(0, -1);
}

export function appendStrokePoint(state: SharedState, point: Point, isStylus: boolean): void {
  'worklet';
  const points = getCurrentStroke(state)?.points ?? [];
  const lastPoint = points[points.length - 1];
  if (lastPoint && getDistance(lastPoint, point) * state.camera.value.zoom < MIN_POINT_DISTANCE) {
    return;
  }
  if (lastPoint && points.length === MAX_POINT_COUNT) {
    finishStroke(state, isStylus);
    beginStroke(state);
    getCurrentStroke(state)?.points.push({ ...lastPoint });
  }
  getCurrentStroke(state)?.points.push({
    x: roundToHundredths(point.x),
    y: roundToHundredths(point.y),
    pressure: state.pressure.value,
  });
  state.liveStrokes.modify();
}

/** Touch events carry no pressure: it arrives in the pan event that follows each of them. */
export function updatePressure(state: SharedState, pressure: number): void {
  'worklet';
  // iOS divides the force by the stylus's maximum, which gives NaN if both are 0.
  if (Number.isNaN(pressure)) return;
  state.pressure.value = roundToHundredths(Math.min(1, pressure));
  if (state.interaction.value.mode !== 'draw') return;
  const points = getCurrentStroke(state)?.points ?? [];
  const lastPoint = points[points.length - 1];
  if (lastPoint) lastPoint.pressure = state.pressure.value;
}
