import type { SkCanvas } from '@shopify/react-native-skia';

import { mixColors } from '../../design/color';
import { radii } from '../../design/tokens';
import type { Suggestion } from '../../records/types';
import type { DetailLevel } from './detailLevel';
import type { Point, Rect, Size } from '../geometry';
import { getConnectionCurve } from './connectionCurve';
import { drawRoundButton } from './drawCardBadges';
import { drawCurve } from './drawConnection';
import { drawFittedTitle } from './drawFittedTitle';
import { fitLongestWord } from './fitLongestWord';
import { drawAssistantHead, drawIcon } from './icons';
import { createTouchTarget } from './measureCard';
import { applyFading, getFillPaint, getStrokePaint } from './paints';
import { createRoundedRect } from './primitives';
import type { RenderContext } from './renderContext';
import { drawInlineText, drawText, layoutText, type TextBlock } from './text';
import { CARD_PADDING } from './textCardLayout';
import { textStyles } from './textStyles';

export type SuggestionContent = Pick<Suggestion, 'title' | 'notes' | 'perspectiveName'>;

/** Rectangles are touch targets, relative to the suggestion's top-left corner. */
export interface SuggestionMeasurement extends Size {
  acceptButton: Rect;
  dismissButton: Rect;
}

export interface SuggestionOptions {
  detailLevel: DetailLevel;
  /** Has no effect at the title detail level. */
  showButtons?: boolean;
  isDimmed?: boolean;
}

interface SuggestionLayout extends Size {
  title: TextBlock;
  notes: TextBlock | null;
  acceptCenter: Point;
  dismissCenter: Point;
}

const WIDTH = 220;
const TITLE_Y = 44;
const NOTES_GAP = 4;
const FOOTER_HEIGHT = 52;
const BUTTON_RADIUS = 16;
const BUTTON_SPACING = 44;
const MAX_LINES = 4;

export const MAX_SUGGESTION_SIZE: Size = {
  width: WIDTH,
  height:
    TITLE_Y +
    MAX_LINES * (textStyles.title.lineHeight + textStyles.notes.lineHeight) +
    NOTES_GAP +
    FOOTER_HEIGHT,
};

function layoutSuggestion(context: RenderContext, suggestion: SuggestionContent): SuggestionLayout {
  const { colors } = context;
  const limits = { maxWidth: WIDTH - 2 * CARD_PADDING, maxLines: MAX_LINES };
  const titleOptions = fitLongestWord(context, suggestion.title, {
    ...limits,
    style: textStyles.title,
    color: colors.text,
  });
  const title = layoutText(context, suggestion.title, titleOptions);
  const notes = suggestion.notes
    ? layoutText(context, suggestion.notes, {
        ...limits,
        style: textStyles.notes,
        color: colors.textMuted,
      })
    : null;
  const height = TITLE_Y + title.height + (notes ? NOTES_GAP + notes.height : 0) + FOOTER_HEIGHT;
  const acceptCenter = { x: WIDTH - CARD_PADDING - BUTTON_RADIUS, y: height - 12 - BUTTON_RADIUS };
  const dismissCenter = { ...acceptCenter, x: acceptCenter.x - BUTTON_SPACING };
  return { width: WIDTH, height, title, notes, acceptCenter, dismissCenter };
}

export function measureSuggestion(
  context: RenderContext,
  suggestion: SuggestionContent
): SuggestionMeasurement {
  const { width, height, acceptCenter, dismissCenter } = layoutSuggestion(context, suggestion);
  return {
    width,
    height,
    acceptButton: createTouchTarget(acceptCenter),
    dismissButton: createTouchTarget(dismissCenter),
  };
}

function drawButtons(
  canvas: SkCanvas,
  context: RenderContext,
  { acceptCenter, dismissCenter }: SuggestionLayout
): void {
  const { colors } = context;
  drawRoundButton(canvas, context, dismissCenter, BUTTON_RADIUS);
  drawIcon(canvas, context, 'close', dismissCenter, { color: colors.textMuted, strokeWidth: 1.6 });
  const paint = getFillPaint(context, colors.accent);
  canvas.drawCircle(acceptCenter.x, acceptCenter.y, BUTTON_RADIUS, paint);
  drawIcon(canvas, context, 'check', acceptCenter, { color: colors.onAccent, strokeWidth: 1.8 });
}

/** Draws the suggestion with its top-left corner at the origin. */
export function drawSuggestion(
  canvas: SkCanvas,
  baseContext: RenderContext,
  suggestion: SuggestionContent,
  { detailLevel, showButtons, isDimmed }: SuggestionOptions
): void {
  const context = applyFading(baseContext, { isDimmed });
  const { colors } = context;
  const layout = layoutSuggestion(context, suggestion);
  const { width, height, title, notes } = layout;
  const outline = createRoundedRect({ x: 0, y: 0, width, height }, radii.large);
  const fill = mixColors(colors.accentMuted, colors.background, 0.6);
  canvas.drawRRect(outline, getFillPaint(context, fill));
  const borderWidth = detailLevel === 'full' ? 1.2 : 2.2;
  canvas.drawRRect(outline, getStrokePaint(context, colors.accent, borderWidth, 'dashed'));

  if (detailLevel === 'title') {
    const rect = { x: 10, y: 8, width: width - 20, height: height - 16 };
    const options = { style: textStyles.title, color: colors.accent, isCentered: true };
    drawFittedTitle(canvas, context, suggestion.title, rect, options);
    return;
  }
  drawAssistantHead(canvas, context, { x: CARD_PADDING - 1, y: 11, width: 28, height: 28 });
  const name = layoutText(context, suggestion.perspectiveName, {
    style: textStyles.strongLabel,
    color: colors.accent,
    maxWidth: width - 2 * CARD_PADDING - 32,
    maxLines: 1,
  });
  drawInlineText(canvas, name, CARD_PADDING + 32, 17);
  drawText(canvas, title, CARD_PADDING, TITLE_Y);
  if (notes) {
    drawText(canvas, notes, CARD_PADDING, TITLE_Y + title.height + NOTES_GAP);
  }
  if (showButtons) {
    drawButtons(canvas, context, layout);
  }
}

export function drawSuggestionLink(
  canvas: SkCanvas,
  context: RenderContext,
  anchorRect: Rect,
  suggestionRect: Rect
): void {
  const paint = getStrokePaint(context, context.colors.accent, 1.6, 'dashed');
  drawCurve(canvas, getConnectionCurve(anchorRect, suggestionRect), paint);
}
