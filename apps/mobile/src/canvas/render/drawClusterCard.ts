import type { SkCanvas } from '@shopify/react-native-skia';

import { mixColors } from '../../design/color';
import type { DetailLevel } from './detailLevel';
import type { Size } from '../geometry';
import type { CardContent } from './cardContent';
import { fitLongestWord } from './fitLongestWord';
import { drawBox } from './primitives';
import type { RenderContext } from './renderContext';
import { drawInlineText, layoutText, type TextBlock } from './text';
import { getTitleText } from './textCardLayout';
import { textStyles } from './textStyles';

interface ClusterLayout extends Size {
  title: TextBlock;
}

const MAX_WIDTH = 260;
const MIN_WIDTH = 96;
const MAX_LINES = 3;
const PADDING = { x: 27, y: 13 };
const ROOT_PADDING = { x: 30, y: 17 };
const MAX_TITLE_SCALE = 1.35;

export const MAX_CLUSTER_SIZE: Size = {
  width: MAX_WIDTH,
  height: MAX_LINES * textStyles.rootCluster.lineHeight + 2 * ROOT_PADDING.y,
};

export function layoutClusterCard(context: RenderContext, content: CardContent): ClusterLayout {
  const { card, category } = content;
  const padding = category ? PADDING : ROOT_PADDING;
  const titleText = getTitleText(content);
  const titleOptions = fitLongestWord(context, titleText, {
    style: category ? textStyles.cluster : textStyles.rootCluster,
    color: category ? context.colors.text : context.colors.background,
    maxWidth: MAX_WIDTH - 2 * padding.x,
    maxLines: MAX_LINES,
    isCentered: true,
    isStruckThrough: card.status === 'dropped',
  });
  const title = layoutText(context, titleText, titleOptions);
  return {
    title,
    width: Math.max(MIN_WIDTH, Math.ceil(title.width) + 2 * padding.x),
    height: title.height + 2 * padding.y,
  };
}

export function drawClusterCard(
  canvas: SkCanvas,
  context: RenderContext,
  { category }: CardContent,
  { title, width, height }: ClusterLayout,
  detailLevel: DetailLevel
): void {
  const { colors } = context;
  const style = category
    ? {
        radius: 28,
        fill: mixColors(category.color, colors.surface, 0.2),
        border: category.color,
        borderWidth: detailLevel === 'full' ? 1.2 : 2.5,
      }
    : { radius: 18, fill: colors.text };
  drawBox(canvas, context, { x: 0, y: 0, width, height }, style);

  const scale =
    detailLevel === 'full'
      ? 1
      : Math.min(MAX_TITLE_SCALE, (width - 26) / title.width, (height - 10) / title.height);
  canvas.save();
  canvas.translate(width / 2, height / 2);
  canvas.scale(scale, scale);
  drawInlineText(canvas, title, -title.width / 2, -title.height / 2);
  canvas.restore();
}
