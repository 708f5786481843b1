import { useRef } from 'react';

import type { SheetHandle } from './RouteSheet';

/**
 * Closes the sheet that has `sheetRef` with its exit animation. `closeSheet` then calls `onClosed`,
 * which must unmount the sheet, or else the sheet's `onClose`.
 */
export function useSheet() {
  const sheetRef = useRef<SheetHandle>(null);
  return { sheetRef, closeSheet: (onClosed?: () => void) => sheetRef.current?.close(onClosed) };
}
