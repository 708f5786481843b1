import { type Preference, savePreference, selectPreference } from '../state/preferences';
import type { AppThunk, RootState } from '../state/store';

/** Unsent comments by card id, kept so that closing a card loses no typing. */
const COMMENT_DRAFTS: Preference<Record<string, string>> = {
  key: 'commentDrafts',
  defaultValue: {},
};

export function selectCommentDraft(state: RootState, cardId: string): string {
  return selectPreference(state, COMMENT_DRAFTS)[cardId] ?? '';
}

export function saveCommentDraft(cardId: string, text: string): AppThunk {
  return (dispatch, getState) => {
    const { [cardId]: _previousText, ...drafts } = selectPreference(getState(), COMMENT_DRAFTS);
    dispatch(savePreference(COMMENT_DRAFTS, text ? { ...drafts, [cardId]: text } : drafts));
  };
}
