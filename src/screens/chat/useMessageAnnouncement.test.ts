import { AccessibilityInfo } from 'react-native';
import { receiveMessage, renderChat } from '../../../test-support/renderChat';

const { announceForAccessibility } = AccessibilityInfo;

beforeEach(() => announceForAccessibility.mockClear());

test('only the message that arrives after opening is announced', async () => {
  const { server } = await renderChat();

  await receiveMessage(server, 2);

  expect(announceForAccessibility.mock.calls).toEqual([['Yusuf: Message 2']]);
});

test('an outgoing message is not announced', async () => {
  const { server } = await renderChat();

  await receiveMessage(server, 2, { senderUserId: 'user-maryam' });

  expect(announceForAccessibility).not.toHaveBeenCalled();
});
