import type { SkCanvas } from '@shopify/react-native-skia';

import { type Tone, toneColors } from '../../design/color';
import { radii } from '../../design/tokens';
import { getStatusBadge } from '../../records/labels';
import type { Card } from '../../records/types';
import type { Point } from '../geometry';
import { drawBox } from './primitives';
import type { RenderContext } from './renderContext';
import { drawInlineText, layoutText, type TextBlock } from './text';
import { textStyles } from './textStyles';

interface Chip {
  label: string;
  tone: Tone;
}

export const CHIP_HEIGHT = 22;
const CHIP_PADDING = 9;
const CHIP_GAP = 4;
const MIN_CHIP_WIDTH = 52;
const OVERFLOW_CHIP_WIDTH = 38;

export function hasChips(card: Card): boolean {
  return getStatusBadge(card) !== null || card.tags.length > 0;
}

function layoutLabel(context: RenderContext, chip: Chip, maxChipWidth: number): TextBlock {
  return layoutText(context, chip.label, {
    style: textStyles.label,
    color: context.colors[toneColors[chip.tone].foreground],
    maxWidth: Math.floor(maxChipWidth - 2 * CHIP_PADDING),
    maxLines: 1,
  });
}

/** Returns the chip's width. */
function drawChip(
  canvas: SkCanvas,
  context: RenderContext,
  chip: Chip,
  { x, y }: Point,
  maxWidth: number
): number {
  const label = layoutLabel(context, chip, maxWidth);
  const width = label.width + 2 * CHIP_PADDING;
  const fill = context.colors[toneColors[chip.tone].background];
  drawBox(canvas, context, { x, y, width, height: CHIP_HEIGHT }, { radius: radii.full, fill });
  drawInlineText(canvas, label, x + CHIP_PADDING, y + (CHIP_HEIGHT - label.height) / 2);
  return width;
}

/** Draws the status and the tags in one row. Tags that do not fit become a count. */
export function drawChips(
  canvas: SkCanvas,
  context: RenderContext,
  card: Card,
  origin: Point,
  rowWidth: number
): void {
  const statusBadge = getStatusBadge(card);
  const chips: Chip[] = [
    ...(statusBadge ? [statusBadge] : []),
    ...card.tags.map((tag): Chip => ({ label: `#${tag}`, tone: 'neutral' })),
  ];
  let usedWidth = 0;
  for (const [index, chip] of chips.entries()) {
    const position = { x: origin.x + usedWidth, y: origin.y };
    const reservedWidth = index < chips.length - 1 ? OVERFLOW_CHIP_WIDTH + CHIP_GAP : 0;
    const availableWidth = rowWidth - usedWidth - reservedWidth;
    if (availableWidth < MIN_CHIP_WIDTH) {
      const overflowChip: Chip = { label: `+${chips.length - index}`, tone: 'neutral' };
      drawChip(canvas, context, overflowChip, position, MIN_CHIP_WIDTH);
      return;
    }
    usedWidth += drawChip(canvas, context, chip, position, availableWidth) + CHIP_GAP;
  }
}
