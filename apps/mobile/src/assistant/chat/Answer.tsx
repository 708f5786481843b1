import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ChatMessage } from '../../api/assistantApi';
import { Badge } from '../../design/Badge';
import { IconButton } from '../../design/IconButton';
import { Panel } from '../../design/Panel';
import { Text } from '../../design/Text';
import { spacing } from '../../design/tokens';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { formatCoverage } from '../messages';
import { AssistantMessage } from './AssistantMessage';
import { Citation } from './Citation';
import { GapRow } from './GapRow';

interface AnswerProps {
  boardId: string;
  message: ChatMessage;
  onSelectCard: (cardId: string) => void;
}

export const Answer = memo(function Answer({ boardId, message, onSelectCard }: AnswerProps) {
  const navigation = useAppNavigation();
  const isGrounded = message.citedCardIds.length > 0;
  // Nothing is called missing from a board that was read only in part.
  const isPartial = message.unreadCardCount > 0;
  const coverage = formatCoverage(message);
  return (
    <AssistantMessage
      expression={isGrounded ? 'curious' : 'sceptical'}
      action={
        <IconButton
          icon="flag-outline"
          label="Report answer"
          color="textMuted"
          iconSize={16}
          onPress={() =>
            navigation.navigate('Report', { boardId, targetType: 'answer', targetId: message.id })
          }
        />
      }
    >
      {!isGrounded && (
        <View style={styles.wrappingRow}>
          <Badge label={isPartial ? 'Not in the cards read' : 'Not on your board'} tone="warning" />
        </View>
      )}
      <Text selectable>{message.text}</Text>
      {isGrounded && (
        <View style={styles.wrappingRow}>
          {message.citedCardIds.map(cardId => (
            <Citation key={cardId} boardId={boardId} cardId={cardId} onSelectCard={onSelectCard} />
          ))}
        </View>
      )}
      {message.gaps.length > 0 && (
        <Panel isPadded style={styles.gaps}>
          <Text variant="overline" color="textMuted">
            {isPartial ? 'Not found' : 'Missing'}
          </Text>
          {message.gaps.map(gap => (
            <GapRow key={gap} boardId={boardId} gap={gap} onSelectCard={onSelectCard} />
          ))}
        </Panel>
      )}
      {coverage !== '' && (
        <Text variant="caption" color="textMuted">
          {coverage}
        </Text>
      )}
    </AssistantMessage>
  );
});

const styles = StyleSheet.create({
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  gaps: { gap: 0, paddingTop: spacing.md, paddingBottom: spacing.sm, paddingRight: spacing.xs },
});
