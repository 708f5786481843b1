import { useWindowDimensions } from 'react-native';

const regularMinHeight = 480;

/** True on a phone in landscape, where stacked content has to sit side by side. */
export function useIsShort(): boolean {
  return useWindowDimensions().height < regularMinHeight;
}
