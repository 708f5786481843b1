import type { ChecklistItem } from '../../records/types';
import type { Size } from '../geometry';
import type { CardContent } from './cardContent';
import { CHIP_HEIGHT, hasChips } from './drawChips';
import { fitLongestWord } from './fitLongestWord';
import type { RenderContext } from './renderContext';
import { measureTextHeight, type TextOptions } from './text';
import { textStyles } from './textStyles';

export interface PositionedText {
  text: string;
  options: TextOptions;
  y: number;
  height: number;
}

export interface ChecklistRow extends PositionedText {
  item: ChecklistItem;
}

/** The layout of an idea, a checklist or a sticky at the full detail level. */
export interface TextCardLayout extends Size {
  categoryY: number | null;
  title: PositionedText;
  notes: PositionedText | null;
  checklistRows: ChecklistRow[];
  hiddenItemsLabel: PositionedText | null;
  chipsY: number | null;
}

export const CARD_PADDING = 14;
export const CHECKLIST_TEXT_INSET = 24;
const CATEGORY_ROW_HEIGHT = 22;
const PROGRESS_LABEL_WIDTH = 40;
const SECTION_GAP = 4;
export const CHECKLIST_ROW_PADDING = 3.5;
const CHIPS_GAP = 8;
const MAX_TITLE_LINES = 4;
const MAX_STICKY_TITLE_LINES = 7;
const MAX_NOTES_LINES = 3;
const MAX_ITEM_LINES = 2;
const MAX_VISIBLE_ITEMS = 10;
const MIN_HEIGHT = 56;
const MIN_STICKY_HEIGHT = 108;

export const MAX_TEXT_CARD_HEIGHT =
  2 * CARD_PADDING +
  CATEGORY_ROW_HEIGHT +
  MAX_STICKY_TITLE_LINES * textStyles.sticky.lineHeight +
  (SECTION_GAP + MAX_NOTES_LINES * textStyles.notes.lineHeight) +
  (CHIPS_GAP + CHIP_HEIGHT);

export const MAX_CHECKLIST_HEIGHT =
  SECTION_GAP +
  MAX_VISIBLE_ITEMS * (MAX_ITEM_LINES * textStyles.notes.lineHeight + 2 * CHECKLIST_ROW_PADDING) +
  (SECTION_GAP + textStyles.label.lineHeight);

export function getTitleOptions(
  { colors }: RenderContext,
  { card }: CardContent
): Pick<TextOptions, 'style' | 'color' | 'isStruckThrough'> {
  const isSticky = card.kind === 'sticky';
  const color = card.title ? colors.text : colors.textMuted;
  return {
    style: isSticky ? textStyles.sticky : textStyles.title,
    color: isSticky ? colors.onSticky : color,
    isStruckThrough: card.status === 'dropped',
  };
}

export function getTitleText({ card }: CardContent): string {
  return card.title || (card.kind === 'checklist' ? 'Checklist' : 'Untitled');
}

export function layoutTextCard(context: RenderContext, content: CardContent): TextCardLayout {
  const { card, category, checklistItems } = content;
  const { colors } = context;
  const isSticky = card.kind === 'sticky';
  const maxWidth = card.w - 2 * CARD_PADDING;
  const textColor = isSticky ? colors.onSticky : colors.text;
  const mutedColor = isSticky ? colors.onSticky : colors.textMuted;
  const hasCategoryRow = category !== undefined && !isSticky;
  const hasProgressLabel = checklistItems.length > 0 && !hasCategoryRow && !isSticky;
  let bottom = CARD_PADDING + (hasCategoryRow ? CATEGORY_ROW_HEIGHT : 0);

  function appendText(text: string, gap: number, options: TextOptions): PositionedText {
    const positionedText = {
      text,
      options,
      y: bottom + gap,
      height: measureTextHeight(context, text, options),
    };
    bottom += gap + positionedText.height;
    return positionedText;
  }

  const titleText = getTitleText(content);
  const titleOptions = fitLongestWord(context, titleText, {
    ...getTitleOptions(context, content),
    maxWidth: maxWidth - (hasProgressLabel ? PROGRESS_LABEL_WIDTH : 0),
    maxLines: isSticky ? MAX_STICKY_TITLE_LINES : MAX_TITLE_LINES,
  });
  const title = appendText(titleText, 0, titleOptions);
  const notes = card.notes.trim()
    ? appendText(card.notes, SECTION_GAP, {
        style: textStyles.notes,
        color: mutedColor,
        maxWidth,
        maxLines: MAX_NOTES_LINES,
      })
    : null;

  const checklistRows = checklistItems.slice(0, MAX_VISIBLE_ITEMS).map((item, index) => {
    const row = appendText(item.text, CHECKLIST_ROW_PADDING + (index === 0 ? SECTION_GAP : 0), {
      style: textStyles.notes,
      color: item.done ? mutedColor : textColor,
      maxWidth: maxWidth - CHECKLIST_TEXT_INSET,
      maxLines: MAX_ITEM_LINES,
      isStruckThrough: item.done,
    });
    bottom += CHECKLIST_ROW_PADDING;
    return { ...row, item };
  });
  const hiddenItemCount = checklistItems.length - checklistRows.length;
  const hiddenItemsLabel =
    hiddenItemCount > 0
      ? appendText(`${hiddenItemCount} more`, SECTION_GAP, {
          style: textStyles.label,
          color: mutedColor,
          maxWidth,
          maxLines: 1,
        })
      : null;

  const chipsY = hasChips(card) ? bottom + CHIPS_GAP : null;
  const contentHeight = (chipsY === null ? bottom : chipsY + CHIP_HEIGHT) + CARD_PADDING;
  const height = Math.max(contentHeight, isSticky ? MIN_STICKY_HEIGHT : MIN_HEIGHT);
  const isTitleOnly = contentHeight === title.height + 2 * CARD_PADDING;
  return {
    width: card.w,
    height,
    categoryY: hasCategoryRow ? CARD_PADDING : null,
    title: isTitleOnly ? { ...title, y: (height - title.height) / 2 } : title,
    notes,
    checklistRows,
    hiddenItemsLabel,
    chipsY,
  };
}
