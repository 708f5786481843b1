import {
  PaintStyle,
  Skia,
  StrokeCap,
  type SkCanvas,
  type SkPaint,
  type SkPicture,
  type SkRect,
} from '@shopify/react-native-skia';

const STROKE_STYLE = PaintStyle.Stroke;
const ROUND_CAP = StrokeCap.Round;

interface PaintOptions {
  color: string;
  opacity?: number;
  /** Omit it for a fill. */
  strokeWidth?: number;
  dashLength?: number;
}

/** Lends `draw` a paint and disposes it afterwards; a recording canvas keeps its own copy. */
export function withPaint(options: PaintOptions, draw: (paint: SkPaint) => void): void {
  'worklet';
  const { color, opacity, strokeWidth, dashLength } = options;
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(color));
  if (opacity !== undefined) paint.setAlphaf(opacity);
  if (strokeWidth !== undefined) {
    paint.setStyle(STROKE_STYLE);
    paint.setStrokeCap(ROUND_CAP);
    paint.setStrokeWidth(strokeWidth);
  }
  const dashEffect = dashLength ? Skia.PathEffect.MakeDash([dashLength, dashLength]) : null;
  if (dashEffect) paint.setPathEffect(dashEffect);
  draw(paint);
  dashEffect?.dispose();
  paint.dispose();
}

export function drawWithOpacity(
  canvas: SkCanvas,
  bounds: SkRect,
  opacity: number,
  picture: SkPicture
): void {
  'worklet';
  // Native `saveLayer` reads a plain rectangle after freeing its converted copy.
  const layerBounds = Skia.XYWHRect(bounds.x, bounds.y, bounds.width, bounds.height);
  withPaint({ color: 'black', opacity }, paint => canvas.saveLayer(paint, layerBounds));
  canvas.drawPicture(picture);
  canvas.restore();
}
