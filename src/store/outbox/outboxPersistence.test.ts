import AsyncStorage from '@react-native-async-storage/async-storage';
import { startTestSession } from '../../../test-support/testSession';

const STORAGE_KEY = 'persist:outbox';

const VERSION_1_ITEM = {
  id: 'item-1',
  type: 'sendMessage',
  args: { clientId: 'client-id-1', interestId: 'interest-1', body: 'Salaam' },
  memberName: 'Yusuf',
  createdAt: '2027-01-01T12:00:00.000Z',
  status: 'failed',
};

const VERSION_1_OUTBOX = JSON.stringify({
  items: JSON.stringify([VERSION_1_ITEM]),
  _persist: JSON.stringify({ version: 1, rehydrated: true }),
});

test('an outbox in format version 1 opens whole', async () => {
  await AsyncStorage.setItem(STORAGE_KEY, VERSION_1_OUTBOX);

  const { store } = await startTestSession();

  expect(store.getState().outbox.items).toEqual([VERSION_1_ITEM]);
});

test('a read error stops startup and keeps the stored outbox', async () => {
  await AsyncStorage.setItem(STORAGE_KEY, VERSION_1_OUTBOX);
  jest
    .spyOn(AsyncStorage, 'getItem')
    .mockRejectedValueOnce(new Error('I/O error'));

  await expect(startTestSession()).rejects.toThrow('I/O error');

  expect(await AsyncStorage.getItem(STORAGE_KEY)).toBe(VERSION_1_OUTBOX);
});
