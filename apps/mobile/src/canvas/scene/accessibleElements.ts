import { truncateText } from '../../design/unicode';
import { getCardTitle, getStatusBadge } from '../../records/labels';
import type { Card } from '../../records/types';
import { toScreenRect, type Camera } from '../camera/camera';
import { clipRect, intersectsRect, type Rect } from '../geometry';
import type { HitTarget } from '../gestures/hitTest';
import { getDetailLevel, type DetailLevel } from '../render/detailLevel';
import type { BoardLayout, CardLayout, SuggestionLayout } from './BoardLayout';
import { listCardTargets, listSuggestionTargets, type TargetOptions } from './hitTargets';
import { listCards, listSuggestions } from './visibleItems';

const MAX_NOTES_LENGTH = 160;

const KIND_NAMES: Record<Card['kind'], string> = {
  idea: 'Idea',
  sticky: 'Sticky note',
  checklist: 'Checklist',
  photo: 'Photo',
  shape: 'Shape',
  cluster: 'Cluster',
};

export interface AccessibleElement {
  target: HitTarget;
  label: string;
  /** Defined for checklist items. */
  isChecked?: boolean;
  screenRect: Rect;
}

type ElementDescription = Omit<AccessibleElement, 'screenRect'>;

/** Says what the card shows at `detailLevel`. */
function describeCard(card: Card, detailLevel: DetailLevel): string {
  const details = [
    truncateText(card.notes, MAX_NOTES_LENGTH),
    getStatusBadge(card)?.label,
    card.tags.map(tag => `#${tag}`).join(' '),
  ];
  return [
    `${KIND_NAMES[card.kind]}: ${getCardTitle(card)}`,
    ...(detailLevel === 'full' ? details : []),
  ]
    .filter(Boolean)
    .join('. ');
}

function listCardElements(layout: CardLayout, options: TargetOptions): ElementDescription[] {
  const { card, content } = layout;
  const isSelected = options.editor.selection.cardIds.includes(card.id);
  return listCardTargets(layout, options).map(target => {
    switch (target.kind) {
      case 'addHandle':
        return { target, label: `Add idea connected to ${getCardTitle(card)}` };
      case 'resizeHandle':
        return { target, label: `Resize ${getCardTitle(card)}` };
      case 'checkbox': {
        const item = content.checklistItems.find(({ id }) => id === target.id);
        return { target, label: item?.text ?? '', isChecked: item?.done ?? false };
      }
      default: {
        const label = describeCard(card, getDetailLevel(options.zoom));
        return { target, label: isSelected ? `${label}. Selected` : label };
      }
    }
  });
}

function listSuggestionElements(
  layout: SuggestionLayout,
  options: TargetOptions
): ElementDescription[] {
  const prefixes: Partial<Record<HitTarget['kind'], string>> = {
    acceptButton: 'Accept suggestion',
    dismissButton: 'Dismiss suggestion',
  };
  return listSuggestionTargets(layout, options).map(target => ({
    target,
    label: `${prefixes[target.kind] ?? 'Suggestion'}: ${layout.suggestion.title}`,
  }));
}

/** Describes the cards, suggestions and buttons in `visibleRect`, bottom to top. */
export function listAccessibleElements(
  layout: BoardLayout,
  camera: Camera,
  visibleRect: Rect,
  options: TargetOptions
): AccessibleElement[] {
  const cards = listCards(layout, layout.index.searchIds('card', visibleRect));
  const suggestions = listSuggestions(layout, layout.index.searchIds('suggestion', visibleRect));
  return [
    ...cards.flatMap(card => listCardElements(card, options)),
    ...suggestions.flatMap(suggestion => listSuggestionElements(suggestion, options)),
  ]
    .filter(({ target }) => intersectsRect(target.rect, visibleRect))
    .map(element => ({
      ...element,
      screenRect: toScreenRect(camera, clipRect(element.target.rect, visibleRect)),
    }));
}
