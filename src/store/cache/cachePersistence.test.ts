import { buildMe } from '../../../test-support/factories/members';
import { startTestSession } from '../../../test-support/testSession';
import { meApi } from '../../api/meApi';
import {
  MAX_CHARACTER_COUNT,
  MAX_ENTRY_COUNT,
  selectEntriesToPersist,
} from './cachePersistence';

function buildEntry(endpointName, overrides = {}) {
  return {
    endpointName,
    originalArgs: {},
    data: {},
    status: 'fulfilled',
    fulfilledTimeStamp: 0,
    ...overrides,
  };
}

function buildProfileEntries(count) {
  return Object.fromEntries(
    Array.from({ length: count }, (_, index) => [
      `profile-${index}`,
      buildEntry('getProfile', { fulfilledTimeStamp: index + 1 }),
    ]),
  );
}

async function restartWithCachedAccount() {
  const firstSession = await startTestSession({ 'GET /me': buildMe() });
  await firstSession.store.dispatch(meApi.endpoints.getMe.initiate({}));
  await firstSession.stop();
  return startTestSession();
}

function getCachedAccount(store) {
  return meApi.endpoints.getMe.select({})(store.getState()).data;
}

test('a response is restored after a restart', async () => {
  const { store } = await restartWithCachedAccount();

  expect(getCachedAccount(store)).toEqual(buildMe());
});

test('an event drops a restored response that it invalidates', async () => {
  const { server, store } = await restartWithCachedAccount();

  server.emitServerEvent('account:update', {});

  expect(getCachedAccount(store)).toBeUndefined();
});

test.each([
  ['a staff response', buildEntry('listSubmissions')],
  [
    'a guardian’s view of a chat',
    buildEntry('getChat', {
      originalArgs: { actingProfileId: 'profile-maryam' },
    }),
  ],
  ['an entry without data', buildEntry('getMe', { data: undefined })],
])('%s is not stored', (_, entry) => {
  expect(selectEntriesToPersist({ entry })).toEqual({});
});

test('an entry that is being refetched is stored as fulfilled', () => {
  const { entry } = selectEntriesToPersist({
    entry: buildEntry('getMe', { status: 'pending' }),
  });

  expect(entry.status).toBe('fulfilled');
});

test('only the first page of a list is stored', () => {
  const data = { pages: ['first', 'second'], pageParams: [null, 'cursor'] };

  const { entry } = selectEntriesToPersist({
    entry: buildEntry('listInterests', { data }),
  });

  expect(entry.data).toEqual({ pages: ['first'], pageParams: [null] });
});

test('the oldest entry is dropped past the entry limit', () => {
  const storedEntries = selectEntriesToPersist(
    buildProfileEntries(MAX_ENTRY_COUNT + 1),
  );

  expect(storedEntries).not.toHaveProperty('profile-0');
});

test('newer profiles do not displace the account', () => {
  const storedEntries = selectEntriesToPersist({
    me: buildEntry('getMe'),
    ...buildProfileEntries(MAX_ENTRY_COUNT),
  });

  expect(storedEntries).toHaveProperty('me');
});

test('an entry over the size limit is not stored', () => {
  const entry = buildEntry('getProfile', {
    data: 'a'.repeat(MAX_CHARACTER_COUNT),
  });

  expect(selectEntriesToPersist({ entry })).toEqual({});
});
