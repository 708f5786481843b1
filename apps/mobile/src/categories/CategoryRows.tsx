import { ColorDot } from '../design/ColorDot';
import { Panel } from '../design/Panel';
import { Row } from '../design/Row';
import { formatCount } from '../design/unicode';
import { useHasLargeText } from '../design/useHasLargeText';
import type { Category } from '../records/types';

interface CategoryRowsProps {
  categories: readonly Category[];
  cardCounts: ReadonlyMap<string | null, number>;
  /** Absent for viewers. */
  onSelect?: (categoryId: string) => void;
}

export function CategoryRows({ categories, cardCounts, onSelect }: CategoryRowsProps) {
  const hasLargeText = useHasLargeText();
  const getCountLabel = ({ id }: Category) => formatCount(cardCounts.get(id) ?? 0, 'card');
  if (categories.length === 0) {
    return null;
  }
  return (
    <Panel>
      {categories.map(category => (
        <Row
          key={category.id}
          title={category.name}
          subtitle={hasLargeText ? getCountLabel(category) : undefined}
          value={hasLargeText ? undefined : getCountLabel(category)}
          leading={<ColorDot color={category.color} size={22} />}
          onPress={onSelect && (() => onSelect(category.id))}
        />
      ))}
    </Panel>
  );
}
