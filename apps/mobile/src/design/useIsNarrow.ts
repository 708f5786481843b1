import { useWindowDimensions } from 'react-native';

const regularMinWidth = 360;

/** True on the smallest phones, where a row of four labels needs a tighter setting. */
export function useIsNarrow(): boolean {
  return useWindowDimensions().width < regularMinWidth;
}
