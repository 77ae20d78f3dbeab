import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Announces each new `message` to screen readers; the alert role alone is silent on a phone. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
