import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DotGrid } from './DotGrid';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { ScrollEdge } from './ScrollEdge';
import { useTheme } from './theme';
import { ScreenToastHost } from './ToastHost';
import { readableWidth, screenPadding, spacing } from './tokens';
import { useBottomInset } from './useBottomInset';
import { useIsShort } from './useIsShort';
import { useScrollEdges } from './useScrollEdges';

interface ScreenProps extends ScreenHeaderProps {
  children: ReactNode;
  /** Replaces the standard header. `null` shows none. */
  header?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Pass `false` when the child is a list, and give that list `screenContentStyle`. */
  isScrollable?: boolean;
  hasGrid?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
}

/** Leaves room for a footer button between the caret and the keyboard. */
const caretBottomOffset = 96;

/** Keeps a toast above a floating button or a composer, where the window has the height. */
const bottomControlClearance = 96;

const readableColumn = {
  width: '100%',
  maxWidth: readableWidth,
  alignSelf: 'center',
  paddingHorizontal: screenPadding,
} satisfies ViewStyle;

export const screenContentStyle = {
  ...readableColumn,
  flexGrow: 1,
  paddingTop: spacing.xs,
  paddingBottom: spacing.xl,
} satisfies ViewStyle;

export function Screen({
  children,
  header,
  footer,
  isScrollable = true,
  hasGrid,
  contentStyle,
  ...headerProps
}: ScreenProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const { hasContentAbove, hasContentBelow, scrollProps } = useScrollEdges();
  const toastOffset = useIsShort() || footer ? spacing.lg : bottomControlClearance;
  const safeAreaStyle = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: bottomInset,
  };
  return (
    <View style={[styles.fill, { backgroundColor: colors.background }]}>
      {hasGrid && <DotGrid />}
      <View style={[styles.fill, safeAreaStyle]}>
        {header === undefined ? <ScreenHeader {...headerProps} /> : header}
        {isScrollable && header !== null && <ScrollEdge isVisible={hasContentAbove} />}
        <View style={styles.fill}>
          {isScrollable ? (
            <KeyboardAwareScrollView
              style={styles.fill}
              contentContainerStyle={[screenContentStyle, styles.content, contentStyle]}
              keyboardShouldPersistTaps="handled"
              bottomOffset={caretBottomOffset}
              extraKeyboardSpace={-bottomInset}
              {...scrollProps}
            >
              {children}
            </KeyboardAwareScrollView>
          ) : (
            <View style={[styles.fill, contentStyle]}>{children}</View>
          )}
          <ScreenToastHost bottomOffset={toastOffset} />
        </View>
        {footer && <ScrollEdge isVisible={hasContentBelow} />}
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { gap: spacing.md },
  footer: { ...readableColumn, gap: spacing.sm, paddingTop: spacing.md, paddingBottom: spacing.lg },
});
