import { useTextDraft } from '../design/useTextDraft';
import { useAppDispatch, useAppSelector } from './hooks';
import { savePreference, selectPreference, type Preference } from './preferences';
import type { AppThunk } from './store';

const DRAFTS: Preference<Record<string, string>> = { key: 'drafts', defaultValue: {} };

function saveDraft(key: string, text: string): AppThunk {
  return (dispatch, getState) => {
    const { [key]: _previousText, ...drafts } = selectPreference(getState(), DRAFTS);
    dispatch(savePreference(DRAFTS, text ? { ...drafts, [key]: text } : drafts));
  };
}

/** An unsent message, kept on the device under `key` so that leaving its screen loses no typing. */
export function useStoredDraft(key: string) {
  const dispatch = useAppDispatch();
  const storedText = useAppSelector(state => selectPreference(state, DRAFTS)[key] ?? '');
  const { text, setText, commit } = useTextDraft(typedText => dispatch(saveDraft(key, typedText)));

  return {
    text: text ?? storedText,
    setText,
    saveText: commit,
    clearText() {
      setText('');
      commit();
    },
  };
}
