import {
  act,
  fireEvent,
  screen,
  userEvent,
} from '@testing-library/react-native';
import { AppState } from 'react-native';
import {
  buildInterestSummary,
  buildMe,
  buildOwnProfile,
} from '../../../test-support/factories/members';
import {
  buildLockedCard,
  buildProfileResponse,
} from '../../../test-support/factories/profiles';
import {
  buildErrorResult,
  NETWORK_ERROR_RESULT,
} from '../../../test-support/fakeTransports';
import { renderScreen } from '../../../test-support/renderScreen';
import ProfileDetailScreen from './ProfileDetailScreen';

const PROFILE_ROUTE = 'GET /profiles/profile-yusuf';
const READ_ROUTE = 'POST /interests/read';
const HIDDEN_PHOTOS_RESPONSE = buildProfileResponse({
  card: { mainPhoto: null, photoAccess: 'on_request' },
  details: { photos: [] },
});

function renderProfile(response = buildProfileResponse(), options = {}) {
  return renderScreen(ProfileDetailScreen, {
    params: { profileId: 'profile-yusuf' },
    routes: { [PROFILE_ROUTE]: response, [READ_ROUTE]: {} },
    ...options,
  });
}

function changeAccess(server, response) {
  server.routes[PROFILE_ROUTE] = response;
  act(() =>
    server.emitServerEvent('profile:access', {
      otherProfileId: 'profile-yusuf',
    }),
  );
}

test.each([
  'Leeds, United Kingdom',
  'I design bridges and coach a football team.',
  'Trimmed',
  'MEng',
  'You share 2 of 3 values',
  'United Kingdom, Canada',
])('a full profile shows "%s"', async expectedText => {
  await renderProfile();

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test.each([
  ['candidate', 1, /Living simply.*Both of you/],
  ['candidate', 3, /Mosque life.*Yusuf only/],
  ['candidate', 4, /Caring for parents.*You only/],
  ['guardian', 4, /Caring for parents.*Maryam only/],
])(
  'for a %s, comparison row %i matches %s',
  async (role, rowIndex, rowPattern) => {
    await renderProfile(undefined, { me: buildMe({ user: { role } }) });

    const row = (await screen.findAllByRole('listitem')).at(rowIndex);

    expect(row).toHaveTextContent(rowPattern);
  },
);

test('the header shows the name after scrolling past the cover', async () => {
  await renderProfile();

  fireEvent.scroll(await screen.findByText('About Yusuf'), {
    nativeEvent: { contentOffset: { y: 2000 } },
  });

  expect(screen.getAllByRole('heading', { name: 'Yusuf, 29' })).toHaveLength(2);
});

test('a thumbnail opens its photo in the viewer', async () => {
  await renderProfile();

  await userEvent.press(await screen.findByLabelText('Photo 2 of 2'));

  expect(screen.getByText('Photo 2 of 2')).toBeOnTheScreen();
});

test('the viewer closes when photo access is revoked', async () => {
  const { server } = await renderProfile();
  await userEvent.press(await screen.findByLabelText('Photo 2 of 2'));

  changeAccess(server, HIDDEN_PHOTOS_RESPONSE);

  await screen.findByText('Photos shared on request');
  expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
});

test('every section of a locked profile is marked as locked', async () => {
  await renderProfile({ card: buildLockedCard(), details: null });

  await screen.findByText('Y, 29');

  expect(screen.getAllByLabelText('Locked')).toHaveLength(4);
});

test.each(['received', 'sent'])(
  'the note of a %s interest is shown',
  async direction => {
    const interest = buildInterestSummary({ direction, note: 'Salaam' });

    await renderProfile(buildProfileResponse({ card: { interest } }));

    expect(await screen.findByText('Salaam')).toBeOnTheScreen();
  },
);

test.each([
  ['candidate', 'received', [{ data: { interestIds: ['interest-1'] } }]],
  ['candidate', 'sent', []],
  ['guardian', 'received', []],
])(
  'a %s who views a %s interest sends the read receipts %j',
  async (role, direction, expectedRequests) => {
    AppState.currentState = 'active';
    const interest = buildInterestSummary({ direction });
    const { server } = await renderProfile(
      buildProfileResponse({ card: { interest } }),
      { me: buildMe({ user: { role } }) },
    );

    await screen.findByText('About Yusuf');

    expect(server.listRequests(READ_ROUTE)).toMatchObject(expectedRequests);
  },
);

test('an open profile becomes unavailable when access ends', async () => {
  const { server } = await renderProfile();
  await screen.findByText('About Yusuf');

  changeAccess(server, buildErrorResult('not_found'));

  expect(
    await screen.findByText('This profile is not available'),
  ).toBeOnTheScreen();
});

test('the offline state has a back button', async () => {
  await renderProfile(NETWORK_ERROR_RESULT);

  await screen.findByText('You are offline');

  expect(screen.getByRole('button', { name: 'Back' })).toBeOnTheScreen();
});

test('an unverified viewer requests no profile', async () => {
  const me = buildMe({
    profile: buildOwnProfile({ verificationStage: 'in_review' }),
  });

  const { server } = await renderProfile(undefined, { me });

  await screen.findByText('Your verification is in review');
  expect(server.listRequests(PROFILE_ROUTE)).toEqual([]);
});

test('screen capture is prevented', async () => {
  const { services } = await renderProfile();

  await screen.findByText('About Yusuf');

  expect(services.screenCapture.preventCapture).toHaveBeenCalled();
});
