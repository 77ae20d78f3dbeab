import { act, screen, userEvent, within } from '@testing-library/react-native';
import { NETWORK_ERROR_RESULT } from '../../../test-support/fakeTransports';
import { pressButton } from '../../../test-support/pressButton';
import { renderScreen } from '../../../test-support/renderScreen';
import GuardianLinkScreen from './GuardianLinkScreen';

const INVITE = { id: 'invite-1', code: '7KM4QX9B', remainingSeconds: 169_920 };
const GUARDIAN = {
  linkId: 'link-1',
  displayName: 'Imran',
  relationship: 'father',
  linkedAt: '2026-12-12T12:00:00Z',
};
const ACTIVITY = {
  id: 'activity-1',
  action: 'chat_viewed',
  guardianName: 'Imran',
  otherMemberName: 'Yusuf',
  changedFields: [],
  createdAt: '2027-01-01T12:00:00Z',
};

function renderLinkScreen({
  invite = null,
  guardians = [],
  activities = [],
  routes,
} = {}) {
  return renderScreen(GuardianLinkScreen, {
    services: { shareText: jest.fn().mockResolvedValue() },
    routes: {
      'GET /guardian-links': { invite, guardians },
      'GET /guardian-activity': { items: activities, nextCursor: null },
      ...routes,
    },
  });
}

afterEach(() => jest.spyOn(Date, 'now').mockRestore());

test('shows a created code', async () => {
  await renderLinkScreen({
    routes: { 'POST /guardian-invites': { invite: INVITE, guardians: [] } },
  });

  await pressButton('Create invite code');

  expect(
    await screen.findByLabelText('Invite code: 7 K M 4 Q X 9 B'),
  ).toBeVisible();
});

test.each([
  [172_800, '48 h left'],
  [169_920, '47 h 12 min left'],
  [3540, '59 min left'],
])(
  'shows %i remaining seconds as %s',
  async (remainingSeconds, expectedText) => {
    await renderLinkScreen({ invite: { ...INVITE, remainingSeconds } });

    expect(await screen.findByText(expectedText)).toBeVisible();
  },
);

test('shares the code', async () => {
  const { services } = await renderLinkScreen({ invite: INVITE });

  await pressButton('Share code');

  expect(services.shareText).toHaveBeenCalledWith(
    expect.stringContaining('7KM4-QX9B'),
  );
});

test('the code expires while the screen is open', async () => {
  await renderLinkScreen({ invite: { ...INVITE, remainingSeconds: 60 } });
  await screen.findByText('1 min left');

  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 60_000);

  expect(await screen.findByText('Expired')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Share code' })).toBeNull();
});

test('a failed replacement keeps the code and states the cause', async () => {
  await renderLinkScreen({
    invite: INVITE,
    routes: { 'POST /guardian-invites': NETWORK_ERROR_RESULT },
  });

  await pressButton('Replace code');
  await pressButton('Replace');

  expect(await screen.findByRole('alert')).toHaveTextContent(/offline/);
  expect(screen.getByLabelText(/^Invite code/)).toBeVisible();
});

test('guardian:update adds the linked guardian', async () => {
  const { server } = await renderLinkScreen({ invite: INVITE });
  await screen.findByText('No guardian yet');
  server.routes['GET /guardian-links'] = {
    invite: null,
    guardians: [GUARDIAN],
  };

  act(() => server.emitServerEvent('guardian:update', {}));

  expect(await screen.findByText('Imran')).toBeVisible();
});

test('an offline revocation is shown as not applied', async () => {
  await renderLinkScreen({
    guardians: [GUARDIAN],
    routes: { 'DELETE /guardian-links/link-1': NETWORK_ERROR_RESULT },
  });

  await pressButton('Revoke Imran');
  const dialog = within(screen.getByLabelText('Revoke Imran?'));
  await userEvent.press(dialog.getByRole('button', { name: 'Revoke' }));

  expect(await screen.findByText('Not applied yet')).toBeVisible();
  expect(screen.getByText('Imran')).toBeVisible();
});

test.each([
  [3, 0],
  [4, 1],
])(
  'with %i activities, %i buttons open the log',
  async (activityCount, expectedCount) => {
    const activities = Array.from({ length: activityCount }, (_, index) => ({
      ...ACTIVITY,
      id: `activity-${index}`,
    }));

    await renderLinkScreen({ activities });

    await screen.findAllByText('Imran read your chat with Yusuf');
    expect(screen.queryAllByText('See all activity')).toHaveLength(
      expectedCount,
    );
  },
);

test.each([
  [{}, 'Imran read your chat with Yusuf'],
  [{ otherMemberName: null }, 'Imran read your chat with a member'],
  [{ guardianName: null }, 'A former guardian read your chat with Yusuf'],
  [{ guardianName: '<b>$t(x)' }, '<b>$t(x) read your chat with Yusuf'],
  [
    { guardianName: '{{name, isolate}}' },
    '{{name, isolate}} read your chat with Yusuf',
  ],
  [{ action: 'profile_edited', changedFields: ['dob'] }, 'Date of birth'],
])('describes the activity %j', async (overrides, expectedText) => {
  await renderLinkScreen({ activities: [{ ...ACTIVITY, ...overrides }] });

  expect(await screen.findByText(expectedText)).toBeVisible();
});
