import { pressButton } from '../support/buttons';
import { expect, test } from '../support/fixtures';
import { abortRequests, failRequests, stallRequests } from '../support/network';

test('splash', async ({ api, captureScreen, openApp, t }) => {
  const member = await api.createCandidate('female', 'Maryam');

  const page = await openApp(member, '/', newPage =>
    stallRequests(newPage, '/me'),
  );

  await expect(page.getByText(t('common.tagline'))).toBeVisible();
  await captureScreen(page, 'startup-splash');
});

for (const [state, interceptRequests] of Object.entries({
  offline: abortRequests,
  error: failRequests,
})) {
  test(`first start ${state}`, async ({ api, captureScreen, openApp, t }) => {
    const member = await api.createCandidate('female', 'Maryam');

    const page = await openApp(member, '/', newPage =>
      interceptRequests(newPage, '/me'),
    );

    await expect(page.getByText(t(`common.${state}View.title`))).toBeVisible();
    await captureScreen(page, `startup-${state}`);
  });
}

test('recovery', async ({ api, captureScreen, openApp, t }) => {
  const member = await api.createCandidate('female', 'Maryam');

  const page = await openApp(member, '/', newPage =>
    newPage.route('**/me', route => route.fulfill({ json: {} })),
  );

  await expect(page.getByText(t('errors.recovery.title'))).toBeVisible();
  await captureScreen(page, 'startup-recovery');

  await pressButton(page, t('errors.recovery.signOut'));
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, 'startup-recovery-sign-out');
});
