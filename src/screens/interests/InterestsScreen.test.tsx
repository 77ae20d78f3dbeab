import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import {
  buildInterest,
  createInterestListRoute,
} from '../../../test-support/factories/interests';
import {
  buildMe,
  buildOwnProfile,
} from '../../../test-support/factories/members';
import {
  buildErrorResult,
  NETWORK_ERROR_RESULT,
} from '../../../test-support/fakeTransports';
import { renderScreen } from '../../../test-support/renderScreen';
import InterestsScreen from './InterestsScreen';

const ACCEPT_ROUTE = 'POST /interests/interest-1/accept';
const ERROR_RESULT = buildErrorResult('verification_required', 'Verify first.');
const GUARDIAN_OPTIONS = {
  me: buildMe({ user: { role: 'guardian' } }),
  actorQuery: { actingProfileId: 'profile-maryam' },
};

function renderInterests(lists, { routes, ...options } = {}) {
  return renderScreen(InterestsScreen, {
    routes: {
      'GET /interests': createInterestListRoute(lists),
      'POST /interests/read': {},
      ...routes,
    },
    ...options,
  });
}

/** An open dialog's button follows the button of the same name that opened it. */
async function pressLastButton(name) {
  await userEvent.press(
    (await screen.findAllByRole('button', { name })).at(-1),
  );
}

function selectTab(name) {
  return userEvent.press(screen.getByRole('tab', { name }));
}

async function acceptInterest(response, options) {
  const result = await renderInterests(
    { received: [buildInterest()] },
    { routes: { [ACCEPT_ROUTE]: response }, ...options },
  );
  await pressLastButton('Accept');
  return result;
}

test('one request provides the counts of every tab', async () => {
  const { server } = await renderInterests({ accepted: [buildInterest()] });

  await screen.findByRole('tab', { name: 'Accepted, 1' });

  expect(server.listRequests('GET /interests')).toHaveLength(1);
});

test('screen capture is prevented', async () => {
  const { services } = await renderInterests({});

  await screen.findByText('No interests yet');

  expect(services.screenCapture.preventCapture).toHaveBeenCalled();
});

test('interest:update adds a received interest to the open list', async () => {
  const { server } = await renderInterests({});
  await screen.findByText('No interests yet');
  const interest = buildInterest({ note: 'Salaam' });
  server.routes['GET /interests'] = createInterestListRoute({
    received: [interest],
  });

  act(() =>
    server.emitServerEvent('interest:update', {
      profileId: 'profile-maryam',
      otherProfileId: 'profile-yusuf',
      interest,
    }),
  );

  expect(await screen.findByText('Salaam')).toBeOnTheScreen();
});

test('an acceptance without a network is shown as waiting', async () => {
  await acceptInterest(NETWORK_ERROR_RESULT);

  expect(await screen.findByText('Waiting to accept')).toBeOnTheScreen();
});

test('a rejected acceptance shows its reason', async () => {
  await acceptInterest(ERROR_RESULT);

  expect(await screen.findByRole('alert')).toHaveTextContent(/Verify first/);
});

test('the reason of a rejected acceptance is not repeated in a toast', async () => {
  await acceptInterest(ERROR_RESULT);

  await screen.findByText('Not accepted');

  expect(screen.getAllByText('Verify first.')).toHaveLength(1);
});

describe.each(['interest_not_pending', 'not_found'])(
  'an acceptance rejected with %s',
  errorCode => {
    async function acceptEndedInterest() {
      const { server, store } = await renderInterests({
        received: [buildInterest()],
      });
      await screen.findByText('Yusuf, 29');
      server.routes[ACCEPT_ROUTE] = buildErrorResult(
        errorCode,
        'It has ended.',
      );
      server.routes['GET /interests'] = createInterestListRoute({});
      await pressLastButton('Accept');
      await screen.findByText('No interests yet');
      return store;
    }

    test('shows its reason after the card is removed', async () => {
      await acceptEndedInterest();

      expect(screen.getByText('It has ended.')).toBeOnTheScreen();
    });

    test('leaves the outbox', async () => {
      const store = await acceptEndedInterest();

      expect(store.getState().outbox.items).toEqual([]);
    });
  },
);

