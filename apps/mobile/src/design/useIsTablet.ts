import { useWindowDimensions } from 'react-native';

import { tabletMinWidth } from './tokens';

/** Excludes phones in landscape, which are wide enough but too short for side panels. */
const tabletMinHeight = 600;

export function useIsTablet(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= tabletMinWidth && height >= tabletMinHeight;
}
