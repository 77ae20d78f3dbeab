import {
  allowScreenCaptureAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform, Share } from 'react-native';
import AndroidDatePicker from './AndroidDatePicker';
import { createNativeServices } from './createNativeServices';
import IosDatePicker from './IosDatePicker';

jest.mock('expo-screen-capture', () => ({
  allowScreenCaptureAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));

// These libraries require their native modules at import.
jest.mock('react-native-keychain', () => ({}));
jest.mock('react-native-permissions', () => ({}));
jest.mock('react-native-vision-camera', () => ({}));

const API_URL = 'https://api.example.com';

test.each([
  ['android', AndroidDatePicker],
  ['ios', IosDatePicker],
])('selects the date picker for %s', (platform, expectedComponent) => {
  jest.replaceProperty(Platform, 'OS', platform);

  expect(createNativeServices(API_URL).DatePicker).toBe(expectedComponent);
});

test('shares text through the system share sheet', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });

  await createNativeServices(API_URL).shareText('ABCD2345');

  expect(Share.share).toHaveBeenCalledWith({ message: 'ABCD2345' });
});

test.each([
  ['preventCapture', preventScreenCaptureAsync],
  ['allowCapture', allowScreenCaptureAsync],
])(
  '%s passes its key to expo-screen-capture',
  async (methodName, libraryFunction) => {
    await createNativeServices(API_URL).screenCapture[methodName](
      'photo-viewer',
    );

    expect(libraryFunction).toHaveBeenCalledWith('photo-viewer');
  },
);

test.each(['push', 'billing'])('provides no %s service', serviceName => {
  expect(createNativeServices(API_URL)).not.toHaveProperty(serviceName);
});
