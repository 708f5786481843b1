import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../design/Chip';
import { Text } from '../design/Text';
import { barMaxFontScale } from '../design/typography';
import { buildReactionSet } from '../records/operations/commentOperations';
import { countReactions } from '../records/reactionCounts';
import { selectCardReactions, selectUserId } from '../records/selectors';
import { useAppSelector } from '../state/hooks';
import { useApplyEdit } from '../sync/useApplyEdit';

const REACTION_EMOJIS = ['👍', '🔥', '💡', '🤔', '❤️', '👎'];

interface ReactionBarProps {
  boardId: string;
  cardId: string;
}

export function ReactionBar({ boardId, cardId }: ReactionBarProps) {
  const applyEdit = useApplyEdit(boardId);
  const userId = useAppSelector(selectUserId);
  const reactions = useAppSelector(state => selectCardReactions(state, boardId, cardId));
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  if (userId === null) {
    return null;
  }
  const counts = countReactions(reactions, userId);
  const unusedEmojis = REACTION_EMOJIS.filter(emoji => !counts.some(item => item.emoji === emoji));

  const setReaction = (emoji: string, isActive: boolean) => {
    applyEdit([buildReactionSet(cardId, userId, emoji, isActive)]);
    setIsPickerOpen(false);
  };

  return (
    <View style={styles.bar}>
      {counts.map(({ emoji, count, isOwn }) => (
        <Chip
          key={emoji}
          role="checkbox"
          aria-checked={isOwn}
          label={`${emoji} ${count}`}
          variant={isOwn ? 'accent' : 'muted'}
          onPress={() => setReaction(emoji, !isOwn)}
        />
      ))}
      {unusedEmojis.length > 0 && (
        <Chip
          aria-label="Add a reaction"
          aria-expanded={isPickerOpen}
          icon={isPickerOpen ? 'close' : 'emoticon-plus-outline'}
          onPress={() => setIsPickerOpen(!isPickerOpen)}
        />
      )}
      {isPickerOpen && (
        <View style={[styles.bar, styles.picker]}>
          {unusedEmojis.map(emoji => (
            <Chip
              key={emoji}
              aria-label={`React with ${emoji}`}
              variant="outlined"
              onPress={() => setReaction(emoji, true)}
            >
              <Text maxFontSizeMultiplier={barMaxFontScale}>{emoji}</Text>
            </Chip>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  picker: { width: '100%' },
});
