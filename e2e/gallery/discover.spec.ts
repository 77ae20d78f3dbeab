import { API_URL } from '../support/addresses';
import { expect, test } from '../support/fixtures';
import {
  abortRequests,
  disableNetwork,
  failRequests,
  stallRequests,
} from '../support/network';

const FEMALE = { context: 'female' };

async function openFilters(page, t) {
  await page.getByRole('button', { name: t('discover.filters.title') }).click();
}

async function applyFilters(page, t) {
  const applyButton = page.getByRole('button', {
    name: t('discover.filters.apply'),
  });
  await applyButton.click();
  await expect(applyButton).toBeHidden();
}

function getCheckbox(page, name) {
  return page.getByRole('checkbox', { name, exact: true });
}

test('suggestions and filters', async ({ api, captureScreen, openApp, t }) => {
  const page = await openApp(await api.createSession('yusuf@example.com'));
  await expect(page.getByTestId('member-photo').first()).toBeVisible();
  await captureScreen(page, 'discover');

  await page.getByTestId('photo-placeholder').first().scrollIntoViewIfNeeded();
  await captureScreen(page, 'discover-hidden-photo');

  await openFilters(page, t);
  await page
    .getByRole('button', { name: t('discover.filters.usePreferences') })
    .click();
  await getCheckbox(page, t('options.sect.sunni', FEMALE)).click();
  await page.getByRole('slider').first().scrollIntoViewIfNeeded();
  await captureScreen(page, 'discover-filters');

  await applyFilters(page, t);
  await expect(
    page.getByTestId('member-photo').locator('img').first(),
  ).toHaveJSProperty('complete', true);
  await captureScreen(page, 'discover-filtered');

  await openFilters(page, t);
  await getCheckbox(page, t('options.maritalHistory.widowed', FEMALE)).click();
  await applyFilters(page, t);
  await expect(page.getByText(t('discover.noMatches.title'))).toBeVisible();
  await captureScreen(page, 'discover-no-matches');
});

test('countries filter', async ({ api, captureScreen, openApp, t }) => {
  const page = await openApp(await api.createSession('yusuf@example.com'));

  await openFilters(page, t);
  await page.getByText(t('discover.filters.anyCountry')).click();

  await expect(page.getByPlaceholder(t('common.search'))).toBeVisible();
  await captureScreen(page, 'discover-filters-countries');
});

test('cached suggestions while offline', async ({
  api,
  captureScreen,
  openApp,
  t,
}) => {
  const page = await openApp(await api.createSession('maryam@example.com'));
  await expect(page.getByTestId('member-photo').first()).toBeVisible();
  await page.waitForLoadState('networkidle');

  await disableNetwork(page);

  await expect(page.getByText(t('offline.note.title'))).toBeVisible();
  await captureScreen(page, 'discover-offline-cached');
});

function returnEmptyPage(page, path) {
  return page.route(`${API_URL}${path}*`, route =>
    route.fulfill({ json: { items: [], nextCursor: null } }),
  );
}

for (const [stateName, interceptRequests, textKey] of [
  ['empty', returnEmptyPage, 'discover.empty.title'],
  ['error', failRequests, 'common.errorView.title'],
  ['offline', abortRequests, 'common.offlineView.message'],
]) {
  test(`${stateName} state`, async ({ api, captureScreen, openApp, t }) => {
    const member = await api.createSession('yusuf@example.com');

    const page = await openApp(member, '/', newPage =>
      interceptRequests(newPage, '/discover'),
    );

    await expect(page.getByText(t(textKey))).toBeVisible();
    await captureScreen(page, `discover-${stateName}`);
  });
}

test('loading state', async ({ api, captureScreen, openApp }) => {
  const member = await api.createSession('yusuf@example.com');

  const page = await openApp(member, '/', newPage =>
    stallRequests(newPage, '/discover'),
  );

  await expect(page.getByRole('tablist')).toBeVisible();
  await captureScreen(page, 'discover-loading');
});

for (const [verification, stage] of [
  ['none', 'not_started'],
  ['pending', 'in_review'],
  ['rejected', 'rejected'],
]) {
  test(`verification ${verification}`, async ({
    api,
    captureScreen,
    openApp,
    t,
  }) => {
    const member = await api.createCandidate('female', 'Amina', {
      verification,
    });

    const page = await openApp(member, '/discover');

    await expect(
      page.getByText(t(`discover.unverified.candidate.${stage}.title`)),
    ).toBeVisible();
    await captureScreen(page, `discover-verification-${verification}`);
  });
}

test('as a guardian', async ({ api, captureScreen, openApp, t }) => {
  const page = await openApp(await api.createSession('guardian@example.com'));
  await page
    .getByRole('button', { name: t('common.tabs.shortlist') })
    .first()
    .click();
  await expect(page.getByText(t('shortlist.addedByYou')).first()).toBeVisible();
  await captureScreen(page, 'shortlist-guardian');

  await page.getByRole('tab', { name: t('common.tabs.discover') }).click();
  const placeholder = page.getByTestId('photo-placeholder');
  const card = page.getByRole('button').filter({ has: placeholder }).first();
  await expect(card).toBeVisible();
  await captureScreen(page, 'discover-guardian');

  await card.click();
  const valueRow = page.getByRole('listitem').first();
  await expect(valueRow).toBeVisible();
  await captureScreen(page, 'profile-detail-guardian');

  await valueRow.scrollIntoViewIfNeeded();
  await captureScreen(page, 'profile-detail-guardian-values');
});
