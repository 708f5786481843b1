import { useEffect, useMemo, useState, useSyncExternalStore } from 'react';

import { useTheme } from '../../design/theme';
import type { Colors } from '../../design/tokens';
import type { FallbackFont } from '../../native/fallbackFonts';
import { useServices } from '../../native/services';
import { type CanvasFonts, createFontStore, type FontStore } from './canvasFonts';

export interface RenderContext {
  fonts: CanvasFonts;
  colors: Colors;
  /**
   * Below 1, colours are mixed with the background. That looks like transparency and needs no
   * offscreen layer.
   */
  opacity: number;
  /** Device pixels per board unit, which lines are antialiased for. */
  pixelsPerUnit: number;
}

export function createRenderContext(fonts: CanvasFonts, colors: Colors): RenderContext {
  return { fonts, colors, opacity: 1, pixelsPerUnit: 1 };
}

const fontStores = new WeakMap<readonly FallbackFont[], FontStore>();

/** Fonts are decoded once and shared by every canvas. */
export function getFontStore(fallbackFonts: readonly FallbackFont[]): FontStore {
  const fontStore = fontStores.get(fallbackFonts) ?? createFontStore(fallbackFonts);
  fontStores.set(fallbackFonts, fontStore);
  return fontStore;
}

/**
 * Returns null until the fonts are loaded, and a new object whenever everything must be redrawn.
 * Throws to the error boundary if the fonts cannot be loaded.
 */
export function useRenderContext(): RenderContext | null {
  const fontStore = getFontStore(useServices().fallbackFonts);
  const fonts = useSyncExternalStore(fontStore.subscribe, fontStore.getFonts);
  const { colors } = useTheme();
  const [loadError, setLoadError] = useState<unknown>(null);

  useEffect(() => {
    fontStore.loadFonts().catch(setLoadError);
  }, [fontStore]);

  const context = useMemo(() => fonts && createRenderContext(fonts, colors), [fonts, colors]);
  if (loadError) {
    throw loadError;
  }
  return context;
}
