import { useState } from 'react';

import { LIMITS } from '../api/generated/limits';
import { Button } from '../design/Button';
import { Sheet } from '../design/Sheet';
import { TextField } from '../design/TextField';
import { useSheet } from '../design/useSheet';
import { useAppDispatch } from '../state/hooks';
import { renameBoard } from '../sync/boardCommands';

interface RenameBoardSheetProps {
  boardId: string;
  title: string;
  onClose: () => void;
}

export function RenameBoardSheet({ boardId, title, onClose }: RenameBoardSheetProps) {
  const dispatch = useAppDispatch();
  const { sheetRef, closeSheet } = useSheet();
  const [text, setText] = useState(title);
  const [error, setError] = useState<string | null>(null);
  const nextTitle = text.trim();

  async function saveTitle() {
    if (!nextTitle) {
      return;
    }
    if (await dispatch(renameBoard(boardId, nextTitle))) {
      closeSheet();
    } else {
      setError('That wasn’t saved. Check your connection and try again.');
    }
  }

  return (
    <Sheet
      ref={sheetRef}
      isOpen
      title="Rename board"
      footer={<Button label="Save" disabled={!nextTitle} onPress={saveTitle} />}
      onClose={onClose}
    >
      <TextField
        label="Board title"
        placeholder="Board title"
        isRecessed
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        value={text}
        error={error}
        maxLength={LIMITS.maxBoardTitleLength}
        onChangeText={setText}
        onSubmitEditing={saveTitle}
      />
    </Sheet>
  );
}
