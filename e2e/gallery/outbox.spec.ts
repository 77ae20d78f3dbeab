import { createApiProxy } from '../support/apiProxy';
import { createChat, getBubble, sendMessage } from '../support/chat';
import { expect, test } from '../support/fixtures';
import { waitUntilStored } from '../support/storage';

test('unsent items', async ({ api, captureScreen, openApp, t }) => {
  const { maryam, yusuf, chatPath } = await createChat(api);
  const proxy = createApiProxy();
  const page = await openApp(maryam, chatPath, proxy.attach);
  await waitUntilStored(page, 'getChat');
  await proxy.disconnect();
  await sendMessage(page, t, 'Sunday after Asr suits us well.');
  await sendMessage(page, t, 'My mother would like to join too.');
  await expect(
    getBubble(page, 'My mother would like to join too.'),
  ).toBeVisible();

  await page.goto('/settings');
  await page.getByRole('button', { name: t('offline.outbox.title') }).click();
  await page
    .getByText(t('offline.outbox.waiting'), { exact: true })
    .first()
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'outbox-waiting');

  await api.sendRequest('PUT', `/blocks/${maryam.profileId}`, yusuf);
  proxy.reconnect();
  const discardButtons = page.getByRole('button', {
    name: t('offline.outbox.discard'),
  });
  await expect(discardButtons).toHaveCount(2);
  // The error toast covers the first item until it expires.
  await expect(page.getByRole('status')).toBeHidden();
  await discardButtons.first().scrollIntoViewIfNeeded();
  await captureScreen(page, 'outbox-failed');

  await discardButtons.last().click();
  await discardButtons.last().click();
  await expect(page.getByText(t('offline.outbox.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'outbox-empty');
});
