import { useRef, useState } from 'react';
import type { ScrollViewProps } from 'react-native';

/** Less overflow than this is only the content's padding. */
const overflowTolerance = 8;

/** Reports whether the scroll view that has `scrollProps` hides content, for `ScrollEdge`. */
export function useScrollEdges() {
  const metricsRef = useRef({ offset: 0, viewportHeight: Infinity, contentHeight: 0 });
  const [hasContentAbove, setHasContentAbove] = useState(false);
  const [hasContentBelow, setHasContentBelow] = useState(false);

  function updateMetrics(changes: Partial<typeof metricsRef.current>) {
    const { offset, viewportHeight, contentHeight } = Object.assign(metricsRef.current, changes);
    setHasContentAbove(offset > overflowTolerance);
    setHasContentBelow(contentHeight - offset - viewportHeight > overflowTolerance);
  }

  const scrollProps = {
    scrollEventThrottle: 16,
    onScroll: event => updateMetrics({ offset: event.nativeEvent.contentOffset.y }),
    onLayout: event => updateMetrics({ viewportHeight: event.nativeEvent.layout.height }),
    onContentSizeChange: (_width, contentHeight) => updateMetrics({ contentHeight }),
  } satisfies ScrollViewProps;

  return { hasContentAbove, hasContentBelow, metricsRef, scrollProps };
}
