import { createApiProxy } from '../support/apiProxy';
import {
  createChat,
  createMessages,
  getBubble,
  getComposer,
  sendMessage,
} from '../support/chat';
import { expect, test } from '../support/fixtures';
import {
  disableNetwork,
  enableNetwork,
  stallRequests,
} from '../support/network';
import { readStorage, waitUntilStored } from '../support/storage';

async function fetchMessageBodies(api, member, interestId) {
  const chat = await api.sendRequest('GET', `/chats/${interestId}`, member);
  return chat.messages.map(message => message.body);
}

test('acceptance 11: offline send', async ({ api, openApp, t }) => {
  const { maryam, yusuf, chatPath, interestId } = await createChat(api);
  const recipientPage = await openApp(maryam, chatPath);
  const senderPage = await openApp(yusuf, chatPath);
  await expect(getComposer(senderPage, t)).toBeEditable();

  await disableNetwork(senderPage);
  await sendMessage(senderPage, t, 'Salaam');
  await expect(senderPage.getByText('You are offline').last()).toBeVisible();
  await expect(getBubble(senderPage, 'Salaam')).toContainText('Waiting');
  expect(await fetchMessageBodies(api, maryam, interestId)).toEqual([]);
  await enableNetwork(senderPage);

  await expect(getBubble(senderPage, 'Salaam')).toContainText('Read');
  await expect(getBubble(recipientPage, 'Salaam')).toHaveCount(1);
  expect(await fetchMessageBodies(api, maryam, interestId)).toEqual(['Salaam']);
});

test('queued messages survive a restart and arrive in order', async ({
  api,
  openApp,
  t,
}) => {
  const { maryam, yusuf, chatPath, interestId } = await createChat(api);
  const proxy = createApiProxy();
  const page = await openApp(yusuf, chatPath, proxy.attach);
  await waitUntilStored(page, 'getChat');
  await proxy.disconnect();
  const bodies = ['First', 'Second', 'Third'];
  for (const body of bodies) {
    await sendMessage(page, t, body);
  }

  await page.reload();
  await expect(getBubble(page, 'Third')).toContainText('Waiting');
  proxy.reconnect();

  await expect(getBubble(page, 'Third')).toContainText('Sent');
  expect(await fetchMessageBodies(api, maryam, interestId)).toEqual(bodies);
});

test('a lost acknowledgement and a restart leave one message', async ({
  api,
  openApp,
  t,
}) => {
  const { maryam, yusuf, chatPath, interestId } = await createChat(api);
  const proxy = createApiProxy();
  const page = await openApp(yusuf, chatPath, proxy.attach);
  await waitUntilStored(page, 'getChat');
  proxy.dropNextAcknowledgement();
  await sendMessage(page, t, 'Salaam');
  await expect
    .poll(() => fetchMessageBodies(api, maryam, interestId))
    .toEqual(['Salaam']);

  await page.reload();
  await expect(getBubble(page, 'Salaam')).toContainText('Waiting');
  proxy.reconnect();

  await expect.poll(proxy.getSendCount).toBe(2);
  await expect(getBubble(page, 'Salaam')).toContainText(/Sent|Delivered/);
  expect(await fetchMessageBodies(api, maryam, interestId)).toEqual(['Salaam']);
});

test('reconnecting fetches a missed message', async ({ api, openApp, t }) => {
  const { maryam, yusuf, chatPath, interestId } = await createChat(api);
  const proxy = createApiProxy();
  const page = await openApp(maryam, chatPath, proxy.attach);
  await expect(getComposer(page, t)).toBeEditable();
  await proxy.disconnect();
  await createMessages(yusuf, interestId, ['Salaam']);

  proxy.reconnect();

  await expect(getBubble(page, 'Salaam')).toBeVisible();
});

test('reconnecting fetches a missed receipt', async ({ api, openApp }) => {
  const { maryam, yusuf, chatPath, interestId } = await createChat(api);
  await createMessages(yusuf, interestId, ['Salaam']);
  const proxy = createApiProxy();
  const page = await openApp(yusuf, chatPath, proxy.attach);
  await expect(getBubble(page, 'Salaam')).toContainText('Sent');
  await proxy.disconnect();
  await expect(
    getBubble(await openApp(maryam, chatPath), 'Salaam'),
  ).toBeVisible();

  proxy.reconnect();

  await expect(getBubble(page, 'Salaam')).toContainText('Read');
});

test('reconnecting fetches a missed interest', async ({ api, openApp }) => {
  const maryam = await api.createCandidate('female', 'Maryam');
  const proxy = createApiProxy();
  const page = await openApp(maryam, '/interests/received', proxy.attach);
  await expect(page.getByText('No interests yet')).toBeVisible();
  await proxy.disconnect();
  await api.sendInterest(
    await api.createCandidate('male', 'Yusuf'),
    maryam,
    'Salaam',
  );

  proxy.reconnect();

  await expect(page.getByText('Salaam')).toBeVisible();
});

for (const [screenName, endpointName, getPath] of [
  ['Discover', 'listSuggestions', () => '/discover'],
  ['a profile', 'getProfile', chat => `/profiles/${chat.yusuf.profileId}`],
  ['Interests', 'listInterests', () => '/interests/accepted'],
  ['Chats', 'listChats', () => '/chats'],
]) {
  test(`a cold start without a network opens ${screenName} from the cache`, async ({
    api,
    openApp,
  }) => {
    const chat = await createChat(api, 'Dawud');
    const proxy = createApiProxy();
    const page = await openApp(chat.maryam, getPath(chat), proxy.attach);
    await waitUntilStored(page, endpointName);
    await proxy.disconnect();

    await page.reload();

    await expect(
      page.getByText('Showing what was saved').filter({ visible: true }),
    ).toBeVisible();
    await expect(
      page.getByText('Dawud').filter({ visible: true }).first(),
    ).toBeVisible();
  });
}

test('a request that times out after 15 seconds offers Retry', async ({
  api,
  openApp,
}) => {
  const maryam = await api.createCandidate('female', 'Maryam');
  const page = await openApp(maryam, '/profile', newPage =>
    newPage.clock.install(),
  );
  await stallRequests(page, '/chats');
  await page.getByRole('tab', { name: 'Chats' }).click();
  await expect(
    page.getByRole('progressbar', { name: 'Loading' }),
  ).toBeVisible();

  await page.clock.fastForward(15_000);

  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
});

test('a revoked session erases local storage', async ({ api, openApp }) => {
  const { maryam } = await createChat(api);
  const page = await openApp(maryam, '/chats');
  await waitUntilStored(page, 'Yusuf');

  await api.sendRequest('POST', '/auth/sign-out', maryam);

  await expect(page.getByRole('button', { name: 'Skip' })).toBeVisible();
  expect(await readStorage(page)).not.toMatch(/Maryam|Yusuf|token/);
});
