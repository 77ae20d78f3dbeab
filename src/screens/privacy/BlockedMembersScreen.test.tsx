import { screen, userEvent } from '@testing-library/react-native';
import { renderScreen } from '../../../test-support/renderScreen';
import BlockedMembersScreen from './BlockedMembersScreen';

function renderBlockedMember(displayName) {
  const member = {
    id: 'profile-kamran',
    displayName,
    blockedAt: '2027-01-01T12:00:00Z',
  };
  return renderScreen(BlockedMembersScreen, {
    routes: {
      'GET /blocks': { items: [member], nextCursor: null },
      'DELETE /blocks/profile-kamran': {},
    },
  });
}

test('a confirmed unblock removes the member', async () => {
  const { server } = await renderBlockedMember('Kamran');
  await userEvent.press(
    await screen.findByRole('button', { name: /^Unblock/ }),
  );
  server.routes['GET /blocks'] = { items: [], nextCursor: null };

  await userEvent.press(screen.getByLabelText('Unblock'));

  expect(await screen.findByText('You have not blocked anyone')).toBeVisible();
});

test('a member without a name is shown as unavailable', async () => {
  await renderBlockedMember(null);

  expect(await screen.findByText('Unavailable member')).toBeOnTheScreen();
});

test('a blocked member can be reported', async () => {
  await renderBlockedMember('Kamran');

  await userEvent.press(await screen.findByRole('button', { name: /^Report/ }));

  expect(
    await screen.findByRole('button', { name: 'Submit report' }),
  ).toBeOnTheScreen();
});
