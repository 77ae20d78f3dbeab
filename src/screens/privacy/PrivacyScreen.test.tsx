import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import {
  buildMe,
  buildOwnProfile,
  buildProfileCard,
} from '../../../test-support/factories/members';
import {
  buildErrorResult,
  NETWORK_ERROR_RESULT,
} from '../../../test-support/fakeTransports';
import { pressButton } from '../../../test-support/pressButton';
import { renderScreen } from '../../../test-support/renderScreen';
import PrivacyScreen from './PrivacyScreen';

function renderPrivacy(profile = {}, routes = {}) {
  return renderScreen(PrivacyScreen, {
    me: buildMe({ profile: buildOwnProfile(profile) }),
    routes: { 'PATCH /privacy': {}, ...routes },
  });
}

function buildRequestPage(...statuses) {
  const items = statuses.map(status => ({
    id: 'request-1',
    status,
    createdAt: '2027-01-01T12:00:00Z',
    requester: buildProfileCard(),
  }));
  return { items, nextCursor: null };
}

function renderPhotoRequests(page, routes = {}) {
  return renderPrivacy(
    { photoVisibility: 'request' },
    { 'GET /photo-requests': page, ...routes },
  );
}

const getLockSwitch = () =>
  screen.getByRole('switch', { name: 'Lock my profile' });
const getChatAccessSwitch = () =>
  screen.getByRole('switch', { name: 'Guardian can read chats' });
const listQueuedArguments = store =>
  store.getState().outbox.items.map(item => item.args);

describe('switches', () => {
  test('locking sends only that field', async () => {
    const { server } = await renderPrivacy();

    await userEvent.press(getLockSwitch());

    await waitFor(() =>
      expect(
        server.listRequests('PATCH /privacy').map(({ data }) => data),
      ).toEqual([{ locked: true }]),
    );
  });

  test('an offline change shows its value as not applied', async () => {
    await renderPrivacy({}, { 'PATCH /privacy': NETWORK_ERROR_RESULT });

    await userEvent.press(getLockSwitch());

    expect(await screen.findByText('Not applied yet')).toBeVisible();
    expect(getLockSwitch()).toBeChecked();
  });

  test('a second offline change replaces the first', async () => {
    const { store } = await renderPrivacy(
      { locked: true },
      { 'PATCH /privacy': NETWORK_ERROR_RESULT },
    );

    await userEvent.press(getLockSwitch());
    await userEvent.press(getLockSwitch());

    expect(listQueuedArguments(store)).toEqual([{ locked: true }]);
  });

  test('a rejected change reverts and shows the reason', async () => {
    await renderPrivacy(
      {},
      {
        'PATCH /privacy': buildErrorResult(
          'rate_limit_exceeded',
          'Please wait.',
        ),
      },
    );

    await userEvent.press(getLockSwitch());

    expect(
      await screen.findByRole('alert', { name: /This was not applied/ }),
    ).toHaveTextContent(/Please wait/);
    expect(getLockSwitch()).not.toBeChecked();
  });

  test('chat access is queued only after its confirmation', async () => {
    const { store } = await renderPrivacy(
      { hasGuardian: true },
      { 'PATCH /privacy': NETWORK_ERROR_RESULT },
    );

    await userEvent.press(getChatAccessSwitch());
    expect(listQueuedArguments(store)).toEqual([]);
    await pressButton('Allow');

    expect(listQueuedArguments(store)).toEqual([{ guardianChatAccess: true }]);
  });

  test('chat access ends without a confirmation or an active guardian', async () => {
    const { store } = await renderPrivacy(
      { guardianChatAccess: true, hasGuardian: false },
      { 'PATCH /privacy': NETWORK_ERROR_RESULT },
    );

    await userEvent.press(getChatAccessSwitch());

    expect(listQueuedArguments(store)).toEqual([{ guardianChatAccess: false }]);
  });

  test('a member without a guardian has no chat access switch', async () => {
    await renderPrivacy({ hasGuardian: false });

    expect(
      screen.queryByRole('switch', { name: 'Guardian can read chats' }),
    ).toBeNull();
  });

  test('a member without a guardian can open Guardian Link', async () => {
    const { onNavigate } = await renderPrivacy({ hasGuardian: false });

    await pressButton('Link a guardian');

    expect(onNavigate).toHaveBeenCalledWith('GuardianLink', undefined);
  });
});

describe('photo requests', () => {
  test('a server event adds the new request', async () => {
    const { server } = await renderPhotoRequests(buildRequestPage());
    await screen.findByText('No requests yet');
    server.routes['GET /photo-requests'] = buildRequestPage('pending');

    act(() => server.emitServerEvent('photo-request:update', {}));

    expect(await screen.findByRole('button', { name: /^Grant/ })).toBeVisible();
  });

  test.each([
    ['grant', /^Grant/, 'Can see your photos'],
    ['deny', /^Deny/, 'Cannot see your photos'],
  ])(
    'an offline %s shows its outcome as not applied',
    async (action, buttonName, expectedText) => {
      await renderPhotoRequests(buildRequestPage('pending'), {
        [`POST /photo-requests/request-1/${action}`]: NETWORK_ERROR_RESULT,
      });

      await pressButton(buttonName);

      expect(await screen.findByText('Not applied yet')).toBeVisible();
      expect(screen.getByText(expectedText)).toBeVisible();
    },
  );

  test('a confirmed revocation removes the member', async () => {
    const { server } = await renderPhotoRequests(buildRequestPage('granted'), {
      'POST /photo-requests/request-1/deny': {},
    });
    await pressButton(/^Revoke/);
    server.routes['GET /photo-requests'] = buildRequestPage();

    await userEvent.press(screen.getByLabelText('Revoke'));

    expect(await screen.findByText('No requests yet')).toBeVisible();
  });

  test('a failed load offers Retry instead of the empty state', async () => {
    await renderPhotoRequests(buildErrorResult('internal_error'));

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeVisible();
    expect(screen.queryByText('No requests yet')).toBeNull();
  });
});
