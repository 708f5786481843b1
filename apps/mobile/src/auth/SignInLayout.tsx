import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AssistantExpression } from '../design/assistantArtwork';
import { AssistantFigure } from '../design/AssistantFigure';
import { Screen } from '../design/Screen';
import { Text } from '../design/Text';
import { spacing } from '../design/tokens';
import type { TextVariant } from '../design/typography';
import { useAvailableHeight } from '../design/useAvailableHeight';
import { useIsShort } from '../design/useIsShort';
import { useIsTablet } from '../design/useIsTablet';

interface SignInLayoutProps {
  title: string;
  /** Sets `title` at the size of the app's wordmark. */
  isWordmark?: boolean;
  message: string;
  messageVariant?: TextVariant;
  expression?: AssistantExpression;
  /** The form, which sits within reach of a thumb on a phone. */
  children?: ReactNode;
}

export function SignInLayout({
  title,
  isWordmark,
  message,
  messageVariant = 'assistant',
  expression,
  children,
}: SignInLayoutProps) {
  const availableHeight = useAvailableHeight();
  const isShort = useIsShort();
  const figureSize = Math.min(190, availableHeight * (isShort ? 0.34 : 0.22));
  const isTablet = useIsTablet();
  return (
    <Screen header={null} hasGrid contentStyle={[styles.content, isShort && styles.shortContent]}>
      <View style={[styles.hero, !isTablet && styles.phoneHero, isShort && styles.column]}>
        <AssistantFigure expression={expression} size={figureSize} />
        <Text role="heading" variant="heading" align="center" style={isWordmark && styles.wordmark}>
          {title}
        </Text>
        <Text variant={messageVariant} color="textMuted" align="center" style={styles.message}>
          {message}
        </Text>
      </View>
      {children && <View style={[styles.form, isShort && styles.column]}>{children}</View>}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { maxWidth: 440, justifyContent: 'center', paddingBottom: spacing.lg },
  shortContent: { maxWidth: 760, flexDirection: 'row', alignItems: 'center', gap: spacing.xxl },
  column: { flex: 1 },
  form: { gap: spacing.md },
  hero: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.lg,
  },
  phoneHero: { flexGrow: 1 },
  wordmark: { fontSize: 44, lineHeight: 52 },
  message: { maxWidth: '100%' },
});
