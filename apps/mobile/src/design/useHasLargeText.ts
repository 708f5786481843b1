import { barMaxFontScale } from './typography';
import { useFontScale } from './useFontScale';

/** True when the system's text is too large for labels that share a row. */
export function useHasLargeText(): boolean {
  return useFontScale() > barMaxFontScale;
}
