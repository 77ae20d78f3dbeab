import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const visibilityTimesMs = { success: 3500, error: 6000, notification: 5000 };

function showToast(
  type: keyof typeof visibilityTimesMs,
  message: string,
): void {
  Toast.show({ type, text1: message, visibilityTime: visibilityTimesMs[type] });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(message: string): void {
  showToast('error', message);
}

export function showSuccessToast(message: string): void {
  showToast('success', message);
}

export function showNotificationToast(message: string): void {
  showToast('notification', message);
}
