import { StyleSheet } from 'react-native';

import { OFFLINE_NOTICE } from '../api/errorMessages';
import { AssistantAvatar } from '../design/AssistantAvatar';
import { Text } from '../design/Text';
import { createThemedStyles } from '../design/theme';
import { minTouchTarget, radii, spacing } from '../design/tokens';
import { Touchable } from '../design/Touchable';
import { barMaxFontScale } from '../design/typography';
import { useIsOnline } from '../sync/hooks';

interface AskButtonProps {
  hasLabel: boolean;
  /** Beside the toolbar, the offline notice fits on one line only in a smaller size. */
  isBesideToolbar: boolean;
  onPress: () => void;
}

/** Offline it still opens the chat, where earlier answers can be read. */
export function AskButton({ hasLabel, isBesideToolbar, onPress }: AskButtonProps) {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const label = isOnline ? 'Ask' : OFFLINE_NOTICE;
  return (
    <Touchable
      aria-label={label}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      style={[styles.button, hasLabel && styles.labeledButton]}
      onPress={onPress}
    >
      <AssistantAvatar expression={isOnline ? 'curious' : 'asleep'} size={38} />
      {hasLabel && (
        <Text
          variant={isBesideToolbar && !isOnline ? 'captionMedium' : 'smallStrong'}
          color={isOnline ? 'text' : 'textMuted'}
          numberOfLines={2}
          maxFontSizeMultiplier={barMaxFontScale}
          style={styles.label}
        >
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) =>
  StyleSheet.create({
    button: {
      minHeight: minTouchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      paddingHorizontal: spacing.xs,
      borderRadius: radii.full,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
      boxShadow: shadows.floating,
    },
    labeledButton: { flexShrink: 1, paddingLeft: spacing.sm, paddingRight: spacing.lg },
    label: { flexShrink: 1 },
  })
);
