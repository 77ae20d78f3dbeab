import { act } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

/** Runs `arrange` as Android, then presses the hardware back button. */
export async function pressAndroidBackAfter(
  arrange: () => Promise<unknown>,
): Promise<void> {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await arrange();
  const newestListenersFirst = addListener.mock.calls
    .map(([, listener]) => listener)
    .reverse();
  await act(async () => newestListenersFirst.some(listener => listener()));
  platform.restore();
}
