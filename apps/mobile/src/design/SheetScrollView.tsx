import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';

import { screenPadding, spacing } from './tokens';

interface SheetScrollViewProps {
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

export function SheetScrollView({ children }: SheetScrollViewProps) {
  return (
    <BottomSheetScrollView
      style={sheetScrollableStyle}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="none"
    >
      {children}
    </BottomSheetScrollView>
  );
}

const styles = StyleSheet.create({
  content: { ...sheetContentStyle, gap: spacing.md },
});
