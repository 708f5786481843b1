import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';
import { TextInput } from 'react-native';

/** Loads what a phone has built in. Must resolve before any module that imports Skia is loaded. */
export async function preparePreview(): Promise<void> {
  // BottomSheetTextInput calls currentlyFocusedInput, which react-native-web has under its old name.
  Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });
  await Promise.all([
    LoadSkiaWeb({ locateFile: () => canvasKitUrl }),
    ...[...document.fonts].map(font => font.load()),
  ]);
}
