import { useWindowDimensions } from 'react-native';

import { getMaxFontScale } from './typography';

/** How much body text is enlarged, from 1 to 2. For lengths and line limits that must follow it. */
export function useFontScale(): number {
  return Math.min(Math.max(1, useWindowDimensions().fontScale), getMaxFontScale('body'));
}
