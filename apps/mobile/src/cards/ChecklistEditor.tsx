import type { RefObject } from 'react';
import { StyleSheet, View } from 'react-native';

import { LIMITS } from '../api/generated/limits';
import { Icon } from '../design/Icon';
import { LengthLimitNotice } from '../design/LengthLimitNotice';
import { Text } from '../design/Text';
import { TextInput, type TextInputHandle } from '../design/TextInput';
import { minTouchTarget, spacing } from '../design/tokens';
import { Touchable } from '../design/Touchable';
import { useTextDraft } from '../design/useTextDraft';
import type { ChecklistItem } from '../records/types';
import { useAppDispatch } from '../state/hooks';
import { addChecklistItem } from './addChecklistItem';
import { ChecklistItemRow } from './ChecklistItemRow';

interface ChecklistEditorProps {
  boardId: string;
  cardId: string;
  items: readonly ChecklistItem[];
  newItemRef: RefObject<TextInputHandle | null>;
}

export function ChecklistEditor({ boardId, cardId, items, newItemRef }: ChecklistEditorProps) {
  const dispatch = useAppDispatch();
  const draft = useTextDraft(text => {
    if (text.trim()) {
      dispatch(addChecklistItem(boardId, cardId, text.trim()));
    }
  });
  const hasDraft = Boolean(draft.text?.trim());

  function startNextItem() {
    draft.commit();
    newItemRef.current?.focus();
  }

  return (
    <View style={styles.list}>
      {items.map(item => (
        <ChecklistItemRow key={item.id} boardId={boardId} item={item} />
      ))}
      <View style={styles.row}>
        <View style={styles.icon}>
          <Icon
            name={hasDraft ? 'checkbox-blank-outline' : 'plus'}
            color={hasDraft ? 'textMuted' : 'accent'}
          />
        </View>
        <TextInput
          ref={newItemRef}
          label="Add an item"
          placeholder="Add an item"
          blurOnSubmit={false}
          enterKeyHint="next"
          value={draft.text ?? ''}
          maxLength={LIMITS.maxChecklistItemLength}
          style={styles.input}
          onChangeText={draft.setText}
          onBlur={draft.commit}
          onSubmitEditing={draft.commit}
        />
      </View>
      <LengthLimitNotice text={draft.text ?? ''} maxLength={LIMITS.maxChecklistItemLength} />
      {/* The row exists before the draft becomes an item, so that nothing moves under a finger. */}
      {hasDraft && (
        <Touchable style={styles.row} onPress={startNextItem}>
          <View style={styles.icon}>
            <Icon name="plus" color="accent" />
          </View>
          <Text color="textMuted">Add another item</Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Aligns the icons inside the 44 pt targets with the text above.
  list: { marginHorizontal: -spacing.md, marginVertical: -spacing.xs },
  row: { minHeight: minTouchTarget, flexDirection: 'row', alignItems: 'center' },
  icon: { width: minTouchTarget, alignItems: 'center' },
  input: { flex: 1, minHeight: minTouchTarget },
});
