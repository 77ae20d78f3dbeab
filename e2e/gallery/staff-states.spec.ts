import { API_URL } from '../support/addresses';
import { expect } from '../support/fixtures';
import { disableNetwork } from '../support/network';
import { findAccount, openQueueItem, openStaffTab } from '../support/staff';
import {
  openReport,
  overrideResponses,
  PENDING_MEMBER_NAME,
  test,
  waitForQueue,
} from '../support/staffGallery';

/** Stalls the API URLs that match `glob`, and returns a function that fails them. */
async function deferFailure(page, glob) {
  let failPendingRequests;
  const failure = new Promise(resolve => (failPendingRequests = resolve));
  await page.route(`${API_URL}${glob}`, async route => {
    await failure;
    await route.fulfill({ status: 502 });
  });
  return failPendingRequests;
}

test('empty queues, then offline', async ({
  captureScreen,
  openConsole,
  t,
}) => {
  const page = await openConsole(newPage =>
    overrideResponses(newPage, '/staff/*', {
      items: [],
      nextCursor: null,
      queueSize: { count: 0, isCapped: false },
    }),
  );
  await page.getByText(t('staff.verifications.emptyTitle')).waitFor();
  await captureScreen(page, 'staff-verifications-empty');

  await openStaffTab(page, t, 'reports');
  await page.getByText(t('staff.reports.emptyTitle')).waitFor();
  await captureScreen(page, 'staff-reports-empty');

  // A phone has the illustrations in its bundle.
  await page.route('**/*.webp', async route =>
    route.fulfill({ response: await route.fetch() }),
  );
  await disableNetwork(page);
  await page.getByText(t('staff.queue.offline')).last().waitFor();
  await captureScreen(page, 'staff-queue-offline');
});

for (const [screenName, openScreen] of Object.entries({
  queue: page => page.reload(),
  review: page => openQueueItem(page, PENDING_MEMBER_NAME),
  report: openReport,
  account: (page, t) => findAccount(page, t, 'maryam@example.com'),
})) {
  test(`${screenName} loading, then its error`, async ({
    captureScreen,
    openConsole,
    t,
  }) => {
    const page = await openConsole();
    await waitForQueue(page);
    const failPendingRequests = await deferFailure(page, '/staff/**');

    await openScreen(page, t);
    await page.getByRole('heading').first().waitFor();
    await expect(page.getByRole('progressbar')).toBeVisible();
    await captureScreen(page, `staff-${screenName}-loading`);

    failPendingRequests();
    await page
      .getByRole('heading', { name: t('common.errorView.title') })
      .waitFor();
    await captureScreen(page, `staff-${screenName}-error`);
  });
}
