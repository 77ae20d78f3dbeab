import { act, screen, userEvent } from '@testing-library/react-native';
import {
  buildMe,
  buildOwnProfile,
} from '../../../test-support/factories/members';
import { NETWORK_ERROR_RESULT } from '../../../test-support/fakeTransports';
import { renderScreen } from '../../../test-support/renderScreen';
import { writeQueued } from '../../store/outbox/outboxSlice';
import SettingsScreen from './SettingsScreen';

const CONDITIONAL_ROWS = [
  'Unsent items',
  'Notifications',
  'Privacy',
  'Premium',
  'Download my data',
  'Delete account',
];

test.each([
  [
    'a candidate',
    {},
    [
      'Notifications',
      'Privacy',
      'Premium',
      'Download my data',
      'Delete account',
    ],
  ],
  [
    'a candidate during setup',
    { profile: buildOwnProfile({ completedSteps: 2 }) },
    ['Notifications', 'Download my data', 'Delete account'],
  ],
  [
    'a guardian',
    { user: { role: 'guardian' }, profile: null },
    ['Notifications', 'Download my data', 'Delete account'],
  ],
  [
    'an account without a role',
    { user: { role: null }, profile: null },
    ['Download my data', 'Delete account'],
  ],
  ['staff', { user: { role: 'staff' }, profile: null }, []],
])('shows the rows of %s', async (_, overrides, expectedRows) => {
  await renderScreen(SettingsScreen, { me: buildMe(overrides) });

  expect(CONDITIONAL_ROWS.filter(label => screen.queryByText(label))).toEqual(
    expectedRows,
  );
});

test.each([
  ['Notifications', 'NotificationSettings'],
  ['Privacy', 'Privacy'],
  ['Premium', 'Premium'],
  ['Help', 'Help'],
  ['Delete account', 'DeleteAccount'],
])('row %s opens %s', async (name, screenName) => {
  const { onNavigate } = await renderScreen(SettingsScreen);

  await userEvent.press(screen.getByRole('button', { name }));

  expect(onNavigate).toHaveBeenCalledWith(screenName, undefined);
});

test('shows the identifier of the account', async () => {
  await renderScreen(SettingsScreen);

  expect(screen.getByText(/maryam.?@example\.com/)).toBeVisible();
});

test('counts the unsent items', async () => {
  const { store } = await renderScreen(SettingsScreen, {
    routes: { 'PATCH /privacy': NETWORK_ERROR_RESULT },
  });

  await act(async () =>
    store.dispatch(
      writeQueued({ type: 'updatePrivacy', args: { locked: true } }),
    ),
  );

  expect(
    screen.getByRole('button', { name: /Unsent items/ }),
  ).toHaveTextContent(/1$/);
});
