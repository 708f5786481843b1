import { useState } from 'react';

import { Chip } from '../design/Chip';
import { ColorDot } from '../design/ColorDot';
import { type MenuItem, MenuSheet } from '../design/MenuSheet';
import { useTheme } from '../design/theme';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { getCardCategory, listCategories } from '../records/lookups';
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
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const applyEdit = useApplyEdit(boardId);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const category = getCardCategory(records, card);
  const label = category?.name ?? 'No category';

  if (!canEdit) {
    return <Chip label={label} dotColor={category?.color} variant="strong" />;
  }

  const options = [
    ...listCategories(records),
    { id: null, name: 'No category', color: colors.border },
  ];
  const items = options.map<MenuItem>(({ id, name, color }) => ({
    label: name,
    leading: <ColorDot color={color} size={22} />,
    isSelected: id === (category?.id ?? null),
    onPress: () => applyEdit([buildCardUpdate(card.id, { categoryId: id })]),
  }));
  const editItem: MenuItem = {
    label: 'Edit categories',
    icon: 'pencil-outline',
    onPress: () => navigation.navigate('Categories', { boardId }),
  };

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
      <MenuSheet
        isOpen={isMenuOpen}
        title="Category"
        items={[...items, editItem]}
        onClose={() => setIsMenuOpen(false)}
      />
    </>
  );
}
