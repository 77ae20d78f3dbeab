import { blockAccount } from '../support/account';
import { pressButton, pressDialogButton } from '../support/buttons';
import { expect } from '../support/fixtures';
import {
  createReportedCandidate,
  openQueueItem,
  openStaffTab,
} from '../support/staff';
import {
  openReport,
  overrideResponses,
  respondWithConflict,
  test,
  waitForQueue,
} from '../support/staffGallery';

test('report', async ({ captureScreen, openConsole, t }) => {
  const page = await openConsole();
  await openStaffTab(page, t, 'reports');
  await waitForQueue(page);
  await captureScreen(page, 'staff-reports');

  await openReport(page, t);
  await expect(page.getByText(t('staff.report.messages'))).toBeVisible();
  await captureScreen(page, 'staff-report');

  for (const [screenName, label] of [
    ['staff-report-dismiss', t('staff.dismiss.confirm')],
    ['staff-report-block', t('staff.block.open')],
  ]) {
    await pressButton(page, label);
    await captureScreen(page, screenName);
    await pressDialogButton(page, t('common.cancel'));
    await expect(page.getByRole('dialog')).toBeHidden();
  }

  await pressButton(page, t('staff.removePhotos.title'));
  await page.getByRole('checkbox').first().click();
  await captureScreen(page, 'staff-report-remove-photo');
});

test('report with other reports', async ({ captureScreen, openConsole, t }) => {
  const page = await openConsole();
  await openStaffTab(page, t, 'reports');
  await openQueueItem(page, t('options.reportReason.fake'));

  await page.getByText('A friend at my masjid').scrollIntoViewIfNeeded();

  await captureScreen(page, 'staff-report-profile');
});

test('report about a blocked member', async ({
  api,
  captureScreen,
  openConsole,
  t,
}) => {
  const member = await createReportedCandidate(api);
  await blockAccount(api, member);
  const page = await openConsole();
  await openStaffTab(page, t, 'reports');
  await openQueueItem(page, member.name);

  await pressButton(page, t('staff.keepBlocked.open'));
  await captureScreen(page, 'staff-report-keep-blocked');

  await pressDialogButton(page, t('staff.keepBlocked.confirm'));
  await page.getByText(t('staff.report.resolved')).waitFor();
  await captureScreen(page, 'staff-report-resolved');
});

test('report states', async ({ captureScreen, openConsole, t }) => {
  const page = await openConsole();
  await overrideResponses(page, '/staff/reports/*', {
    reason: null,
    text: null,
    reporter: null,
    target: null,
    messages: [],
  });
  await openReport(page, t);
  await expect(page.getByText(t('staff.report.targetDeleted'))).toBeVisible();
  await captureScreen(page, 'staff-report-purged');
  await pressButton(page, t('common.back'));

  await respondWithConflict(
    page,
    '/staff/reports/*',
    'report_already_resolved',
  );
  await openReport(page, t);
  await expect(page.getByText(t('staff.report.closedTitle'))).toBeVisible();
  await captureScreen(page, 'staff-report-closed');
});
