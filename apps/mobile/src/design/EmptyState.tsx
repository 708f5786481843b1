import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { AssistantExpression } from './assistantArtwork';
import { AssistantFigure } from './AssistantFigure';
import { Text } from './Text';
import { spacing } from './tokens';

interface EmptyStateProps {
  title: string;
  message: string;
  expression?: AssistantExpression;
  /** Sets `message` in the body font instead of the assistant's voice. */
  isPlain?: boolean;
  /** Actions, shown below the message. */
  children?: ReactNode;
}

export function EmptyState({
  title,
  message,
  expression = 'sceptical',
  isPlain,
  children,
}: EmptyStateProps) {
  const { height } = useWindowDimensions();
  return (
    <View style={styles.container}>
      <AssistantFigure expression={expression} size={Math.min(160, height * 0.2)} />
      <Text role="heading" variant="heading" align="center" style={styles.text}>
        {title}
      </Text>
      <Text
        variant={isPlain ? 'body' : 'assistant'}
        color="textMuted"
        align="center"
        style={styles.text}
      >
        {message}
      </Text>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
    paddingBottom: spacing.xxxl,
  },
  text: { maxWidth: 320 },
  actions: { marginTop: spacing.lg, gap: spacing.sm, maxWidth: '100%' },
});
