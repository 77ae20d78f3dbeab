import { Platform } from 'react-native';
import { check, openSettings, request } from 'react-native-permissions';
import { permissions } from './permissions';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
  check.mockResolvedValue('denied');
  request.mockResolvedValue('denied');
});

test.each([
  ['android', 'camera', 'android.permission.CAMERA'],
  ['ios', 'camera', 'ios.permission.CAMERA'],
  ['ios', 'photoLibrary', 'ios.permission.PHOTO_LIBRARY'],
])('on %s, %s requests %s', async (platform, name, expectedPermission) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await permissions.requestPermission(name);

  expect(request).toHaveBeenCalledWith(expectedPermission);
});

describe.each([
  ['checkPermission', check],
  ['requestPermission', request],
])('%s', (methodName, libraryFunction) => {
  test("always grants Android's photo picker", async () => {
    expect(await permissions[methodName]('photoLibrary')).toBe('granted');
  });

  test.each([
    ['granted', 'granted'],
    ['limited', 'granted'],
    ['denied', 'denied'],
    ['blocked', 'denied'],
    ['unavailable', 'denied'],
  ])('maps %s to %s', async (nativeStatus, expectedStatus) => {
    libraryFunction.mockResolvedValue(nativeStatus);

    expect(await permissions[methodName]('camera')).toBe(expectedStatus);
  });
});

test('detects a permission granted in Settings after a denial', async () => {
  await permissions.requestPermission('camera');

  check.mockResolvedValue('granted');

  expect(await permissions.checkPermission('camera')).toBe('granted');
});

test("opens the app's page in Settings", async () => {
  await permissions.openSettings();

  expect(openSettings).toHaveBeenCalledWith('application');
});
