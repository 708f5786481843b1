import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';
import { TextInput } from 'react-native';

import { installFontScale } from './browserFontScale';

/** A browser follows a tap with a click, which would hit the sheet that the tap has just opened. */
function suppressCanvasClick(event: TouchEvent): void {
  if (event.target instanceof Element && event.target.closest('[data-testid="board-canvas"]')) {
    event.preventDefault();
  }
}

/** Loads what a phone has built in. Must resolve before any module that imports Skia is loaded. */
export async function preparePreview(): Promise<void> {
  // BottomSheetTextInput calls currentlyFocusedInput, which react-native-web has under its old name.
  Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });
  addEventListener('touchstart', suppressCanvasClick, { passive: false });
  installFontScale();
  await Promise.all([
    LoadSkiaWeb({ locateFile: () => canvasKitUrl }),
    ...[...document.fonts].map(font => font.load()),
  ]);
}
