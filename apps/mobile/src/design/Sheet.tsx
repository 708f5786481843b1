import { useLayoutEffect } from 'react';
import { Keyboard, Modal, Platform, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { FullWindowOverlay } from 'react-native-screens';

import { RouteSheet, type RouteSheetProps } from './RouteSheet';
import { SheetToastHost } from './ToastHost';
import { useSheet } from './useSheet';

interface SheetProps extends RouteSheetProps {
  isOpen: boolean;
}

/**
 * An iOS `Modal` is a view controller, and UIKit runs one presentation at a time. A picker, route or
 * sheet that opens while a `Modal` closes is refused, or is dismissed in the modal's place.
 */
function OverlaySheet(props: RouteSheetProps) {
  // Unlike a `Modal`, an overlay leaves the input beneath it focused.
  useLayoutEffect(() => Keyboard.dismiss(), []);

  return (
    <FullWindowOverlay>
      {/* The overlay ignores the order of its direct children, so it gets only one. */}
      <GestureHandlerRootView collapsable={false} style={styles.root}>
        <RouteSheet toastHost={<SheetToastHost />} {...props} />
      </GestureHandlerRootView>
    </FullWindowOverlay>
  );
}

/** The modal window receives Android's back button. */
function ModalSheet({ ref, ...props }: RouteSheetProps) {
  const { sheetRef, closeSheet } = useSheet(ref);
  return (
    <Modal
      aria-label={props.title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={() => closeSheet()}
    >
      <GestureHandlerRootView style={styles.root}>
        <RouteSheet ref={sheetRef} isInModal toastHost={<SheetToastHost />} {...props} />
      </GestureHandlerRootView>
    </Modal>
  );
}

/**
 * A sheet that any component can open. It covers the screen and hides it from screen readers. It also
 * covers routes and system pickers, so open those after `closeSheet` from `useSheet`.
 */
export function Sheet({ isOpen, ...props }: SheetProps) {
  if (!isOpen) {
    return null;
  }
  return Platform.OS === 'ios' ? <OverlaySheet {...props} /> : <ModalSheet {...props} />;
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
