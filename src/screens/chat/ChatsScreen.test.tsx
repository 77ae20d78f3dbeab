import { act, screen, userEvent } from '@testing-library/react-native';
import {
  buildChatSummary,
  buildGuardianOptions,
  buildMessage,
} from '../../../test-support/factories/chat';
import { buildProfileCard } from '../../../test-support/factories/members';
import {
  buildErrorResult,
  NETWORK_ERROR_RESULT,
} from '../../../test-support/fakeTransports';
import { receiveMessage } from '../../../test-support/renderChat';
import { renderScreen } from '../../../test-support/renderScreen';
import { writeQueued } from '../../store/outbox/outboxSlice';
import ProfileAvatar from '../shared/ProfileAvatar';
import ChatsScreen from './ChatsScreen';

jest.mock('../shared/ProfileAvatar', () => jest.fn(() => null));

const HAMZA_CHAT = buildChatSummary({
  id: 'conversation-2',
  interestId: 'interest-2',
  otherProfile: buildProfileCard({ id: 'profile-hamza', displayName: 'Hamza' }),
  lastMessage: null,
});

function renderChats(items, options = {}) {
  return renderScreen(ChatsScreen, {
    routes: {
      'GET /chats': { items, nextCursor: null },
      'message:delivered': {},
    },
    ...options,
  });
}

test('shows the empty state', async () => {
  await renderChats([]);

  expect(await screen.findByText('No chats yet')).toBeVisible();
});

test('a row opens its thread', async () => {
  const { onNavigate } = await renderChats([
    buildChatSummary({ unreadCount: 2 }),
  ]);

  await userEvent.press(
    await screen.findByRole('button', { name: /^Yusuf, 2 unread messages/ }),
  );

  expect(onNavigate).toHaveBeenCalledWith('Chat', { interestId: 'interest-1' });
});

test('a preview shows markup and placeholders literally', async () => {
  const body = '<b>100%</b> "{{count}}" $t(common.retry)';
  const lastMessage = buildMessage(1, { body });

  await renderChats([buildChatSummary({ lastMessage })]);

  expect(await screen.findByText(body)).toBeOnTheScreen();
});

test.each([
  ['the candidate', {}, 'You:'],
  ['a guardian', buildGuardianOptions(), 'Maryam:'],
])(
  'an outgoing preview names its sender for %s',
  async (_, options, expectedPrefix) => {
    const lastMessage = buildMessage(1, { senderUserId: 'user-maryam' });

    await renderChats([buildChatSummary({ lastMessage })], options);

    expect(await screen.findByText(expectedPrefix)).toBeOnTheScreen();
  },
);

test.each([
  ['Waiting', NETWORK_ERROR_RESULT],
  ['Not sent', buildErrorResult('rate_limit_exceeded')],
])('an unsent message is previewed as "%s"', async (status, result) => {
  const { server, store } = await renderChats([HAMZA_CHAT, buildChatSummary()]);
  server.routes['message:send'] = result;
  const args = { clientId: 'client-2', interestId: 'interest-1', body: 'Hi' };

  await act(async () =>
    store.dispatch(writeQueued({ type: 'sendMessage', args })),
  );

  expect(
    await screen.findByRole('button', { name: new RegExp(`${status}: Hi`) }),
  ).toHaveAccessibleName(/^Yusuf/);
});

test('an incoming message renders only the row of its chat', async () => {
  const { server } = await renderChats([HAMZA_CHAT, buildChatSummary()]);
  await screen.findByText('Message 1');
  ProfileAvatar.mockClear();

  await receiveMessage(server, 2, { sentAt: '2027-01-03T12:00:00Z' });

  const renderedIds = ProfileAvatar.mock.calls.map(([{ card }]) => card.id);
  expect(renderedIds).toEqual(['profile-yusuf']);
});

test('a guardian without access gets an explanation and makes no request', async () => {
  const { server } = await renderChats([], buildGuardianOptions(false));

  expect(await screen.findByText('Maryam’s chats are private')).toBeVisible();
  expect(server.listRequests('GET /chats')).toEqual([]);
});
