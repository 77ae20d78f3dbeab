import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const visibilityTimesMs = { success: 3500, error: 6000 };

function showToast(type: 'success' | 'error', message: string): void {
  Toast.show({ type, text1: message, visibilityTime: visibilityTimesMs[type] });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(message: string): void {
  showToast('error', message);
}

export function showSuccessToast(message: string): void {
  showToast('success', message);
}
