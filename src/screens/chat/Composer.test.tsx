import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import {
  buildChat,
  buildMessage,
  buildReceiptEvent,
} from '../../../test-support/factories/chat';
import {
  buildErrorResult,
  NETWORK_ERROR_RESULT,
} from '../../../test-support/fakeTransports';
import { renderChat } from '../../../test-support/renderChat';

const RATE_LIMIT_RESULT = buildErrorResult('rate_limit_exceeded');

function acknowledgeMessage({ body, clientId }) {
  return buildMessage(2, { body, clientId, senderUserId: 'user-maryam' });
}

function enterDraft(text) {
  return userEvent.paste(screen.getByLabelText('Write a message'), text);
}

async function sendMessage(acknowledgement) {
  const result = await renderChat(buildChat(), {
    routes: { 'message:send': acknowledgement },
  });
  await enterDraft('Salaam');
  await userEvent.press(screen.getByRole('button', { name: 'Send' }));
  return result;
}

test.each([
  ['only whitespace', ' \n ', true],
  ['2000 emoji', '🌙'.repeat(2000), false],
  ['2001 letters', 'a'.repeat(2001), true],
])(
  'a draft of %s is kept and sets the state of Send',
  async (_, text, disabled) => {
    await renderChat();

    await enterDraft(text);

    expect(screen.getByLabelText('Write a message')).toHaveProp('value', text);
    expect(
      screen.getByRole('button', { name: 'Send', disabled }),
    ).toBeVisible();
  },
);

test('the draft is restored when the thread is opened again', async () => {
  const { navigation } = await renderChat();
  await enterDraft('Unfinished');
  const { name, params } = navigation.getCurrentRoute();

  await act(async () => navigation.reset({ routes: [{ name, params }] }));

  expect(await screen.findByDisplayValue('Unfinished')).toBeVisible();
});

test('sending clears the draft', async () => {
  await sendMessage(acknowledgeMessage);

  expect(screen.getByLabelText('Write a message')).toHaveDisplayValue('');
});

test.each([
  ['Sent', acknowledgeMessage],
  ['Waiting', NETWORK_ERROR_RESULT],
  ['Not sent', RATE_LIMIT_RESULT],
])(
  'a message appears once with the status "%s"',
  async (status, acknowledgement) => {
    await sendMessage(acknowledgement);

    expect(await screen.findByText(status)).toBeOnTheScreen();
    expect(screen.getAllByText('Salaam')).toHaveLength(1);
  },
);

test.each([
  ['message:delivered', 'Delivered'],
  ['message:read', 'Read'],
])('%s sets the status "%s"', async (eventName, status) => {
  const { emitEvent } = await sendMessage(acknowledgeMessage);

  await emitEvent(eventName, buildReceiptEvent('user-maryam', 2));

  expect(await screen.findByText(status)).toBeOnTheScreen();
});

test('Retry sends a failed message with the same client id', async () => {
  const { server } = await sendMessage(RATE_LIMIT_RESULT);
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  server.routes['message:send'] = acknowledgeMessage;

  await userEvent.press(retryButton);

  await screen.findByText('Sent');
  const [firstRequest, secondRequest] = server.listRequests('message:send');
  expect(secondRequest).toEqual(firstRequest);
});

test('a failed message can be discarded', async () => {
  await sendMessage(RATE_LIMIT_RESULT);
  await userEvent.press(
    await screen.findByRole('button', { name: /Not sent/ }),
  );

  await userEvent.press(await screen.findByRole('button', { name: 'Discard' }));

  await waitFor(() =>
    expect(screen.queryByText('Salaam')).not.toBeOnTheScreen(),
  );
});
