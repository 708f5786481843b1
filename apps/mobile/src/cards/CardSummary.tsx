import { StyleSheet, View } from 'react-native';

import { Badge } from '../design/Badge';
import { Icon } from '../design/Icon';
import { Text } from '../design/Text';
import { spacing } from '../design/tokens';
import { CARD_STATUSES, getCardTitle } from '../records/labels';
import type { Card, ChecklistItem } from '../records/types';

interface CardSummaryProps {
  card: Card;
  checklistItems: readonly ChecklistItem[];
}

/** The card's content as a viewer sees it. */
export function CardSummary({ card, checklistItems }: CardSummaryProps) {
  return (
    <>
      <Text role="heading" variant="heading" selectable>
        {getCardTitle(card)}
      </Text>
      {card.notes ? (
        <Text color="textMuted" selectable>
          {card.notes}
        </Text>
      ) : null}
      {checklistItems.map(item => (
        <View
          key={item.id}
          accessible
          role="checkbox"
          aria-checked={item.done}
          aria-disabled
          aria-label={item.text}
          style={styles.item}
        >
          <Icon
            name={item.done ? 'checkbox-marked' : 'checkbox-blank-outline'}
            color={item.done ? 'accent' : 'textMuted'}
          />
          <Text style={styles.itemText}>{item.text}</Text>
        </View>
      ))}
      <View style={styles.badges}>
        <Badge {...CARD_STATUSES[card.status]} />
        {card.tags.map(tag => (
          <Badge key={tag} label={`#${tag}`} />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', gap: spacing.sm },
  itemText: { flex: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
