import { StyleSheet, View } from 'react-native';

import type { AssistantExpression } from '../../design/assistantArtwork';
import { AssistantAvatar } from '../../design/AssistantAvatar';
import { AssistantFigure } from '../../design/AssistantFigure';
import { FadeIn } from '../../design/FadeIn';
import { LiveText } from '../../design/LiveText';
import { Text } from '../../design/Text';
import { spacing } from '../../design/tokens';
import { useAvailableHeight } from '../../design/useAvailableHeight';
import { useHasLargeText } from '../../design/useHasLargeText';

/** Below this height the figure would push the text field under the keyboard. */
const MIN_HEIGHT_FOR_FIGURE = 620;
const MAX_HEADING_LENGTH = 120;

interface InterviewPromptProps {
  /** Which question this is, such as "Question 1 of 2". */
  progress?: string;
  question: string;
  expression: AssistantExpression;
}

export function InterviewPrompt({ progress, question, expression }: InterviewPromptProps) {
  const hasRoom = useAvailableHeight() >= MIN_HEIGHT_FOR_FIGURE;
  const isLong = question.length > MAX_HEADING_LENGTH;
  // With large text both parts would wrap, and the avatar already shows who is asking.
  const speaker = useHasLargeText() && progress ? undefined : 'Quibble';
  return (
    <FadeIn style={styles.prompt}>
      {hasRoom && (
        <View style={styles.figure}>
          <AssistantFigure expression={expression} size={108} />
        </View>
      )}
      <View style={styles.speaker}>
        {!hasRoom && <AssistantAvatar expression={expression} size={32} />}
        <Text variant="overline" color="textMuted" style={styles.overline}>
          {[speaker, progress].filter(Boolean).join(' · ')}
        </Text>
      </View>
      <LiveText role="heading" variant={hasRoom && !isLong ? 'heading' : 'title'}>
        {question}
      </LiveText>
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  prompt: { gap: 6 },
  speaker: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  overline: { flexShrink: 1 },
  figure: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
});
