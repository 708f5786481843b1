import {
  PointMode,
  Skia,
  StrokeCap,
  type SkCanvas,
  type SkPaint,
} from '@shopify/react-native-skia';

import { getCenter, translateRect, type Point, type Rect } from '../geometry';
import { flattenCurve, getConnectionCurve, getCurveMidpoint } from '../render/connectionCurve';
import { CONNECTION_WIDTHS } from '../render/drawConnection';
import type { Motion, SceneFrame } from '../scene/sceneFrame';
import { drawWithOpacity, withPaint } from './paints';

const START_SCALES = { appear: 0.82, assemble: 0 };
const LINK_DASH_LENGTH = 4;
/** Board units. */
const LINK_TOLERANCE = 0.3;
const POLYLINE_MODE = PointMode.Polygon;
const SQUARE_CAP = StrokeCap.Square;

/** The values that change between two published frames. */
export interface MotionState {
  dragOffsets: Record<string, Point>;
  transitionProgress: number;
}

function getMotionOffset(motion: Motion | null, state: MotionState): Point {
  'worklet';
  if (motion && 'startOffset' in motion) {
    const remainder = 1 - state.transitionProgress;
    return { x: motion.startOffset.x * remainder, y: motion.startOffset.y * remainder };
  }
  return (motion?.kind === 'drag' && state.dragOffsets[motion.dragKey]) || { x: 0, y: 0 };
}

/** A dash pattern needs one continuous path. */
export function drawDashedLink(canvas: SkCanvas, from: Rect, to: Rect, paint: SkPaint): void {
  'worklet';
  const { start, control1, control2, end } = getConnectionCurve(from, to);
  const builder = Skia.PathBuilder.Make();
  builder.moveTo(start.x, start.y);
  builder.cubicTo(control1.x, control1.y, control2.x, control2.y, end.x, end.y);
  const path = builder.detach();
  canvas.drawPath(path, paint);
  path.dispose();
  builder.dispose();
}

/** Square-capped segments are batched as rectangles, where a path would be multisampled. */
function drawSolidLink(canvas: SkCanvas, from: Rect, to: Rect, paint: SkPaint): void {
  'worklet';
  paint.setStrokeCap(SQUARE_CAP);
  canvas.drawPoints(
    POLYLINE_MODE,
    flattenCurve(getConnectionCurve(from, to), LINK_TOLERANCE),
    paint
  );
}

export function drawMovingLinks(canvas: SkCanvas, frame: SceneFrame, state: MotionState): void {
  'worklet';
  const strokeWidth = CONNECTION_WIDTHS[frame.detailLevel];
  for (const { from, to, color, isDashed, label } of frame.movingLinks) {
    const fromRect = translateRect(from.rect, getMotionOffset(from.motion, state));
    const toRect = translateRect(to.rect, getMotionOffset(to.motion, state));
    withPaint({ color, strokeWidth, dashLength: isDashed ? LINK_DASH_LENGTH : 0 }, paint =>
      (isDashed ? drawDashedLink : drawSolidLink)(canvas, fromRect, toRect, paint)
    );
    if (label) {
      const center = getCurveMidpoint(getConnectionCurve(fromRect, toRect));
      canvas.save();
      canvas.translate(center.x, center.y);
      canvas.drawPicture(label);
      canvas.restore();
    }
  }
}

export function drawMovingLayers(canvas: SkCanvas, frame: SceneFrame, state: MotionState): void {
  'worklet';
  const progress = state.transitionProgress;
  for (const { picture, bounds, motion } of frame.movingLayers) {
    const offset = getMotionOffset(motion, state);
    canvas.save();
    canvas.translate(offset.x, offset.y);
    if (motion.kind === 'appear' || motion.kind === 'assemble') {
      const center = getCenter(bounds);
      const startScale = START_SCALES[motion.kind];
      const scale = startScale + (1 - startScale) * progress;
      canvas.translate(center.x * (1 - scale), center.y * (1 - scale));
      canvas.scale(scale, scale);
    }
    if (motion.kind === 'fadeOut') {
      drawWithOpacity(canvas, bounds, 1 - progress, picture);
    } else {
      canvas.drawPicture(picture);
    }
    canvas.restore();
  }
}
