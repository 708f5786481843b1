import { Chip } from '../../design/Chip';
import { barMaxFontScale } from '../../design/typography';
import { formatCount } from '../../design/unicode';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { clearCardFilter, countFilterValues, selectCardFilter } from '../filterSlice';

interface FilterChipProps {
  boardId: string;
}

export function FilterChip({ boardId }: FilterChipProps) {
  const dispatch = useAppDispatch();
  const valueCount = useAppSelector(state => countFilterValues(selectCardFilter(state, boardId)));
  if (valueCount === 0) return null;
  const label = formatCount(valueCount, 'filter');
  return (
    <Chip
      variant="selected"
      icon="filter-variant"
      trailingIcon="close"
      maxFontSizeMultiplier={barMaxFontScale}
      label={label}
      aria-label={`Clear ${label}`}
      onPress={() => dispatch(clearCardFilter(boardId))}
    />
  );
}
