import { Platform } from 'react-native';
import { check, openSettings, request } from 'react-native-permissions';
import { createPermissions } from './permissions';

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

  await createPermissions().requestPermission(name);

  expect(request).toHaveBeenCalledWith(expectedPermission);
});

test.each(['checkPermission', 'requestPermission'])(
  "%s always grants Android's photo picker",
  async methodName => {
    expect(await createPermissions()[methodName]('photoLibrary')).toBe(
      'granted',
    );
  },
);

test.each([
  ['granted', 'granted'],
  ['limited', 'granted'],
  ['denied', 'requestable'],
  ['blocked', 'denied'],
  ['unavailable', 'denied'],
])('maps the check result %s to %s', async (result, expectedStatus) => {
  check.mockResolvedValue(result);

  expect(await createPermissions().checkPermission('camera')).toBe(
    expectedStatus,
  );
});

test.each([
  ['granted', 'granted'],
  ['limited', 'granted'],
  ['denied', 'denied'],
  ['blocked', 'denied'],
])('maps the request result %s to %s', async (result, expectedStatus) => {
  request.mockResolvedValue(result);

  expect(await createPermissions().requestPermission('camera')).toBe(
    expectedStatus,
  );
});

test('a denied permission stays denied on the next check', async () => {
  const permissions = createPermissions();

  await permissions.requestPermission('camera');

  expect(await permissions.checkPermission('camera')).toBe('denied');
});

test('detects a permission granted in Settings after a denial', async () => {
  const permissions = createPermissions();
  await permissions.requestPermission('camera');

  check.mockResolvedValue('granted');

  expect(await permissions.checkPermission('camera')).toBe('granted');
});

test('a denied permission is requestable after Settings was opened', async () => {
  const permissions = createPermissions();
  await permissions.requestPermission('camera');

  await permissions.openSettings();

  expect(await permissions.checkPermission('camera')).toBe('requestable');
});

test("opens the app's page in Settings", async () => {
  await createPermissions().openSettings();

  expect(openSettings).toHaveBeenCalledWith('application');
});
