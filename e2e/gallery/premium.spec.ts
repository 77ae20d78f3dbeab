import { API_URL } from '../support/addresses';
import { expect, test as baseTest } from '../support/fixtures';
import { abortRequests, failRequests, stallRequests } from '../support/network';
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
  ['invalidReceipt', 'premium.notices.rejected.title', 'premium-rejected'],
]) {
  test(`purchase outcome ${outcome}`, async ({
    captureScreen,
    openPremium,
    t,
  }) => {
    const page = await openPremium();

    await purchasePremium(page, t, outcome);

    await page.getByText(t(titleKey)).scrollIntoViewIfNeeded();
    await captureScreen(page, screenName);
  });
}

test('loading', async ({ captureScreen, openPremium }) => {
  const page = await openPremium(newPage => stallRequests(newPage, '/premium'));

  await expect(page.getByText('£9.99')).toBeVisible();
  await captureScreen(page, 'premium-loading');
});

for (const [state, interceptRequests] of Object.entries({
  offline: abortRequests,
  error: failRequests,
})) {
  test(state, async ({ captureScreen, openPremium, t }) => {
    const page = await openPremium(newPage =>
      interceptRequests(newPage, '/premium'),
    );

    await expect(page.getByText(t(`common.${state}View.title`))).toBeVisible();
    await captureScreen(page, `premium-${state}`);
  });
}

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
  await expect(page.getByText(t('premium.restore'))).toBeVisible();
  await captureScreen(page, 'premium-price-loading');

  await page.clock.fastForward('15');
  await page
    .getByText(t('premium.notices.storeUnreachable.title'))
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'premium-store-unreachable');
});