test('Retry sends a rejected acceptance again', async () => {
  const { server } = await acceptInterest(ERROR_RESULT);
  await screen.findByRole('alert');
  server.routes[ACCEPT_ROUTE] = buildInterest({ status: 'accepted' });

  await pressLastButton('Retry');

  expect(await screen.findByText(/The chat is now open/)).toBeOnTheScreen();
});

test('Discard restores the buttons after a rejection', async () => {
  await acceptInterest(ERROR_RESULT);

  await pressLastButton('Discard');

  expect(screen.getByRole('button', { name: 'Accept' })).toBeOnTheScreen();
});

test('an acceptance by a guardian is not sent before its confirmation', async () => {
  const { server } = await acceptInterest(buildInterest(), GUARDIAN_OPTIONS);

  await screen.findByText(/accepting for .?Maryam/);

  expect(server.listRequests(ACCEPT_ROUTE)).toEqual([]);
});

test('a confirmed withdrawal by a guardian carries actingProfileId', async () => {
  const route = 'POST /interests/interest-1/withdraw';
  const { server } = await renderInterests(
    { sent: [buildInterest({ direction: 'sent' })] },
    {
      ...GUARDIAN_OPTIONS,
      routes: { [route]: buildInterest({ status: 'withdrawn' }) },
    },
  );
  await selectTab(/Sent/);

  await pressLastButton('Withdraw');
  await pressLastButton('Withdraw');

  await waitFor(() =>
    expect(server.listRequests(route)).toMatchObject([
      { params: GUARDIAN_OPTIONS.actorQuery },
    ]),
  );
});

test.each([
  [{ readAt: '2027-01-02T12:00:00Z' }, 'Seen'],
  [{ status: 'expired' }, 'Expired'],
  [{ isSentByGuardian: true, sentByGuardianName: 'Imran' }, /Sent by .?Imran/],
  [{ isSentByGuardian: true }, /Sent by a guardian/],
  [{ sentByUserId: buildMe().user.id }, 'Sent by you'],
  [{ sentByUserId: 'user-of-the-candidate' }, /Sent by .?Maryam/],
])('a sent interest with %j shows %s', async (overrides, expectedText) => {
  await renderInterests({ sent: [buildInterest(overrides)] });

  await selectTab(/Sent/);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

async function renderAcceptedInterest(options) {
  const result = await renderInterests(
    { accepted: [buildInterest({ status: 'accepted' })] },
    options,
  );
  await selectTab(/Accepted/);
  return result;
}

test.each([
  [/Yusuf, 29/, 'ProfileDetail', { profileId: 'profile-yusuf' }],
  [/Open chat with .?Yusuf/, 'Chat', { interestId: 'interest-1' }],
])(
  'the button %s of an accepted interest opens %s',
  async (buttonName, expectedScreen, expectedParams) => {
    const { onNavigate } = await renderAcceptedInterest();

    await pressLastButton(buttonName);

    expect(onNavigate).toHaveBeenCalledWith(expectedScreen, expectedParams);
  },
);

test('a guardian without chat access has no Open chat button', async () => {
  await renderAcceptedInterest(GUARDIAN_OPTIONS);

  await screen.findByText('Private chat');

  expect(screen.queryByText('Open chat')).toBeNull();
});

test('an unverified member requests no interests', async () => {
  const me = buildMe({
    profile: buildOwnProfile({ verificationStage: 'in_review' }),
  });
  const { server } = await renderInterests({}, { me });

  await screen.findByText('Your verification is in review');

  expect(server.listRequests('GET /interests')).toEqual([]);
});
