import { pressDialogButton } from '../support/buttons';
import { expect, test } from '../support/fixtures';
import { recordApiRequests } from '../support/network';
import {
  approveVerification,
  changeAccountStatus,
  createPendingCandidate,
  createReportedCandidate,
  findAccount,
  openQueueItem,
  openStaffTab,
} from '../support/staff';
import { readStorage, waitUntilStored } from '../support/storage';

async function selectRejectionReason(page, member) {
  await openQueueItem(page, member.name);
  await page.getByRole('button', { name: 'Reject' }).click();
  await page.getByRole('radio', { name: 'The image is unreadable' }).click();
}

test('approval verifies the member live', async ({ api, openApp, t }) => {
  const member = await createPendingCandidate(api);
  const memberPage = await openApp(member, '/verification');
  await expect(memberPage.getByText('Your profile is in review')).toBeVisible();

  await approveVerification(
    await openApp(await api.createStaff()),
    t,
    member.name,
  );

  await expect(memberPage.getByText('You are verified')).toBeVisible();
  await expect(memberPage.getByText('were erased on')).toBeVisible();
});

test('a rejection note reaches the member live', async ({ api, openApp }) => {
  const member = await createPendingCandidate(api);
  const memberPage = await openApp(member, '/verification');
  const page = await openApp(await api.createStaff());
  await selectRejectionReason(page, member);
  await page.getByRole('textbox').fill('The flash hides your birth date.');

  await pressDialogButton(page, 'Reject and continue');

  await expect(
    memberPage.getByText('The flash hides your birth date.'),
  ).toBeVisible();
});

test('a rejection opens the next review in one request', async ({
  api,
  openApp,
}) => {
  const member = await createPendingCandidate(api);
  await createPendingCandidate(api);
  const page = await openApp(await api.createStaff());
  await selectRejectionReason(page, member);
  const requests = recordApiRequests(page);

  await pressDialogButton(page, 'Reject and continue');

  await expect(page.getByRole('heading', { name: member.name })).toHaveCount(0);
  await expect(page.getByRole('button', { name: 'Approve' })).toBeEnabled();
  expect(requests).toEqual([expect.stringMatching(/^POST .*\/reject$/)]);
});

test('the second reviewer is told that a colleague decided first', async ({
  api,
  openApp,
  t,
}) => {
  const member = await createPendingCandidate(api);
  const page = await openApp(await api.createStaff());
  await openQueueItem(page, member.name);
  const approveButton = page.getByRole('button', { name: 'Approve' });
  await expect(approveButton).toBeEnabled();
  await approveVerification(
    await openApp(await api.createStaff()),
    t,
    member.name,
  );
  await createPendingCandidate(api);

  await approveButton.click();

  await expect(
    page.getByText('A colleague decided this one first'),
  ).toBeVisible();
  await page.getByRole('button', { name: 'Review the next one' }).click();
  await expect(approveButton).toBeEnabled();
});

test('unblocking reverses a block that was made from a report', async ({
  api,
  openApp,
  t,
}) => {
  const member = await createReportedCandidate(api);
  await api.sendInterest(member, member.reporter);
  const memberTab = (await openApp(member)).getByRole('tab', {
    name: 'Discover',
  });
  const reporterPage = await openApp(member.reporter, '/interests/received');
  const receivedInterest = reporterPage.getByText(member.name).first();
  await expect(memberTab).toBeVisible();
  await expect(receivedInterest).toBeVisible();
  const page = await openApp(await api.createStaff());

  await openStaffTab(page, t, 'reports');
  await openQueueItem(page, member.name);
  await expect(page.getByText('He asked me for money.')).toBeVisible();
  await changeAccountStatus(page, t, 'block');

  await expect(memberTab).toBeHidden();
  await expect(receivedInterest).toBeHidden();

  await findAccount(page, t, member.phoneOrEmail.toUpperCase());
  await changeAccountStatus(page, t, 'unblock');

  await expect(page.getByText('Active', { exact: true })).toBeVisible();
  await expect(memberTab).toBeVisible();
  await expect(receivedInterest).toBeVisible();
});

test('removing the last photo rejects the profile', async ({
  api,
  openApp,
  t,
}) => {
  const member = await createReportedCandidate(api);
  const memberPage = await openApp(member, '/verification');
  const page = await openApp(await api.createStaff());
  await openStaffTab(page, t, 'reports');
  await openQueueItem(page, member.name);

  await page.getByRole('button', { name: 'Remove a photo' }).click();
  await page.getByRole('checkbox', { name: 'Photo 1' }).click();
  await pressDialogButton(page, 'Remove 1 photo');

  await expect(page.getByText('The report is closed.')).toBeVisible();
  await expect(
    memberPage.getByText('A photo does not follow the guidelines').last(),
  ).toBeVisible();
});

test('the console stores no member data locally', async ({ api, openApp }) => {
  const member = await createPendingCandidate(api);
  const staff = await api.createStaff();
  const page = await openApp(staff);

  await openQueueItem(page, member.name);
  await expect(page.getByRole('button', { name: 'Approve' })).toBeEnabled();
  await waitUntilStored(page, staff.phoneOrEmail);

  expect(await readStorage(page)).not.toContain(member.name);
});
