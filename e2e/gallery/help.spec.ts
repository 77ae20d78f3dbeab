import { API_URL } from '../support/addresses';
import { pressButton } from '../support/buttons';
import { expect, test } from '../support/fixtures';
import { abortRequests, failRequests, stallRequests } from '../support/network';

test('help and a document', async ({
  api,
  captureScreen,
  language,
  openApp,
  t,
}) => {
  const getDocument = slug =>
    api.sendRequest('GET', `/documents/${slug}?language=${language}`);
  const help = await getDocument('help');
  const safetyAdvice = await getDocument('safety-advice');
  const member = await api.createSession('maryam@example.com');
  const page = await openApp(member, '/settings');

  await pressButton(page, t('settings.help'));
  await pressButton(page, help.sections[1].heading);
  await captureScreen(page, 'help');

  await page.getByText(t('legal.contact.title')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'help-documents');

  await pressButton(page, safetyAdvice.title);
  await expect(page.getByText(safetyAdvice.summary)).toBeVisible();
  await captureScreen(page, 'help-safety-advice');
});

test('privacy policy', async ({ api, captureScreen, openApp, t }) => {
  const member = await api.createSession('maryam@example.com');
  const page = await openApp(member, '/settings');
  const link = page.getByRole('link', { name: t('auth.documents.privacy') });

  await stallRequests(page, '/documents');
  await link.click();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'help-privacy-policy-loading');

  await page.unrouteAll();
  await page.goto('/settings');
  await link.click();
  await expect(page.getByText(t('legal.contact.title'))).toBeVisible();
  await captureScreen(page, 'help-privacy-policy');
});

for (const [state, interceptRequests] of Object.entries({
  loading: stallRequests,
  offline: abortRequests,
  error: failRequests,
})) {
  test(`help ${state}`, async ({ api, captureScreen, openApp, t }) => {
    const member = await api.createSession('maryam@example.com');
    const page = await openApp(member, '/settings');
    await interceptRequests(page, '/documents');

    await pressButton(page, t('settings.help'));

    await expect(
      state === 'loading'
        ? page.getByRole('progressbar')
        : page.getByRole('button', { name: t('common.retry') }),
    ).toBeVisible();
    await captureScreen(page, `help-${state}`);
  });
}

test('public page', async ({ captureScreen, language, page }) => {
  await page.goto(`${API_URL}/pages/delete-account`);

  await expect(page.locator('html')).toHaveAttribute('lang', language);
  await captureScreen(page, 'help-public-page');
});
