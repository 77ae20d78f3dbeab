import { screen } from '@testing-library/react-native';
import { subHours } from 'date-fns/subHours';
import { buildQueuePage } from '../../../test-support/factories/staff';
import { pressButton } from '../../../test-support/pressButton';
import { renderScreen } from '../../../test-support/renderScreen';
import VerificationQueueScreen from './VerificationQueueScreen';

const item = {
  id: 'submission-1',
  displayName: 'Maryam',
  submittedAt: subHours(new Date(), 5).toISOString(),
  isReverification: false,
  isOpenedByColleague: false,
};

function renderQueue(page) {
  return renderScreen(VerificationQueueScreen, {
    routes: { 'GET /staff/verifications': page },
  });
}

test.each([
  ['5 hours ago', buildQueuePage([item])],
  ['1 waiting', buildQueuePage([item])],
  ['Over 200 waiting', buildQueuePage([item], { count: 200, isCapped: true })],
  [
    'A colleague has this open',
    buildQueuePage([{ ...item, isOpenedByColleague: true }]),
  ],
  ['Nobody is waiting', buildQueuePage([])],
])('shows "%s"', async (expectedText, page) => {
  await renderQueue(page);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('opening the queue sends one request', async () => {
  const { server } = await renderQueue(buildQueuePage([item]));

  await screen.findByText('1 waiting');

  expect(server.listRequests('GET /staff/verifications')).toHaveLength(1);
});

test('a row opens its review', async () => {
  const { onNavigate } = await renderQueue(buildQueuePage([item]));

  await pressButton(/Maryam/);

  expect(onNavigate).toHaveBeenCalledWith('VerificationReview', {
    submissionId: 'submission-1',
  });
});
