import { act, screen } from '@testing-library/react-native';
import {
  buildErrorResult,
  NETWORK_ERROR_RESULT,
} from '../../../test-support/fakeTransports';
import { pressButton } from '../../../test-support/pressButton';
import { renderScreen } from '../../../test-support/renderScreen';
import { writeQueued } from '../../store/outbox/outboxSlice';
import OutboxScreen from './OutboxScreen';

const RATE_LIMIT_RESULT = buildErrorResult('rate_limit_exceeded');

async function renderQueuedReport(result) {
  const { server, store } = await renderScreen(OutboxScreen, {
    routes: { 'POST /reports': result },
  });
  const args = { reason: 'fake', text: 'Not his photos' };
  await act(async () =>
    store.dispatch(writeQueued({ type: 'submitReport', args })),
  );
  return server;
}

test('a failed report keeps its note', async () => {
  await renderQueuedReport(RATE_LIMIT_RESULT);

  await screen.findByText('Not sent');
  expect(screen.getByText('Not his photos')).toBeVisible();
});

test('a waiting item cannot be discarded', async () => {
  await renderQueuedReport(NETWORK_ERROR_RESULT);

  await screen.findByText('Waiting');
  expect(screen.queryByRole('button', { name: 'Discard' })).toBeNull();
});

test.each([
  ['Discard', 1],
  ['Retry', 2],
])('%s removes a failed item after %i requests', async (name, requestCount) => {
  const server = await renderQueuedReport(RATE_LIMIT_RESULT);
  await screen.findByText('Not sent');
  server.routes['POST /reports'] = {};

  await pressButton(name);

  await screen.findByText('Everything is sent');
  expect(server.listRequests('POST /reports')).toHaveLength(requestCount);
});
