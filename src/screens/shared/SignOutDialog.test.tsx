import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { NETWORK_ERROR_RESULT } from '../../../test-support/fakeTransports';
import { renderScreen } from '../../../test-support/renderScreen';
import { writeQueued } from '../../store/outbox/outboxSlice';
import SignOutDialog from './SignOutDialog';

function OpenDialog() {
  return <SignOutDialog isOpen onClose={jest.fn()} />;
}

function renderDialog(response = {}) {
  return renderScreen(OpenDialog, {
    routes: {
      'POST /auth/sign-out': response,
      'PATCH /privacy': NETWORK_ERROR_RESULT,
    },
  });
}

function confirmSignOut() {
  return userEvent.press(screen.getByRole('button', { name: 'Sign out' }));
}

test('asks the server to revoke the session', async () => {
  const { server } = await renderDialog();

  await confirmSignOut();

  expect(server.listRequests('POST /auth/sign-out')).toHaveLength(1);
});

test.each([
  ['answers', {}],
  ['is unreachable', NETWORK_ERROR_RESULT],
])('signs out on the phone when the server %s', async (_, response) => {
  const { session } = await renderDialog(response);

  await confirmSignOut();

  await waitFor(() => expect(session.signOut).toHaveBeenCalledTimes(1));
});

test('signs out on the phone when the request stalls', async () => {
  const { session } = await renderDialog(() => new Promise(() => {}));
  await confirmSignOut();

  await act(() => jest.advanceTimersByTimeAsync(3000));

  expect(session.signOut).toHaveBeenCalledTimes(1);
});

test('warns that unsent items will be lost', async () => {
  const { store } = await renderDialog();

  await act(async () =>
    store.dispatch(
      writeQueued({ type: 'updatePrivacy', args: { locked: true } }),
    ),
  );

  expect(screen.getByText(/1 item has not been sent yet/)).toBeVisible();
});
