import { pressButton } from '../support/buttons';
import { expect } from '../support/fixtures';
import {
  changeAccountStatus,
  findAccount,
  openStaffTab,
} from '../support/staff';
import { LONG_NAME, test } from '../support/staffGallery';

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

  await pressButton(page, t('staff.unblock.open'));
  await captureScreen(page, 'staff-account-unblock');
});
