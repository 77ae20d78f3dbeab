import { randomUUID } from 'node:crypto';
import { io } from 'socket.io-client';
import { API_URL } from './addresses';
import { getButton } from './buttons';

export const LONG_NAME = 'Muhammad Abdurrahman ibn Yusuf al-Hashim';
export const REJECTED_BODY = 'Shall we say four o’clock?';
export const UNACKNOWLEDGED_BODY = 'Speak soon, in sha Allah.';
export const ERROR_ACKNOWLEDGEMENT = {
  error: {
    code: 'rate_limit_exceeded',
    message:
      'That was too many in a short time. Please wait a little and try again.',
  },
};

/** Rejects the message REJECTED_BODY and drops UNACKNOWLEDGED_BODY. */
export function interceptMessages(page) {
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
