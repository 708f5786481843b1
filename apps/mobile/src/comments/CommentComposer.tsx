import { StyleSheet } from 'react-native';

import { LIMITS } from '../api/generated/limits';
import { IconButton } from '../design/IconButton';
import { TextField } from '../design/TextField';
import { radii } from '../design/tokens';
import { useTextDraft } from '../design/useTextDraft';
import { useAppDispatch, useAppSelector } from '../state/hooks';
import { addComment } from './addComment';
import { saveCommentDraft, selectCommentDraft } from './commentDrafts';

interface CommentComposerProps {
  boardId: string;
  cardId: string;
}

export function CommentComposer({ boardId, cardId }: CommentComposerProps) {
  const dispatch = useAppDispatch();
  const savedText = useAppSelector(state => selectCommentDraft(state, cardId));
  const draft = useTextDraft(typedText => dispatch(saveCommentDraft(cardId, typedText)));
  const text = draft.text ?? savedText;
  const isEmpty = text.trim() === '';

  function sendComment() {
    if (dispatch(addComment(boardId, cardId, text.trim()))) {
      draft.setText('');
      draft.commit();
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
      onChangeText={draft.setText}
      onBlur={draft.commit}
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
