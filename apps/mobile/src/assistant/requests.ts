import { assistantApi, type ChatMessage } from '../api/assistantApi';
import { LIMITS } from '../api/generated/limits';
import type { Schemas } from '../api/types';
import { selectUserId } from '../records/selectors';
import type { AppThunk } from '../state/store';
import { refreshBoardList } from '../sync/boardCommands';
import { applyChanges, ensureBoardSynced } from '../sync/openBoard';

export interface Attempt {
  /** The same for every retry of one input, so that the server charges once. */
  requestId: string;
  signal: AbortSignal;
}

// Longer than the server's timeout, so that the server's verdict, which uses no quota, arrives.
const REQUEST_TIMEOUT_MS = (LIMITS.assistantTimeoutSeconds + 5) * 1000;

function postRequest<Result>(
  url: string,
  body: object,
  { requestId, signal }: Attempt
): AppThunk<Promise<Result>> {
  return async (_dispatch, getState, { apiClient }) => {
    const userId = selectUserId(getState());
    const config = { signal, timeout: REQUEST_TIMEOUT_MS };
    const { data } = await apiClient.post<Result>(url, { ...body, requestId }, config);
    // A request outlives its screen, and its reply must not reach the next account's store.
    if (selectUserId(getState()) !== userId) {
      throw new Error(`the session of user ${userId} ended before ${url} replied`);
    }
    return data;
  };
}

/** The assistant reads the server's copy of the board, so unsent edits go first. */
function postBoardRequest<Result>(
  boardId: string,
  path: string,
  body: object,
  attempt: Attempt
): AppThunk<Promise<Result>> {
  return async dispatch => {
    await dispatch(ensureBoardSynced(boardId));
    return dispatch(postRequest<Result>(`/boards/${boardId}/${path}`, body, attempt));
  };
}

export function requestQuestions(
  sentence: string,
  attempt: Attempt
): AppThunk<Promise<Schemas['QuestionsResponse']>> {
  return postRequest('/interview/questions', { sentence }, attempt);
}

/** Resolves to the new board's id. */
export function requestDraft(
  draft: Schemas['DraftRequest'],
  attempt: Attempt
): AppThunk<Promise<string>> {
  return async dispatch => {
    const { boardId } = await dispatch(
      postRequest<Schemas['DraftResponse']>('/draft/build', draft, attempt)
    );
    await dispatch(refreshBoardList());
    return boardId;
  };
}

/** Resolves to the suggestion's id. */
export function requestSuggestion(
  boardId: string,
  request: Schemas['SuggestRequest'],
  attempt: Attempt
): AppThunk<Promise<string>> {
  return async dispatch => {
    const { suggestionId, changes } = await dispatch(
      postBoardRequest<Schemas['SuggestResponse']>(boardId, 'suggest', request, attempt)
    );
    if (changes) {
      dispatch(applyChanges(changes));
    }
    return suggestionId;
  };
}

export function requestAnswer(
  boardId: string,
  question: string,
  attempt: Attempt
): AppThunk<Promise<ChatMessage>> {
  return async dispatch => {
    const answer = await dispatch(
      postBoardRequest<ChatMessage>(boardId, 'chat', { question }, attempt)
    );
    const questionMessage: ChatMessage = {
      ...answer,
      id: attempt.requestId,
      role: 'user',
      text: question,
    };
    const { patches } = dispatch(
      assistantApi.util.updateQueryData('listChatMessages', boardId, ({ pages: [newestPage] }) => {
        if (!newestPage?.messages.some(message => message.id === answer.id)) {
          newestPage?.messages.unshift(answer, questionMessage);
        }
      })
    );
    if (patches.length === 0) {
      dispatch(assistantApi.util.invalidateTags(['Chat']));
    }
    return answer;
  };
}

export function requestPlan(boardId: string, attempt: Attempt): AppThunk<Promise<void>> {
  return async dispatch => {
    const response = await dispatch(
      postBoardRequest<Schemas['PlanResponse']>(boardId, 'plan', {}, attempt)
    );
    await dispatch(assistantApi.util.upsertQueryData('getPlan', boardId, response));
  };
}
