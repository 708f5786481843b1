import { Chip } from '../../design/Chip';
import { useTheme } from '../../design/theme';
import { getCardTitle } from '../../records/labels';
import { getCardCategory } from '../../records/lookups';
import { selectBoardRecords, selectCard } from '../../records/selectors';
import { useAppSelector } from '../../state/hooks';

interface CitationProps {
  boardId: string;
  cardId: string;
  onSelectCard: (cardId: string) => void;
}

export function Citation({ boardId, cardId, onSelectCard }: CitationProps) {
  const { colors } = useTheme();
  const card = useAppSelector(state => selectCard(state, boardId, cardId));
  const categoryColor = useAppSelector(state => {
    const records = selectBoardRecords(state, boardId);
    return records && card && getCardCategory(records, card)?.color;
  });
  if (card === undefined) {
    return <Chip label="Deleted card" variant="dashed" />;
  }
  const title = getCardTitle(card);
  return (
    <Chip
      label={title}
      aria-label={`Show card: ${title}`}
      variant="outlined"
      dotColor={categoryColor ?? colors.connection}
      onPress={() => onSelectCard(cardId)}
    />
  );
}
