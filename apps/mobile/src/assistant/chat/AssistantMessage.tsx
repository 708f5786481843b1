import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AssistantExpression } from '../../design/assistantArtwork';
import { AssistantAvatar } from '../../design/AssistantAvatar';
import { spacing } from '../../design/tokens';

interface AssistantMessageProps {
  expression: AssistantExpression;
  children: ReactNode;
}

export function AssistantMessage({ expression, children }: AssistantMessageProps) {
  return (
    <View style={styles.message}>
      <AssistantAvatar expression={expression} size={40} />
      <View style={styles.body}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  message: { flexDirection: 'row', gap: spacing.sm },
  body: { flex: 1, gap: spacing.sm, paddingTop: 6 },
});
