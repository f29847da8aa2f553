import * as Haptics from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

export interface ToastOptions {
  /** Draws a check mark, for an approval, a booking or a payment. */
  hasCheckmark?: boolean;
}

function showToast(
  type: Haptics.NotificationFeedbackType,
  message: string,
  visibilityTime: number,
  options: ToastOptions = {},
): void {
  Toast.show({ type, text1: message, visibilityTime, props: options });
  AccessibilityInfo.announceForAccessibility(message);
  // The promise rejects when haptics are unavailable. The error is ignored.
  Haptics.notificationAsync(type).catch(() => undefined);
}

export function showSuccessToast(message: string, options?: ToastOptions): void {
  showToast(Haptics.NotificationFeedbackType.Success, message, 2000, options);
}

export function showWarningToast(message: string): void {
  showToast(Haptics.NotificationFeedbackType.Warning, message, 5000);
}

export function showErrorToast(message: string): void {
  showToast(Haptics.NotificationFeedbackType.Error, message, 5000);
}
