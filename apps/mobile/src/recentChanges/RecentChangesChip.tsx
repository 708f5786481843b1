import { useIsFocused } from '@react-navigation/native';

import { Chip } from '../design/Chip';
import { barMaxFontScale } from '../design/typography';
import { formatCount } from '../design/unicode';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useChangedCardCount } from './useChangedCardCount';

interface RecentChangesChipProps {
  boardId: string;
  /** Shows the count alone. */
  isCompact?: boolean;
}

/** Shown while the board has changed cards that the user has not looked at. */
export function RecentChangesChip({ boardId, isCompact }: RecentChangesChipProps) {
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const cardCount = useChangedCardCount(boardId);
  if (cardCount === 0 || !isFocused) {
    return null;
  }
  const countLabel = formatCount(cardCount, 'change');
  const fullLabel = `${countLabel} since your last visit`;
  return (
    <Chip
      variant="selected"
      icon="update"
      maxFontSizeMultiplier={barMaxFontScale}
      label={isCompact ? countLabel : fullLabel}
      aria-label={fullLabel}
      onPress={() => navigation.navigate('RecentChanges', { boardId })}
    />
  );
}
