import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { limitTextEdit } from '../design/unicode';
import type { OperationDraft } from '../records/types';
import { useAppDispatch } from '../state/hooks';
import { commitTextBuffer, updateTextBuffer } from './textBuffer';

interface TextBufferOptions {
  boardId: string;
  /** The field's value in the store. */
  value: string;
  /** In code points. */
  maxLength: number;
  /** The update of an existing record that sets the field to `text`. */
  buildOperation(text: string): OperationDraft;
}

export interface TextBufferProps {
  value: string;
  onChangeText(text: string): void;
  onFocus(): void;
  onBlur(): void;
}

/**
 * Props for a text input. From focus to blur the input shows its own text, so a remote edit cannot
 * move the caret or end an IME composition. Every keystroke is stored on the device.
 */
export function useTextBuffer(options: TextBufferOptions): TextBufferProps {
  const { boardId, value, maxLength, buildOperation } = options;
  const dispatch = useAppDispatch();
  const [displayedText, setDisplayedText] = useState<string | null>(null);
  // Keystrokes can arrive faster than renders, so the latest text is also kept here.
  const latestText = useRef<string | null>(null);
  const isEditing = displayedText !== null;

  const setText = useCallback((text: string | null) => {
    latestText.current = text;
    setDisplayedText(text);
  }, []);

  useEffect(() => {
    if (!isEditing) {
      return undefined;
    }
    const subscription = AppState.addEventListener('change', () => dispatch(commitTextBuffer()));
    return () => {
      subscription.remove();
      // Unmounting with the input focused, as when its sheet is dismissed, raises no blur.
      if (latestText.current !== null) {
        dispatch(commitTextBuffer());
      }
    };
  }, [dispatch, isEditing]);

  return {
    value: displayedText ?? value,
    onChangeText(typedText) {
      const previousText = latestText.current ?? value;
      const text = limitTextEdit(previousText, typedText, maxLength);
      setText(text);
      dispatch(
        updateTextBuffer(boardId, buildOperation(text), buildOperation(previousText).fields)
      );
    },
    onFocus: () => setText(latestText.current ?? value),
    onBlur() {
      dispatch(commitTextBuffer());
      setText(null);
    },
  };
}
