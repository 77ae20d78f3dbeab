import { API_URL } from '../support/addresses';
import { getButton, pressButton, pressDialogButton } from '../support/buttons';
import { test as baseTest, expect } from '../support/fixtures';
import { abortRequests, failRequests, stallRequests } from '../support/network';
import {
  changeAccountStatus,
  findAccount,
  openQueueItem,
  openStaffTab,
} from '../support/staff';

const PENDING_MEMBER_NAME = 'Zayd';
const LONG_NAME = 'Fatima Zahra bint Abdurrahman Al-Hashimi';

const test = baseTest.extend({
  openConsole: async ({ api, openApp }, provide) => {
    const staff = await api.createSession('staff@example.com');
    await provide(preparePage => openApp(staff, '/', preparePage));
  },
});

/** Merges `changes` into the real responses of the API URLs that match `glob`. */
function overrideResponses(page, glob, changes) {
  return page.route(`${API_URL}${glob}`, async route => {
    const response = await route.fetch();
    await route.fulfill({
      response,
      json: { ...(await response.json()), ...changes },
    });
  });
}

function respondWithConflict(page, glob, code) {
  const json = {
    code,
    message: code,
    messageParameters: {},
    validationErrors: [],
  };
  return page.route(`${API_URL}${glob}`, route =>
    route.fulfill({ status: 409, json }),
  );
}

function waitForQueue(page) {
  return page.getByRole('button').first().waitFor();
}

/** A browser loads an image only near the viewport. */
async function scrollToDocuments(page, t) {
  for (const label of [t('staff.review.idImage'), t('staff.review.selfie')]) {
    await page.getByText(label, { exact: true }).scrollIntoViewIfNeeded();
  }
}

async function openReport(page, t) {
  await openStaffTab(page, t, 'reports');
  await openQueueItem(page, t('options.reportReason.not_serious'));
}

test('verification', async ({ captureScreen, openConsole, t }) => {
  const page = await openConsole();
  await waitForQueue(page);
  await captureScreen(page, 'staff-verifications');

  await openQueueItem(page, PENDING_MEMBER_NAME);
  await scrollToDocuments(page, t);
  await expect(getButton(page, t('staff.review.approve'))).toBeEnabled();
  await captureScreen(page, 'staff-review');

  await pressButton(
    page,
    t('staff.review.enlarge', { label: t('staff.review.idImage') }),
  );
  await captureScreen(page, 'staff-review-zoom');
  await pressButton(page, t('common.close'));

  await pressButton(page, t('staff.review.reject'));
  await pressDialogButton(page, t('staff.reject.submit'));
  await expect(page.getByText(t('staff.reject.reasonRequired'))).toBeVisible();
  await captureScreen(page, 'staff-review-reject');
});

test('review states', async ({ captureScreen, openConsole, t }) => {
  const page = await openConsole();
  await failRequests(page, '/files/selfies');
  await overrideResponses(page, '/staff/verifications/*', {
    identity: { displayName: LONG_NAME, dob: '1998-09-28', gender: 'female' },
    previousRejectReason: 'image_unreadable',
  });
  await openQueueItem(page, PENDING_MEMBER_NAME);
  await scrollToDocuments(page, t);
  await expect(page.getByText(t('staff.review.imageFailed'))).toBeVisible();
  await captureScreen(page, 'staff-review-image-error');
  await pressButton(page, t('common.back'));

  await respondWithConflict(
    page,
    '/staff/verifications/*',
    'submission_already_decided',
  );
  await openQueueItem(page, PENDING_MEMBER_NAME);
  await expect(page.getByText(t('staff.review.decided.title'))).toBeVisible();
  await captureScreen(page, 'staff-review-decided');
  await pressButton(page, t('common.back'));

  await stallRequests(page, '/staff/verifications/');
  await openQueueItem(page, PENDING_MEMBER_NAME);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'staff-review-loading');
});

test('queue states', async ({ captureScreen, openConsole, t }) => {
  const page = await openConsole(newPage =>
    overrideResponses(newPage, '/staff/*', {
      items: [],
      nextCursor: null,
      queueSize: { count: 0, isCapped: false },
    }),
  );
  await page.getByText(t('staff.verifications.emptyTitle')).waitFor();
  await captureScreen(page, 'staff-queue-empty');

  for (const [stateName, interceptRequests, expectedText] of [
    ['loading', stallRequests, t('common.tabs.accounts')],
    ['error', failRequests, t('common.errorView.title')],
    ['offline', abortRequests, t('common.offlineView.title')],
  ]) {
    await interceptRequests(page, '/staff');
    await page.reload();
    await expect(page.getByText(expectedText)).toBeVisible();
    await captureScreen(page, `staff-queue-${stateName}`);
  }
});

test('report', async ({ captureScreen, openConsole, t }) => {
  const page = await openConsole();
  await openStaffTab(page, t, 'reports');
  await waitForQueue(page);
  await captureScreen(page, 'staff-reports');

  await openReport(page, t);
  await expect(page.getByText(t('staff.report.messages'))).toBeVisible();
  await captureScreen(page, 'staff-report');

  for (const [screenName, label] of [
    ['staff-report-dismiss', t('staff.report.dismiss')],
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

test('accounts', async ({ api, captureScreen, openConsole, t }) => {
  const page = await openConsole();
  await openStaffTab(page, t, 'accounts');
  await expect(page.getByText(t('staff.accounts.introTitle'))).toBeVisible();
  await captureScreen(page, 'staff-accounts');

  await findAccount(page, t, '0770');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'staff-accounts-invalid');

  await findAccount(page, t, '+44 7700 900999');
  await expect(page.getByText(t('staff.accounts.notFoundTitle'))).toBeVisible();
  await captureScreen(page, 'staff-accounts-not-found');

  await findAccount(page, t, 'premium@example.com');
  await expect(page.getByText(t('staff.account.joined'))).toBeVisible();
  await captureScreen(page, 'staff-account');

  const guardian = await api.createGuardian(LONG_NAME);
  await findAccount(page, t, guardian.phoneOrEmail);
  await changeAccountStatus(page, t, 'block');
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureScreen(page, 'staff-account-blocked');

  await expect(page.getByRole('status')).toBeHidden();
  await pressButton(page, t('staff.unblock.open'));
  await captureScreen(page, 'staff-account-unblock');
});
