import { getButton } from '../support/buttons';
import {
  createChat,
  createMessages,
  ERROR_ACKNOWLEDGEMENT,
  getBubble,
  getComposer,
  interceptMessages,
  LONG_NAME,
  REJECTED_BODY,
  sendMessage,
  UNACKNOWLEDGED_BODY,
} from '../support/chat';
import { expect, test } from '../support/fixtures';
import { setChatAccess } from '../support/guardians';
import {
  abortRequests,
  disableNetwork,
  failRequests,
  stallRequests,
} from '../support/network';

for (const [state, interceptRequests, getIndicator] of [
  [
    'loading',
    stallRequests,
    (page, t) => page.getByRole('progressbar', { name: t('common.loading') }),
  ],
  [
    'error',
    failRequests,
    (page, t) => page.getByText(t('common.errorView.title')),
  ],
  [
    'offline',
    abortRequests,
    (page, t) => page.getByText(t('common.offlineView.message')),
  ],
]) {
  test(`${state} state`, async ({ api, captureScreen, openApp, t }) => {
    const { maryam, chatPath } = await createChat(api);

    const page = await openApp(maryam, '/chats', newPage =>
      interceptRequests(newPage, '/chats'),
    );
    await expect(
      page.getByRole('heading', { name: t('common.tabs.chats') }),
    ).toBeVisible();
    await expect(getIndicator(page, t)).toBeVisible();
    await captureScreen(page, `chats-${state}`);

    await page.goto(chatPath);
    await expect(
      page.getByRole('button', { name: t('common.back') }),
    ).toBeVisible();
    await expect(getIndicator(page, t)).toBeVisible();
    await captureScreen(page, `chat-${state}`);
  });
}

test('message states', async ({ api, captureScreen, openApp, t }) => {
  const maryam = await api.createCandidate('female', 'Maryam');
  const yusuf = await api.createCandidate('male', 'Yusuf', { city: 'Leeds' });
  await api.createGuardian('Imran Siddiqui', [maryam]);
  await setChatAccess(api, maryam, true);
  const { id } = await api.createAcceptedInterest(yusuf, maryam);
  const reply =
    'Wa alaikum assalam. Of course. My father would be glad to talk.';
  await createMessages(yusuf, id, [
    'Assalamu alaikum, Maryam. May my parents call yours this weekend?',
  ]);
  await createMessages(maryam, id, [reply]);
  const page = await openApp(maryam, `/chat/${id}`, interceptMessages);
  const readerPage = await openApp(yusuf, `/chat/${id}`);
  await expect(getBubble(page, reply)).toContainText(t('chat.status.read'));
  await readerPage.close();
  await createMessages(maryam, id, ['Sunday after Asr suits us well.']);
  const recipientPage = await openApp(yusuf, '/chats');
  await expect(page.getByText(t('chat.status.delivered'))).toBeVisible();
  await recipientPage.close();

  const { code, message } = ERROR_ACKNOWLEDGEMENT.error;
  const toastText = t(`serverErrors.${code}`, { defaultValue: message });

  await sendMessage(page, t, 'My mother would like to join too.');
  await sendMessage(page, t, REJECTED_BODY);
  await expect(page.getByText(toastText)).toBeInViewport();
  await sendMessage(page, t, UNACKNOWLEDGED_BODY);

  await expect(getBubble(page, UNACKNOWLEDGED_BODY)).toBeInViewport({
    ratio: 1,
  });
  await expect(page.getByText(toastText)).not.toBeInViewport();
  await captureScreen(page, 'chat');
  await page.getByRole('button', { name: REJECTED_BODY }).click();
  await expect(
    page.getByRole('button', { name: t('offline.outbox.discard') }),
  ).toBeInViewport({ ratio: 1 });
  await captureScreen(page, 'chat-failed-message');
});

test('new thread and a long draft', async ({
  api,
  captureScreen,
  openApp,
  t,
}) => {
  const { maryam, chatPath } = await createChat(api);
  const page = await openApp(maryam, chatPath);
  await expect(page.getByText(t('chat.opening.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'chat-empty');

  await getComposer(page, t).fill(
    'My family would be glad to meet yours. '.repeat(52),
  );

  await expect(page.getByText(t('chat.composer.tooLong'))).toBeVisible();
  await captureScreen(page, 'chat-draft-too-long');
});

test('notices, scripts and a closed thread', async ({
  api,
  captureScreen,
  openApp,
  t,
}) => {
  const { maryam, yusuf, interestId, chatPath } = await createChat(
    api,
    LONG_NAME,
  );
  await api.createGuardian('Khalid Rahman', [yusuf]);
  await createMessages(yusuf, interestId, [
    'السلام عليكم ورحمة الله، كيف حال العائلة؟ أتمنى أن تكونوا جميعًا بخير.',
  ]);
  await createMessages(maryam, interestId, [
    'وعلیکم السلام، سب خیریت سے ہیں۔ آپ کے والدین کیسے ہیں؟',
  ]);
  await setChatAccess(api, yusuf, true);
  await createMessages(yusuf, interestId, ['They are well, alhamdulillah.']);
  const page = await openApp(maryam, chatPath);
  await expect(page.getByRole('article').last()).toBeVisible();
  await captureScreen(page, 'chat-notices');

  await api.sendRequest('PUT', `/blocks/${maryam.profileId}`, yusuf);

  await expect(page.getByText(t('chat.restriction.closed'))).toBeVisible();
  await expect(
    page.getByTestId('member-photo').filter({ visible: true }),
  ).toHaveCount(0);
  await captureScreen(page, 'chat-closed');
});

test('long thread', async ({ api, captureScreen, openApp, t }) => {
  const { maryam, yusuf, interestId, chatPath } = await createChat(api);
  await createMessages(yusuf, interestId, [
    'My family would be glad to meet yours, whenever it suits your parents. '.repeat(
      22,
    ),
    `https://example.com/${'directions'.repeat(9)}`,
    'Ameen',
  ]);
  const page = await openApp(maryam, chatPath);
  const lastBubble = getBubble(page, 'Ameen');
  const scrollButton = getButton(page, t('chat.history.scrollToLatest'));
  await lastBubble.hover();
  await page.mouse.wheel(0, -10_000);
  await expect(scrollButton).toBeVisible();
  await captureScreen(page, 'chat-scrolled');

  await scrollButton.click();
  await expect(lastBubble).toBeInViewport({ ratio: 1 });
  await disableNetwork(page);

  await expect(page.getByText(t('offline.note.title')).last()).toBeVisible();
  await expect(lastBubble).toBeInViewport({ ratio: 1 });
  await captureScreen(page, 'chat-cached');
});
