import { StyleSheet, View } from 'react-native';

import { Badge } from '../design/Badge';
import { ColorDot } from '../design/ColorDot';
import { Icon } from '../design/Icon';
import { IconButton } from '../design/IconButton';
import { Text } from '../design/Text';
import { useTheme } from '../design/theme';
import { minTouchTarget, spacing } from '../design/tokens';
import { Touchable } from '../design/Touchable';
import { useFontScale } from '../design/useFontScale';
import { useHasLargeText } from '../design/useHasLargeText';
import { useIsNarrow } from '../design/useIsNarrow';
import { CARD_KINDS, getCardTitle, getStatusBadge } from '../records/labels';
import { isOpenQuestion } from '../records/lookups';
import { getRowIndentation } from './indentation';
import type { CardRow } from './outlineRows';
import type { OutlineActions } from './useOutlineActions';

/** With less room for the title, the badge moves below it. */
const MIN_TITLE_WIDTH = 130;
const ICON_SIZE = 20;

interface OutlineCardRowProps {
  row: CardRow;
  canEdit: boolean;
  hasRecentChange: boolean;
  actions: OutlineActions;
  onOpenMenu: (cardId: string) => void;
}

export function OutlineCardRow({
  row,
  canEdit,
  hasRecentChange,
  actions,
  onOpenMenu,
}: OutlineCardRowProps) {
  const { colors } = useTheme();
  const fontScale = useFontScale();
  const isNarrow = useIsNarrow();
  const isStacked = useHasLargeText() || isNarrow;
  const { card, depth, checklistItems } = row;
  const title = getCardTitle(card);
  const status = getStatusBadge(card);
  const isDropped = card.status === 'dropped';
  const doneCount = checklistItems.filter(item => item.done).length;
  const description = [
    title,
    isOpenQuestion(card) ? 'open question' : status?.label,
    checklistItems.length > 0 && `${doneCount} of ${checklistItems.length} done`,
    hasRecentChange && 'changed since your last visit',
    depth > 0 && `level ${depth + 1}`,
  ];
  const answerButton = canEdit && isOpenQuestion(card) && (
    <Touchable
      aria-label={`Answer ${title}`}
      style={
        isStacked
          ? [
              styles.stackedAnswer,
              { marginLeft: getRowIndentation(depth) + ICON_SIZE + spacing.md },
            ]
          : styles.answer
      }
      onPress={() => actions.answerQuestion(card.id)}
    >
      <Text variant="smallStrong" color="accent">
        Answer
      </Text>
    </Touchable>
  );
  return (
    <>
      <View style={styles.row}>
        <Touchable
          aria-label={description.filter(Boolean).join(', ')}
          feedback="highlight"
          style={[styles.card, { paddingLeft: getRowIndentation(depth) }]}
          onPress={() => actions.openCard(card.id)}
        >
          <Icon name={CARD_KINDS[card.kind].icon} size={ICON_SIZE} color="textMuted" />
          <View style={styles.content}>
            <Text
              variant={card.kind === 'sticky' ? 'assistant' : 'body'}
              color={isDropped ? 'textMuted' : 'text'}
              numberOfLines={Math.ceil(4 * fontScale)}
              style={[
                styles.title,
                { flexBasis: MIN_TITLE_WIDTH * fontScale },
                isDropped && styles.droppedTitle,
              ]}
            >
              {title}
            </Text>
            {checklistItems.length > 0 && (
              <Text variant="small" color="textMuted">
                {doneCount}/{checklistItems.length}
              </Text>
            )}
            {status && <Badge {...status} />}
          </View>
          {hasRecentChange && <ColorDot color={colors.accent} />}
        </Touchable>
        {!isStacked && answerButton}
        <IconButton
          icon="dots-vertical"
          iconSize={18}
          label={`Actions for ${title}`}
          color="textMuted"
          onPress={() => onOpenMenu(card.id)}
        />
      </View>
      {isStacked && answerButton}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  card: { flex: 1, minHeight: 54, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
    paddingVertical: spacing.md,
  },
  title: { flexGrow: 1, flexShrink: 1 },
  droppedTitle: { textDecorationLine: 'line-through' },
  answer: { alignSelf: 'stretch', justifyContent: 'center', paddingLeft: spacing.sm },
  stackedAnswer: {
    minHeight: minTouchTarget,
    alignSelf: 'flex-start',
    justifyContent: 'center',
    marginTop: -spacing.md,
    paddingVertical: spacing.sm,
  },
});
