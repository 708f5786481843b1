import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { LIMITS } from '../api/generated/limits';
import { Button } from '../design/Button';
import { ConfirmSheet } from '../design/ConfirmSheet';
import { IconButton } from '../design/IconButton';
import { Text } from '../design/Text';
import { createThemedStyles } from '../design/theme';
import { formatDayAndTime } from '../design/time';
import { radii, spacing } from '../design/tokens';
import { countCodePoints } from '../design/unicode';
import { getAuthorName } from '../records/labels';
import {
  buildConflictingValueAccept,
  buildConflictingValueDelete,
} from '../records/operations/cardOperations';
import { selectUserId } from '../records/selectors';
import type { BoardRecords, ConflictingValue } from '../records/types';
import { useAppSelector } from '../state/hooks';
import { useApplyEdit } from '../sync/useApplyEdit';

interface ConflictingValuePanelProps {
  records: BoardRecords;
  conflictingValue: ConflictingValue;
  /** The card's notes as displayed, including text that is still being typed. */
  currentNotes: string;
}

export function ConflictingValuePanel({
  records,
  conflictingValue,
  currentNotes,
}: ConflictingValuePanelProps) {
  const styles = useStyles();
  const applyEdit = useApplyEdit(records.board.id);
  const userId = useAppSelector(selectUserId);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { id, field, value, at } = conflictingValue;
  const combinedNotes = `${currentNotes}\n\n${value}`;
  const canKeepBoth =
    field === 'notes' &&
    currentNotes !== '' &&
    value !== '' &&
    value !== currentNotes &&
    countCodePoints(combinedNotes) <= LIMITS.maxCardNotesLength;

  function replaceText(text: string) {
    // A focused input shows its own text, which would hide the change.
    Keyboard.dismiss();
    applyEdit(buildConflictingValueAccept({ ...conflictingValue, value: text }));
  }

  return (
    <View style={styles.panel}>
      <View style={styles.header}>
        <View style={styles.byline}>
          <Text role="heading" variant="smallStrong" color="warning">
            Another version of the {field}
          </Text>
          <Text variant="caption" color="warning">
            {getAuthorName(records, conflictingValue.userId, userId)} · {formatDayAndTime(at)}
          </Text>
        </View>
        <IconButton
          icon="trash-can-outline"
          iconSize={20}
          label="Discard this version"
          color="warning"
          style={styles.discard}
          onPress={() => setIsConfirmingDiscard(true)}
        />
      </View>
      <Text selectable>{value || '(empty)'}</Text>
      <View style={styles.actions}>
        <Button
          label="Use this version"
          variant="secondary"
          size="small"
          onPress={() => replaceText(value)}
        />
        {canKeepBoth && (
          <Button
            label="Keep both"
            variant="secondary"
            size="small"
            onPress={() => replaceText(combinedNotes)}
          />
        )}
      </View>
      <ConfirmSheet
        isOpen={isConfirmingDiscard}
        title="Discard this version?"
        message="It’s removed for everyone on the board, and can’t be brought back."
        confirmLabel="Discard"
        isDestructive
        onConfirm={() => applyEdit([buildConflictingValueDelete(id)])}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    panel: {
      gap: spacing.sm,
      padding: 14,
      borderRadius: radii.large,
      backgroundColor: colors.warningMuted,
    },
    header: { flexDirection: 'row', alignItems: 'flex-start' },
    byline: { flex: 1 },
    discard: { marginTop: -spacing.sm, marginRight: -spacing.sm },
    actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  })
);
