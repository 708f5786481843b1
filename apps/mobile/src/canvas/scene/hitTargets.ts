import type { Card } from '../../records/types';
import { translateRect, type Rect } from '../geometry';
import type { HitTarget } from '../gestures/hitTest';
import { getDetailLevel } from '../render/detailLevel';
import { countSelected, type EditorState } from '../tools/editorSlice';
import type { BoardLayout, CardLayout, SuggestionLayout } from './BoardLayout';
import { getResizeHandleRect } from './drawSelection';
import { getSelectionBounds } from './sceneQueries';
import type { VisibleItems } from './visibleItems';

export interface TargetOptions {
  editor: EditorState;
  canEdit: boolean;
  zoom: number;
}

export function hasResizeHandle(card: Card, { tool, selection }: EditorState): boolean {
  const isOnlySelected = countSelected(selection) === 1 && selection.cardIds[0] === card.id;
  return tool === 'select' && isOnlySelected && (card.kind === 'shape' || card.kind === 'photo');
}

function createButton(
  kind: HitTarget['kind'],
  id: string,
  localRect: Rect,
  ownerRect: Rect
): HitTarget {
  return { kind, id, rect: translateRect(localRect, ownerRect), ownerRect };
}

function hasButtons({ editor, canEdit, zoom }: TargetOptions): boolean {
  return canEdit && editor.tool !== 'connect' && getDetailLevel(zoom) === 'full';
}

export function listCardTargets(layout: CardLayout, options: TargetOptions): HitTarget[] {
  const { card, measurement, rect } = layout;
  const targets: HitTarget[] = [{ kind: 'card', id: card.id, rect, ownerRect: rect }];
  if (hasButtons(options)) {
    targets.push(
      ...measurement.checkboxes.map(box => createButton('checkbox', box.itemId, box.rect, rect)),
      createButton('addHandle', card.id, measurement.addHandle, rect)
    );
  }
  if (hasResizeHandle(card, options.editor)) {
    const handleRect = getResizeHandleRect(rect, options.zoom);
    targets.push({ kind: 'resizeHandle', id: card.id, rect: handleRect, ownerRect: rect });
  }
  return targets;
}

export function listSuggestionTargets(
  { suggestion: { id, state }, measurement, rect }: SuggestionLayout,
  options: TargetOptions
): HitTarget[] {
  if (state !== 'pending') return [];
  const body: HitTarget = { kind: 'suggestion', id, rect, ownerRect: rect };
  if (!hasButtons(options)) return [body];
  return [
    body,
    createButton('dismissButton', id, measurement.dismissButton, rect),
    createButton('acceptButton', id, measurement.acceptButton, rect),
  ];
}

/** The lowest target covers the selection, so that strokes and gaps can be dragged too. */
export function listHitTargets(
  layout: BoardLayout,
  items: VisibleItems,
  options: TargetOptions
): HitTarget[] {
  const { tool, selection } = options.editor;
  const rect = tool === 'select' ? getSelectionBounds(layout, selection) : undefined;
  return [
    ...(rect ? [{ kind: 'selection' as const, id: '', rect, ownerRect: rect }] : []),
    ...items.cards.flatMap(card => listCardTargets(card, options)),
    ...items.suggestions.flatMap(suggestion => listSuggestionTargets(suggestion, options)),
  ];
}
