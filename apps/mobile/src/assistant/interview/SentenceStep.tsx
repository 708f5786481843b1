import { useState } from 'react';
import { StyleSheet } from 'react-native';

import type { ApiError } from '../../api/errors';
import { LIMITS } from '../../api/generated/limits';
import { useRemainingCount } from '../../billing/useRemainingCount';
import { Banner } from '../../design/Banner';
import { Button } from '../../design/Button';
import { Screen } from '../../design/Screen';
import { TextField } from '../../design/TextField';
import { countCodePoints } from '../../design/unicode';
import { useIsOnline } from '../../sync/hooks';
import { Disclosure } from '../Disclosure';
import { getRequestErrorMessage } from '../messages';
import { OfflineBanner } from '../OfflineBanner';
import { OPEN_BLANK_LABEL } from './blankBoard';
import { InterviewHeader } from './InterviewHeader';
import { InterviewPrompt } from './InterviewPrompt';

interface SentenceStepProps {
  sentence: string;
  isLoading: boolean;
  error: ApiError | null;
  onChangeSentence: (sentence: string) => void;
  onSubmit: () => void;
  onOpenBlank: () => void;
  onClose: () => void;
}

export function SentenceStep({
  sentence,
  isLoading,
  error,
  onChangeSentence,
  onSubmit,
  onOpenBlank,
  onClose,
}: SentenceStepProps) {
  const isOnline = useIsOnline();
  const hasDraftLeft = useRemainingCount('draft') > 0;
  const [isValidated, setIsValidated] = useState(false);
  const isTooShort = countCodePoints(sentence.trim()) < LIMITS.minSentenceLength;
  const isBlocked = error !== null || !isOnline || !hasDraftLeft;

  function submitSentence() {
    setIsValidated(true);
    if (!isTooShort && isOnline) {
      onSubmit();
    }
  }

  return (
    <Screen
      header={<InterviewHeader stepIndex={0} onBack={onClose} />}
      footer={
        <>
          {!isOnline && <OfflineBanner />}
          {isOnline && error && <Banner tone="danger" message={getRequestErrorMessage(error)} />}
          <Button
            label={error ? 'Try again' : 'Next'}
            isLoading={isLoading}
            disabled={!isOnline}
            onPress={submitSentence}
          />
          {isBlocked && sentence.trim() !== '' && (
            <Button label={OPEN_BLANK_LABEL} variant="ghost" size="small" onPress={onOpenBlank} />
          )}
        </>
      }
    >
      {!hasDraftLeft && (
        <Banner tone="neutral" message="You’ve used your free draft. Blank boards stay free." />
      )}
      <InterviewPrompt
        question="What’s the idea, in one sentence?"
        expression={isLoading ? 'thinking' : 'curious'}
      />
      <TextField
        label="Your idea"
        placeholder="A coffee bike for commuters in my town."
        multiline
        hasCounter
        autoFocus
        returnKeyType="next"
        submitBehavior="submit"
        readOnly={isLoading}
        value={sentence}
        maxLength={LIMITS.maxSentenceLength}
        error={
          isValidated && isTooShort
            ? `A little more, please: at least ${LIMITS.minSentenceLength} characters.`
            : null
        }
        style={styles.input}
        onChangeText={onChangeSentence}
        onSubmitEditing={submitSentence}
      />
      <Disclosure isCentered={false} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 96 },
});
