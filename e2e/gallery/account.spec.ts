import {
  acknowledgeDeletion,
  blockAccount,
  getClosingHeading,
} from '../support/account';
import { pressButton } from '../support/buttons';
import { expect, test } from '../support/fixtures';
import { failRequests } from '../support/network';

test('candidate deletion', async ({ api, captureScreen, openApp, t }) => {
  const member = await api.createCandidate('female', 'Maryam');
  const page = await openApp(member, '/settings');

  await pressButton(page, t('settings.deleteAccount'));
  await captureScreen(page, 'delete-account-effects');

  await acknowledgeDeletion(page, t);
  await captureScreen(page, 'delete-account-confirmation');

  await failRequests(page, '/me');
  await pressButton(page, t('account.deletion.confirm'));
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'delete-account-error');

  await page.unrouteAll();
  await pressButton(page, t('common.retry'));
  await expect(getClosingHeading(page, t)).toBeVisible();
  await captureScreen(page, 'delete-account-closed');
});

test('deletion with Premium', async ({ api, captureScreen, openApp, t }) => {
  const member = await api.createSession('premium@example.com');
  const page = await openApp(member, '/settings');

  await pressButton(page, t('settings.deleteAccount'));
  await page.getByText(t('common.continue')).scrollIntoViewIfNeeded();

  await captureScreen(page, 'delete-account-premium');
});

test('guardian deletion', async ({ api, captureScreen, openApp, t }) => {
  const page = await openApp(await api.createSession('guardian@example.com'));
  await page.getByRole('tab', { name: t('common.tabs.settings') }).click();

  await pressButton(page, t('settings.deleteAccount'));

  await captureScreen(page, 'delete-account-guardian');
});

test('blocked account', async ({ api, captureScreen, openApp, t }) => {
  const member = await api.createCandidate('male', 'Kamran');
  await blockAccount(api, member);
  const page = await openApp(member);

  await expect(page.getByText(t('account.blocked.title'))).toBeVisible();
  await captureScreen(page, 'account-blocked');

  await pressButton(page, t('settings.deleteAccount'));
  await pressButton(page, t('common.continue'));
  await captureScreen(page, 'delete-account-blocked');
});

test('data download', async ({ api, captureScreen, openApp, t }) => {
  const member = await api.createSession('maryam@example.com');
  const page = await openApp(member, '/settings');

  await pressButton(page, t('account.export.title'));
  await captureScreen(page, 'download-data');

  await failRequests(page, '/me/exports');
  await pressButton(page, t('account.export.confirm'));
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'download-data-error');
});
