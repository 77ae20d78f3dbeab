import { screen, userEvent } from '@testing-library/react-native';
import { Text } from 'react-native';
import { buildInterest } from '../../../test-support/factories/interests';
import {
  buildErrorResult,
  NETWORK_ERROR_RESULT,
} from '../../../test-support/fakeTransports';
import { renderScreen } from '../../../test-support/renderScreen';
import { useListInterestsInfiniteQuery } from '../../api/interestsApi';
import PagedList from './PagedList';

function NoteList() {
  const query = useListInterestsInfiniteQuery({ category: 'received' });
  return (
    <PagedList
      query={query}
      skeleton={null}
      emptyState={{ title: 'No interests yet' }}
      renderItem={({ item }) => <Text>{item.note}</Text>}
    />
  );
}

function renderList(response) {
  return renderScreen(NoteList, { routes: { 'GET /interests': response } });
}

test('shows the empty state for a page without items', async () => {
  await renderList({ items: [], nextCursor: null });

  expect(await screen.findByText('No interests yet')).toBeVisible();
});

test('shows the offline state after a network error', async () => {
  await renderList(NETWORK_ERROR_RESULT);

  expect(await screen.findByText('You are offline')).toBeVisible();
});

test('Retry loads the items after an error', async () => {
  const { server } = await renderList(buildErrorResult('internal_error'));
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  server.routes['GET /interests'] = {
    items: [buildInterest({ note: 'Salaam' })],
    nextCursor: null,
  };

  await userEvent.press(retryButton);

  expect(await screen.findByText('Salaam')).toBeOnTheScreen();
});
