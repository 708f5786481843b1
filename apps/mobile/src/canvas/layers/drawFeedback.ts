import { Skia, type SkCanvas } from '@shopify/react-native-skia';

import { radii, type Colors } from '../../design/tokens';
import type { Point } from '../geometry';
import { getStrokeRadius, type StrokeContent } from '../render/drawStroke';
import type { Feedback } from '../sharedState';
import { drawDashedLink } from './drawMovingItems';
import { withPaint } from './paints';

/** Screen points. */
const LINE_WIDTH = 2;
const DASH_LENGTH = 5;
const FILL_OPACITY = 0.1;
/** Board units. */
const MAX_ROUND_BUTTON_SIZE = 48;

function drawLasso(canvas: SkCanvas, polygon: Point[], color: string, zoom: number): void {
  'worklet';
  const builder = Skia.PathBuilder.Make();
  const path = builder.addPoly(polygon, true).detach();
  withPaint({ color, opacity: FILL_OPACITY }, paint => canvas.drawPath(path, paint));
  withPaint({ color, strokeWidth: LINE_WIDTH / zoom, dashLength: DASH_LENGTH / zoom }, paint =>
    canvas.drawPath(path, paint)
  );
  path.dispose();
  builder.dispose();
}

export function drawFeedback(
  canvas: SkCanvas,
  feedback: Feedback,
  colors: Colors,
  zoom: number
): void {
  'worklet';
  const line = { color: colors.accent, strokeWidth: LINE_WIDTH / zoom };
  const dashedLine = { ...line, dashLength: DASH_LENGTH / zoom };
  switch (feedback.kind) {
    case 'press': {
      const { rect } = feedback;
      const radius = rect.width <= MAX_ROUND_BUTTON_SIZE ? rect.width / 2 : radii.large;
      const shape = { rect, rx: radius, ry: radius };
      withPaint({ color: colors.pressed }, paint => canvas.drawRRect(shape, paint));
      break;
    }
    case 'hold':
      withPaint(dashedLine, paint => canvas.drawOval(feedback.rect, paint));
      break;
    case 'resize': {
      const shape = { rect: feedback.rect, rx: radii.large, ry: radii.large };
      withPaint({ color: colors.accent, opacity: FILL_OPACITY }, paint =>
        canvas.drawRRect(shape, paint)
      );
      withPaint(dashedLine, paint => canvas.drawRRect(shape, paint));
      break;
    }
    case 'lasso':
      drawLasso(canvas, feedback.polygon, colors.accent, zoom);
      break;
    case 'connect':
      withPaint(dashedLine, paint => drawDashedLink(canvas, feedback.from, feedback.to, paint));
      break;
    case 'eraser': {
      const { center, radius } = feedback;
      withPaint({ ...line, color: colors.textMuted }, paint =>
        canvas.drawCircle(center.x, center.y, radius, paint)
      );
      break;
    }
  }
}

/** Draws one round-capped segment per point, as wide as that point's pressure makes it. */
export function drawLiveStroke(canvas: SkCanvas, { points, color, width }: StrokeContent): void {
  'worklet';
  withPaint({ color, strokeWidth: width }, paint => {
    points.forEach((point, index) => {
      const start = points[index - 1] ?? point;
      paint.setStrokeWidth(getStrokeRadius(width, point.pressure) * 2);
      canvas.drawLine(start.x, start.y, point.x, point.y, paint);
    });
  });
}
