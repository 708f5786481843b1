import { useState } from 'react';

import { IconButton } from '../design/IconButton';
import { type MenuItem, MenuSheet } from '../design/MenuSheet';
import { CARD_KINDS } from '../records/labels';
import { buildCardUpdate, DEFAULT_CARD_SIZES } from '../records/operations/cardOperations';
import type { Card, CardKind } from '../records/types';
import { useApplyEdit } from '../sync/useApplyEdit';

/** The kinds that hold only text, so that a card can change among them and lose nothing. */
const CONVERSIONS: { kind: CardKind; label: string; description: string }[] = [
  { kind: 'cluster', label: 'Make it a cluster', description: 'A theme that gathers other cards' },
  { kind: 'idea', label: 'Make it an idea', description: 'A thought with notes and a status' },
  { kind: 'sticky', label: 'Make it a question', description: 'A sticky note to answer later' },
  { kind: 'checklist', label: 'Make it a checklist', description: 'Steps to tick off' },
];

interface CardMenuProps {
  boardId: string;
  card: Card;
}

export function CardMenu({ boardId, card }: CardMenuProps) {
  const applyEdit = useApplyEdit(boardId);
  const [isOpen, setIsOpen] = useState(false);

  const isConvertible = CONVERSIONS.some(({ kind }) => kind === card.kind);
  const items = CONVERSIONS.filter(({ kind }) => isConvertible && kind !== card.kind).map<MenuItem>(
    ({ kind, label, description }) => ({
      label,
      description,
      icon: CARD_KINDS[kind].icon,
      onPress: () => applyEdit([buildCardUpdate(card.id, { kind, ...DEFAULT_CARD_SIZES[kind] })]),
    })
  );
  if (card.isPinned) {
    items.unshift({
      label: 'Unpin',
      description: 'Let gravity move this card again',
      icon: 'pin-off-outline',
      onPress: () => applyEdit([buildCardUpdate(card.id, { isPinned: false })]),
    });
  }
  if (items.length === 0) {
    return null;
  }

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label="Card options"
        color="textMuted"
        onPress={() => setIsOpen(true)}
      />
      <MenuSheet
        isOpen={isOpen}
        title="Card options"
        items={items}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
