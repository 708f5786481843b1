import { type Ref, useCallback, useImperativeHandle, useRef } from 'react';

import type { SheetHandle } from './RouteSheet';

/** Closes the sheet that has `sheetRef`. A component that wraps a sheet passes its own `ref`. */
export function useSheet(forwardedRef?: Ref<SheetHandle>) {
  const sheetRef = useRef<SheetHandle>(null);
  const closeSheet = useCallback((onClosed?: () => void) => sheetRef.current?.close(onClosed), []);
  useImperativeHandle(forwardedRef, () => ({ close: closeSheet }), [closeSheet]);
  return { sheetRef, closeSheet };
}
