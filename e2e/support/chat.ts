import { randomUUID } from 'node:crypto';
import { io } from 'socket.io-client';
import { API_URL } from './addresses';
import { getButton } from './buttons';

/** Creates Maryam and Yusuf, and an interest from Yusuf that Maryam has accepted. */
export async function createChat(api, senderName = 'Yusuf') {
  const maryam = await api.createCandidate('female', 'Maryam');
  const yusuf = await api.createCandidate('male', senderName, {
    city: 'Leeds',
  });
  const interest = await api.createAcceptedInterest(yusuf, maryam);
  return {
    maryam,
    yusuf,
    interestId: interest.id,
    chatPath: `/chat/${interest.id}`,
  };
}

/** Sends each of `bodies` from a temporary socket of `sender`. */
export async function createMessages(sender, interestId, bodies) {
  const socket = io(API_URL, {
    auth: { token: sender.token },
    forceNew: true,
    transports: ['websocket'],
  });
  try {
    for (const body of bodies) {
      const payload = { interestId, clientId: randomUUID(), body };
      const { error } = await socket.emitWithAck('message:send', payload);
      if (error) {
        throw new Error(`message:send failed with code ${error.code}`);
      }
    }
  } finally {
    socket.disconnect();
  }
}

export function getComposer(page, t) {
  return page.getByRole('textbox', { name: t('chat.composer.placeholder') });
}

export function getSendButton(page, t) {
  return getButton(page, t('chat.composer.send'));
}

export function getBubble(page, body) {
  return page
    .getByRole('article')
    .filter({ has: page.getByText(body, { exact: true }) });
}

export async function sendMessage(page, t, body) {
  await getComposer(page, t).fill(body);
  await getSendButton(page, t).click();
}
