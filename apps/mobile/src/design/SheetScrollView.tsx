import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { type ReactNode, useCallback, useRef } from 'react';
import { StyleSheet, type TextInput, View, type ViewStyle } from 'react-native';

import { InputFocusContext } from './InputFocusContext';
import { ScrollEdge } from './ScrollEdge';
import { screenPadding, spacing } from './tokens';
import { useScrollEdges } from './useScrollEdges';

interface SheetScrollViewProps {
  hasFooter: boolean;
  children: ReactNode;
}

/** Makes a scrollable as tall as its content, up to the height that the sheet has left. */
export const sheetScrollableStyle = {
  flexGrow: 0,
  flexShrink: 1,
  flexBasis: 'auto',
} satisfies ViewStyle;

export const sheetContentStyle = {
  paddingHorizontal: screenPadding,
  paddingBottom: screenPadding,
} satisfies ViewStyle;

/** Keeps the focused input in view when the keyboard shortens the sheet or the content grows. */
export function SheetScrollView({ hasFooter, children }: SheetScrollViewProps) {
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);
  const focusedInputRef = useRef<TextInput>(null);
  const { hasContentAbove, hasContentBelow, metricsRef, scrollProps } = useScrollEdges();

  const revealFocusedInput = useCallback(() => {
    if (!contentRef.current) {
      return;
    }
    focusedInputRef.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const minOffset = top + height + spacing.sm - metricsRef.current.viewportHeight;
      if (minOffset > metricsRef.current.offset) {
        scrollRef.current?.scrollTo({ y: minOffset, animated: false });
      }
    });
  }, [metricsRef]);

  const setFocusedInput = useCallback(
    (input: TextInput | null) => {
      focusedInputRef.current = input;
      revealFocusedInput();
    },
    [revealFocusedInput]
  );

  return (
    <>
      <ScrollEdge isVisible={hasContentAbove} />
      <BottomSheetScrollView
        ref={scrollRef}
        style={sheetScrollableStyle}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="none"
        onScroll={scrollProps.onScroll}
        onLayout={event => {
          scrollProps.onLayout(event);
          revealFocusedInput();
        }}
        onContentSizeChange={(width, height) => {
          scrollProps.onContentSizeChange(width, height);
          revealFocusedInput();
        }}
      >
        <View ref={contentRef} collapsable={false} style={styles.content}>
          <InputFocusContext value={setFocusedInput}>{children}</InputFocusContext>
        </View>
      </BottomSheetScrollView>
      {hasFooter && <ScrollEdge isVisible={hasContentBelow} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { ...sheetContentStyle, gap: spacing.md },
});
