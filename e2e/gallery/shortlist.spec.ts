import { expect, test } from '../support/fixtures';
import {
  disableNetwork,
  failRequests,
  stallRequests,
} from '../support/network';

test('entries and a waiting removal', async ({
  api,
  captureScreen,
  openApp,
  t,
}) => {
  const member = await api.createSession('maryam@example.com');
  const { items } = await api.sendRequest('GET', '/shortlist', member);
  const page = await openApp(member, '/shortlist');
  const removeButton = page.getByRole('button', {
    name: t('shortlist.remove', { name: items[0].card.displayName }),
  });
  await expect(removeButton).toBeVisible();
  await captureScreen(page, 'shortlist');

  await disableNetwork(page);
  await removeButton.click();

  await expect(
    page.getByText(t('shortlist.waitingChanges', { count: 1 })),
  ).toBeVisible();
  await captureScreen(page, 'shortlist-offline');
});

test('empty state', async ({ api, captureScreen, openApp, t }) => {
  const page = await openApp(
    await api.createSession('hana@example.com'),
    '/shortlist',
  );

  await expect(page.getByText(t('shortlist.empty.title'))).toBeVisible();
  await captureScreen(page, 'shortlist-empty');
});

test('error and loading states', async ({ api, captureScreen, openApp, t }) => {
  const member = await api.createSession('maryam@example.com');
  const page = await openApp(member, '/shortlist', newPage =>
    failRequests(newPage, '/shortlist'),
  );
  await expect(page.getByText(t('common.errorView.title'))).toBeVisible();
  await captureScreen(page, 'shortlist-error');

  await stallRequests(page, '/shortlist');
  await page.getByRole('button', { name: t('common.retry') }).click();

  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'shortlist-loading');
});
