import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

export interface ToastOptions {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

const confirmationDurationMs = 3500;
const importantDurationMs = 8000;

/** False for a confirmation, which the user loses nothing by missing. */
function isImportant({ action, isError }: ToastOptions): boolean {
  return Boolean(action || isError);
}

let currentToast: { options: ToastOptions; expiresAtMs: number } | null = null;

export function forgetToast(): void {
  currentToast = null;
}

export function forgetConfirmationToast(): void {
  if (currentToast && !isImportant(currentToast.options)) {
    forgetToast();
  }
}

/** Passes the current toast to the mounted `Toast`, for the time that it has left. */
export function presentToast(): void {
  const visibilityTime = currentToast ? currentToast.expiresAtMs - Date.now() : 0;
  if (currentToast && visibilityTime > 0) {
    Toast.show({ props: currentToast.options, visibilityTime, onHide: forgetToast });
  }
}

export function showToast(options: ToastOptions): void {
  AccessibilityInfo.announceForAccessibility(options.message);
  const durationMs = isImportant(options) ? importantDurationMs : confirmationDurationMs;
  currentToast = { options, expiresAtMs: Date.now() + durationMs };
  presentToast();
}
