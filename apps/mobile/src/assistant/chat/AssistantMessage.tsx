import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AssistantExpression } from '../../design/assistantArtwork';
import { AssistantAvatar } from '../../design/AssistantAvatar';
import { spacing } from '../../design/tokens';

interface AssistantMessageProps {
  expression: AssistantExpression;
  /** Shown below the avatar. */
  action?: ReactNode;
  children: ReactNode;
}

export function AssistantMessage({ expression, action, children }: AssistantMessageProps) {
  return (
    <View style={styles.message}>
      <View style={styles.margin}>
        <AssistantAvatar expression={expression} size={40} />
        {action}
      </View>
      <View style={styles.body}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  message: { flexDirection: 'row', gap: spacing.sm },
  margin: { alignItems: 'center', marginLeft: -spacing.xs },
  body: { flex: 1, gap: spacing.sm, paddingTop: 6 },
});
