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
