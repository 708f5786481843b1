import { StyleSheet } from 'react-native';

import { LIMITS } from '../api/generated/limits';
import { IconButton } from '../design/IconButton';
import { TextField } from '../design/TextField';
import { radii } from '../design/tokens';
import { useAppDispatch } from '../state/hooks';
import { useStoredDraft } from '../state/useStoredDraft';
import { addComment } from './addComment';

interface CommentComposerProps {
  boardId: string;
  cardId: string;
}

export function CommentComposer({ boardId, cardId }: CommentComposerProps) {
  const dispatch = useAppDispatch();
  const { text, setText, saveText, clearText } = useStoredDraft(`comment/${cardId}`);
  const isEmpty = text.trim() === '';

  function sendComment() {
    if (dispatch(addComment(boardId, cardId, text.trim()))) {
      clearText();
    }
  }

  return (
    <TextField
      label="Add a comment"
      placeholder="Add a comment"
      multiline
      isRecessed
      value={text}
      maxLength={LIMITS.maxCommentLength}
      style={styles.input}
      onChangeText={setText}
      onBlur={saveText}
      trailing={
        <IconButton
          icon="arrow-up"
          label="Send comment"
          variant={isEmpty ? 'plain' : 'primary'}
          disabled={isEmpty}
          style={styles.send}
          onPress={sendComment}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  input: { maxHeight: 120 },
  send: { borderRadius: radii.medium + 1 },
});
