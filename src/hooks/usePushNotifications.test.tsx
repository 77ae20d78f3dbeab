import { act, screen, waitFor } from '@testing-library/react-native';
import { buildMe } from '../../test-support/factories/members';
import { NETWORK_ERROR_RESULT } from '../../test-support/fakeTransports';
import { renderScreen } from '../../test-support/renderScreen';
import { connectionRestored } from '../store/connectionSlice';
import { usePushNotifications } from './usePushNotifications';

const TOKEN_ROUTE = 'PUT /push-token';

function PushSubscriber() {
  usePushNotifications();
  return null;
}

async function renderSubscriber({ response = {}, me } = {}) {
  const push = {
    register: jest.fn(async () => 'device-1'),
    onMessage: jest.fn(),
  };
  const result = await renderScreen(PushSubscriber, {
    me,
    routes: { [TOKEN_ROUTE]: response },
    services: { push },
  });
  await act(async () => {});
  return { ...result, push };
}

test.each([
  ['stored', 1, {}],
  ['unsent', 2, NETWORK_ERROR_RESULT],
])(
  'after a reconnection a %s token has cost %i requests',
  async (_, expectedCount, response) => {
    const { server, store } = await renderSubscriber({ response });

    await act(async () => store.dispatch(connectionRestored()));

    await waitFor(() =>
      expect(server.listRequests(TOKEN_ROUTE)).toHaveLength(expectedCount),
    );
  },
);

test('no permission is requested before a profile exists', async () => {
  const { push } = await renderSubscriber({ me: buildMe({ profile: null }) });

  expect(push.register).not.toHaveBeenCalled();
});

test('shows an incoming message', async () => {
  const { push } = await renderSubscriber();
  const [listener] = push.onMessage.mock.lastCall;

  act(() =>
    listener({ title: 'Baytain', body: 'New message', notificationId: null }),
  );

  expect(await screen.findByText('New message')).toBeOnTheScreen();
});
