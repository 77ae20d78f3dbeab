import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useId } from 'react';
import { useServices } from '../services/ServicesContext';

/** Prevents screenshots and screen recording while the calling screen is focused. */
export function useScreenCaptureProtection(): void {
  const { screenCapture } = useServices();
  const key = useId();

  useFocusEffect(
    useCallback(() => {
      screenCapture.preventCapture(key);
      return () => screenCapture.allowCapture(key);
    }, [key, screenCapture]),
  );
}
