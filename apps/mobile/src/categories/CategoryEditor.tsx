import { StyleSheet, View } from 'react-native';

import { LIMITS } from '../api/generated/limits';
import { ColorDot } from '../design/ColorDot';
import { IconButton } from '../design/IconButton';
import { LengthLimitNotice } from '../design/LengthLimitNotice';
import { Panel } from '../design/Panel';
import { TextInput } from '../design/TextInput';
import { createThemedStyles } from '../design/theme';
import { showToast } from '../design/toast';
import { minTouchTarget, spacing } from '../design/tokens';
import {
  buildCategoryDelete,
  buildCategoryRestore,
  buildCategoryUpdate,
} from '../records/operations/categoryOperations';
import type { Category } from '../records/types';
import { useApplyEdit } from '../sync/useApplyEdit';
import { useTextBuffer } from '../sync/useTextBuffer';
import { ColorPicker } from './ColorPicker';

interface CategoryEditorProps {
  boardId: string;
  category: Category;
  isNew: boolean;
  onDone: () => void;
}

export function CategoryEditor({ boardId, category, isNew, onDone }: CategoryEditorProps) {
  const styles = useStyles();
  const applyEdit = useApplyEdit(boardId);
  const nameProps = useTextBuffer({
    boardId,
    value: category.name,
    maxLength: LIMITS.maxCategoryNameLength,
    // A category needs a name, so an emptied field keeps the stored one.
    buildOperation: name =>
      buildCategoryUpdate(category.id, { name: name.trim() || category.name }),
  });

  function deleteCategory() {
    applyEdit([buildCategoryDelete(category.id)]);
    showToast({
      message: 'Category deleted',
      action: { label: 'Undo', onPress: () => applyEdit([buildCategoryRestore(category.id)]) },
    });
  }

  return (
    <Panel style={styles.panel}>
      <View style={styles.content}>
        <View style={styles.header}>
          <ColorDot color={category.color} size={22} />
          <TextInput
            label="Category name"
            placeholder="Name"
            variant="bodyStrong"
            autoFocus={isNew}
            selectTextOnFocus={isNew}
            enterKeyHint="done"
            style={styles.name}
            {...nameProps}
            onSubmitEditing={onDone}
          />
          <IconButton
            icon="trash-can-outline"
            label="Delete category"
            color="danger"
            onPress={deleteCategory}
          />
        </View>
        {nameProps.value !== category.name && (
          <LengthLimitNotice text={nameProps.value} maxLength={LIMITS.maxCategoryNameLength} />
        )}
        <ColorPicker
          value={category.color}
          onChange={color => applyEdit([buildCategoryUpdate(category.id, { color })])}
        />
      </View>
    </Panel>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    panel: { borderColor: colors.accent },
    content: { padding: 6, paddingBottom: spacing.lg, gap: spacing.xs },
    header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingLeft: 10 },
    name: { flex: 1, minHeight: minTouchTarget },
  })
);
