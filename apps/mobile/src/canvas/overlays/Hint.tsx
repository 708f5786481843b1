import { StyleSheet, View } from 'react-native';

import { LiveText } from '../../design/LiveText';
import { Text } from '../../design/Text';
import { createThemedStyles } from '../../design/theme';
import { minTouchTarget, radii, spacing } from '../../design/tokens';
import { Touchable } from '../../design/Touchable';

export interface HintProps {
  message: string;
  action?: { label: string; onPress: () => void };
}

/** Touches pass through everything except the action, so a hint never blocks the canvas. */
export function Hint({ message, action }: HintProps) {
  const styles = useStyles();
  return (
    <View style={styles.hint}>
      <View style={styles.background} />
      <View style={styles.message}>
        <LiveText role="status" variant="smallMedium" color="background">
          {message}
        </LiveText>
      </View>
      {action && (
        <Touchable aria-label={action.label} style={styles.action} onPress={action.onPress}>
          <Text variant="smallStrong" color="accentMuted">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    hint: {
      maxWidth: '100%',
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
      pointerEvents: 'box-none',
    },
    background: {
      position: 'absolute',
      inset: 0,
      borderRadius: radii.sheet,
      backgroundColor: colors.text,
      pointerEvents: 'none',
    },
    message: { flexShrink: 1, paddingVertical: spacing.sm, pointerEvents: 'none' },
    action: { minWidth: minTouchTarget, minHeight: minTouchTarget, justifyContent: 'center' },
  })
);
