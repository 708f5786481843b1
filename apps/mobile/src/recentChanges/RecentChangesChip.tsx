import { useIsFocused } from '@react-navigation/native';

import { Chip } from '../design/Chip';
import { barMaxFontScale } from '../design/typography';
import { formatCount } from '../design/unicode';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { selectCard } from '../records/selectors';
import { useAppSelector } from '../state/hooks';
import { selectRecentCardChanges } from '../sync/selectors';

interface RecentChangesChipProps {
  boardId: string;
}

/** Shown while the board has changed cards that the user has not looked at. */
export function RecentChangesChip({ boardId }: RecentChangesChipProps) {
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const cardCount = useAppSelector(
    state =>
      Object.keys(selectRecentCardChanges(state, boardId)).filter(cardId =>
        selectCard(state, boardId, cardId)
      ).length
  );
  if (cardCount === 0 || !isFocused) {
    return null;
  }
  return (
    <Chip
      variant="selected"
      icon="update"
      maxFontSizeMultiplier={barMaxFontScale}
      label={`${formatCount(cardCount, 'change')} since your last visit`}
      onPress={() => navigation.navigate('RecentChanges', { boardId })}
    />
  );
}
