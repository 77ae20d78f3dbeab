import { API_URL } from '../support/addresses';
import { expect, test } from '../support/fixtures';
import { stallRequests } from '../support/network';

async function openSettings(page, t) {
  await page
    .getByRole('button', { name: t('notifications.settings.title') })
    .click();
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

test('loading', async ({ api, captureScreen, openApp, t }) => {
  const member = await api.createCandidate('female', 'Maryam');

  const page = await openApp(member, '/notifications', newPage =>
    stallRequests(newPage, '/notifications'),
  );

  await expect(
    page.getByRole('heading', { name: t('common.tabs.notifications') }),
  ).toBeVisible();
  await captureScreen(page, 'notifications-loading');
});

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

  await notification.click();
  await page
    .getByRole('button', { name: t('interests.actions.accept'), exact: true })
    .click();
  await captureScreen(page, 'interests-guardian-accept-dialog');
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
