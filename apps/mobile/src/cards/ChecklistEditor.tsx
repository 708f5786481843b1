import { useState, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { LIMITS } from '../api/generated/limits';
import { Icon } from '../design/Icon';
import { LengthLimitNotice } from '../design/LengthLimitNotice';
import { TextInput, type TextInputHandle } from '../design/TextInput';
import { minTouchTarget, spacing } from '../design/tokens';
import { useTextDraft } from '../design/useTextDraft';
import type { ChecklistItem } from '../records/types';
import { useAppDispatch } from '../state/hooks';
import { addChecklistItem } from './addChecklistItem';
import { ChecklistItemRow } from './ChecklistItemRow';

interface ChecklistEditorProps {
  boardId: string;
  cardId: string;
  items: readonly ChecklistItem[];
  newItemRef: Ref<TextInputHandle>;
}

export function ChecklistEditor({ boardId, cardId, items, newItemRef }: ChecklistEditorProps) {
  const dispatch = useAppDispatch();
  const draft = useTextDraft(text => {
    if (text.trim()) {
      dispatch(addChecklistItem(boardId, cardId, text.trim()));
    }
  });
  const hasDraft = Boolean(draft.text?.trim());

  // While an item is typed, an empty input waits below it and takes over on blur. Rows therefore
  // keep their positions when the draft becomes an item, and a tap on that input keeps its focus.
  const [draftInputKey, setDraftInputKey] = useState(0);
  const inputKeys = hasDraft ? [draftInputKey, draftInputKey + 1] : [draftInputKey];

  function handleBlur() {
    draft.commit();
    if (hasDraft) setDraftInputKey(draftInputKey + 1);
  }

  function renderInput(inputKey: number) {
    const isDraftInput = inputKey === draftInputKey;
    const isFilled = isDraftInput && hasDraft;
    return (
      <View key={inputKey} style={styles.row}>
        <View style={styles.icon}>
          <Icon
            name={isFilled ? 'checkbox-blank-outline' : 'plus'}
            color={isFilled ? 'textMuted' : 'accent'}
          />
        </View>
        <TextInput
          ref={isDraftInput ? newItemRef : undefined}
          label={isDraftInput ? 'Add an item' : 'Add another item'}
          placeholder="Add an item"
          blurOnSubmit={false}
          enterKeyHint="next"
          value={(isDraftInput && draft.text) || ''}
          maxLength={LIMITS.maxChecklistItemLength}
          style={styles.input}
          onChangeText={draft.setText}
          onBlur={handleBlur}
          onSubmitEditing={draft.commit}
        />
      </View>
    );
  }

  return (
    <View style={styles.list}>
      {items.map(item => (
        <ChecklistItemRow key={item.id} boardId={boardId} item={item} />
      ))}
      {inputKeys.map(renderInput)}
      <LengthLimitNotice text={draft.text ?? ''} maxLength={LIMITS.maxChecklistItemLength} />
    </View>
  );
}

const styles = StyleSheet.create({
  // Aligns the icons inside the 44 pt targets with the text above.
  list: { marginHorizontal: -spacing.md, marginVertical: -spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  icon: { width: minTouchTarget, alignItems: 'center' },
  input: { flex: 1, minHeight: minTouchTarget },
});
