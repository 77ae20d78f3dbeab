import { createChat, createMessages } from '../support/chat';
import { expect, test } from '../support/fixtures';

test('paused thread', async ({ api, captureScreen, fontScale, openApp, t }) => {
  const { maryam, yusuf, interestId, chatPath } = await createChat(api);
  await createMessages(yusuf, interestId, ['Assalamu alaikum, Maryam.']);
  await api.sendRequest('PATCH', '/profile', yusuf, { displayName: 'Yousuf' });

  const page = await openApp(maryam, chatPath);

  await expect(page.getByText(t('chat.restriction.paused'))).toBeVisible();
  await captureScreen(page, 'chat-paused');

  // At a large font size, the explanation moves into a dialog.
  if (fontScale > 1) {
    await page
      .getByRole('button', { name: t('chat.banner.showDetails') })
      .click();
    await expect(page.getByRole('dialog')).toBeVisible();
    await captureScreen(page, 'chat-paused-reason');
  }
});

test('thread before acceptance', async ({ api, captureScreen, openApp, t }) => {
  const maryam = await api.createCandidate('female', 'Maryam');
  const yusuf = await api.createCandidate('male', 'Yusuf');
  const { id } = await api.sendInterest(yusuf, maryam);
  const stripText = t('chat.restriction.awaitingAcceptance');

  const senderPage = await openApp(yusuf, `/chat/${id}`);
  await expect(senderPage.getByText(stripText)).toBeVisible();
  await captureScreen(senderPage, 'chat-gate-sent');

  const recipientPage = await openApp(maryam, `/chat/${id}`);
  await expect(recipientPage.getByText(stripText)).toBeVisible();
  await captureScreen(recipientPage, 'chat-gate-received');

  await api.sendRequest('POST', `/interests/${id}/withdraw`, yusuf);
  await expect(
    recipientPage.getByText(t('chat.gate.ended.title')),
  ).toBeVisible();
  await captureScreen(recipientPage, 'chat-gate-ended');
});

test('thread of a blocked member', async ({
  api,
  captureScreen,
  openApp,
  t,
}) => {
  const { maryam, yusuf, interestId, chatPath } = await createChat(api);
  await createMessages(yusuf, interestId, ['Assalamu alaikum, Maryam.']);
  await api.sendRequest('PUT', `/blocks/${yusuf.profileId}`, maryam);

  const page = await openApp(maryam, chatPath);

  await expect(page.getByText(t('chat.restriction.closed'))).toBeVisible();
  await expect(page.getByRole('article')).toBeInViewport({ ratio: 1 });
  await captureScreen(page, 'chat-blocked');
});
