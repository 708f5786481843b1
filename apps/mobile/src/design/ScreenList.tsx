import { FlatList, type FlatListProps } from 'react-native';

import { screenContentStyle } from './Screen';
import { ScrollEdge } from './ScrollEdge';
import { useScrollEdges } from './useScrollEdges';

/** The virtualized list of a `Screen` that has `isScrollable={false}`. */
export function ScreenList<Item>(props: FlatListProps<Item>) {
  const { hasContentAbove, scrollProps } = useScrollEdges();
  return (
    <>
      <ScrollEdge isVisible={hasContentAbove} />
      <FlatList contentContainerStyle={screenContentStyle} {...scrollProps} {...props} />
    </>
  );
}
