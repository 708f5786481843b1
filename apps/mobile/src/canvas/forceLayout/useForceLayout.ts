import { useEffect } from 'react';

import { useAppStore } from '../../state/hooks';
import { startForceLayout } from './forceLayoutRunner';
import type { CardGeometry } from './PendingLayout';

/** `geometry` must keep its identity between renders; it is null until cards can be measured. */
export function useForceLayout(boardId: string, geometry: CardGeometry | null): void {
  const store = useAppStore();
  useEffect(
    () => (geometry ? startForceLayout(store, boardId, geometry) : undefined),
    [store, boardId, geometry]
  );
}
