import { API_URL } from '../support/addresses';
import { getButton, pressButton } from '../support/buttons';
import { expect, test } from '../support/fixtures';
import { abortRequests, failRequests, stallRequests } from '../support/network';

async function openSettings(page, t) {
  await pressButton(page, t('notifications.settings.title'));
  await expect(page.getByRole('switch').first()).toBeVisible();
}

test('list and settings', async ({ api, captureScreen, openApp, t }) => {
  const page = await openApp(
    await api.createSession('maryam@example.com'),
    '/notifications',
  );
  await expect(page.getByText(t('notifications.markAllRead'))).toBeVisible();
  await captureScreen(page, 'notifications');

  await openSettings(page, t);
  await captureScreen(page, 'notifications-settings');
});

test('settings without push', async ({ api, captureScreen, openApp, t }) => {
  const member = await api.createCandidate('female', 'Maryam');
  const me = await api.sendRequest('GET', '/me', member);
  me.capabilities.canSendPush = false;
  const page = await openApp(member, '/notifications', newPage =>
    newPage.route(`${API_URL}/me`, route => route.fulfill({ json: me })),
  );

  await openSettings(page, t);

  await expect(
    page.getByText(t('notifications.settings.unavailable.title')),
  ).toBeVisible();
  await captureScreen(page, 'notifications-settings-unavailable');
});

test('empty list and push message', async ({
  api,
  captureScreen,
  openApp,
  t,
}) => {
  const page = await openApp(
    await api.createCandidate('female', 'Maryam'),
    '/notifications',
  );
  await expect(page.getByText(t('notifications.empty.title'))).toBeVisible();
  await captureScreen(page, 'notifications-empty');

  await page.evaluate(() =>
    globalThis.baytainFakes.push.emitTestNotification(),
  );
  await expect(page.getByRole('status')).toBeInViewport();
  await captureScreen(page, 'notifications-push-message');
});

for (const [stateName, interceptRequests, getStateLocator] of [
  ['loading', stallRequests, page => page.getByRole('progressbar')],
  ['error', failRequests, (page, t) => getButton(page, t('common.retry'))],
  ['offline', abortRequests, (page, t) => getButton(page, t('common.retry'))],
]) {
  test(stateName, async ({ api, captureScreen, openApp, t }) => {
    const member = await api.createCandidate('female', 'Maryam');
    // The prefix also matches /notification-preferences.
    const page = await openApp(member, '/notifications', newPage =>
      interceptRequests(newPage, '/notification'),
    );
    const settingsButton = getButton(page, t('notifications.settings.title'));
    await expect(settingsButton).toBeVisible();
    await expect(getStateLocator(page, t)).toBeVisible();
    await captureScreen(page, `notifications-${stateName}`);

    await settingsButton.click();
    await expect(settingsButton).toBeHidden();
    await expect(getStateLocator(page, t)).toBeVisible();
    await captureScreen(page, `notifications-settings-${stateName}`);
  });
}

test('guardian', async ({ api, captureScreen, openApp, t }) => {
  const candidate = await api.createCandidate('female', 'Maryam');
  const guardian = await api.createGuardian('Imran Siddiqui', [candidate]);
  await api.createAcceptedInterest(
    candidate,
    await api.createCandidate('male', 'Hamza'),
  );
  await api.sendInterest(await api.createCandidate('male', 'Yusuf'), candidate);
  const page = await openApp(guardian);

  await page.getByRole('tab', { name: t('common.tabs.notifications') }).click();
  const notification = page.getByRole('button', { name: 'Yusuf' });
  await expect(notification).toBeVisible();
  await captureScreen(page, 'notifications-guardian');

  await pressButton(page, t('notifications.markAllRead'));
  await expect(
    page.getByRole('img', { name: t('notifications.unread') }),
  ).toHaveCount(0);
  await captureScreen(page, 'notifications-guardian-read');

  await openSettings(page, t);
  await captureScreen(page, 'notifications-guardian-settings');
});

test('push permission denied', async ({ api, captureScreen, openApp, t }) => {
  const page = await openApp(
    await api.createCandidate('female', 'Maryam'),
    '/settings',
  );
  await page.evaluate(() => {
    globalThis.baytainFakes.push.register = async () => null;
  });

  await page
    .getByRole('button', { name: t('common.tabs.notifications') })
    .click();

  await expect(
    page.getByText(t('notifications.settings.denied.title')),
  ).toBeVisible();
  await captureScreen(page, 'notifications-settings-denied');
});
