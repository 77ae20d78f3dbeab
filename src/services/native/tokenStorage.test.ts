import AsyncStorage from '@react-native-async-storage/async-storage';
import { tokenStorage } from './tokenStorage';

const mockKeychain = new Map();

jest.mock('react-native-keychain', () => ({
  ...jest.requireActual('react-native-keychain/src/enums'),
  getGenericPassword: async ({ service }) => mockKeychain.get(service) ?? false,
  resetGenericPassword: async ({ service }) => mockKeychain.delete(service),
  setGenericPassword: async (username, password, options) =>
    mockKeychain.set(options.service, { username, password, options }),
}));

beforeEach(async () => {
  mockKeychain.clear();
  await AsyncStorage.clear();
});

test('returns null on a first installation', async () => {
  expect(await tokenStorage.getToken()).toBeNull();
});

test('returns the stored token', async () => {
  await tokenStorage.setToken('session-token');

  expect(await tokenStorage.getToken()).toBe('session-token');
});

test('returns null after the token is deleted', async () => {
  await tokenStorage.setToken('session-token');

  await tokenStorage.deleteToken();

  expect(await tokenStorage.getToken()).toBeNull();
});

test('restricts the token to this device', async () => {
  await tokenStorage.setToken('session-token');

  const [item] = mockKeychain.values();
  expect(item.options.accessible).toMatch(/ThisDeviceOnly$/);
});

test('discards the token of a previous installation', async () => {
  await tokenStorage.setToken('session-token');
  await AsyncStorage.clear();

  const token = await tokenStorage.getToken();

  expect(token).toBeNull();
  expect(mockKeychain.size).toBe(0);
});
