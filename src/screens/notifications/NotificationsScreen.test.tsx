import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { buildMe } from '../../../test-support/factories/members';
import { renderScreen } from '../../../test-support/renderScreen';
import NotificationsScreen from './NotificationsScreen';

const READ_ROUTE = 'POST /notifications/notification-1/read';
const RECEIVED_PARAMS = { screen: 'Interests', params: { screen: 'Received' } };

function buildPage(overrides) {
  const notification = {
    id: 'notification-1',
    kind: 'interest_received',
    profileId: 'profile-maryam',
    candidateName: 'Maryam',
    candidateGender: 'female',
    otherProfileId: 'profile-yusuf',
    otherMemberName: 'Yusuf',
    interestId: 'interest-1',
    guardianName: 'Imran',
    createdAt: '2027-01-01T12:00:00Z',
    isRead: false,
    ...overrides,
  };
  return { items: [notification], nextCursor: null };
}

function renderNotification(overrides = {}, role = 'candidate') {
  return renderScreen(NotificationsScreen, {
    me: buildMe({
      user: { role },
      badgeCounts: { unreadNotificationCount: 1 },
    }),
    routes: {
      'GET /notifications': buildPage(overrides),
      'POST /notifications/read': {},
      [READ_ROUTE]: {},
    },
  });
}

async function pressNotification() {
  await userEvent.press(await screen.findByLabelText('Unread'));
}

test.each([
  ['interest_received', 'Tabs', RECEIVED_PARAMS],
  ['interest_accepted', 'Chat', { interestId: 'interest-1' }],
  ['photo_request_received', 'Privacy', undefined],
  ['photo_request_granted', 'ProfileDetail', { profileId: 'profile-yusuf' }],
  ['verification_approved', 'Tabs', { screen: 'Discover' }],
  ['verification_rejected', 'Verification', undefined],
  ['photo_removed_by_staff', 'Photos', undefined],
  ['guardian_linked', 'GuardianLink', undefined],
  ['guardian_left', 'GuardianLink', undefined],
  ['guardian_edited_profile', 'GuardianActivity', undefined],
  ['guardian_changed_identity', 'Verification', undefined],
  ['guardian_managed_interest', 'GuardianActivity', undefined],
])('%s opens %s', async (kind, expectedScreen, expectedParams) => {
  const { onNavigate } = await renderNotification({ kind });

  await pressNotification();

  expect(onNavigate).toHaveBeenCalledWith(expectedScreen, expectedParams);
});

test('for a guardian a notification opens the area of its candidate', async () => {
  const { onNavigate } = await renderNotification({}, 'guardian');

  await pressNotification();

  expect(onNavigate).toHaveBeenCalledWith('CandidateArea', {
    profileId: 'profile-maryam',
    screen: 'Tabs',
    params: RECEIVED_PARAMS,
  });
});

test('the tab of a guardian has no back button', async () => {
  await renderNotification({}, 'guardian');

  await screen.findByText(/sent interest to/);

  expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();
});

test('opening a notification marks it read', async () => {
  const { server } = await renderNotification();

  await pressNotification();

  expect(server.listRequests(READ_ROUTE)).toHaveLength(1);
});

test('Mark all read removes the unread marker', async () => {
  const { server } = await renderNotification();
  await screen.findByLabelText('Unread');
  server.routes['GET /notifications'] = buildPage({ isRead: true });

  await userEvent.press(screen.getByRole('button', { name: 'Mark all read' }));

  await waitFor(() =>
    expect(screen.queryByLabelText('Unread')).not.toBeOnTheScreen(),
  );
});

test('a hidden member is not named', async () => {
  await renderNotification({ otherMemberName: null });

  expect(
    await screen.findByText(/A member.? sent you interest/),
  ).toBeOnTheScreen();
});
