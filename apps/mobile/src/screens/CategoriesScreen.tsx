import { useMemo, useState } from 'react';

import { UnavailableBoardState } from '../boards/UnavailableBoardState';
import { addCategory } from '../categories/addCategory';
import { CategoryEditor } from '../categories/CategoryEditor';
import { CategoryRows } from '../categories/CategoryRows';
import { Button } from '../design/Button';
import { EmptyState } from '../design/EmptyState';
import { IconButton } from '../design/IconButton';
import { Screen } from '../design/Screen';
import { Text } from '../design/Text';
import type { ScreenProps } from '../navigation/routes';
import { listRecords } from '../records/recordTable';
import { selectBoardRecords, selectCanEdit, selectCategories } from '../records/selectors';
import type { Card } from '../records/types';
import { useAppDispatch, useAppSelector } from '../state/hooks';

function countCardsByCategory(cards: readonly Card[]): Map<string | null, number> {
  const counts = new Map<string | null, number>();
  for (const { categoryId } of cards) {
    counts.set(categoryId, (counts.get(categoryId) ?? 0) + 1);
  }
  return counts;
}

export function CategoriesScreen({ route }: ScreenProps<'Categories'>) {
  const { boardId } = route.params;
  const dispatch = useAppDispatch();
  const cards = useAppSelector(state => selectBoardRecords(state, boardId)?.cards);
  const categories = useAppSelector(state => selectCategories(state, boardId));
  const canEdit = useAppSelector(state => selectCanEdit(state, boardId));
  const [selection, setSelection] = useState<{ id: string | null; isNew: boolean } | null>(null);
  const cardCounts = useMemo(() => countCardsByCategory(cards ? listRecords(cards) : []), [cards]);

  function startNewCategory() {
    setSelection({ id: dispatch(addCategory(boardId)), isNew: true });
  }

  if (!cards) {
    return (
      <Screen title="Categories">
        <UnavailableBoardState />
      </Screen>
    );
  }

  if (categories.length === 0) {
    return (
      <Screen title="Categories">
        <EmptyState
          expression="thinking"
          title="No categories yet"
          message="A little colour shows which thoughts belong together."
        >
          {canEdit && <Button label="Add category" icon="plus" onPress={startNewCategory} />}
        </EmptyState>
      </Screen>
    );
  }

  const selectedCategory = canEdit ? categories.find(({ id }) => id === selection?.id) : undefined;
  const splitIndex = selectedCategory ? categories.indexOf(selectedCategory) : categories.length;
  const rowProps = {
    cardCounts,
    onSelect: canEdit ? (id: string) => setSelection({ id, isNew: false }) : undefined,
  };

  return (
    <Screen
      title="Categories"
      actions={
        canEdit && (
          <IconButton icon="plus" label="Add category" color="accent" onPress={startNewCategory} />
        )
      }
    >
      <CategoryRows categories={categories.slice(0, splitIndex)} {...rowProps} />
      {selectedCategory && (
        <CategoryEditor
          key={selectedCategory.id}
          boardId={boardId}
          category={selectedCategory}
          isNew={selection?.isNew === true}
          onDone={() => setSelection(null)}
        />
      )}
      <CategoryRows categories={categories.slice(splitIndex + 1)} {...rowProps} />
      <Text variant="small" color="textMuted">
        {canEdit
          ? 'Tap a category to rename or recolour it. Deleting one keeps its cards.'
          : 'Only editors can change categories.'}
      </Text>
    </Screen>
  );
}
