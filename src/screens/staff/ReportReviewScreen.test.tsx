import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  buildReportDetails,
  buildStaffAccount,
} from '../../../test-support/factories/staff';
import {
  buildErrorResult,
  NETWORK_ERROR_RESULT,
} from '../../../test-support/fakeTransports';
import { pressButton } from '../../../test-support/pressButton';
import { renderScreen } from '../../../test-support/renderScreen';
import ReportReviewScreen from './ReportReviewScreen';

const REPORT_ROUTE = 'GET /staff/reports/report-1';
const BLOCK_ROUTE = 'POST /staff/reports/report-1/block';
const DISMISS_ROUTE = 'POST /staff/reports/report-1/dismiss';
const REMOVE_ROUTE = 'POST /staff/reports/report-1/remove-photos';

function renderReport(overrides = {}) {
  return renderScreen(ReportReviewScreen, {
    params: { reportId: 'report-1' },
    routes: {
      [REPORT_ROUTE]: buildReportDetails(overrides),
      [BLOCK_ROUTE]: {},
      [DISMISS_ROUTE]: {},
      [REMOVE_ROUTE]: {},
    },
  });
}

async function selectPhotos(...names) {
  await pressButton('Remove a photo');
  for (const name of names) {
    fireEvent.press(await screen.findByRole('checkbox', { name }));
  }
}

test.each([
  'Abusive behaviour',
  'He asked me for money.',
  'Can you lend me some?',
  'Ready to settle down.',
  'Fake profile',
])('shows the evidence "%s"', async expectedText => {
  await renderReport();

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test.each([
  ['Maryam', { displayName: 'Maryam', isGuardian: false }],
  ['Other member', { displayName: 'Imran', isGuardian: true }],
  ['Other member', null],
])(
  'a reply is attributed to "%s" when the reporter is %j',
  async (expectedName, reporter) => {
    const [message] = buildReportDetails().messages;

    await renderReport({
      reporter,
      messages: [{ ...message, isFromTarget: false }],
    });

    expect(await screen.findByText(expectedName)).toBeOnTheScreen();
  },
);

test('a report about a purged member offers no block', async () => {
  await renderReport({
    reason: null,
    text: null,
    reporter: null,
    target: null,
  });

  expect(await screen.findByText('Details erased')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Block account' })).toBeNull();
});

test.each([
  ['Dismiss', 'Dismiss', 'active', DISMISS_ROUTE],
  ['Block account', 'Block', 'active', BLOCK_ROUTE],
  ['Keep blocked', 'Confirm', 'blocked', BLOCK_ROUTE],
])(
  '%s resolves the report after confirmation',
  async (label, confirmLabel, status, route) => {
    const { server, onNavigate } = await renderReport({
      target: buildStaffAccount({ status }),
    });
    await pressButton(label);
    const confirmButton = screen
      .getAllByRole('button', { name: confirmLabel })
      .at(-1);

    await act(async () => fireEvent.press(confirmButton));

    expect(server.listRequests(route)).toHaveLength(1);
    await waitFor(() =>
      expect(onNavigate).toHaveBeenCalledWith('GO_BACK', undefined),
    );
  },
);

test('the error of one action is cleared when another opens', async () => {
  const { server } = await renderReport();
  server.routes[BLOCK_ROUTE] = NETWORK_ERROR_RESULT;
  await pressButton('Block account');
  await pressButton('Block');
  await screen.findByText(/You are offline/);
  await pressButton('Cancel');

  await pressButton('Dismiss');

  expect(screen.queryByText(/You are offline/)).toBeNull();
});

test('only the selected photo is removed', async () => {
  const { server } = await renderReport();
  await selectPhotos('Photo 2');

  await pressButton('Remove 1 photo');

  expect(server.listRequests(REMOVE_ROUTE)[0].data).toEqual({
    photoIds: ['photo-2'],
  });
});

test('selecting every photo warns that the profile is hidden', async () => {
  await renderReport();

  await selectPhotos('Photo 1', 'Photo 2');

  expect(screen.getByText(/With no photo left/)).toBeOnTheScreen();
});

test('a report that a colleague resolved first is replaced', async () => {
  const { server } = await renderReport();
  await pressButton('Block account');
  server.routes[BLOCK_ROUTE] = buildErrorResult('report_already_resolved');
  server.routes[REPORT_ROUTE] = buildErrorResult('report_already_resolved');

  await pressButton('Block');

  expect(await screen.findByText('Already closed')).toBeOnTheScreen();
});
