import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  buildErrorResult,
  NETWORK_ERROR_RESULT,
} from '../../../test-support/fakeTransports';
import { startTestSession } from '../../../test-support/testSession';
import { connectionLost } from '../connectionSlice';
import { writeQueued, writeRetried } from './outboxSlice';

const ROUTE = 'POST /reports';

function queueReports(store, ...clientIds) {
  return clientIds.map(
    clientId =>
      store.dispatch(writeQueued({ type: 'submitReport', args: { clientId } }))
        .payload.id,
  );
}

function listSentClientIds(server) {
  return server.listRequests(ROUTE).map(request => request.data.clientId);
}

function listStatuses(store) {
  return store.getState().outbox.items.map(item => item.status);
}

test('an item is stored before it is sent', async () => {
  let storedOutbox;
  const { store } = await startTestSession({
    [ROUTE]: async () => {
      storedOutbox = await AsyncStorage.getItem('persist:outbox');
      return {};
    },
  });

  queueReports(store, 'first');
  await jest.advanceTimersByTimeAsync(0);

  expect(storedOutbox).toContain('first');
});

test('the next item waits for the response to the previous one', async () => {
  const { server, store } = await startTestSession({
    [ROUTE]: () => new Promise(() => {}),
  });

  queueReports(store, 'first', 'second');
  await jest.advanceTimersByTimeAsync(10_000);

  expect(listSentClientIds(server)).toEqual(['first']);
});

test('items queued before a restart are sent in order', async () => {
  const offlineSession = await startTestSession({
    [ROUTE]: NETWORK_ERROR_RESULT,
  });
  queueReports(offlineSession.store, 'first', 'second', 'third');
  await offlineSession.stop();

  const { server } = await startTestSession({ [ROUTE]: {} });
  await jest.advanceTimersByTimeAsync(0);

  expect(listSentClientIds(server)).toEqual(['first', 'second', 'third']);
});

test('the delay between attempts doubles', async () => {
  const attemptTimes = [];
  const { store } = await startTestSession({
    [ROUTE]: () => {
      attemptTimes.push(Date.now());
      return NETWORK_ERROR_RESULT;
    },
  });

  queueReports(store, 'first');
  await jest.advanceTimersByTimeAsync(8000);

  expect(attemptTimes.map(time => time - attemptTimes[0])).toEqual([
    0, 1000, 3000, 7000,
  ]);
});

test('a reconnection ends the backoff delay', async () => {
  const { server, store } = await startTestSession({
    [ROUTE]: NETWORK_ERROR_RESULT,
  });
  queueReports(store, 'first');
  await jest.advanceTimersByTimeAsync(40_000);
  server.routes[ROUTE] = {};

  server.emitConnect();
  await jest.advanceTimersByTimeAsync(0);

  expect(listStatuses(store)).toEqual([]);
});

test('an item is sent while NetInfo wrongly reports no connection', async () => {
  const { server, store } = await startTestSession({ [ROUTE]: {} });
  store.dispatch(connectionLost());

  queueReports(store, 'first');
  await jest.advanceTimersByTimeAsync(0);

  expect(listSentClientIds(server)).toEqual(['first']);
});

test('a rejected item is marked failed and the queue continues', async () => {
  const { store } = await startTestSession({
    [ROUTE]: ({ data }) =>
      data.clientId === 'first' ? buildErrorResult('not_found') : {},
  });

  queueReports(store, 'first', 'second');
  await jest.advanceTimersByTimeAsync(0);

  expect(store.getState().outbox.items).toMatchObject([
    {
      args: { clientId: 'first' },
      status: 'failed',
      error: { code: 'not_found' },
    },
  ]);
});

test('a failed item is sent again after a retry', async () => {
  const { server, store } = await startTestSession({
    [ROUTE]: buildErrorResult('rate_limit_exceeded'),
  });
  const [itemId] = queueReports(store, 'first');
  await jest.advanceTimersByTimeAsync(0);
  server.routes[ROUTE] = {};

  store.dispatch(writeRetried(itemId));
  await jest.advanceTimersByTimeAsync(0);

  expect(listStatuses(store)).toEqual([]);
});

test('a repeated server error fails the item', async () => {
  const { store } = await startTestSession({
    [ROUTE]: buildErrorResult('internal_error'),
  });

  queueReports(store, 'first');
  await jest.advanceTimersByTimeAsync(60_000);

  expect(listStatuses(store)).toEqual(['failed']);
});

test('a database outage never fails the item', async () => {
  const { store, server } = await startTestSession({
    [ROUTE]: buildErrorResult('service_unavailable'),
  });

  queueReports(store, 'first', 'second');
  await jest.advanceTimersByTimeAsync(600_000);

  expect(listStatuses(store)).toEqual(['waiting', 'waiting']);
  expect(new Set(listSentClientIds(server))).toEqual(new Set(['first']));
});

test('a block is sent ahead of earlier items', async () => {
  const { store } = await startTestSession({
    [ROUTE]: NETWORK_ERROR_RESULT,
    'PUT /blocks/profile-yusuf': {},
  });
  queueReports(store, 'first');
  await jest.advanceTimersByTimeAsync(0);

  store.dispatch(
    writeQueued({
      type: 'setBlocked',
      args: { profileId: 'profile-yusuf', isBlocked: true },
    }),
  );
  await jest.advanceTimersByTimeAsync(0);

  expect(store.getState().outbox.items).toMatchObject([
    { type: 'submitReport' },
  ]);
});
