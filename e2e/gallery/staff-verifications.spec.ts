import { subHours } from 'date-fns/subHours';
import { getButton, pressButton, pressDialogButton } from '../support/buttons';
import { expect } from '../support/fixtures';
import { abortRequests, failRequests } from '../support/network';
import { openQueueItem } from '../support/staff';
import {
  LONG_NAME,
  overrideResponses,
  PENDING_MEMBER_NAME,
  respondWithConflict,
  test,
  waitForQueue,
} from '../support/staffGallery';

/** A browser loads an image only near the viewport. */
async function scrollToDocuments(page, t) {
  for (const label of [t('staff.review.idImage'), t('staff.review.selfie')]) {
    await page.getByText(label, { exact: true }).scrollIntoViewIfNeeded();
  }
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

  await abortRequests(page, '/staff/verifications/');
  await pressButton(page, t('staff.review.approve'));
  await page.getByRole('alert').scrollIntoViewIfNeeded();
  await captureScreen(page, 'staff-review-offline');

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
  await page.getByText(LONG_NAME).waitFor();
  await captureScreen(page, 'staff-review-long-name');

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
});

test('long queue', async ({ captureScreen, openConsole }) => {
  const items = [
    { displayName: LONG_NAME, isOpenedByColleague: true },
    { displayName: 'عبد الرحمن', isReverification: true },
    { displayName: 'Hana' },
  ].map((item, index) => ({
    ...item,
    id: String(index),
    submittedAt: subHours(new Date(), 30 - index * 10).toISOString(),
  }));
  const page = await openConsole(newPage =>
    overrideResponses(newPage, '/staff/verifications', {
      items,
      nextCursor: null,
      queueSize: { count: 200, isCapped: true },
    }),
  );

  await page.getByText(LONG_NAME).waitFor();
  await captureScreen(page, 'staff-verifications-long');
});
