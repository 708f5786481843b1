import { type SkCanvas, Skia, type SkPaint, type SkPath } from '@shopify/react-native-skia';

import { assistantHeads, headRotationOrigin, headViewBox } from '../../design/assistantArtwork';
import type { Point, Rect } from '../geometry';
import { getFillPaint, getStrokePaint } from './paints';
import type { RenderContext } from './renderContext';

/** Outlines in a 16 × 16 box centred on the origin. */
const ICON_PATHS = {
  check: 'M-5.5 0.5L-1.8 4.2L5.8 -3.8',
  close: 'M-4.6 -4.6L4.6 4.6M4.6 -4.6L-4.6 4.6',
  comment: 'M-5.5 -5H5.5V3H0.5L-2.5 6V3H-5.5Z',
  pin: 'M-3 -5H3M-2 -5V-1L-4 2H4L2 -1V-5M0 2V6',
  photo: 'M-7 -6H7V6H-7ZM-7 3.5L-2.5 -1L1 2.5L3.5 0.5L7 3.5',
};

export type IconName = keyof typeof ICON_PATHS;

export interface IconStyle {
  color: string;
  scale?: number;
  strokeWidth?: number;
}

const parsedPaths = new Map<string, SkPath>();

/** `svgPath` must be a constant: its parsed form is never released. */
function drawSvgPath(canvas: SkCanvas, svgPath: string, paint: SkPaint): void {
  const path = parsedPaths.get(svgPath) ?? Skia.Path.MakeFromSVGString(svgPath);
  if (!path) {
    throw new Error(`svgPath is not valid: ${svgPath}`);
  }
  parsedPaths.set(svgPath, path);
  canvas.drawPath(path, paint);
}

export function drawIcon(
  canvas: SkCanvas,
  context: RenderContext,
  name: IconName,
  center: Point,
  { color, scale = 1, strokeWidth = 1.4 }: IconStyle
): void {
  canvas.save();
  canvas.translate(center.x, center.y);
  canvas.scale(scale, scale);
  drawSvgPath(canvas, ICON_PATHS[name], getStrokePaint(context, color, strokeWidth / scale));
  canvas.restore();
}

export function drawAssistantHead(canvas: SkCanvas, context: RenderContext, rect: Rect): void {
  const { rotationDegrees, shapes } = assistantHeads.sceptical;
  canvas.save();
  canvas.translate(rect.x, rect.y);
  canvas.scale(rect.width / headViewBox.size, rect.height / headViewBox.size);
  canvas.translate(-headViewBox.x, -headViewBox.y);
  canvas.rotate(rotationDegrees, headRotationOrigin.x, headRotationOrigin.y);
  for (const { path, fill, stroke, strokeWidth = 1 } of shapes) {
    if (fill) {
      drawSvgPath(canvas, path, getFillPaint(context, fill));
    }
    if (stroke) {
      drawSvgPath(canvas, path, getStrokePaint(context, stroke, strokeWidth));
    }
  }
  canvas.restore();
}
