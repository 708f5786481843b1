import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { LIMITS } from '../api/generated/limits';
import { Chip } from '../design/Chip';
import { LengthLimitNotice } from '../design/LengthLimitNotice';
import { TextInput } from '../design/TextInput';
import { createThemedStyles } from '../design/theme';
import { showToast } from '../design/toast';
import { radii, spacing } from '../design/tokens';
import { useTextDraft } from '../design/useTextDraft';
import { buildCardUpdate } from '../records/operations/cardOperations';
import type { Card } from '../records/types';
import { useApplyEdit } from '../sync/useApplyEdit';
import { mergeTags } from './tags';

interface TagEditorProps {
  boardId: string;
  card: Card;
}

export function TagEditor({ boardId, card }: TagEditorProps) {
  const styles = useStyles();
  const applyEdit = useApplyEdit(boardId);
  const [isAdding, setIsAdding] = useState(false);
  // A first tap only reveals the remove action, so that a stray one deletes nothing.
  const [selectedTag, setSelectedTag] = useState<string | null>(null);

  const draft = useTextDraft(text => {
    const tags = mergeTags(card.tags, text);
    if (tags.length > LIMITS.maxTagsPerCard) {
      showToast({ message: `A card holds up to ${LIMITS.maxTagsPerCard} tags.`, isError: true });
    }
    if (tags.length > card.tags.length) {
      applyEdit([buildCardUpdate(card.id, { tags: tags.slice(0, LIMITS.maxTagsPerCard) })]);
    }
  });

  function removeTag(tag: string) {
    applyEdit([buildCardUpdate(card.id, { tags: card.tags.filter(other => other !== tag) })]);
    setSelectedTag(null);
  }

  const canAdd = card.tags.length < LIMITS.maxTagsPerCard;
  return (
    <View style={styles.tags}>
      {card.tags.map(tag => {
        const isSelected = tag === selectedTag;
        return (
          <Chip
            key={tag}
            aria-label={isSelected ? `Remove tag ${tag}` : `Tag ${tag}`}
            label={`#${tag}`}
            variant={isSelected ? 'selected' : 'muted'}
            trailingIcon={isSelected ? 'close' : undefined}
            onPress={() => (isSelected ? removeTag(tag) : setSelectedTag(tag))}
          />
        );
      })}
      {canAdd && !isAdding && (
        <Chip
          aria-label="Add tag"
          label="Tag"
          icon="plus"
          variant="dashed"
          onPress={() => {
            setSelectedTag(null);
            setIsAdding(true);
          }}
        />
      )}
      {canAdd && isAdding && (
        <TextInput
          label="New tag"
          placeholder="New tag"
          variant="smallMedium"
          value={draft.text ?? ''}
          maxLength={LIMITS.maxTagLength}
          autoFocus
          autoCapitalize="none"
          enterKeyHint="done"
          style={styles.input}
          onChangeText={draft.setText}
          onBlur={() => {
            draft.commit();
            setIsAdding(false);
          }}
        />
      )}
      <LengthLimitNotice text={draft.text ?? ''} maxLength={LIMITS.maxTagLength} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    tags: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, marginVertical: -spacing.xs },
    input: {
      width: 140,
      minHeight: 36,
      marginVertical: spacing.xs,
      paddingHorizontal: spacing.md,
      borderRadius: radii.full,
      borderWidth: 1,
      borderColor: colors.accent,
    },
  })
);
