import {
  ClipOp,
  FilterMode,
  MipmapMode,
  type SkCanvas,
  type SkImage,
} from '@shopify/react-native-skia';

import { applyOpacity } from '../../design/color';
import { radii } from '../../design/tokens';
import type { DetailLevel } from './detailLevel';
import type { Rect } from '../geometry';
import type { CardContent } from './cardContent';
import { drawFittedTitle } from './drawFittedTitle';
import { drawIcon } from './icons';
import { getFillPaint } from './paints';
import { createRoundedRect, drawBox, drawShadow } from './primitives';
import type { RenderContext } from './renderContext';
import { drawInlineText, drawText, layoutText } from './text';
import { getTitleOptions } from './textCardLayout';
import { textStyles } from './textStyles';

export type UploadIndicator =
  { status: 'waiting' } | { status: 'uploading'; progress: number } | { status: 'failed' };

export interface PhotoContent {
  /** Null while the thumbnail is loading or unavailable. */
  image: SkImage | null;
  upload?: UploadIndicator;
}

export const PHOTO_PADDING = 7;
const CAPTION_HEIGHT = 28;
const INDICATOR_HEIGHT = 26;
const INDICATOR_MARGIN = 6;

/** Crops the image so that it covers `rect`. */
function drawImage(canvas: SkCanvas, context: RenderContext, image: SkImage, rect: Rect): void {
  const scale = Math.max(rect.width / image.width(), rect.height / image.height());
  const [width, height] = [rect.width / scale, rect.height / scale];
  const source = {
    x: (image.width() - width) / 2,
    y: (image.height() - height) / 2,
    width,
    height,
  };
  canvas.save();
  canvas.clipRRect(createRoundedRect(rect, radii.small), ClipOp.Intersect, true);
  const paint = getFillPaint(context, applyOpacity(context.colors.surface, context.opacity));
  canvas.drawImageRectOptions(image, source, rect, FilterMode.Linear, MipmapMode.Linear, paint);
  canvas.restore();
}

function getUploadLabel(upload: UploadIndicator): string {
  switch (upload.status) {
    case 'waiting':
      return 'Waiting to upload';
    case 'uploading':
      return `Uploading ${Math.round(upload.progress * 100)}%`;
    case 'failed':
      return 'Not uploaded';
  }
}

function drawUploadIndicator(
  canvas: SkCanvas,
  context: RenderContext,
  upload: UploadIndicator,
  imageRect: Rect
): void {
  const { colors } = context;
  const isFailed = upload.status === 'failed';
  const label = layoutText(context, getUploadLabel(upload), {
    style: textStyles.label,
    color: isFailed ? colors.danger : colors.text,
    maxWidth: imageRect.width - 2 * INDICATOR_MARGIN - 20,
    maxLines: 1,
  });
  const rect = {
    x: imageRect.x + INDICATOR_MARGIN,
    y: imageRect.y + imageRect.height - INDICATOR_MARGIN - INDICATOR_HEIGHT,
    width: label.width + 20,
    height: INDICATOR_HEIGHT,
  };
  const fill = isFailed ? colors.dangerMuted : colors.surface;
  drawBox(canvas, context, rect, { radius: radii.full, fill });
  if (upload.status === 'uploading') {
    const width = Math.max(INDICATOR_HEIGHT, rect.width * upload.progress);
    drawBox(canvas, context, { ...rect, width }, { radius: radii.full, fill: colors.accentMuted });
  }
  drawInlineText(canvas, label, rect.x + 10, rect.y + (rect.height - label.height) / 2);
}

export function drawPhotoCard(
  canvas: SkCanvas,
  context: RenderContext,
  content: CardContent,
  photo: PhotoContent | undefined,
  detailLevel: DetailLevel
): void {
  const { colors } = context;
  const { w: width, h: height, title } = content.card;
  const rect = { x: 0, y: 0, width, height };
  if (detailLevel === 'full') {
    drawShadow(canvas, context, rect, radii.medium);
  }
  const border = content.category?.color ?? colors.border;
  drawBox(canvas, context, rect, { radius: radii.medium, fill: colors.surface, border });

  const imageRect = {
    x: PHOTO_PADDING,
    y: PHOTO_PADDING,
    width: Math.max(1, width - 2 * PHOTO_PADDING),
    height: Math.max(1, height - 2 * PHOTO_PADDING - (title ? CAPTION_HEIGHT : 0)),
  };
  if (photo?.image) {
    drawImage(canvas, context, photo.image, imageRect);
  } else {
    drawBox(canvas, context, imageRect, { radius: radii.small, fill: colors.surfaceMuted });
    const center = { x: width / 2, y: imageRect.y + imageRect.height / 2 };
    drawIcon(canvas, context, 'photo', center, { color: colors.connection, scale: 2 });
  }
  if (photo?.upload) {
    drawUploadIndicator(canvas, context, photo.upload, imageRect);
  }
  if (!title) {
    return;
  }

  const top = imageRect.y + imageRect.height;
  const captionRect = { x: 12, y: top, width: width - 24, height: height - top };
  const options = { ...getTitleOptions(context, content), style: textStyles.caption };
  if (detailLevel === 'title') {
    drawFittedTitle(canvas, context, title, captionRect, options);
    return;
  }
  const caption = layoutText(context, title, {
    ...options,
    maxWidth: captionRect.width,
    maxLines: 1,
  });
  drawText(canvas, caption, captionRect.x, top + (captionRect.height - caption.height) / 2);
}
