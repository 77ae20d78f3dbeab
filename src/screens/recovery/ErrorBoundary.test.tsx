import { screen, userEvent } from '@testing-library/react-native';
import { Text } from 'react-native';
import { renderScreen } from '../../../test-support/renderScreen';
import ErrorBoundary from './ErrorBoundary';

let shouldThrow;

function Content() {
  if (shouldThrow) {
    throw new Error('render failed');
  }
  return <Text>Content</Text>;
}

function GuardedContent() {
  return (
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>
  );
}

beforeEach(() => {
  shouldThrow = true;
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

test('a render error shows the recovery screen', async () => {
  await renderScreen(GuardedContent);

  expect(screen.getByText('Baytain had to stop')).toBeVisible();
});

test('reopening renders the content again', async () => {
  await renderScreen(GuardedContent);
  shouldThrow = false;

  await userEvent.press(screen.getByRole('button', { name: 'Reopen Baytain' }));

  expect(await screen.findByText('Content')).toBeVisible();
});

describe('sign-out', () => {
  async function signOut() {
    const { services } = await renderScreen(GuardedContent, {
      services: { push: { unregister: jest.fn() } },
    });
    await services.tokenStorage.setToken('session-token');
    await userEvent.press(screen.getByRole('button', { name: 'Sign out' }));
    await userEvent.press(
      screen.getAllByRole('button', { name: 'Sign out' }).at(-1),
    );
    return services;
  }

  test('deletes the session token', async () => {
    const { tokenStorage } = await signOut();

    expect(await tokenStorage.getToken()).toBeNull();
  });

  test('invalidates the push token', async () => {
    const { push } = await signOut();

    expect(push.unregister).toHaveBeenCalled();
  });
});
