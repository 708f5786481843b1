import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import type { Schemas } from '../../api/types';
import { useIsTablet } from '../../design/useIsTablet';
import { useAppDispatch } from '../../state/hooks';
import { requestDraft, requestQuestions } from '../requests';
import { useAssistantRequest } from '../useAssistantRequest';
import { createBoardFromSentence } from './blankBoard';

/** Step 0 takes the sentence, and each later step one question. `boardId` is set when it ends. */
export function useInterview() {
  const dispatch = useAppDispatch();
  const { width, height } = useWindowDimensions();
  // Phones are mostly used in portrait, so only a tablet's orientation shapes the draft.
  const isLandscape = useIsTablet() && width > height;
  const [sentence, setSentence] = useState('');
  const [askedSentence, setAskedSentence] = useState('');
  const [entries, setEntries] = useState<Schemas['DraftAnswer'][]>([]);
  const [stepIndex, setStepIndex] = useState(0);
  const [boardId, setBoardId] = useState<string | null>(null);

  const questionsRequest = useAssistantRequest({
    action: 'draft',
    buildRequest: requestQuestions,
    onSuccess: ({ questions }, submittedSentence) => {
      setAskedSentence(submittedSentence);
      setEntries(
        questions.map((question, index) => ({ question, answer: entries[index]?.answer ?? '' }))
      );
      setStepIndex(1);
    },
  });
  const draftRequest = useAssistantRequest({
    action: 'draft',
    buildRequest: requestDraft,
    onSuccess: id => setBoardId(id),
  });

  function submitSentence() {
    if (sentence.trim() === askedSentence) {
      setStepIndex(1);
    } else {
      questionsRequest.startRequest(sentence.trim());
    }
  }

  function changeAnswer(answer: string) {
    const nextEntries = entries.map((entry, index) =>
      index === stepIndex - 1 ? { ...entry, answer } : entry
    );
    setEntries(nextEntries);
    return nextEntries;
  }

  function submitAnswer(answer: string) {
    const answers = changeAnswer(answer);
    if (stepIndex < entries.length) {
      setStepIndex(stepIndex + 1);
    } else {
      draftRequest.startRequest({ sentence: askedSentence, answers, isLandscape });
    }
  }

  return {
    sentence,
    stepIndex,
    entry: entries[stepIndex - 1],
    boardId,
    questionsRequest,
    draftRequest,
    setSentence,
    submitSentence,
    changeAnswer,
    submitAnswer,
    showPreviousStep: () => setStepIndex(stepIndex - 1),
    openBlankBoard: () => setBoardId(dispatch(createBoardFromSentence(sentence.trim(), entries))),
  };
}
