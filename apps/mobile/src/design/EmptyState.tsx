import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AssistantExpression } from './assistantArtwork';
import { AssistantFigure } from './AssistantFigure';
import { Text } from './Text';
import { spacing } from './tokens';
import { useAvailableHeight } from './useAvailableHeight';
import { useFontScale } from './useFontScale';
import { useIsShort } from './useIsShort';

const maxFigureSize = 160;
const shortFigureSize = 132;
const maxTextWidth = 380;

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
  const figureSize = Math.min(maxFigureSize, useAvailableHeight() * 0.2);
  const maxWidth = maxTextWidth * useFontScale();
  const isShort = useIsShort();
  return (
    <View style={[styles.container, isShort && styles.shortContainer]}>
      <AssistantFigure expression={expression} size={isShort ? shortFigureSize : figureSize} />
      <View style={[styles.content, { maxWidth }, isShort && styles.shortContent]}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Text variant={isPlain ? 'body' : 'assistant'} color="textMuted" align="center">
          {message}
        </Text>
        {children && <View style={styles.actions}>{children}</View>}
      </View>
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
  shortContainer: {
    flexDirection: 'row',
    gap: spacing.xl,
    paddingTop: 0,
    paddingBottom: spacing.sm,
  },
  content: { width: '100%', alignItems: 'center', gap: spacing.sm },
  shortContent: { flexShrink: 1 },
  actions: { marginTop: spacing.lg, gap: spacing.sm, maxWidth: '100%' },
});
