import { pressDialogButton } from '../support/buttons';
import { expect, test } from '../support/fixtures';

let yusuf, maryam;

test.beforeEach(async ({ api }) => {
  yusuf = await api.createCandidate('male', 'Yusuf');
  maryam = await api.createCandidate('female', 'Maryam');
});

test('a new notification raises the badge and opens its screen', async ({
  api,
  openApp,
}) => {
  const page = await openApp(maryam, '/interests/accepted');
  await expect(page.getByText('Nothing accepted yet')).toBeVisible();

  await api.sendInterest(yusuf, maryam, 'Assalamu alaikum');
  await page.getByRole('button', { name: 'Notifications, 1' }).click();
  await page.getByRole('button', { name: /Yusuf.*sent you interest/ }).click();

  await expect(page.getByText('Assalamu alaikum')).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Notifications', exact: true }),
  ).toBeVisible();
});

test('a guardian answers an interest from its notification', async ({
  api,
  openApp,
}) => {
  const guardian = await api.createGuardian('Imran', [maryam]);
  await api.sendInterest(yusuf, maryam);
  const page = await openApp(guardian);

  await page.getByRole('tab', { name: 'Notifications, 1' }).click();
  await page.getByRole('button', { name: /sent interest to.*Maryam/ }).click();
  await page.getByRole('button', { name: 'Accept', exact: true }).click();
  await pressDialogButton(page, 'Accept');

  await expect(page.getByRole('tab', { name: 'Accepted, 1' })).toBeVisible();
});
