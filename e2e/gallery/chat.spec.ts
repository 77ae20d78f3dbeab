import {
  createChat,
  createMessages,
  getBubble,
  getComposer,
  sendMessage,
} from '../support/chat';
import { expect, test } from '../support/fixtures';
import { setChatAccess } from '../support/guardians';
import {
  abortRequests,
  disableNetwork,
  failRequests,
  stallRequests,
} from '../support/network';

const LONG_NAME = 'Muhammad Abdurrahman ibn Yusuf al-Hashim';
const REJECTED_BODY = 'Shall we say four o’clock?';
const UNACKNOWLEDGED_BODY = 'Speak soon, in sha Allah.';
const ERROR_ACKNOWLEDGEMENT = {
  error: {
    code: 'rate_limit_exceeded',
    message:
      'That was too many in a short time. Please wait a little and try again.',
  },
};

/** Rejects the message REJECTED_BODY and drops UNACKNOWLEDGED_BODY. */
function interceptMessages(page) {
  return page.routeWebSocket(/socket\.io/, socket => {
    const server = socket.connectToServer();
    socket.onMessage(packet => {
      if (packet.includes(REJECTED_BODY)) {
        const [, acknowledgementId] = packet.match(/^42(\d+)/);
        socket.send(
          `43${acknowledgementId}${JSON.stringify([ERROR_ACKNOWLEDGEMENT])}`,
        );
      } else if (!packet.includes(UNACKNOWLEDGED_BODY)) {
        server.send(packet);
      }
    });
  });
}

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
    'Wa alaikum assalam. We are all well. My father enjoyed your note.';
  await createMessages(yusuf, id, [
    'Assalamu alaikum, Maryam. Thank you for accepting. How is your family?',
  ]);
  await createMessages(maryam, id, [reply]);
  await createMessages(yusuf, id, [
    'That is kind of him. May my parents call him this weekend?',
  ]);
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
    page.getByRole('button', { name: t('chat.failed.retry') }),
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
      .getByRole('button', { name: t('chat.restriction.showReason') })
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
