import { screen, userEvent } from '@testing-library/react-native';
import {
  buildInterestSummary,
  buildProfileCard,
} from '../../../test-support/factories/members';
import {
  buildLockedCard,
  buildShortlistEntry,
} from '../../../test-support/factories/profiles';
import { renderScreen } from '../../../test-support/renderScreen';
import ShortlistScreen from './ShortlistScreen';

const REMOVE_ROUTE = 'DELETE /shortlist/profile-yusuf';

async function renderShortlist(entryOverrides, options) {
  const result = await renderScreen(ShortlistScreen, {
    routes: {
      'GET /shortlist': {
        items: [buildShortlistEntry(entryOverrides)],
        nextCursor: null,
      },
      [REMOVE_ROUTE]: {},
    },
    ...options,
  });
  await screen.findByText(/^Added by/);
  return result;
}

async function removeEntry(server) {
  server.routes['GET /shortlist'] = { items: [], nextCursor: null };
  await userEvent.press(screen.getByRole('button', { name: /^Remove/ }));
  await screen.findByText('No one shortlisted yet');
}

test('opening the screen sends one request', async () => {
  const { server } = await renderShortlist();

  expect(server.listRequests('GET /shortlist')).toHaveLength(1);
});

test.each([
  [true, 'Maryam', 'Added by you'],
  [false, 'Imran', 'Added by Imran'],
  [false, null, 'Added by a former guardian'],
])(
  'isAddedByViewer=%s with addedByName=%s reads "%s"',
  async (isAddedByViewer, addedByName, expectedText) => {
    await renderShortlist({ isAddedByViewer, addedByName });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

test('a locked profile can be removed', async () => {
  const { server } = await renderShortlist({ card: buildLockedCard() });

  await removeEntry(server);

  expect(server.listRequests(REMOVE_ROUTE)).toHaveLength(1);
});

test('a removal by a guardian carries actingProfileId', async () => {
  const actorQuery = { actingProfileId: 'profile-maryam' };
  const { server } = await renderShortlist({}, { actorQuery });

  await removeEntry(server);

  expect(server.listRequests(REMOVE_ROUTE)[0].params).toEqual(actorQuery);
});

test('Send interest opens the sheet for the member', async () => {
  await renderShortlist();

  await userEvent.press(
    screen.getByRole('button', { name: 'Send interest to Yusuf' }),
  );

  expect(
    await screen.findByRole('heading', { name: /Yusuf/ }),
  ).toBeOnTheScreen();
});

test('a pending interest replaces Send interest with its status', async () => {
  const interest = buildInterestSummary({ direction: 'sent' });

  await renderShortlist({ card: buildProfileCard({ interest }) });

  expect(screen.getByText('Interest sent')).toBeOnTheScreen();
  expect(screen.queryByText('Send interest')).toBeNull();
});

test('screen capture is prevented', async () => {
  const { services } = await renderShortlist();

  expect(services.screenCapture.preventCapture).toHaveBeenCalled();
});
