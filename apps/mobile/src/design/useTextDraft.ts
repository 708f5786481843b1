import { useCallback, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';

interface TextDraft {
  /** `null` when nothing has been typed since the last commit. */
  text: string | null;
  setText: (text: string) => void;
  commit: () => void;
}

/** Holds typed text until `commit`, which also runs on unmount and when the app is backgrounded. */
export function useTextDraft(onCommit: (text: string) => void): TextDraft {
  const [text, setRenderedText] = useState<string | null>(null);
  const textRef = useRef(text);
  const onCommitRef = useRef(onCommit);
  useLayoutEffect(() => {
    onCommitRef.current = onCommit;
  });

  const setText = useCallback((nextText: string | null) => {
    textRef.current = nextText;
    setRenderedText(nextText);
  }, []);

  const commit = useCallback(() => {
    const typedText = textRef.current;
    if (typedText !== null) {
      setText(null);
      onCommitRef.current(typedText);
    }
  }, [setText]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'background') {
        commit();
      }
    });
    return () => {
      subscription.remove();
      commit();
    };
  }, [commit]);

  return { text, setText, commit };
}
