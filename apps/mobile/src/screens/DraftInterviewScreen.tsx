import { useEffect } from 'react';

import { ConsentSheet } from '../assistant/ConsentSheet';
import { OPEN_BLANK_LABEL } from '../assistant/interview/blankBoard';
import { BuildingStep } from '../assistant/interview/BuildingStep';
import { QuestionStep } from '../assistant/interview/QuestionStep';
import { SentenceStep } from '../assistant/interview/SentenceStep';
import { useInterview } from '../assistant/interview/useInterview';
import { getRequestErrorMessage } from '../assistant/messages';
import { Button } from '../design/Button';
import { DiscardSheet } from '../design/DiscardSheet';
import { ErrorState } from '../design/ErrorState';
import { Screen } from '../design/Screen';
import type { ScreenProps } from '../navigation/routes';
import { useDiscardGuard } from '../navigation/useDiscardGuard';

export function DraftInterviewScreen({ navigation }: ScreenProps<'DraftInterview'>) {
  const interview = useInterview();
  const { sentence, stepIndex, entry, boardId, questionsRequest, draftRequest } = interview;

  // The system's back gesture retraces the steps before it discards anything.
  function getBackHandler() {
    if (draftRequest.state.status !== 'idle') {
      return draftRequest.cancelRequest;
    }
    return stepIndex > 0 ? interview.showPreviousStep : undefined;
  }
  const discardProps = useDiscardGuard(
    boardId === null && sentence.trim() !== '',
    getBackHandler()
  );

  useEffect(() => {
    if (boardId !== null) {
      navigation.replace('Board', { boardId, isNewDraft: true });
    }
  }, [navigation, boardId]);

  function renderStep() {
    if (draftRequest.state.status === 'loading' || boardId !== null) {
      return <BuildingStep onCancel={draftRequest.cancelRequest} />;
    }
    if (draftRequest.state.status === 'failed') {
      return (
        <Screen onBack={draftRequest.cancelRequest}>
          <ErrorState
            title="No board yet"
            message={getRequestErrorMessage(draftRequest.state.error)}
            isOffline={draftRequest.state.error.code === 'network'}
            onRetry={draftRequest.retryRequest}
          >
            <Button
              label={OPEN_BLANK_LABEL}
              variant="link"
              size="small"
              onPress={interview.openBlankBoard}
            />
          </ErrorState>
        </Screen>
      );
    }
    if (entry !== undefined) {
      return (
        <QuestionStep
          key={stepIndex}
          sentence={sentence}
          questionIndex={stepIndex - 1}
          entry={entry}
          onChangeAnswer={interview.changeAnswer}
          onSubmit={interview.submitAnswer}
          onBack={interview.showPreviousStep}
        />
      );
    }
    return (
      <SentenceStep
        sentence={sentence}
        isLoading={questionsRequest.state.status === 'loading'}
        error={questionsRequest.state.status === 'failed' ? questionsRequest.state.error : null}
        onChangeSentence={interview.setSentence}
        onSubmit={interview.submitSentence}
        onOpenBlank={interview.openBlankBoard}
        onClose={navigation.goBack}
      />
    );
  }

  return (
    <>
      {renderStep()}
      <ConsentSheet {...questionsRequest.consentProps} />
      <DiscardSheet
        {...discardProps}
        title="Discard this idea?"
        message="What you’ve typed isn’t on a board yet."
      />
    </>
  );
}
