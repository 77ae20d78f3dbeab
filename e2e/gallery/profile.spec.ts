import { expect, test } from '../support/fixtures';
import { disableNetwork } from '../support/network';

for (const login of ['maryam', 'premium', 'pending', 'rejected']) {
  test(`Profile tab of ${login}`, async ({
    api,
    captureScreen,
    openApp,
    t,
  }) => {
    const page = await openApp(
      await api.createSession(`${login}@example.com`),
      '/profile',
    );

    await expect(page.getByText(t('profile.preview'))).toBeVisible();
    await captureScreen(page, `profile-tab-${login}`);
  });
}

test('Profile tab after sent interests', async ({
  api,
  captureScreen,
  openApp,
  t,
}) => {
  const member = await api.createCandidate('male', 'Yusuf');
  for (const name of ['Hana', 'Safiya']) {
    await api.sendInterest(member, await api.createCandidate('female', name));
  }
  const page = await openApp(member, '/profile');

  await page
    .getByRole('button', { name: t('profile.plan.free.title') })
    .scrollIntoViewIfNeeded();

  await captureScreen(page, 'profile-tab-quota');
});

test('Profile tab offline, locked, with a long name', async ({
  api,
  captureScreen,
  openApp,
  t,
}) => {
  const member = await api.createCandidate(
    'male',
    'Muhammad Abdurrahman ibn Khalid Al-Farsi',
    { locked: true },
  );
  const page = await openApp(member, '/profile');
  await expect(page.getByText(t('profile.preview'))).toBeVisible();

  await disableNetwork(page);

  await expect(page.getByText(t('offline.note.title'))).toBeVisible();
  await captureScreen(page, 'profile-tab-offline');
});
