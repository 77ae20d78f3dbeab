import { LANGUAGE_NAMES } from '../../src/i18n/languages';
import { expect, test } from '../support/fixtures';
import { abortRequests } from '../support/network';
import { createNewAccount } from '../support/signIn';

test('candidate settings', async ({ api, captureScreen, openApp, t }) => {
  const member = await api.createSession('premium@example.com');
  const page = await openApp(member, '/settings');

  await expect(page.getByText(t('settings.signedInWith'))).toBeVisible();
  await captureScreen(page, 'settings-candidate');

  await page.getByRole('button', { name: t('settings.signOut') }).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, 'settings-sign-out');
});

test('language', async ({ api, captureScreen, language, openApp, t }) => {
  const member = await api.createSession('premium@example.com');
  const page = await openApp(member, '/settings');

  await page.getByRole('button', { name: t('language.title') }).click();
  await expect(page.getByRole('radio', { checked: true })).toBeVisible();
  await captureScreen(page, 'settings-language');

  const oppositeDirectionLanguage = language === 'en' ? 'ur' : 'en';
  await page
    .getByRole('radio', { name: LANGUAGE_NAMES[oppositeDirectionLanguage] })
    .click();
  await page.getByText(t('language.restartNote')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-language-restart');
});

test('unsent items', async ({ api, captureScreen, openApp, t }) => {
  const member = await api.createCandidate('female', 'Maryam');
  const page = await openApp(member, '/settings');
  await page.getByRole('button', { name: t('settings.privacy') }).click();
  await abortRequests(page, '/privacy');
  await page.getByRole('switch', { name: t('privacy.lock.title') }).click();
  await page.getByRole('button', { name: t('common.back') }).click();

  await expect(page.getByText(t('settings.unsentItems'))).toBeVisible();
  await captureScreen(page, 'settings-unsent-items');

  await page.getByRole('button', { name: t('settings.signOut') }).click();
  await expect(
    page.getByText(t('settings.signOutDialog.unsentItems', { count: 1 })),
  ).toBeInViewport();
  await captureScreen(page, 'settings-sign-out-unsent-items');
});

test('settings before a role', async ({ api, captureScreen, openApp, t }) => {
  const page = await openApp(await createNewAccount(api));

  await page.getByRole('button', { name: t('settings.title') }).click();

  await expect(page.getByText(t('settings.signedInWith'))).toBeVisible();
  await captureScreen(page, 'settings-without-role');
});

for (const role of ['guardian', 'staff']) {
  test(`${role} settings`, async ({ api, captureScreen, openApp, t }) => {
    const page = await openApp(await api.createSession(`${role}@example.com`));

    await page.getByRole('tab', { name: t('common.tabs.settings') }).click();

    await expect(page.getByText(t('settings.signedInWith'))).toBeVisible();
    await captureScreen(page, `settings-${role}`);
  });
}
