import {
  type DataSourceParam,
  loadData,
  Skia,
  type SkTypefaceFontProvider,
} from '@shopify/react-native-skia';

import frauncesItalic from '../../../assets/fonts/Fraunces-Italic.ttf';
import frauncesSemiBold from '../../../assets/fonts/Fraunces-SemiBold.ttf';
import interMedium from '../../../assets/fonts/Inter-Medium.ttf';
import interRegular from '../../../assets/fonts/Inter-Regular.ttf';
import interSemiBold from '../../../assets/fonts/Inter-SemiBold.ttf';
import { fonts } from '../../design/tokens';
import type { FallbackFont } from '../../native/fallbackFonts';

export interface CanvasFonts {
  provider: SkTypefaceFontProvider;
  fallbackFamilies: readonly string[];
  /** Loads the fallback fonts that `text` needs. Each loaded font publishes new `CanvasFonts`. */
  loadFallbackFonts(text: string): Promise<void>;
}

export interface FontStore {
  /** Loads the bundled fonts on the first call, and again after a failure. */
  loadFonts(): Promise<CanvasFonts>;
  getFonts(): CanvasFonts | null;
  subscribe(listener: () => void): () => void;
}

const BUNDLED_FONTS: [family: string, source: DataSourceParam][] = [
  [fonts.regular, interRegular],
  [fonts.medium, interMedium],
  [fonts.semiBold, interSemiBold],
  [fonts.heading, frauncesSemiBold],
  [fonts.assistant, frauncesItalic],
];

async function registerFont(
  provider: SkTypefaceFontProvider,
  family: string,
  source: DataSourceParam
): Promise<void> {
  const typeface = await loadData(source, data => Skia.Typeface.MakeFreeTypeFaceFromData(data));
  if (!typeface) {
    throw new Error(`font family ${family} could not be decoded`);
  }
  provider.registerFont(typeface, family);
}

export function createFontStore(fallbackFonts: readonly FallbackFont[]): FontStore {
  const provider = Skia.TypefaceFontProvider.Make();
  const listeners = new Set<() => void>();
  const unrequestedFonts = new Set(fallbackFonts);
  const loadedFonts = new Set<FallbackFont>();
  let currentFonts: CanvasFonts | null = null;
  let initialLoad: Promise<CanvasFonts> | null = null;

  function publishFonts(): CanvasFonts {
    const nextFonts: CanvasFonts = {
      provider,
      fallbackFamilies: fallbackFonts
        .filter(font => loadedFonts.has(font))
        .map(font => font.family),
      async loadFallbackFonts(text) {
        const requiredFonts = [...unrequestedFonts].filter(font => font.pattern.test(text));
        requiredFonts.forEach(font => unrequestedFonts.delete(font));
        for (const font of requiredFonts) {
          await registerFont(provider, font.family, font.uri);
          loadedFonts.add(font);
          publishFonts();
        }
      },
    };
    currentFonts = nextFonts;
    listeners.forEach(listener => listener());
    return nextFonts;
  }

  return {
    async loadFonts() {
      initialLoad ??= Promise.all(
        BUNDLED_FONTS.map(([family, source]) => registerFont(provider, family, source))
      ).then(publishFonts, error => {
        initialLoad = null;
        throw error;
      });
      const initialFonts = await initialLoad;
      return currentFonts ?? initialFonts;
    },
    getFonts: () => currentFonts,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
