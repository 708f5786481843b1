import { memo } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { LIMITS } from '../api/generated/limits';
import { IconButton } from '../design/IconButton';
import { LengthLimitNotice } from '../design/LengthLimitNotice';
import { TextInput } from '../design/TextInput';
import { minTouchTarget } from '../design/tokens';
import {
  buildChecklistItemDelete,
  buildChecklistItemUpdate,
} from '../records/operations/checklistOperations';
import type { ChecklistItem } from '../records/types';
import { useApplyEdit } from '../sync/useApplyEdit';
import { useTextBuffer } from '../sync/useTextBuffer';

interface ChecklistItemRowProps {
  boardId: string;
  item: ChecklistItem;
}

export const ChecklistItemRow = memo(function ChecklistItemRow({
  boardId,
  item,
}: ChecklistItemRowProps) {
  const applyEdit = useApplyEdit(boardId);
  const textProps = useTextBuffer({
    boardId,
    value: item.text,
    maxLength: LIMITS.maxChecklistItemLength,
    buildOperation: text => buildChecklistItemUpdate(item.id, { text }),
  });

  return (
    <>
      <View style={styles.row}>
        <IconButton
          role="checkbox"
          aria-checked={item.done}
          label={item.text || 'Empty item'}
          icon={item.done ? 'checkbox-marked' : 'checkbox-blank-outline'}
          color={item.done ? 'accent' : 'textMuted'}
          onPress={() => applyEdit([buildChecklistItemUpdate(item.id, { done: !item.done })])}
        />
        <TextInput
          label="Checklist item"
          multiline
          blurOnSubmit
          onSubmitEditing={Keyboard.dismiss}
          enterKeyHint="done"
          color={item.done ? 'textMuted' : 'text'}
          style={[styles.input, item.done && styles.done]}
          {...textProps}
        />
        <IconButton
          icon="close"
          iconSize={18}
          color="textMuted"
          label={`Remove ${item.text}`}
          onPress={() => applyEdit([buildChecklistItemDelete(item.id)])}
        />
      </View>
      {textProps.value !== item.text && (
        <LengthLimitNotice text={textProps.value} maxLength={LIMITS.maxChecklistItemLength} />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  input: { flex: 1, minHeight: minTouchTarget, paddingVertical: 10 },
  done: { textDecorationLine: 'line-through' },
});
