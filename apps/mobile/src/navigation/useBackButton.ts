import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/**
 * Handles Android's back button on the stack's first screen, where `usePreventRemove` sees no
 * action and the app would close.
 */
export function useBackButton(onBack: () => void): void {
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
