import {
  createChat,
  createMessages,
  getBubble,
  getComposer,
  getSendButton,
  sendMessage,
} from '../support/chat';
import { expect, test } from '../support/fixtures';
import { recordApiRequests } from '../support/network';

function buildNumberedBodies(count) {
  return Array.from({ length: count }, (_, index) => `Message ${index + 1}`);
}

function scrollUpTo(page, body) {
  return expect(async () => {
    await page.mouse.wheel(0, -600);
    await expect(getBubble(page, body)).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });
}

test('acceptance 3: chat gate', async ({ api, openApp, t }) => {
  const sender = await api.createCandidate('male', 'Yusuf');
  const recipient = await api.createCandidate('female', 'Maryam');
  const interest = await api.sendInterest(sender, recipient);

  const page = await openApp(sender, `/chat/${interest.id}`);

  await expect(page.getByText('Chat opens after acceptance')).toBeVisible();
  await expect(getComposer(page, t)).not.toBeEditable();
  await expect(getSendButton(page, t)).toBeDisabled();
});

test('acceptance unlocks an open thread', async ({ api, openApp, t }) => {
  const sender = await api.createCandidate('male', 'Yusuf');
  const recipient = await api.createCandidate('female', 'Maryam');
  const interest = await api.sendInterest(sender, recipient);
  const page = await openApp(sender, `/chat/${interest.id}`);
  await expect(getComposer(page, t)).not.toBeEditable();

  await api.sendRequest('POST', `/interests/${interest.id}/accept`, recipient);

  await expect(getComposer(page, t)).toBeEditable();
});

test('a message is sent, then delivered, then read', async ({
  api,
  openApp,
  t,
}) => {
  const { maryam, yusuf, chatPath } = await createChat(api);
  const senderPage = await openApp(yusuf, chatPath);
  const bubble = getBubble(senderPage, 'Assalamu alaikum');

  await sendMessage(senderPage, t, 'Assalamu alaikum');
  await expect(bubble).toContainText('Sent');

  const recipientPage = await openApp(maryam, '/chats');
  await expect(bubble).toContainText('Delivered');

  await recipientPage.getByRole('button', { name: /^Yusuf, 1 unread/ }).click();
  await expect(bubble).toContainText('Read');
});

test('reading a chat clears the tab badge', async ({ api, openApp }) => {
  const { maryam, yusuf, interestId } = await createChat(api);
  await createMessages(yusuf, interestId, ['Salaam']);
  const page = await openApp(maryam, '/chats');
  await expect(page.getByRole('tab', { name: 'Chats, 1' })).toBeVisible();

  await page.getByRole('button', { name: /^Yusuf, 1 unread/ }).click();
  await expect(getBubble(page, 'Salaam')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(
    page.getByRole('tab', { name: 'Chats', exact: true }),
  ).toBeVisible();
});

test('an incoming message updates list and badge without a request', async ({
  api,
  openApp,
}) => {
  const { maryam, yusuf, interestId } = await createChat(api);
  await api.createAcceptedInterest(
    await api.createCandidate('male', 'Hamza'),
    maryam,
  );
  const page = await openApp(maryam, '/chats');
  const firstRowBox = await page
    .getByRole('button', { name: /^Hamza/ })
    .boundingBox();
  const requests = recordApiRequests(page);

  await createMessages(yusuf, interestId, ['Salaam', 'How is your family?']);

  const row = page.getByRole('button', {
    name: 'Yusuf, 2 unread messages, How is your family?',
  });
  await expect
    .poll(async () => (await row.boundingBox()).y)
    .toBe(firstRowBox.y);
  await expect(page.getByRole('tab', { name: 'Chats, 1' })).toBeVisible();
  expect(requests).toEqual([]);
});

test('opening Chat makes one API request', async ({ api, openApp }) => {
  const { maryam, yusuf, interestId } = await createChat(api);
  await createMessages(yusuf, interestId, buildNumberedBodies(60));
  const page = await openApp(maryam, '/chats');
  const row = page.getByRole('button', { name: /^Yusuf/ });
  await expect(row).toBeVisible();
  const requests = recordApiRequests(page);

  await row.click();

  await expect(getBubble(page, 'Message 60')).toBeInViewport();
  expect(requests).toEqual([`GET /chats/${interestId}`]);
});

test('an incoming message scrolls into view without a request', async ({
  api,
  openApp,
}) => {
  const { maryam, yusuf, interestId } = await createChat(api);
  await createMessages(yusuf, interestId, buildNumberedBodies(60));
  const page = await openApp(maryam, '/chats');
  await page.getByRole('button', { name: /^Yusuf/ }).click();
  await expect(getBubble(page, 'Message 60')).toBeInViewport();
  const requests = recordApiRequests(page);

  await createMessages(yusuf, interestId, ['A live message']);

  await expect(getBubble(page, 'A live message')).toBeInViewport({ ratio: 1 });
  expect(requests).toEqual([]);
});

test('paging to the first message keeps a bounded number of rows mounted', async ({
  api,
  openApp,
}) => {
  const { maryam, yusuf, interestId, chatPath } = await createChat(api);
  await createMessages(yusuf, interestId, buildNumberedBodies(110));
  const page = await openApp(maryam, chatPath);
  await getBubble(page, 'Message 110').hover();

  await scrollUpTo(page, 'Message 1');

  await expect(page.getByText('You accepted Yusuf’s interest.')).toBeVisible();
  expect(await page.getByRole('article').count()).toBeLessThan(50);
});

test('loading history keeps the scroll position', async ({ api, openApp }) => {
  const { maryam, yusuf, interestId, chatPath } = await createChat(api);
  await createMessages(yusuf, interestId, buildNumberedBodies(110));
  const page = await openApp(maryam, chatPath);
  const historyRoute = new Promise(resolve =>
    page.route(/beforeSequenceNumber=61/, resolve),
  );
  await getBubble(page, 'Message 110').hover();
  await scrollUpTo(page, 'Message 61');

  await (await historyRoute).continue();

  await expect(getBubble(page, 'Message 60')).toBeAttached();
  await expect(getBubble(page, 'Message 61')).toBeInViewport();
});

test('a message sent before the first socket connection appears', async ({
  api,
  openApp,
}) => {
  const { maryam, yusuf, interestId, chatPath } = await createChat(api);
  let allowConnection;
  const connectionAllowed = new Promise(resolve => (allowConnection = resolve));
  const page = await openApp(maryam, chatPath, newPage =>
    newPage.routeWebSocket(/socket\.io/, async socket => {
      await connectionAllowed;
      socket.connectToServer();
    }),
  );
  await expect(page.getByText('Begin with salaam')).toBeVisible();
  await createMessages(yusuf, interestId, buildNumberedBodies(3));

  allowConnection();

  await expect(page.getByRole('article')).toHaveCount(3);
});
