import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Replaces Android's back action with `onBack`, if given, while the calling screen is focused. */
export function useHardwareBack(onBack: (() => void) | undefined): void {
  const isEnabled =
    useIsFocused() && onBack !== undefined && Platform.OS === 'android';
  const handleBackPress = useEffectEvent(() => onBack?.());

  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        handleBackPress();
        return true;
      },
    );
    return () => subscription.remove();
  }, [isEnabled]);
}
