import { View } from 'react-native';

export function createFakeServices(overrides = {}) {
  let token = null;
  return {
    apiUrl: 'http://127.0.0.1',
    tokenStorage: {
      getToken: async () => token,
      setToken: async value => (token = value),
      deleteToken: async () => (token = null),
    },
    CameraView: View,
    imagePicker: { pickImage: jest.fn(async () => null) },
    deleteLocalImage: jest.fn(async () => {}),
    permissions: {
      checkPermission: jest.fn(async () => 'granted'),
      requestPermission: jest.fn(async () => 'granted'),
      openSettings: jest.fn(async () => {}),
    },
    DatePicker: View,
    BlurView: View,
    shareText: jest.fn(async () => {}),
    screenCapture: {
      preventCapture: jest.fn(async () => {}),
      allowCapture: jest.fn(async () => {}),
    },
    layoutDirection: {
      getDirection: () => 'ltr',
      restartWithDirection: jest.fn(async () => {}),
    },
    ...overrides,
  };
}
