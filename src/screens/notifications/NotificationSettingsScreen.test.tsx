import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { setAppState } from '../../../test-support/appState';
import { buildMe } from '../../../test-support/factories/members';
import { buildErrorResult } from '../../../test-support/fakeTransports';
import { renderScreen } from '../../../test-support/renderScreen';
import NotificationSettingsScreen from './NotificationSettingsScreen';

const SAVE_ROUTE = 'PATCH /notification-preferences';

function renderSettings({ saveResponse = {}, push, canSendPush = true } = {}) {
  return renderScreen(NotificationSettingsScreen, {
    me: buildMe({ capabilities: { canSendPush, billingStores: [] } }),
    services: { push },
    routes: {
      'GET /notification-preferences': {
        items: [{ category: 'messages', isEnabled: true }],
      },
      [SAVE_ROUTE]: saveResponse,
    },
  });
}

test('a switch saves its category', async () => {
  const { server } = await renderSettings();

  await userEvent.press(
    await screen.findByRole('switch', { name: 'Messages' }),
  );

  expect(server.listRequests(SAVE_ROUTE)).toMatchObject([
    { data: { category: 'messages', isEnabled: false } },
  ]);
});

test('a failed save is reported and restores the switch', async () => {
  await renderSettings({
    saveResponse: buildErrorResult('internal_error', 'Not saved.'),
  });

  await userEvent.press(
    await screen.findByRole('switch', { name: 'Messages' }),
  );

  await screen.findByText('Not saved.');
  await waitFor(() => expect(screen.getByRole('switch')).toBeChecked());
});

test.each([
  ['the app', {}],
  [
    'the server',
    { push: { register: async () => 'device-1' }, canSendPush: false },
  ],
])('push is unavailable when %s has no adapter', async (_, options) => {
  await renderSettings(options);

  expect(
    await screen.findByText('Push alerts are unavailable'),
  ).toBeOnTheScreen();
});

test('a denied permission leads to the system settings', async () => {
  const { services } = await renderSettings({
    push: { register: async () => null },
  });

  await userEvent.press(
    await screen.findByRole('button', { name: 'Open settings' }),
  );

  expect(services.permissions.openSettings).toHaveBeenCalled();
});

test('a permission granted in the system settings removes the warning', async () => {
  const register = jest.fn().mockResolvedValue(null);
  await renderSettings({ push: { register } });
  await screen.findByText('Alerts are off on this phone');

  await setAppState('background');
  register.mockResolvedValue('device-1');
  await setAppState('active');

  expect(screen.queryByText('Alerts are off on this phone')).toBeNull();
});
