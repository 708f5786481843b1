import { useWindowDimensions } from 'react-native';

import { useBottomInset } from './useBottomInset';
import { useFontScale } from './useFontScale';

/** The window's height above the keyboard, divided by the text size: how much content fits. */
export function useAvailableHeight(): number {
  return (useWindowDimensions().height - useBottomInset()) / useFontScale();
}
