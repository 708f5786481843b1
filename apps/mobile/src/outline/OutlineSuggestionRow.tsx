import { StyleSheet, View } from 'react-native';

import { AssistantAvatar } from '../design/AssistantAvatar';
import { IconButton } from '../design/IconButton';
import { Text } from '../design/Text';
import { createThemedStyles } from '../design/theme';
import { radii, spacing } from '../design/tokens';
import { Touchable } from '../design/Touchable';
import type { SuggestionRow } from './outlineRows';
import type { OutlineActions } from './useOutlineActions';

interface OutlineSuggestionRowProps {
  row: SuggestionRow;
  canEdit: boolean;
  actions: OutlineActions;
}

export function OutlineSuggestionRow({
  row: { suggestion, anchor },
  canEdit,
  actions,
}: OutlineSuggestionRowProps) {
  const styles = useStyles();
  const { title, notes, perspectiveName } = suggestion;
  return (
    <View style={styles.frame}>
      <Touchable
        aria-label={`Suggestion from ${perspectiveName}: ${title}. ${notes}`}
        style={styles.content}
        onPress={() => actions.openSuggestion(suggestion.id)}
      >
        <View style={styles.perspective}>
          <AssistantAvatar expression="sceptical" size={26} />
          <Text
            variant="captionMedium"
            color="accent"
            numberOfLines={1}
            style={styles.perspectiveName}
          >
            {perspectiveName}
          </Text>
        </View>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="small" color="textMuted" numberOfLines={3}>
          {notes}
        </Text>
      </Touchable>
      {canEdit && (
        <View style={styles.buttons}>
          <IconButton
            icon="close"
            label={`Dismiss suggestion: ${title}`}
            onPress={() => actions.dismissSuggestion(suggestion)}
          />
          <IconButton
            icon="check"
            variant="primary"
            label={`Accept suggestion: ${title}`}
            onPress={() => actions.acceptSuggestion(suggestion, anchor)}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    frame: {
      margin: spacing.sm,
      padding: spacing.md,
      gap: spacing.xs,
      borderRadius: radii.medium,
      borderWidth: 1,
      borderStyle: 'dashed',
      borderColor: colors.accent,
      backgroundColor: colors.accentMuted,
    },
    content: { gap: spacing.xs },
    perspective: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    perspectiveName: { flexShrink: 1 },
    buttons: { flexDirection: 'row', justifyContent: 'flex-end', gap: spacing.sm },
  })
);
