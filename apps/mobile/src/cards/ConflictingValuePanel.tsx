import { Keyboard, StyleSheet, View } from 'react-native';

import { Button } from '../design/Button';
import { Text } from '../design/Text';
import { createThemedStyles } from '../design/theme';
import { formatDayAndTime } from '../design/time';
import { radii, spacing } from '../design/tokens';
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
}

export function ConflictingValuePanel({ records, conflictingValue }: ConflictingValuePanelProps) {
  const styles = useStyles();
  const applyEdit = useApplyEdit(records.board.id);
  const userId = useAppSelector(selectUserId);
  const { id, field, value, at } = conflictingValue;
  return (
    <View style={styles.panel}>
      <View>
        <Text role="heading" variant="smallStrong" color="warning">
          Another version of the {field}
        </Text>
        <Text variant="caption" color="warning">
          {getAuthorName(records, conflictingValue.userId, userId)} · {formatDayAndTime(at)}
        </Text>
      </View>
      <Text selectable>{value || '(empty)'}</Text>
      <View style={styles.actions}>
        <Button
          label="Use this version"
          variant="secondary"
          size="small"
          onPress={() => {
            // A focused input shows its own text, which would hide the change.
            Keyboard.dismiss();
            applyEdit(buildConflictingValueAccept(conflictingValue));
          }}
        />
        <Button
          label="Discard"
          variant="ghost"
          size="small"
          onPress={() => applyEdit([buildConflictingValueDelete(id)])}
        />
      </View>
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
    actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  })
);
