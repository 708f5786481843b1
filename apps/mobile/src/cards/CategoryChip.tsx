import { useState } from 'react';

import { CategoryMenu, NO_CATEGORY_LABEL } from '../canvas/overlays/CategoryMenu';
import { Chip } from '../design/Chip';
import { getCardCategory } from '../records/lookups';
import { buildCardUpdate } from '../records/operations/cardOperations';
import type { BoardRecords, Card } from '../records/types';
import { useApplyEdit } from '../sync/useApplyEdit';

interface CategoryChipProps {
  records: BoardRecords;
  card: Card;
  canEdit: boolean;
}

export function CategoryChip({ records, card, canEdit }: CategoryChipProps) {
  const boardId = records.board.id;
  const applyEdit = useApplyEdit(boardId);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const category = getCardCategory(records, card);
  const label = category?.name ?? NO_CATEGORY_LABEL;

  if (!canEdit) {
    return <Chip label={label} dotColor={category?.color} variant="strong" />;
  }

  return (
    <>
      <Chip
        aria-label={`Category: ${label}`}
        label={label}
        dotColor={category?.color}
        variant={category ? 'strong' : 'muted'}
        trailingIcon="chevron-down"
        onPress={() => setIsMenuOpen(true)}
      />
      <CategoryMenu
        boardId={boardId}
        cards={[card]}
        isOpen={isMenuOpen}
        onSelect={categoryId => applyEdit([buildCardUpdate(card.id, { categoryId })])}
        onClose={() => setIsMenuOpen(false)}
      />
    </>
  );
}
