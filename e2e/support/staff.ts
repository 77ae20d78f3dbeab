import { expect } from '@playwright/test';
import { randomInt, randomUUID } from 'node:crypto';
import { pressDialogButton } from './buttons';

/** All tests share the staff queues, so a member who enters one needs a name of their own. */
export function createUniqueName(firstName) {
  const letters = Array.from({ length: 6 }, () =>
    randomInt(10, 36).toString(36),
  );
  return `${firstName} A${letters.join('')}`;
}

export async function createPendingCandidate(api) {
  const name = createUniqueName('Hana');
  const member = await api.createCandidate('female', name, {
    verification: 'pending',
  });
  return { ...member, name };
}

/** Creates a male candidate with an open report about him. */
export async function createReportedCandidate(api) {
  const name = createUniqueName('Kamran');
  const member = await api.createCandidate('male', name);
  const reporter = await api.createCandidate('female', 'Maryam');
  await api.sendRequest('POST', '/reports', reporter, {
    clientId: randomUUID(),
    targetProfileId: member.profileId,
    reason: 'abusive',
    text: 'He asked me for money.',
  });
  return { ...member, name, reporter };
}

/** `tabName` is a key of `common.tabs`. */
export function openStaffTab(page, t, tabName) {
  return page.getByRole('tab', { name: t(`common.tabs.${tabName}`) }).click();
}

/** Opens the row of `displayName`. It scrolls, because the list mounts only the visible rows. */
export async function openQueueItem(page, displayName) {
  const row = page.getByRole('button', { name: displayName }).first();
  const { width, height } = page.viewportSize();
  await page.getByRole('button').first().waitFor();
  await page.mouse.move(width / 2, height / 2);
  await expect
    .poll(
      async () => (await row.isVisible()) || page.mouse.wheel(0, height / 2),
      { intervals: [250] },
    )
    .toBe(true);
  await row.click();
}

/** Approves `displayName` on a staff member's `page` that shows the verification queue. */
export async function approveVerification(page, t, displayName) {
  await openQueueItem(page, displayName);
  await page.getByRole('button', { name: t('staff.review.approve') }).click();
  await expect(
    page.getByText(t('staff.review.approved', { name: displayName })),
  ).toBeVisible();
}

export async function findAccount(page, t, phoneOrEmail) {
  await openStaffTab(page, t, 'accounts');
  await page
    .getByRole('textbox', { name: t('staff.accounts.label') })
    .fill(phoneOrEmail);
  await page.getByRole('button', { name: t('common.search') }).click();
}

/** `action` is "block" or "unblock". */
export async function changeAccountStatus(page, t, action) {
  await page
    .getByRole('button', { name: t(`staff.${action}.open`), exact: true })
    .click();
  await pressDialogButton(page, t(`staff.${action}.confirm`));
}
