import { ColorDot } from '../../design/ColorDot';
import { MenuSheet, type MenuItem } from '../../design/MenuSheet';
import { useTheme } from '../../design/theme';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { selectCategories } from '../../records/selectors';
import type { Card } from '../../records/types';
import { useAppSelector } from '../../state/hooks';

export const NO_CATEGORY_LABEL = 'No category';

interface CategoryMenuProps {
  boardId: string;
  /** The option that all of them have is marked as selected. */
  cards: readonly Card[];
  isOpen: boolean;
  onSelect: (categoryId: string | null) => void;
  onClose: () => void;
}

export function CategoryMenu({ boardId, cards, isOpen, onSelect, onClose }: CategoryMenuProps) {
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const categories = useAppSelector(state => selectCategories(state, boardId));
  // A card keeps the id of a deleted category, which counts as none.
  const getCategoryId = (card: Card) =>
    categories.find(({ id }) => id === card.categoryId)?.id ?? null;

  const options = [...categories, { id: null, name: NO_CATEGORY_LABEL, color: colors.border }];
  const items = options.map<MenuItem>(({ id, name, color }) => ({
    label: name,
    leading: <ColorDot color={color} size={22} />,
    isSelected: cards.every(card => getCategoryId(card) === id),
    onPress: () => onSelect(id),
  }));
  const editItem: MenuItem = {
    label: 'Edit categories',
    icon: 'pencil-outline',
    onPress: () => navigation.navigate('Categories', { boardId }),
  };
  return (
    <MenuSheet isOpen={isOpen} title="Category" items={[...items, editItem]} onClose={onClose} />
  );
}
