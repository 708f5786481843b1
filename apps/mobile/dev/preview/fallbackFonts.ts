import emojiUri from '@fontsource/noto-color-emoji/files/noto-color-emoji-emoji-400-normal.woff2?url';
import arabicUri from '@fontsource/noto-sans-arabic/files/noto-sans-arabic-arabic-400-normal.woff2?url';
import hebrewUri from '@fontsource/noto-sans-hebrew/files/noto-sans-hebrew-hebrew-400-normal.woff2?url';
import koreanUri from '@fontsource/noto-sans-kr/files/noto-sans-kr-korean-400-normal.woff2?url';
import chineseUri from '@fontsource/noto-sans-sc/files/noto-sans-sc-chinese-simplified-400-normal.woff2?url';

import type { FallbackFont } from '../../src/native/fallbackFonts';

/** Skia has no system fonts in a browser. Each of these is fetched when a board first needs it. */
export const fallbackFonts: readonly FallbackFont[] = [
  { family: 'Noto Color Emoji', uri: emojiUri, pattern: /\p{Emoji_Presentation}|\uFE0F/u },
  { family: 'Noto Sans Arabic', uri: arabicUri, pattern: /\p{Script=Arabic}/u },
  { family: 'Noto Sans Hebrew', uri: hebrewUri, pattern: /\p{Script=Hebrew}/u },
  // This font also has the Japanese syllabaries and full-width punctuation.
  { family: 'Noto Sans SC', uri: chineseUri, pattern: /[\u3001-\u30FF\u3400-\u9FFF\uFF00-\uFFEF]/ },
  { family: 'Noto Sans KR', uri: koreanUri, pattern: /\p{Script=Hangul}/u },
];
