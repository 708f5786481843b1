import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

export interface ToastOptions {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

const messageDurationMs = 3500;
const actionDurationMs = 8000;

export function showToast(options: ToastOptions): void {
  AccessibilityInfo.announceForAccessibility(options.message);
  Toast.show({
    type: 'notice',
    props: options,
    visibilityTime: options.action || options.isError ? actionDurationMs : messageDurationMs,
  });
}
