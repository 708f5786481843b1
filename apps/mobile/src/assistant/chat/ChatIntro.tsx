import { StyleSheet, View } from 'react-native';

import { Chip } from '../../design/Chip';
import { EmptyState } from '../../design/EmptyState';
import { spacing } from '../../design/tokens';

const STARTER_QUESTIONS = ['What’s missing?', 'What will it cost?', 'What do I do next?'];

interface ChatIntroProps {
  canAsk: boolean;
  onAsk: (question: string) => void;
}

export function ChatIntro({ canAsk, onAsk }: ChatIntroProps) {
  return (
    <EmptyState
      title="Ask your board"
      message={'I only know what’s on it.\nIf it isn’t, I’ll say so.'}
    >
      <View style={styles.starters}>
        {STARTER_QUESTIONS.map(question => (
          <Chip
            key={question}
            label={question}
            variant="outlined"
            disabled={!canAsk}
            onPress={() => onAsk(question)}
          />
        ))}
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  starters: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
});
