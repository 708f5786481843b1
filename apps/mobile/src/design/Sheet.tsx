import { Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { RouteSheet, type RouteSheetProps } from './RouteSheet';

interface SheetProps extends RouteSheetProps {
  isOpen: boolean;
}

/**
 * A sheet that any component can open. The modal window covers the screen, hides it from screen
 * readers and receives Android's back button. Close it before navigating: it also covers routes.
 */
export function Sheet({ isOpen, ...props }: SheetProps) {
  if (!isOpen) {
    return null;
  }
  return (
    <Modal
      aria-label={props.title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={props.onClose}
    >
      <GestureHandlerRootView style={styles.root}>
        <RouteSheet isInModal {...props} />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
