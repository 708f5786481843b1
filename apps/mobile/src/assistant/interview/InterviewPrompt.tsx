import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { AssistantExpression } from '../../design/assistantArtwork';
import { AssistantFigure } from '../../design/AssistantFigure';
import { LiveText } from '../../design/LiveText';
import { Text } from '../../design/Text';
import { spacing } from '../../design/tokens';
import { useBottomInset } from '../../design/useBottomInset';

/** Below this visible height the figure would push the text field under the keyboard. */
const MIN_HEIGHT_FOR_FIGURE = 620;

interface InterviewPromptProps {
  overline: string;
  question: string;
  expression: AssistantExpression;
}

export function InterviewPrompt({ overline, question, expression }: InterviewPromptProps) {
  const hasRoom = useWindowDimensions().height - useBottomInset() >= MIN_HEIGHT_FOR_FIGURE;
  return (
    <View style={styles.prompt}>
      {hasRoom && (
        <View style={styles.figure}>
          <AssistantFigure expression={expression} size={108} />
        </View>
      )}
      <Text variant="overline" color="textMuted">
        {overline}
      </Text>
      <LiveText role="heading" variant={hasRoom ? 'heading' : 'title'}>
        {question}
      </LiveText>
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { gap: 6 },
  figure: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
});
