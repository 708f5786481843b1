import { useMemo } from 'react';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Viewport } from '../canvas/camera/camera';
import { PANEL_HEIGHT } from '../canvas/overlays/FloatingPanel';
import { minTouchTarget, spacing } from '../design/tokens';
import { useFontScale } from '../design/useFontScale';

export const SIDE_PANEL_WIDTH = 380;
export const MAX_TOOLBAR_WIDTH = 400;
/** From this canvas width, the zoom figure and the Ask button fit beside the toolbar. */
const MIN_WIDE_WIDTH = 760;
/** Below this width the side padding shrinks, so that all eight tools fit down to 376 pt. */
const MIN_PADDED_WIDTH = 388;

export interface WorkspaceLayout {
  viewport: Viewport;
  isWide: boolean;
  /** The distance of the floating controls from the canvas's edges. */
  padding: Record<'paddingTop' | 'paddingBottom' | 'paddingLeft' | 'paddingRight', number>;
}

export function useWorkspaceLayout(hasSidePanel: boolean, hasFilterChip = false): WorkspaceLayout {
  const { width: windowWidth, height } = useSafeAreaFrame();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const fontScale = useFontScale();

  return useMemo(() => {
    const width = windowWidth - (hasSidePanel ? SIDE_PANEL_WIDTH : 0);
    const isWide = width - left - right >= MIN_WIDE_WIDTH;
    const sidePadding = width < MIN_PADDED_WIDTH ? spacing.xs : spacing.md;
    const padding = {
      paddingTop: top + spacing.sm,
      paddingBottom: Math.max(bottom, spacing.lg),
      paddingLeft: left + sidePadding,
      paddingRight: (hasSidePanel ? 0 : right) + sidePadding,
    };
    const chipRowHeight = hasFilterChip && !isWide ? minTouchTarget : 0;
    const y = padding.paddingTop + PANEL_HEIGHT + spacing.sm + chipRowHeight;
    const cornerRowHeight = isWide ? 0 : minTouchTarget + spacing.sm;
    const controlsHeight = PANEL_HEIGHT + spacing.sm + cornerRowHeight;
    const contentArea = {
      x: left,
      y,
      width: width - left - (hasSidePanel ? 0 : right),
      height: height - y - padding.paddingBottom - controlsHeight,
    };
    return { viewport: { width, height, contentArea, fontScale }, isWide, padding };
  }, [windowWidth, height, top, bottom, left, right, hasSidePanel, hasFilterChip, fontScale]);
}
