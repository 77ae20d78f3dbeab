import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { buildReview } from '../../../test-support/factories/staff';
import {
  buildErrorResult,
  NETWORK_ERROR_RESULT,
} from '../../../test-support/fakeTransports';
import { pressButton } from '../../../test-support/pressButton';
import { renderScreen } from '../../../test-support/renderScreen';
import VerificationReviewScreen from './VerificationReviewScreen';

const REVIEW_ROUTE = 'GET /staff/verifications/submission-1';
const APPROVE_ROUTE = 'POST /staff/verifications/submission-1/approve';
const REJECT_ROUTE = 'POST /staff/verifications/submission-1/reject';

const review = buildReview();
const nextResponse = { nextReview: buildReview('submission-2', 'Hana') };

async function renderReview(routes = {}) {
  const result = await renderScreen(VerificationReviewScreen, {
    params: { submissionId: review.id },
    routes: {
      [REVIEW_ROUTE]: review,
      [APPROVE_ROUTE]: nextResponse,
      [REJECT_ROUTE]: nextResponse,
      ...routes,
    },
  });
  await screen.findByText('Maryam');
  return result;
}

function fireImageEvent(testId, eventName) {
  fireEvent(screen.getByTestId(testId), eventName, { nativeEvent: {} });
}

function approveReview() {
  fireImageEvent('idImage', 'load');
  fireImageEvent('selfie', 'load');
  return pressButton('Approve');
}

async function rejectReview(note) {
  await pressButton('Reject');
  fireEvent.press(await screen.findByRole('radio', { name: 'Under 18' }));
  fireEvent.changeText(screen.getByLabelText('Note (optional)'), note);
  await pressButton('Reject and continue');
}

test('prevents screen capture', async () => {
  const { services } = await renderReview();

  expect(services.screenCapture.preventCapture).toHaveBeenCalled();
});

test.each([review.idImageUrl, review.selfieUrl])(
  'never caches %s',
  async uri => {
    await renderReview();

    const image = screen
      .UNSAFE_getAllByType(Image)
      .find(({ props }) => props.source.uri === uri);

    expect(image.props.cachePolicy).toBe('none');
  },
);

test('Approve is disabled while a document has not loaded', async () => {
  await renderReview();

  fireImageEvent('idImage', 'load');

  expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled();
});

test('retrying a failed image renews the signed URLs', async () => {
  const { server } = await renderReview();
  fireImageEvent('selfie', 'error');

  await pressButton('Load again: Selfie');

  expect(server.listRequests(REVIEW_ROUTE)).toHaveLength(2);
});

test('an approval carries the identity on screen', async () => {
  const { server } = await renderReview();

  await approveReview();

  expect(server.listRequests(APPROVE_ROUTE)[0].data).toEqual({
    identity: review.identity,
  });
});

test('the next review opens with Approve disabled', async () => {
  await renderReview();

  await approveReview();

  expect(await screen.findByText('Hana')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled();
});

test('closing the screen erases every review from the store', async () => {
  const { store } = await renderReview();
  await approveReview();

  screen.unmount();

  await waitFor(() =>
    expect(JSON.stringify(store.getState())).not.toContain('submission-'),
  );
});

test('a rejection needs a reason', async () => {
  await renderReview();
  await pressButton('Reject');

  await pressButton('Reject and continue');

  expect(screen.getByText('Choose a reason.')).toBeOnTheScreen();
});

test('a rejection sends the reason and the note', async () => {
  const { server } = await renderReview();

  await rejectReview('The ID says 2011.');

  expect(server.listRequests(REJECT_ROUTE)[0].data).toEqual({
    identity: review.identity,
    reason: 'underage',
    note: 'The ID says 2011.',
  });
});

test('a note over the limit shows a validation error', async () => {
  await renderReview();

  await rejectReview('a'.repeat(301));

  expect(screen.getByText('Use at most 300 characters.')).toBeOnTheScreen();
});

test('a network error keeps the note', async () => {
  await renderReview({ [REJECT_ROUTE]: NETWORK_ERROR_RESULT });

  await rejectReview('The ID says 2011.');

  expect(screen.getByDisplayValue('The ID says 2011.')).toBeOnTheScreen();
});

test('a changed identity is reloaded and explained', async () => {
  const { server } = await renderReview({
    [APPROVE_ROUTE]: buildErrorResult('identity_changed', 'Check again.'),
  });
  server.routes[REVIEW_ROUTE] = buildReview(review.id, 'Mariam');

  await approveReview();

  expect(await screen.findByText('Mariam')).toBeOnTheScreen();
  expect(screen.getByText('Check again.')).toBeOnTheScreen();
});

test.each([
  ['submission_already_decided', 'Already decided'],
  ['not_found', 'No longer in the queue'],
])('%s replaces the review', async (code, expectedTitle) => {
  const { server } = await renderReview({
    [APPROVE_ROUTE]: buildErrorResult(code),
  });
  server.routes[REVIEW_ROUTE] = buildErrorResult(code);

  await approveReview();

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  expect(screen.queryByTestId('idImage')).toBeNull();
});

test('the next review follows one that a colleague decided', async () => {
  await renderScreen(VerificationReviewScreen, {
    params: { submissionId: review.id },
    routes: {
      [REVIEW_ROUTE]: buildErrorResult('submission_already_decided'),
      'POST /staff/verifications/next': nextResponse,
    },
  });

  await pressButton('Review the next one');

  expect(await screen.findByText('Hana')).toBeOnTheScreen();
});
