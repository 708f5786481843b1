import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../../design/tokens';
import { FloatingPanel } from './FloatingPanel';

interface ScrollingPanelProps {
  label: string;
  gap?: number;
  children: ReactNode;
}

/** Spreads its buttons evenly, and scrolls when a narrow phone cannot fit them. */
export function ScrollingPanel({ label, gap, children }: ScrollingPanelProps) {
  return (
    <FloatingPanel role="toolbar" aria-label={label} style={styles.panel}>
      <ScrollView
        horizontal
        bounces={false}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={[styles.content, { gap }]}
      >
        {children}
      </ScrollView>
    </FloatingPanel>
  );
}

const styles = StyleSheet.create({
  panel: { flexShrink: 1, paddingHorizontal: 0, overflow: 'hidden' },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.xs,
  },
});
