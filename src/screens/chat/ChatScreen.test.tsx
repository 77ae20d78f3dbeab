import { screen, userEvent } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import {
  buildChat,
  buildChatState,
  buildGuardianOptions,
  buildMessage,
} from '../../../test-support/factories/chat';
import { buildInterestSummary } from '../../../test-support/factories/members';
import { pressButton } from '../../../test-support/pressButton';
import { receiveMessage, renderChat } from '../../../test-support/renderChat';
import MessageBubble from './MessageBubble';

jest.mock('./MessageBubble', () =>
  jest.fn(jest.requireActual('./MessageBubble').default),
);

const UNAVAILABLE_CARD = {
  access: 'unavailable',
  id: 'profile-yusuf',
  displayName: 'Yusuf',
  isBlocked: false,
};

function setFontScale(fontScale) {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
}

function listRenderedBodies() {
  return MessageBubble.mock.calls.map(([{ row }]) => row.body);
}

beforeEach(() => setFontScale(1));

test.each([
  ['awaiting_acceptance', 'pending', 'Chat opens after acceptance'],
  ['closed', 'accepted', 'This chat is closed'],
  ['paused', 'accepted', 'This chat is paused'],
])(
  '%s with interest status %s disables sending and gives the reason',
  async (sendRestriction, status, reason) => {
    const interest = buildInterestSummary({ status });

    await renderChat(buildChat({ interest, state: { sendRestriction } }));

    expect(screen.getByText(reason)).toBeVisible();
    expect(screen.getByLabelText('Write a message')).toBeDisabled();
  },
);

test('a declined interest has no composer', async () => {
  await renderChat(
    buildChat({
      interest: buildInterestSummary({ status: 'declined' }),
      state: { sendRestriction: 'awaiting_acceptance' },
    }),
  );

  expect(screen.getByText('This interest has ended')).toBeVisible();
  expect(screen.queryByLabelText('Write a message')).toBeNull();
});

test('with large text, the explanation of a restriction opens in a dialog', async () => {
  setFontScale(2);
  await renderChat(buildChat({ state: { sendRestriction: 'closed' } }));

  await pressButton('Details');

  expect(screen.getByText(/You can still read it/)).toBeOnTheScreen();
});

test.each([
  [true, /^You blocked this member/],
  [false, /^You can still read it/],
])(
  'a closed chat with isBlocked %s says %s',
  async (isBlocked, expectedText) => {
    await renderChat(
      buildChat({
        otherProfile: { ...UNAVAILABLE_CARD, isBlocked },
        state: { sendRestriction: 'closed' },
      }),
    );

    expect(screen.getByText(expectedText)).toBeVisible();
  },
);

test('the header does not open an unavailable profile', async () => {
  await renderChat(buildChat({ otherProfile: UNAVAILABLE_CARD }));

  expect(screen.getByRole('button', { name: /^Yusuf/ })).toBeDisabled();
});

test('conversation:closed disables sending and keeps the draft', async () => {
  const { emitEvent, server } = await renderChat();
  await userEvent.paste(screen.getByLabelText('Write a message'), 'Draft');
  server.routes['GET /chats/interest-1'] = () => new Promise(() => {});

  await emitEvent('conversation:closed', {
    interestId: 'interest-1',
    profileId: 'profile-maryam',
    state: buildChatState({ sendRestriction: 'closed' }),
  });

  expect(
    await screen.findByRole('button', { name: 'Send', disabled: true }),
  ).toBeVisible();
  expect(screen.getByDisplayValue('Draft')).toBeVisible();
});

test.each([
  [true, false, 'Your guardian can read this chat'],
  [false, true, 'Yusuf’s guardian can read this chat'],
  [true, true, 'Your guardian and Yusuf’s can read this chat'],
])(
  'own access %s and other access %s show "%s"',
  async (canOwnGuardianRead, canOtherGuardianRead, expectedText) => {
    await renderChat(
      buildChat({ state: { canOwnGuardianRead, canOtherGuardianRead } }),
    );

    expect(screen.getByText(expectedText)).toBeVisible();
  },
);

test.each([
  ['Manage', 'Privacy', undefined],
  ['Open Yusuf’s profile', 'ProfileDetail', { profileId: 'profile-yusuf' }],
])('"%s" opens %s', async (name, screenName, params) => {
  const { onNavigate } = await renderChat(
    buildChat({ state: { canOwnGuardianRead: true } }),
  );

  await pressButton(name);

  expect(onNavigate).toHaveBeenCalledWith(screenName, params);
});

test('a notice names the member whose guardian access changed', async () => {
  const notice = buildMessage(1, { kind: 'guardian_access_ended', body: null });

  await renderChat(buildChat({ messages: [notice] }));

  expect(
    screen.getByText('Yusuf’s guardian can no longer read this chat'),
  ).toBeOnTheScreen();
});

test('prevents screen capture', async () => {
  const { services } = await renderChat();

  expect(services.screenCapture.preventCapture).toHaveBeenCalled();
});

test('typing renders no row', async () => {
  await renderChat();
  MessageBubble.mockClear();

  await userEvent.type(screen.getByLabelText('Write a message'), 'Salaam');

  expect(listRenderedBodies()).toEqual([]);
});

test('an incoming message renders only its own row', async () => {
  const { server } = await renderChat();
  MessageBubble.mockClear();

  await receiveMessage(server, 2);

  expect(listRenderedBodies()).toEqual(['Message 2']);
});

describe('for a guardian', () => {
  const chat = buildChat({ state: { sendRestriction: 'guardian_read_only' } });

  test('has no composer', async () => {
    await renderChat(chat, buildGuardianOptions());

    expect(screen.queryByLabelText('Write a message')).toBeNull();
  });

  test('names the candidate in the opening line', async () => {
    await renderChat(chat, buildGuardianOptions());

    expect(
      screen.getByText(/^Maryam accepted Yusuf’s interest/),
    ).toBeOnTheScreen();
  });

  test('names the sender in a bubble', async () => {
    await renderChat(chat, buildGuardianOptions());

    expect(screen.getByRole('article')).toHaveTextContent(/^Yusuf/);
  });

  test('sends no receipt', async () => {
    const { server } = await renderChat(chat, buildGuardianOptions());

    await receiveMessage(server, 2);

    expect(server.listRequests('message:delivered')).toEqual([]);
    expect(server.listRequests('message:read')).toEqual([]);
  });

  test('the end of access erases the cached thread', async () => {
    const { emitEvent, store } = await renderChat(chat, buildGuardianOptions());

    await emitEvent('chat:access', {
      profileId: 'profile-maryam',
      isAllowed: false,
    });

    expect(await screen.findByText('Maryam’s chats are private')).toBeVisible();
    expect(JSON.stringify(store.getState())).not.toContain('Message 1');
  });
});
