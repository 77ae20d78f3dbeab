import { expect, test } from '../support/fixtures';
import { abortRequests } from '../support/network';
import { getSubscribeButton, purchasePremium } from '../support/premium';

async function getDailyInterestLimit(api, member) {
  const { interestQuota } = await api.sendRequest('GET', '/me', member);
  return interestQuota.dailyInterestLimit;
}

test('a purchase raises the daily limit', async ({ api, openApp, t }) => {
  const member = await api.createCandidate('female', 'Maryam');
  const page = await openApp(member, '/premium');

  await purchasePremium(page, t);

  await expect(page.getByText('Premium is yours')).toBeVisible();
  expect(await getDailyInterestLimit(api, member)).toBe(20);
});

test('a purchase updates a second device', async ({ api, openApp, t }) => {
  const member = await api.createCandidate('female', 'Maryam');
  const secondPage = await openApp(member, '/premium');
  await expect(getSubscribeButton(secondPage, t)).toBeVisible();

  await purchasePremium(await openApp(member, '/premium'), t);

  await expect(secondPage.getByText('Active until')).toBeVisible();
});

for (const [outcome, title] of [
  ['failed', 'The payment did not go through'],
  ['invalidReceipt', 'We could not start Premium'],
]) {
  test(`the outcome ${outcome} keeps the free plan`, async ({
    api,
    openApp,
    t,
  }) => {
    const member = await api.createCandidate('female', 'Maryam');
    const page = await openApp(member, '/premium');

    await purchasePremium(page, t, outcome);

    await expect(page.getByText(title)).toBeVisible();
    await expect(getSubscribeButton(page, t)).toBeEnabled();
    expect(await getDailyInterestLimit(api, member)).toBe(5);
  });
}

test('a receipt that did not reach the server is confirmed after a restart', async ({
  api,
  openApp,
  t,
}) => {
  const member = await api.createCandidate('female', 'Maryam');
  const page = await openApp(member, '/premium', newPage =>
    abortRequests(newPage, '/purchases'),
  );
  await purchasePremium(page, t);
  await expect(page.getByText('Your purchase is saved')).toBeVisible();

  await page.unrouteAll();
  await page.reload();

  await expect(page.getByText('Active until')).toBeVisible();
  expect(await getDailyInterestLimit(api, member)).toBe(20);
});

test('lapsed Premium offers the plan again', async ({ api, openApp, t }) => {
  const member = await api.createCandidate('female', 'Maryam', {
    isPremium: true,
  });
  await api.backdateRow('users', member.userId, 31 * 24);

  const page = await openApp(member, '/premium');

  await expect(getSubscribeButton(page, t)).toBeVisible();
});
