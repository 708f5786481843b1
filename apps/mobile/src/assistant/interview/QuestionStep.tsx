import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { LIMITS } from '../../api/generated/limits';
import type { Schemas } from '../../api/types';
import { Button } from '../../design/Button';
import { Panel } from '../../design/Panel';
import { Screen } from '../../design/Screen';
import { Text } from '../../design/Text';
import { TextField } from '../../design/TextField';
import { spacing } from '../../design/tokens';
import { useAvailableHeight } from '../../design/useAvailableHeight';
import { useFontScale } from '../../design/useFontScale';
import { useIsOnline } from '../../sync/hooks';
import { OfflineBanner } from '../OfflineBanner';
import { InterviewHeader } from './InterviewHeader';
import { InterviewPrompt } from './InterviewPrompt';

/** Below this height, as with an open keyboard, the question and its field get all the room. */
const MIN_HEIGHT_FOR_SENTENCE = 540;
/** In a shorter window, a keyboard that opens by itself would hide the unread question. */
const MIN_HEIGHT_FOR_AUTO_FOCUS = 720;

interface QuestionStepProps {
  sentence: string;
  questionIndex: number;
  entry: Schemas['DraftAnswer'];
  onChangeAnswer: (answer: string) => void;
  /** `answer` is empty when the question is skipped. */
  onSubmit: (answer: string) => void;
  onBack: () => void;
}

export function QuestionStep({
  sentence,
  questionIndex,
  entry,
  onChangeAnswer,
  onSubmit,
  onBack,
}: QuestionStepProps) {
  const isShort = useAvailableHeight() < MIN_HEIGHT_FOR_SENTENCE;
  const shouldAutoFocus =
    useWindowDimensions().height / useFontScale() >= MIN_HEIGHT_FOR_AUTO_FOCUS;
  const isLast = questionIndex === LIMITS.interviewQuestionCount - 1;
  const isBlocked = !useIsOnline() && isLast;
  return (
    <Screen
      header={<InterviewHeader stepIndex={questionIndex + 1} onBack={onBack} />}
      footer={
        <>
          {isBlocked && <OfflineBanner />}
          <View style={[styles.actions, isShort && styles.shortActions]}>
            <Button
              label={isLast ? 'Build board' : 'Next'}
              disabled={isBlocked}
              style={isShort && styles.shortSubmitButton}
              onPress={() => onSubmit(entry.answer.trim())}
            />
            <Button
              label="Skip this one"
              variant="ghost"
              size="small"
              disabled={isBlocked}
              onPress={() => onSubmit('')}
            />
          </View>
        </>
      }
    >
      {!isShort && (
        <Panel isPadded style={styles.sentence}>
          <Text variant="overline" color="textMuted">
            Your idea
          </Text>
          <Text variant="small" numberOfLines={3}>
            {sentence}
          </Text>
        </Panel>
      )}
      <InterviewPrompt
        progress={`Question ${questionIndex + 1} of ${LIMITS.interviewQuestionCount}`}
        question={entry.question}
        expression={isLast ? 'sceptical' : 'thinking'}
      />
      <TextField
        label="Your answer"
        placeholder="Say it plainly. I’ll know if you’re dodging."
        multiline
        hasCounter
        autoFocus={shouldAutoFocus}
        value={entry.answer}
        maxLength={LIMITS.maxInterviewAnswerLength}
        style={styles.input}
        onChangeText={onChangeAnswer}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm },
  shortActions: { flexDirection: 'row-reverse', flexWrap: 'wrap' },
  shortSubmitButton: { flexGrow: 1 },
  sentence: { gap: spacing.xs, paddingVertical: spacing.md },
  input: { minHeight: 96 },
});
