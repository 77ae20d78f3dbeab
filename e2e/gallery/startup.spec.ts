import { expect, test } from '../support/fixtures';
import { abortRequests, stallRequests } from '../support/network';

test('splash', async ({ api, captureScreen, openApp }) => {
  const member = await api.createCandidate('female', 'Maryam');

  const page = await openApp(member, '/', newPage =>
    stallRequests(newPage, '/me'),
  );

  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'startup-splash');
});

test('first start without a network', async ({
  api,
  captureScreen,
  openApp,
  t,
}) => {
  const member = await api.createCandidate('female', 'Maryam');

  const page = await openApp(member, '/', newPage =>
    abortRequests(newPage, '/me'),
  );

  await expect(page.getByText(t('common.offlineView.title'))).toBeVisible();
  await captureScreen(page, 'startup-offline');
});

test('recovery', async ({ api, captureScreen, openApp, t }) => {
  const member = await api.createCandidate('female', 'Maryam');

  const page = await openApp(member, '/', newPage =>
    newPage.route('**/me', route => route.fulfill({ json: {} })),
  );

  await expect(page.getByText(t('errors.recovery.title'))).toBeVisible();
  await captureScreen(page, 'startup-recovery');
});
