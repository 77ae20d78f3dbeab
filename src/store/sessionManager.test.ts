import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { buildMe } from '../../test-support/factories/members';
import { createFakeServices } from '../../test-support/fakeServices';
import {
  buildErrorResult,
  createFakeTransports,
  NETWORK_ERROR_RESULT,
} from '../../test-support/fakeTransports';
import { createHttpClient } from '../api/httpClient';
import { meApi } from '../api/meApi';
import { createSocketConnection } from '../services/socketConnection';
import { writeQueued } from './outbox/outboxSlice';
import { createSessionManager } from './sessionManager';

jest.mock('../api/httpClient');
jest.mock('../services/socketConnection');

let manager;
let onError;
let server;
let services;
let sessionState;

function fetchMe() {
  return sessionState.store.dispatch(
    meApi.endpoints.getMe.initiate({}, { forceRefetch: true }),
  );
}

beforeEach(async () => {
  jest.spyOn(Image, 'clearDiskCache').mockReset().mockResolvedValue(true);
  jest.spyOn(Image, 'clearMemoryCache').mockReset().mockResolvedValue(true);
  server = createFakeTransports({
    'GET /me': buildMe(),
    'POST /reports': NETWORK_ERROR_RESULT,
  });
  createHttpClient.mockReturnValue(server.httpClient);
  createSocketConnection.mockReturnValue(server.socket);
  services = createFakeServices({ push: { unregister: jest.fn() } });
  onError = jest.fn();
  manager = createSessionManager(
    services,
    state => (sessionState = state),
    onError,
  );
  await manager.signIn('candidate-token');
  await fetchMe();
  sessionState.store.dispatch(writeQueued({ type: 'submitReport', args: {} }));
});

afterEach(() => manager.signOut());

test('sign-out deletes the token', async () => {
  await manager.signOut();

  expect(await services.tokenStorage.getToken()).toBeNull();
});

test('sign-out erases the stored cache and outbox', async () => {
  await manager.signOut();

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test.each(['clearDiskCache', 'clearMemoryCache'])(
  'sign-out calls Image.%s',
  async methodName => {
    await manager.signOut();

    expect(Image[methodName]).toHaveBeenCalled();
  },
);

test('sign-out invalidates the push token', async () => {
  await manager.signOut();

  expect(services.push.unregister).toHaveBeenCalled();
});

test('sign-out disconnects the socket', async () => {
  await manager.signOut();

  expect(server.socket.disconnect).toHaveBeenCalled();
});

test('sign-out reports a keychain error', async () => {
  const error = new Error('Keychain is unavailable');
  jest.spyOn(services.tokenStorage, 'deleteToken').mockRejectedValueOnce(error);

  await manager.signOut();

  expect(onError).toHaveBeenCalledWith(error);
});

test('the next account starts with an empty outbox', async () => {
  await manager.signOut();

  await manager.signIn('guardian-token');

  expect(sessionState.store.getState().outbox.items).toEqual([]);
});

test('a late response does not reach the next account', async () => {
  let sendResponse;
  const response = new Promise(resolve => (sendResponse = resolve));
  server.routes['GET /me'] = () => response;
  const lateRequest = fetchMe();
  await manager.signOut();
  await manager.signIn('guardian-token');

  sendResponse(buildMe());
  await lateRequest;

  expect(sessionState.store.getState().api.queries).toEqual({});
});

test('an invalid session signs the member out', async () => {
  server.routes['GET /me'] = buildErrorResult('invalid_session');

  await fetchMe();

  await waitFor(() => expect(sessionState?.isSignedIn).toBe(false));
});
