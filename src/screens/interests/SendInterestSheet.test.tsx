import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { buildInterest } from '../../../test-support/factories/interests';
import {
  buildMe,
  buildProfileCard,
} from '../../../test-support/factories/members';
import {
  buildErrorResult,
  NETWORK_ERROR_RESULT,
} from '../../../test-support/fakeTransports';
import { renderScreen } from '../../../test-support/renderScreen';
import SendInterestSheet from './SendInterestSheet';

const SEND_ROUTE = 'POST /interests';
const NOTE_LABEL = 'Note (optional)';

function OpenSheet() {
  return (
    <SendInterestSheet card={buildProfileCard()} isOpen onClose={jest.fn()} />
  );
}

function buildMeWithQuota(remainingInterestCount, user) {
  return buildMe({
    user,
    interestQuota: { ...buildMe().interestQuota, remainingInterestCount },
  });
}

function renderSheet(response, me) {
  return renderScreen(OpenSheet, { me, routes: { [SEND_ROUTE]: response } });
}

async function submitNote(note) {
  fireEvent.changeText(await screen.findByLabelText(NOTE_LABEL), note);
  await userEvent.press(screen.getByRole('button', { name: 'Send interest' }));
}

test('the confirmation shows the remaining count from the server', async () => {
  const { server } = await renderSheet(buildInterest());
  server.routes['GET /me'] = buildMeWithQuota(2);

  await submitNote('Salaam');

  await screen.findByRole('heading', { name: 'Interest sent' });
  expect(await screen.findByText('2 of 5')).toBeOnTheScreen();
});

test('sends a note of 300 emoji unchanged', async () => {
  const note = '🌙'.repeat(300);
  const { server } = await renderSheet(buildInterest());

  await submitNote(note);

  await waitFor(() =>
    expect(server.listRequests(SEND_ROUTE)).toMatchObject([{ data: { note } }]),
  );
});

test('a note of 301 characters is not sent', async () => {
  const { server } = await renderSheet(buildInterest());

  await submitNote('a'.repeat(301));

  expect(screen.getByText('Use at most 300 characters.')).toBeOnTheScreen();
  expect(server.listRequests(SEND_ROUTE)).toEqual([]);
});

test('a rejection keeps the typed note', async () => {
  await renderSheet(buildErrorResult('profile_locked'));

  await submitNote('Salaam');

  await screen.findByText('Not sent');
  expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue('Salaam');
});

test('the reason of a rejection is not repeated in a toast', async () => {
  await renderSheet(buildErrorResult('profile_locked', 'Profile locked.'));

  await submitNote('Salaam');

  await screen.findByText('Not sent');
  expect(screen.getAllByText('Profile locked.')).toHaveLength(1);
});

test('sending again replaces the rejected outbox item', async () => {
  const { store } = await renderSheet(buildErrorResult('profile_locked'));
  await submitNote('First');
  await screen.findByText('Not sent');

  await submitNote('Second');

  expect(store.getState().outbox.items).toMatchObject([
    { args: { note: 'Second' } },
  ]);
});

test('an interest without a network is shown as waiting', async () => {
  await renderSheet(NETWORK_ERROR_RESULT);

  await submitNote('Salaam');

  expect(await screen.findByText('Waiting to send')).toBeOnTheScreen();
});

test.each([
  [{}, 1],
  [{ isPremium: true }, 0],
  [{ role: 'guardian' }, 0],
])(
  'at the limit, user %j has %i Premium buttons',
  async (user, expectedCount) => {
    await renderSheet(buildInterest(), buildMeWithQuota(0, user));

    await screen.findByText('Daily limit reached');

    expect(screen.queryAllByRole('button', { name: /Premium/ })).toHaveLength(
      expectedCount,
    );
  },
);

// Jest runs in America/Toronto.
test.each([
  ['2027-01-09T00:00:00Z', /You can send more at (19:00|7:00\sPM)\./],
  ['2027-01-09T05:00:00Z', /You can send more after midnight\./],
])('a limit that resets at %s matches %s', async (resetsAt, messagePattern) => {
  const me = buildMeWithQuota(0);
  me.interestQuota.resetsAt = resetsAt;

  await renderSheet(buildInterest(), me);

  expect(await screen.findByText(messagePattern)).toBeOnTheScreen();
});

test('a cached limit from an earlier day does not block the form', async () => {
  const getMe = jest
    .fn(() => buildMeWithQuota(5))
    .mockReturnValueOnce(buildMeWithQuota(0))
    .mockReturnValueOnce(buildMeWithQuota(0));

  await renderSheet(buildInterest(), getMe);

  expect(await screen.findByLabelText(NOTE_LABEL)).toBeOnTheScreen();
});
