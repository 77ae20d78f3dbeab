import { pressButton } from '../support/buttons';
import {
  createChat,
  interceptMessages,
  LONG_NAME,
  REJECTED_BODY,
  sendMessage,
} from '../support/chat';
import { expect, test } from '../support/fixtures';
import { disableNetwork } from '../support/network';

test('list', async ({ api, captureScreen, openApp, t }) => {
  const page = await openApp(
    await api.createSession('maryam@example.com'),
    '/chats',
  );
  await expect(page.getByRole('button', { name: 'Yusuf' })).toBeVisible();
  await captureScreen(page, 'chats');

  await disableNetwork(page);
  await expect(page.getByText(t('offline.note.title'))).toBeVisible();
  await captureScreen(page, 'chats-cached');
});

test('empty list', async ({ api, captureScreen, openApp, t }) => {
  const page = await openApp(
    await api.createCandidate('female', 'Maryam'),
    '/chats',
  );

  await expect(page.getByText(t('chat.list.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'chats-empty');
});

test('list with a long name, a new chat and a failed message', async ({
  api,
  captureScreen,
  openApp,
  t,
}) => {
  const { maryam, chatPath } = await createChat(api);
  await api.createAcceptedInterest(
    await api.createCandidate('male', LONG_NAME, { portraitNumber: 9 }),
    maryam,
  );
  const page = await openApp(maryam, chatPath, interceptMessages);
  await sendMessage(page, t, REJECTED_BODY);
  await expect(page.getByRole('status')).toBeVisible();
  await expect(page.getByRole('status')).toBeHidden();

  await pressButton(page, t('common.back'));
  await page.getByRole('tab', { name: t('common.tabs.chats') }).click();

  await expect(
    page.getByRole('button', { name: t('chat.status.failed') }),
  ).toBeVisible();
  await captureScreen(page, 'chats-long-content');
});
