import { API_URL } from '../support/addresses';
import { expect, test as baseTest } from '../support/fixtures';
import { abortRequests, stallRequests } from '../support/network';
import { getSubscribeButton, purchasePremium } from '../support/premium';

const test = baseTest.extend({
  openPremium: ({ api, openApp }, provide) =>
    provide(async preparePage =>
      openApp(
        await api.createCandidate('female', 'Maryam'),
        '/premium',
        preparePage,
      ),
    ),
});

test('plan, and nothing to restore', async ({
  captureScreen,
  openPremium,
  t,
}) => {
  const page = await openPremium();

  await expect(getSubscribeButton(page, t)).toBeVisible();
  await captureScreen(page, 'premium-plan');

  await page.getByRole('button', { name: t('premium.restore') }).click();
  await expect(
    page.getByText(t('premium.notices.nothingToRestore.title')),
  ).toBeVisible();
  await captureScreen(page, 'premium-nothing-to-restore');
});

for (const [outcome, titleKey, screenName] of [
  ['completed', 'premium.notices.activated.title', 'premium-active'],
  ['pending', 'premium.notices.pending.title', 'premium-pending'],
  ['failed', 'premium.notices.failed.title', 'premium-failed'],
  ['cancelled', 'premium.notices.cancelled.title', 'premium-cancelled'],
  ['invalidReceipt', 'premium.rejectedTitle', 'premium-rejected'],
]) {
  test(`purchase outcome ${outcome}`, async ({
    captureScreen,
    openPremium,
    t,
  }) => {
    const page = await openPremium();

    await purchasePremium(page, t, outcome);

    await expect(page.getByText(t(titleKey))).toBeVisible();
    await captureScreen(page, screenName);
  });
}

test('loading', async ({ captureScreen, openPremium, t }) => {
  const page = await openPremium(newPage => stallRequests(newPage, '/premium'));

  await expect(
    page.getByRole('heading', { name: t('premium.title') }),
  ).toBeVisible();
  await captureScreen(page, 'premium-loading');
});

test('offline', async ({ captureScreen, openPremium, t }) => {
  const page = await openPremium(newPage => abortRequests(newPage, '/premium'));

  await expect(page.getByText(t('common.offlineView.title'))).toBeVisible();
  await captureScreen(page, 'premium-offline');
});

test('unconfirmed receipt', async ({ captureScreen, openPremium, t }) => {
  const page = await openPremium(newPage =>
    abortRequests(newPage, '/purchases'),
  );

  await purchasePremium(page, t);

  await expect(
    page.getByText(t('premium.notices.unconfirmed.title')),
  ).toBeVisible();
  await captureScreen(page, 'premium-unconfirmed');
});

test('unavailable', async ({ captureScreen, openPremium, t }) => {
  const page = await openPremium(newPage =>
    newPage.route(`${API_URL}/me`, async route => {
      const response = await route.fetch();
      const json = await response.json();
      json.capabilities.billingStores = [];
      await route.fulfill({ response, json });
    }),
  );

  await page
    .getByText(t('premium.notices.unavailable.title'))
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'premium-unavailable');
});

test('price loading, then its timeout', async ({
  api,
  captureScreen,
  openApp,
  t,
}) => {
  const member = await api.createCandidate('female', 'Maryam');
  const page = await openApp(member, '/settings', newPage =>
    newPage.clock.install(),
  );
  await page.evaluate(() => {
    window.baytainFakes.billing.getPlan = () => new Promise(() => {});
  });

  await page.getByRole('button', { name: t('settings.premium') }).click();
  await expect(page.getByText(t('premium.tagline'))).toBeVisible();
  await captureScreen(page, 'premium-price-loading');

  await page.clock.fastForward('15');
  await page
    .getByText(t('premium.notices.storeUnreachable.title'))
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'premium-store-unreachable');
});
